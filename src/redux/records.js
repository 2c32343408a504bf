import {listDistinct} from '@utils/collections';
import {
  defineLocalQuery,
  localApi,
  runQuery,
  toEntityTags,
  withStableResult,
} from './queries';

const PAGE_SIZE = 30;
const NO_RECORDS = {};

const getQueriedEntities = ({entity}) => [entity];

/** Takes a `RecordQuery`. Use `useRecordPages` unless the query has a natural bound or a limit. */
export const useRecordsQuery = defineLocalQuery(
  'records',
  getQueriedEntities,
  ({reader}, query) => reader.listRecords(query),
);

/** Takes a `RecordQuery`. Its data is `{count, totalAmount}`. */
export const useRecordSummaryQuery = defineLocalQuery(
  'recordSummary',
  getQueriedEntities,
  ({reader}, query) => reader.summarizeRecords(query),
);

/** Takes `{entity, id}`. Its data is null if `id` is empty or unknown. */
export const useRecordQuery = defineLocalQuery(
  'record',
  getQueriedEntities,
  ({reader}, {entity, id}) => reader.getRecord(entity, id),
);

const useRecordsByIdQuery = defineLocalQuery(
  'recordsById',
  getQueriedEntities,
  async ({reader}, query) =>
    Object.fromEntries(
      (await reader.listRecords(query)).map(record => [record.id, record]),
    ),
);

/** Returns a referenced record: undefined while loading, null if there is none. */
export function useRecord(entity, id) {
  return useRecordQuery({entity, id}).currentData;
}

/** Returns the records with the given ids, keyed by id. Empty ids are ignored. */
export function useRecordsById(entity, ids) {
  const id = listDistinct(ids.filter(Boolean)).sort();
  return useRecordsByIdQuery({entity, id}).data ?? NO_RECORDS;
}

const {recordPages} = localApi.injectEndpoints({
  endpoints: build => ({
    recordPages: build.infiniteQuery({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: page => page.next,
      },
      queryFn: ({queryArg, pageParam}, {extra}) =>
        runQuery(() =>
          extra.workspace.reader.readPage({
            ...queryArg,
            after: pageParam,
            limit: PAGE_SIZE,
          }),
        ),
      providesTags: (_data, _error, {entity}) => toEntityTags([entity]),
    }),
  }),
}).endpoints;

/** Takes a `RecordQuery` and reads it one page at a time. */
export const useRecordPages = withStableResult(recordPages.useInfiniteQuery);

/** @param {import('@storage/RecordWriter').Change[]} changes Saved atomically. */
export const saveChanges =
  changes =>
  (_dispatch, _getState, {workspace}) =>
    workspace.writer.saveChanges(() => changes);

export const saveRecord = (entity, record) => saveChanges([{entity, record}]);

export const deleteRecord = (entity, record) =>
  saveChanges([{entity, record, isDelete: true}]);
