import {createSlice} from '@reduxjs/toolkit';
import {openDeviceStore} from '@storage/jsonStore';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: {
    /** Null follows the phone's language. */
    language: null,
    /** @type {'system' | 'light' | 'dark'} */
    theme: 'system',
  },
  reducers: {
    settingsChanged: (state, {payload}) => {
      Object.assign(state, payload);
    },
  },
  selectors: {selectSettings: state => state},
});

const {settingsChanged} = settingsSlice.actions;
export const {selectSettings} = settingsSlice.selectors;

export const loadSettings =
  () =>
  async (dispatch, _getState, {services}) => {
    const settings = await openDeviceStore(services).readValue('settings');
    dispatch(settingsChanged(settings));
  };

export const updateSettings =
  changes =>
  (dispatch, getState, {services}) => {
    dispatch(settingsChanged(changes));
    const settings = selectSettings(getState());
    return openDeviceStore(services).writeValue('settings', settings);
  };
