import {fetchArchivedRecords} from '@sync/archive';
import {defineRemoteQuery} from './queries';

/** Takes `{entity, userId?, firstDate, lastDate}`. Once it succeeds, local queries include the period. */
export const useArchiveQuery = defineRemoteQuery(
  'archive',
  fetchArchivedRecords,
);
