CREATE TABLE certificates (
    LIKE record_metadata INCLUDING ALL,
    user_id uuid,
    machine_id uuid,
    name text NOT NULL,
    issuer text NOT NULL,
    number text NOT NULL,
    issued_on date NOT NULL,
    expires_on date,
    photo_key text NOT NULL,
    operator_classes jsonb NOT NULL,
    is_inspection boolean NOT NULL,
    CONSTRAINT certificates_one_holder CHECK (num_nonnulls(user_id, machine_id) = 1),
    CONSTRAINT certificates_expiry CHECK (expires_on >= issued_on),
    CONSTRAINT certificates_inspection_expiry CHECK (NOT is_inspection OR expires_on IS NOT NULL),
    FOREIGN KEY (company_id, user_id) REFERENCES users,
    FOREIGN KEY (company_id, machine_id) REFERENCES machines
);
