import {
  createApi,
  fakeBaseQuery,
  skipToken,
} from '@reduxjs/toolkit/query/react';
import {serializeError} from '@domain/AppError';

/** Caches reads of the phone's storage. */
export const localApi = createApi({
  reducerPath: 'local',
  baseQuery: fakeBaseQuery(),
  tagTypes: ['entity'],
  endpoints: () => ({}),
});

/** Caches reads that need a connection. It is separate because a pending query delays invalidation. */
export const remoteApi = createApi({
  reducerPath: 'remote',
  baseQuery: fakeBaseQuery(),
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});

export function toEntityTags(entities) {
  return entities.map(id => ({type: 'entity', id}));
}

/** Converts the outcome of `load` to the result of a `queryFn`. */
export async function runQuery(load) {
  try {
    return {data: (await load()) ?? null};
  } catch (error) {
    return {error: serializeError(error)};
  }
}

/** Leaves out the members that change with each run, such as `isFetching` and the request id. */
function selectStableResult({
  data,
  currentData,
  error,
  isError,
  isSuccess,
  hasNextPage,
}) {
  const isLoading = data === undefined && !isError;
  return {data, currentData, error, isError, isLoading, isSuccess, hasNextPage};
}

/** Wraps a query hook so that its component renders only when the outcome changes, and not on each run. */
export function withStableResult(useQuery) {
  return function useStableQuery(argument, options) {
    const isSkipped = argument === skipToken || options?.skip;
    return useQuery(argument, {
      selectFromResult: isSkipped ? undefined : selectStableResult,
      ...options,
    });
  };
}

function injectQuery(api, name, load, options) {
  const queryFn = async (argument, {extra: {workspace}}) => ({
    ...(await runQuery(() => load(workspace, argument))),
    meta: {userId: workspace?.userId},
  });
  return api.injectEndpoints({
    endpoints: build => ({[name]: build.query({queryFn, ...options})}),
    // Fast Refresh defines a query again. Anywhere else, a repeated name is a clash.
    overrideExisting: process.env.NODE_ENV === 'development' ? true : 'throw',
  }).endpoints[name].useQuery;
}

/**
 * Returns a query hook that runs `load` again whenever a record of one of `entities` changes.
 *
 * @param {string} name Unique among local queries.
 * @param {string[] | ((argument: any, signedInUserId: string) => string[])} entities
 *   They may include the result of `listEntryTags`.
 * @param {(workspace: import('@sync/Workspace').Workspace, argument: any) => Promise<any>} load
 */
export function defineLocalQuery(name, entities, load) {
  const providesTags = (_data, _error, argument, {userId}) =>
    toEntityTags(
      Array.isArray(entities) ? entities : entities(argument, userId),
    );
  return withStableResult(injectQuery(localApi, name, load, {providesTags}));
}

/** Returns a query hook for a `load` that calls the API. It runs on each mount. */
export function defineRemoteQuery(name, load) {
  return injectQuery(remoteApi, name, load);
}
