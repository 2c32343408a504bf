-- PostgreSQL delivers a notification after commit, to every replica that listens.
CREATE FUNCTION notify_record_changes() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('record_changes', json_build_object('companyId', OLD.company_id, 'sinceVersion', OLD.version)::text);
    RETURN NULL;
END $$;

CREATE TRIGGER notify_record_changes AFTER UPDATE ON version_counters
    FOR EACH ROW WHEN (NEW.version <> OLD.version) EXECUTE FUNCTION notify_record_changes();
