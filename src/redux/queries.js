import {createApi, fakeBaseQuery} from '@reduxjs/toolkit/query/react';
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

function injectQuery(api, name, load, options) {
  const queryFn = (argument, {extra}) =>
    runQuery(() => load(extra.workspace, argument));
  return api.injectEndpoints({
    endpoints: build => ({[name]: build.query({queryFn, ...options})}),
  }).endpoints[name].useQuery;
}

/**
 * Returns a query hook that runs `load` again whenever a record of one of `entities` changes.
 *
 * @param {string} name Unique among local queries.
 * @param {string[] | ((argument: any) => string[])} entities
 * @param {(workspace: import('@sync/Workspace').Workspace, argument: any) => Promise<any>} load
 */
export function defineLocalQuery(name, entities, load) {
  return injectQuery(localApi, name, load, {
    providesTags: (_data, _error, argument) =>
      toEntityTags(Array.isArray(entities) ? entities : entities(argument)),
  });
}

/** Returns a query hook for a `load` that calls the API. It runs on each mount. */
export function defineRemoteQuery(name, load) {
  return injectQuery(remoteApi, name, load);
}
