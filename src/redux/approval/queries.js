import {defineLocalQuery} from '../queries';
import {
  countReviewableTrips,
  listEmployeeWeeks,
  listSubmissions,
} from './approvalReads';

/** Takes `{limit}`. */
export const useSubmissionsQuery = defineLocalQuery(
  'weekSubmissions',
  ['timeEntry', 'user'],
  listSubmissions,
);

/** Takes an ISO week. */
export const useEmployeeWeeksQuery = defineLocalQuery(
  'employeeWeeks',
  ['timeEntry', 'user'],
  listEmployeeWeeks,
);

export const useReviewableTripCountQuery = defineLocalQuery(
  'reviewableTripCount',
  ['trip', 'user'],
  countReviewableTrips,
);
