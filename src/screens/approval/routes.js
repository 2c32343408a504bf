export const APPROVAL_ROUTES = {
  /** Params: `{date?}`, a date in the week to show. */
  employees: 'EmployeeWeeks',
  /** Params: `{userId, date?, section?: 'week' | 'bank'}`. */
  employeeHours: 'EmployeeHours',
  /** Params: `{userId}` for a new adjustment, `{adjustmentId}` for one that failed to sync. */
  bankAdjustment: 'BankAdjustment',
};
