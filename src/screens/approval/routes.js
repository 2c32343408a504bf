import {getTabDestination, TAB_ROUTES} from '@navigation/routes';

export const APPROVAL_ROUTES = {
  /** Params: `{date?, section?: 'missing' | 'all'}`, with a date in the week to show. */
  employees: 'EmployeeWeeks',
  /** Params: `{userId, date?, section?: 'week' | 'bank'}`. */
  employeeHours: 'EmployeeHours',
  /** Params: `{userId}` for a new adjustment, `{adjustmentId}` for one that failed to sync. */
  bankAdjustment: 'BankAdjustment',
};

export const APPROVAL_DESTINATION = getTabDestination(TAB_ROUTES.hours, {
  section: 'approval',
});
