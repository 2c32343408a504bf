CREATE TABLE media_files (
    company_id uuid NOT NULL,
    key text NOT NULL,
    uploader_id uuid NOT NULL,
    uploaded_at timestamptz NOT NULL,
    PRIMARY KEY (company_id, key),
    FOREIGN KEY (company_id, uploader_id) REFERENCES users (company_id, id)
);

-- Every key that a record references, or referenced in an earlier version.
CREATE TABLE media_references (
    company_id uuid NOT NULL,
    entity text NOT NULL,
    record_id uuid NOT NULL,
    key text NOT NULL,
    is_current boolean NOT NULL,
    PRIMARY KEY (company_id, entity, record_id, key),
    FOREIGN KEY (company_id, key) REFERENCES media_files
);
CREATE INDEX ON media_references (company_id, key) WHERE is_current;
