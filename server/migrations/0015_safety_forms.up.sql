CREATE TABLE safety_forms (
    LIKE record_metadata INCLUDING ALL,
    user_id uuid NOT NULL,
    created_at timestamptz NOT NULL,
    kind text NOT NULL CHECK (kind IN ('sja', 'safetyRound', 'hseMeeting', 'startupMeeting')),
    project_id uuid NOT NULL,
    date date NOT NULL,
    title text NOT NULL,
    location_text text NOT NULL,
    steps jsonb NOT NULL,
    findings jsonb NOT NULL,
    agenda jsonb NOT NULL,
    notes text NOT NULL,
    content_revision_id uuid NOT NULL,
    participant_ids jsonb NOT NULL,
    external_participants jsonb NOT NULL,
    absent_ids jsonb NOT NULL,
    signatures jsonb NOT NULL,
    status text NOT NULL CHECK (status IN ('draft', 'final')),
    finalized_at timestamptz,
    finalized_by_id uuid,
    final_signature_ids jsonb,
    CHECK ((status = 'final') = (finalized_at IS NOT NULL)),
    FOREIGN KEY (company_id, user_id) REFERENCES users,
    FOREIGN KEY (company_id, finalized_by_id) REFERENCES users,
    FOREIGN KEY (company_id, project_id) REFERENCES projects
);

-- The references to safety_forms are deferred because a new form is stored after its first
-- content revision and the signatures that it was pushed with.
CREATE TABLE safety_form_content_revisions (
    company_id uuid NOT NULL,
    safety_form_id uuid NOT NULL,
    id uuid NOT NULL,
    digest text NOT NULL,
    PRIMARY KEY (company_id, safety_form_id, id),
    FOREIGN KEY (company_id, safety_form_id) REFERENCES safety_forms DEFERRABLE INITIALLY DEFERRED
);

CREATE TABLE safety_form_signatures (
    LIKE record_metadata INCLUDING ALL,
    safety_form_id uuid NOT NULL,
    content_revision_id uuid NOT NULL,
    user_id uuid,
    external_participant_id uuid,
    key text NOT NULL,
    signed_at timestamptz NOT NULL,
    signer_name text NOT NULL,
    collected_by_id uuid NOT NULL,
    CHECK (num_nonnulls(user_id, external_participant_id) = 1),
    FOREIGN KEY (company_id, safety_form_id) REFERENCES safety_forms DEFERRABLE INITIALLY DEFERRED,
    FOREIGN KEY (company_id, user_id) REFERENCES users,
    FOREIGN KEY (company_id, collected_by_id) REFERENCES users
);
CREATE INDEX ON safety_form_signatures (company_id, safety_form_id);
