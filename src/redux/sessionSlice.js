import {createSlice} from '@reduxjs/toolkit';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: {
    /** @type {'starting' | 'ready' | 'failed'} */
    startupStatus: 'starting',
    user: null,
  },
  reducers: {
    startupStatusChanged: (state, {payload: startupStatus}) => {
      state.startupStatus = startupStatus;
    },
    userChanged: (state, {payload: user}) => {
      state.user = user;
    },
  },
  selectors: {selectSession: state => state, selectUser: state => state.user},
});

export const {startupStatusChanged, userChanged} = sessionSlice.actions;
export const {selectSession, selectUser} = sessionSlice.selectors;
