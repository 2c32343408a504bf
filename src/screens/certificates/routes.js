export const CERTIFICATE_ROUTES = {
  /** Params: `{section?: 'mine' | 'employees', validity?: 'expiring' | 'expired'}`. */
  list: 'Certificates',
  /** Params: `{certificateId}`. */
  detail: 'Certificate',
  /** Params: `{certificateId, isRenewal?}` to edit, or `{userId}` or `{machineId}` to add, with initial `fields`. With none, it asks for the employee. */
  form: 'CertificateForm',
  /** Params: `{certificateId}`. */
  presentation: 'CertificatePresentation',
};
