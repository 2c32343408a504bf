import {listEntryTags} from '@storage/changeTags';
import {defineLocalQuery} from '../queries';
import {
  countReviewableTrips,
  listMissingUserIds,
  listSubmissions,
  readWeekStatus,
} from './approvalReads';

/** Takes `{limit}`. */
export const useSubmissionsQuery = defineLocalQuery(
  'weekSubmissions',
  ['timeEntry', 'user'],
  listSubmissions,
);

/** Takes an ISO week. */
export const useMissingUserIdsQuery = defineLocalQuery(
  'missingUserIds',
  ['timeEntry', 'user'],
  listMissingUserIds,
);

/** Takes `{userId, week}`. */
export const useWeekStatusQuery = defineLocalQuery(
  'weekStatus',
  ({userId}) => listEntryTags(userId),
  readWeekStatus,
);

export const useReviewableTripCountQuery = defineLocalQuery(
  'reviewableTripCount',
  ['trip', 'user'],
  countReviewableTrips,
);
