import {defineLocalQuery} from '../queries';
import {readDeviationDetails, readOverview} from './deviationReads';

/** Takes a deviation. Its data is `DeviationDetails`. */
export const useDeviationDetailsQuery = defineLocalQuery(
  'deviationDetails',
  [
    'deviationEvent',
    'user',
    'project',
    'machine',
    'checklistRun',
    'safetyForm',
  ],
  ({reader}, deviation) => readDeviationDetails(reader, deviation),
);

/** Takes a `RecordQuery`. Its data is the number of matches by status. */
export const useStatusCountsQuery = defineLocalQuery(
  'deviationStatusCounts',
  ['deviation'],
  async ({reader}, query) => {
    const groups = await reader.summarizeGroups(query, ['status']);
    return Object.fromEntries(groups.map(({status, count}) => [status, count]));
  },
);

/** Takes `{projectId?, period, today}`. */
export const useOverviewQuery = defineLocalQuery(
  'safetyOverview',
  ['deviation'],
  ({reader}, filter) => readOverview(reader, filter),
);
