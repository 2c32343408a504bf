import {shallowEqual} from 'react-redux';
import {readSyncValue} from '@storage/syncValues';
import {defineLocalQuery, defineRemoteQuery} from '../queries';

/**
 * @param {import('@domain/payroll/exports').Selection} selection
 * @returns {Promise<import('@domain/payroll/exports').PayrollSummary>}
 */
export function fetchSummary({api}, selection) {
  return api.sendRequest('GET', '/payroll/summary', {
    params: {query: selection},
  });
}

const usePayrollCursorQuery = defineLocalQuery(
  'payrollCursor',
  ['timeEntry', 'timeBankAdjustment', 'trip', 'wageType', 'payrollExport'],
  ({database}) => readSyncValue(database, 'cursor'),
);

const useSummaryQuery = defineRemoteQuery(
  'payrollSummary',
  async (workspace, {selection}) => ({
    selection,
    summary: await fetchSummary(workspace, selection),
  }),
);

/**
 * Reads the summary of `selection`, and again after each pull that concerns pay. The data stays
 * while it is refreshed, but is never that of another selection.
 */
export function usePayrollSummaryQuery(selection) {
  const {data: cursor, isLoading} = usePayrollCursorQuery();
  const query = useSummaryQuery({selection, cursor}, {skip: isLoading});
  const isCurrent =
    !query.isError && shallowEqual(query.data?.selection, selection);
  return {...query, data: isCurrent ? query.data.summary : undefined};
}
