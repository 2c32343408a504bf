CREATE TABLE wage_types (
    LIKE record_metadata INCLUDING ALL,
    kind text NOT NULL,
    number text NOT NULL,
    FOREIGN KEY (company_id) REFERENCES companies (id)
);
CREATE UNIQUE INDEX wage_types_unique_kind ON wage_types (company_id, kind) WHERE NOT deleted;

CREATE TABLE payroll_exports (
    LIKE record_metadata INCLUDING ALL,
    first_date date NOT NULL,
    last_date date NOT NULL CHECK (last_date >= first_date),
    format text NOT NULL,
    scope text NOT NULL CHECK (scope IN ('all', 'unexported')),
    data_version bigint NOT NULL CHECK (data_version < sync_version),
    user_id uuid NOT NULL,
    exported_at timestamptz NOT NULL,
    snapshot bytea,
    is_version_lost boolean NOT NULL DEFAULT false,
    FOREIGN KEY (company_id, user_id) REFERENCES users
);

-- Every approved row that was later changed, so that payroll can read what an earlier export
-- contained. record_revisions cannot serve: it lacks the server's own recalculations.
CREATE TABLE replaced_approved_rows (
    company_id uuid NOT NULL REFERENCES companies (id),
    sync_version bigint NOT NULL,
    replaced_version bigint NOT NULL,
    table_name text NOT NULL,
    user_id uuid NOT NULL,
    date date NOT NULL,
    content jsonb NOT NULL,
    PRIMARY KEY (company_id, sync_version)
);
CREATE INDEX ON replaced_approved_rows (company_id, date);

CREATE FUNCTION store_replaced_row() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO replaced_approved_rows
    VALUES (OLD.company_id, OLD.sync_version, NEW.sync_version, TG_TABLE_NAME, OLD.user_id, OLD.date, to_jsonb(OLD));
    RETURN NULL;
END $$;

CREATE TRIGGER store_replaced_row AFTER UPDATE ON time_entries
    FOR EACH ROW WHEN (OLD.status = 'approved' AND NOT OLD.deleted AND NEW.sync_version <> OLD.sync_version)
    EXECUTE FUNCTION store_replaced_row();

-- Finds the entries approved since an export without reading the exported ones.
CREATE INDEX time_entries_approved ON time_entries (company_id, date, sync_version) WHERE status = 'approved';
CREATE INDEX time_bank_payouts ON time_bank_adjustments (company_id, date) WHERE kind = 'payout';
