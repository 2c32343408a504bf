import {createSlice} from '@reduxjs/toolkit';

const initialState = {
  isOnline: true,
  isSyncing: false,
  /** Whether the server's change signals are arriving. */
  isLive: false,
  /** The error of the last run, or null if it succeeded. */
  error: null,
  pulledCount: 0,
  /** `{number, total, fraction}` of the file that is being uploaded, or null. */
  upload: null,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncStatusChanged: (state, {payload}) => {
      Object.assign(state, payload);
    },
    syncStatusReset: () => initialState,
  },
  selectors: {
    selectSyncStatus: state => state,
    selectIsOnline: state => state.isOnline,
    selectSyncErrorCode: state => state.error?.code,
  },
});

export const {syncStatusChanged, syncStatusReset} = syncSlice.actions;
export const {selectSyncStatus, selectIsOnline, selectSyncErrorCode} =
  syncSlice.selectors;
