CREATE TABLE checklist_runs (
    LIKE record_metadata INCLUDING ALL,
    user_id uuid NOT NULL,
    template_id uuid NOT NULL,
    template_name text NOT NULL,
    kind text NOT NULL CHECK (kind IN ('checklist', 'machineDaily', 'machineWeekly', 'machineMonthly')),
    project_id uuid,
    machine_id uuid,
    hours_meter double precision CHECK (hours_meter >= 0),
    answers jsonb NOT NULL,
    signature_key text NOT NULL,
    status text NOT NULL CHECK (status IN ('draft', 'submitted')),
    submitted_at timestamptz,
    date date NOT NULL,
    has_failed_answer boolean NOT NULL,
    CHECK ((status = 'submitted') = (submitted_at IS NOT NULL)),
    CHECK ((status = 'submitted') = (signature_key <> '')),
    FOREIGN KEY (company_id, user_id) REFERENCES users,
    FOREIGN KEY (company_id, template_id) REFERENCES checklist_templates,
    FOREIGN KEY (company_id, project_id) REFERENCES projects,
    FOREIGN KEY (company_id, machine_id) REFERENCES machines
);
CREATE INDEX ON checklist_runs (company_id, date);
CREATE INDEX ON checklist_runs (company_id, machine_id, submitted_at) WHERE hours_meter IS NOT NULL;
