CREATE TABLE chemicals (
    LIKE record_metadata INCLUDING ALL,
    product text NOT NULL,
    supplier text NOT NULL,
    pictograms jsonb NOT NULL,
    signal_word text NOT NULL,
    h_statements jsonb NOT NULL,
    p_statements jsonb NOT NULL,
    sds_key text NOT NULL,
    revised_on date,
    CONSTRAINT chemicals_signal_word CHECK (lower(signal_word) IN ('', 'danger', 'warning', 'fare', 'advarsel')),
    CONSTRAINT chemicals_sds_is_pdf CHECK (sds_key = '' OR sds_key LIKE '%.pdf'),
    FOREIGN KEY (company_id) REFERENCES companies (id)
);
