CREATE TABLE companies (
    LIKE record_metadata INCLUDING ALL,
    name text NOT NULL,
    org_number text NOT NULL,
    working_time_limits text NOT NULL,
    is_setup_dismissed boolean NOT NULL,
    UNIQUE (id),
    CHECK (id = company_id)
);

CREATE TABLE users (
    LIKE record_metadata INCLUDING ALL,
    name text NOT NULL,
    email text NOT NULL,
    phone text NOT NULL,
    role text NOT NULL CHECK (role IN ('worker', 'supervisor', 'admin')),
    active boolean NOT NULL,
    employee_number text NOT NULL,
    contract_hours_per_day double precision NOT NULL,
    previous_contracts jsonb,
    birth_date date,
    hms_card_number text NOT NULL,
    language text NOT NULL CHECK (language IN ('nb', 'en', 'pl')),
    UNIQUE (id),
    CONSTRAINT users_unique_email UNIQUE (email),
    CONSTRAINT users_unique_employee_number UNIQUE (employee_number, company_id),
    FOREIGN KEY (company_id) REFERENCES companies (id)
);

CREATE TABLE credentials (
    user_id uuid PRIMARY KEY REFERENCES users (id),
    password_hash text NOT NULL
);

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users (id),
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE refresh_tokens (
    token_hash text PRIMARY KEY,
    parent_hash text NOT NULL,
    session_id uuid NOT NULL REFERENCES sessions (id) ON DELETE CASCADE
);
CREATE INDEX ON refresh_tokens (session_id);

CREATE TABLE login_failures (
    email_hash text PRIMARY KEY,
    failure_count integer NOT NULL,
    expires_at timestamptz NOT NULL
);
