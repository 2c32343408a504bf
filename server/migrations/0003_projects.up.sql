CREATE TABLE projects (
    LIKE record_metadata INCLUDING ALL,
    number text NOT NULL,
    name text NOT NULL,
    status text NOT NULL CHECK (status IN ('active', 'completed', 'archived')),
    address text NOT NULL,
    FOREIGN KEY (company_id) REFERENCES companies (id)
);
CREATE UNIQUE INDEX projects_unique_number ON projects (company_id, lower(number)) WHERE NOT deleted;

CREATE TABLE jobs (
    LIKE record_metadata INCLUDING ALL,
    project_id uuid NOT NULL,
    title text NOT NULL,
    status text NOT NULL CHECK (status IN ('open', 'done')),
    UNIQUE (company_id, project_id, id),
    FOREIGN KEY (company_id, project_id) REFERENCES projects
);
