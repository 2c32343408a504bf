-- The columns of recordsync.Metadata. Every entity table includes them with LIKE.
CREATE TABLE record_metadata (
    company_id uuid NOT NULL,
    id uuid NOT NULL,
    sync_version bigint NOT NULL,
    deleted boolean NOT NULL,
    writer text NOT NULL,
    writer_version bigint NOT NULL,
    previous_writer_version bigint NOT NULL,
    modified_at timestamptz NOT NULL,
    PRIMARY KEY (company_id, id)
);
-- The predicate restricts the index to queries that compare sync_version. Until a table has
-- statistics, PostgreSQL would also use it for a lookup by id, and scan all rows of the company.
CREATE INDEX ON record_metadata (company_id, sync_version) WHERE sync_version IS NOT NULL;

CREATE TABLE version_counters (
    company_id uuid PRIMARY KEY,
    version bigint NOT NULL,
    entity_versions jsonb NOT NULL,
    gaps jsonb
);

CREATE TABLE mutation_results (
    user_id uuid NOT NULL,
    id uuid NOT NULL,
    entity text NOT NULL,
    record_id uuid NOT NULL,
    status smallint NOT NULL,
    superseded boolean NOT NULL,
    replaced json,
    error json,
    PRIMARY KEY (user_id, id)
);

CREATE TABLE record_revisions (
    record_id uuid NOT NULL,
    sequence_number bigint GENERATED ALWAYS AS IDENTITY,
    company_id uuid NOT NULL,
    entity text NOT NULL,
    user_id uuid NOT NULL,
    op text NOT NULL,
    superseded boolean NOT NULL,
    modified_at timestamptz NOT NULL,
    received_at timestamptz NOT NULL,
    record json NOT NULL,
    PRIMARY KEY (record_id, sequence_number)
);
