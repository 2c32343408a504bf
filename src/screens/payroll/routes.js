export const PAYROLL_ROUTES = {
  /** Params: `{selection?}`. */
  export: 'PayrollExport',
  /** Params: `{selection}`. */
  unapproved: 'PayrollUnapproved',
  /** Params: `{selection}`. */
  changes: 'PayrollChanges',
  /** Params: `{missingKinds?}`, the kinds of pay to mark as needed. */
  wageTypes: 'WageTypes',
};
