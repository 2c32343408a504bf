import {defineLocalQuery} from '../queries';
import {buildPeriodQuery, listRateTables, listRecentTrips} from './tripReads';

export const useRateTablesQuery = defineLocalQuery(
  'rateTables',
  ['rateTable'],
  listRateTables,
);

export const useRecentTripsQuery = defineLocalQuery(
  'recentTrips',
  ['trip'],
  listRecentTrips,
);

/** Takes `{userId?, firstDate, lastDate}`. Its data is `{status, count, totalAmount}[]`, in øre. */
export const useTripTotalsQuery = defineLocalQuery(
  'tripTotals',
  ['trip'],
  ({reader}, period) =>
    reader.summarizeGroups(buildPeriodQuery(period), ['status']),
);
