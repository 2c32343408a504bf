import {configureStore} from '@reduxjs/toolkit';
import {localApi, remoteApi} from './queries';
import {sessionSlice} from './sessionSlice';
import {settingsSlice} from './settingsSlice';
import {syncSlice} from './syncSlice';

/**
 * The third argument of every thunk.
 *
 * @typedef {object} Runtime
 * @property {import('../services').Services} services
 * @property {import('@sync/Workspace').Workspace | null} workspace Null while signed out.
 */

/** @param {import('../services').Services} services */
export function createStore(services) {
  return configureStore({
    reducer: {
      session: sessionSlice.reducer,
      settings: settingsSlice.reducer,
      sync: syncSlice.reducer,
      [localApi.reducerPath]: localApi.reducer,
      [remoteApi.reducerPath]: remoteApi.reducer,
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: {services, workspace: null}},
      }).concat(localApi.middleware, remoteApi.middleware),
  });
}
