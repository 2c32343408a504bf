-- Rates and amounts are øre.
CREATE TABLE rate_tables (
    LIKE record_metadata INCLUDING ALL,
    year integer NOT NULL,
    per_km bigint NOT NULL,
    per_passenger_km bigint NOT NULL,
    per_trailer_km bigint NOT NULL,
    per_forest_road_km bigint NOT NULL,
    day_trip_6_to_12h bigint NOT NULL,
    day_trip_over_12h bigint NOT NULL,
    overnight_per_day bigint NOT NULL,
    overnight_without_cooking bigint NOT NULL,
    overnight_with_cooking bigint NOT NULL,
    FOREIGN KEY (company_id) REFERENCES companies (id)
);
CREATE UNIQUE INDEX rate_tables_unique_year ON rate_tables (company_id, year) WHERE NOT deleted;

CREATE TABLE trips (
    LIKE record_metadata INCLUDING ALL,
    user_id uuid NOT NULL,
    project_id uuid,
    date date NOT NULL,
    start_time text NOT NULL,
    end_time text NOT NULL,
    origin text NOT NULL,
    destination text NOT NULL,
    purpose text NOT NULL,
    km double precision NOT NULL,
    trailer_km double precision NOT NULL CHECK (trailer_km BETWEEN 0 AND km),
    forest_road_km double precision NOT NULL CHECK (forest_road_km BETWEEN 0 AND km),
    passengers integer NOT NULL,
    passenger_names text NOT NULL,
    overnight boolean NOT NULL,
    end_date date CHECK (end_date > date),
    lodging text NOT NULL,
    provided_meals jsonb,
    status text NOT NULL CHECK (status IN ('draft', 'submitted', 'approved')),
    reject_reason text NOT NULL,
    rates jsonb,
    allowance_lines jsonb NOT NULL,
    mileage bigint NOT NULL,
    per_diem bigint NOT NULL,
    start_at timestamptz NOT NULL,
    end_at timestamptz NOT NULL,
    earns_per_diem boolean NOT NULL,
    CHECK (overnight = (end_date IS NOT NULL)),
    CHECK (status <> 'approved' OR rates IS NOT NULL),
    -- It is checked before the foreign keys, so without company_id it would reveal trips to another company.
    CONSTRAINT trips_no_per_diem_overlap EXCLUDE USING gist (user_id WITH =, company_id WITH =, tstzrange(start_at, end_at) WITH &&)
        WHERE (earns_per_diem AND NOT deleted),
    FOREIGN KEY (company_id, user_id) REFERENCES users,
    FOREIGN KEY (company_id, project_id) REFERENCES projects
);
CREATE INDEX ON trips (user_id, sync_version);
CREATE INDEX ON trips (company_id, date, sync_version);

CREATE TRIGGER store_replaced_row AFTER UPDATE ON trips
    FOR EACH ROW WHEN (OLD.status = 'approved' AND NOT OLD.deleted AND NEW.sync_version <> OLD.sync_version)
    EXECUTE FUNCTION store_replaced_row();
