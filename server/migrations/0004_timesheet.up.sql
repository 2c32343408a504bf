CREATE EXTENSION IF NOT EXISTS btree_gist;

CREATE TABLE time_entries (
    LIKE record_metadata INCLUDING ALL,
    user_id uuid NOT NULL,
    kind text NOT NULL CHECK (kind IN ('work', 'timeOff', 'vacation', 'sickLeave')),
    project_id uuid,
    job_id uuid,
    date date NOT NULL,
    start_at timestamptz NOT NULL,
    end_at timestamptz CHECK (end_at > start_at),
    break_min integer NOT NULL,
    break_started_at timestamptz,
    note text NOT NULL,
    start_lat double precision,
    start_lng double precision,
    status text NOT NULL CHECK (status IN ('running', 'draft', 'submitted', 'approved')),
    reject_reason text NOT NULL,
    duration_min integer NOT NULL,
    overtime_min integer NOT NULL,
    CHECK ((status = 'running') = (end_at IS NULL)),
    FOREIGN KEY (company_id, user_id) REFERENCES users,
    FOREIGN KEY (company_id, project_id) REFERENCES projects,
    FOREIGN KEY (company_id, project_id, job_id) REFERENCES jobs (company_id, project_id, id)
);
CREATE INDEX ON time_entries (user_id, date);
CREATE INDEX ON time_entries (user_id, sync_version) WHERE sync_version IS NOT NULL;
CREATE INDEX ON time_entries (company_id, date);
CREATE UNIQUE INDEX time_entries_one_running ON time_entries (user_id) WHERE end_at IS NULL AND NOT deleted;

-- Times are whole minutes, so the closed range of a running entry occupies exactly its start minute.
ALTER TABLE time_entries ADD CONSTRAINT time_entries_no_overlap EXCLUDE USING gist (
    user_id WITH =,
    (CASE WHEN end_at IS NULL THEN tstzrange(start_at, start_at, '[]') ELSE tstzrange(start_at, end_at) END) WITH &&
) WHERE (NOT deleted);

CREATE TABLE time_banks (
    LIKE record_metadata INCLUDING ALL,
    user_id uuid NOT NULL CHECK (user_id = id),
    balance_min bigint NOT NULL,
    updated_at timestamptz NOT NULL,
    FOREIGN KEY (company_id, user_id) REFERENCES users
);

CREATE TABLE time_bank_adjustments (
    LIKE record_metadata INCLUDING ALL,
    user_id uuid NOT NULL,
    kind text NOT NULL CHECK (kind IN ('openingBalance', 'payout', 'correction')),
    date date NOT NULL,
    amount_min integer NOT NULL,
    reason text NOT NULL,
    FOREIGN KEY (company_id, user_id) REFERENCES users
);
CREATE INDEX ON time_bank_adjustments (user_id, sync_version);
