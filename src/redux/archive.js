import {skipToken} from '@reduxjs/toolkit/query/react';
import {fetchArchivedRecords} from '@sync/archive';
import {defineRemoteQuery} from './queries';

const useFetchQuery = defineRemoteQuery('archive', fetchArchivedRecords);

/**
 * Fetches the records of `request`, unless it is falsy. Until `isComplete`, local queries return
 * only part of the period, and `data` is undefined.
 *
 * @param {{entity: string, userId?: string, firstDate: string, lastDate: string} | false | null} request
 */
export function useArchiveQuery(request) {
  const query = useFetchQuery(request || skipToken);
  const data = query.currentData;
  return {...query, data, isComplete: !request || data !== undefined};
}
