CREATE TABLE checklist_templates (
    LIKE record_metadata INCLUDING ALL,
    name text NOT NULL,
    kind text NOT NULL CHECK (kind IN ('checklist', 'machineDaily', 'machineWeekly', 'machineMonthly')),
    items jsonb NOT NULL CHECK (jsonb_array_length(items) > 0),
    is_archived boolean NOT NULL,
    FOREIGN KEY (company_id) REFERENCES companies (id)
);
