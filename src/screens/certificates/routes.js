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

/** Returns the form for a certificate in the operator class that `machine` requires. */
export function getTrainingFormDestination(machine, userId) {
  return [
    CERTIFICATE_ROUTES.form,
    {userId, fields: {operatorClasses: [machine.operatorClass]}},
  ];
}

/** Returns the form for an expert inspection of `machine`. */
export function getInspectionFormDestination(machine) {
  return [
    CERTIFICATE_ROUTES.form,
    {machineId: machine.id, fields: {isInspection: true}},
  ];
}
