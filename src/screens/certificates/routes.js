export const CERTIFICATE_ROUTES = {
  list: 'Certificates',
  /** Params: `{certificateId}`. */
  detail: 'Certificate',
};
