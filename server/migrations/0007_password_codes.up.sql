CREATE TABLE password_codes (
    code_hash text PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users (id),
    email text NOT NULL,
    purpose text NOT NULL CHECK (purpose IN ('invitation', 'reset')),
    attempt_count integer NOT NULL,
    issued_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON password_codes (user_id);
