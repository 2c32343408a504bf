CREATE TABLE sites (
    LIKE record_metadata INCLUDING ALL,
    project_id uuid NOT NULL,
    name text NOT NULL,
    address text NOT NULL,
    client_name text NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    radius_m integer NOT NULL CHECK (radius_m > 0),
    code_revision integer NOT NULL,
    qr_token text NOT NULL CHECK (qr_token <> ''),
    FOREIGN KEY (company_id, project_id) REFERENCES projects
);

CREATE TABLE guests (
    LIKE record_metadata INCLUDING ALL,
    kind text NOT NULL CHECK (kind IN ('subcontractor', 'visitor')),
    name text NOT NULL,
    phone text NOT NULL,
    employer text NOT NULL,
    org_number text NOT NULL,
    birth_date date,
    hms_card_number text NOT NULL,
    FOREIGN KEY (company_id) REFERENCES companies (id)
);

CREATE TABLE check_ins (
    LIKE record_metadata INCLUDING ALL,
    site_id uuid NOT NULL,
    user_id uuid,
    guest_id uuid,
    date date NOT NULL,
    in_at timestamptz NOT NULL,
    out_at timestamptz CHECK (out_at >= in_at),
    is_future_dated boolean NOT NULL DEFAULT false,
    estimated_in_at timestamptz NOT NULL DEFAULT now(),
    method text NOT NULL CHECK (method IN ('qr', 'gps', 'manual')),
    lat double precision,
    lng double precision,
    registered_by_id uuid,
    CHECK (num_nonnulls(user_id, guest_id) = 1),
    CHECK ((lat IS NULL) = (lng IS NULL)),
    FOREIGN KEY (company_id, site_id) REFERENCES sites,
    FOREIGN KEY (company_id, user_id) REFERENCES users,
    FOREIGN KEY (company_id, guest_id) REFERENCES guests,
    FOREIGN KEY (company_id, registered_by_id) REFERENCES users
);
CREATE INDEX ON check_ins (user_id, in_at);
CREATE INDEX ON check_ins (user_id, out_at);
CREATE INDEX ON check_ins (guest_id, in_at) WHERE guest_id IS NOT NULL;
CREATE INDEX ON check_ins (user_id, sync_version);
CREATE INDEX ON check_ins (company_id, date);
CREATE INDEX ON check_ins (site_id);
CREATE UNIQUE INDEX check_ins_one_open ON check_ins (company_id, coalesce(user_id, guest_id))
    WHERE out_at IS NULL AND NOT deleted;

CREATE TABLE roll_calls (
    LIKE record_metadata INCLUDING ALL,
    site_id uuid NOT NULL,
    user_id uuid NOT NULL,
    started_at timestamptz NOT NULL,
    finished_at timestamptz NOT NULL,
    note text NOT NULL,
    people jsonb NOT NULL,
    FOREIGN KEY (company_id, site_id) REFERENCES sites,
    FOREIGN KEY (company_id, user_id) REFERENCES users
);
