export const PAYROLL_ROUTES = {
  export: 'PayrollExport',
  wageTypes: 'WageTypes',
};
