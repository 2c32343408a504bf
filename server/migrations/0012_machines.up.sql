CREATE TABLE machines (
    LIKE record_metadata INCLUDING ALL,
    name text NOT NULL,
    serial text NOT NULL,
    type text NOT NULL,
    hours_meter double precision NOT NULL CHECK (hours_meter >= 0),
    hours_meter_at timestamptz,
    photo_key text NOT NULL,
    status text NOT NULL CHECK (status IN ('active', 'archived')),
    responsible_user_id uuid,
    operator_class text NOT NULL,
    requires_inspection boolean NOT NULL,
    daily_template_id uuid,
    weekly_template_id uuid,
    monthly_template_id uuid,
    created_at timestamptz NOT NULL,
    FOREIGN KEY (company_id) REFERENCES companies (id),
    FOREIGN KEY (company_id, responsible_user_id) REFERENCES users
);

CREATE TABLE maintenances (
    LIKE record_metadata INCLUDING ALL,
    machine_id uuid NOT NULL,
    user_id uuid NOT NULL,
    kind text NOT NULL CHECK (kind IN ('service', 'repair', 'release')),
    date date NOT NULL,
    description text NOT NULL,
    hours_at double precision CHECK (hours_at >= 0),
    cost numeric(11, 2) CHECK (cost >= 0),
    next_service_hours double precision,
    next_service_on date,
    released_run_ids jsonb,
    created_at timestamptz NOT NULL,
    CONSTRAINT maintenances_next_service_hours CHECK (next_service_hours > hours_at),
    CONSTRAINT maintenances_next_service_on CHECK (next_service_on > date),
    CHECK ((kind = 'release') = (released_run_ids IS NOT NULL)),
    FOREIGN KEY (company_id, machine_id) REFERENCES machines,
    FOREIGN KEY (company_id, user_id) REFERENCES users
);
