import mitt from 'mitt';

export const DEFAULT_DEVICE_STATE = {
  isOnline: true,
  isActive: true,
  isStorageFull: false,
  clockOffsetMs: 0,
  /** The text size setting. */
  fontScale: 1,
  /** Null means that there is no fix. */
  position: {lat: 63.3069, lng: 9.8502, accuracyM: 8},
  isCameraAllowed: true,
  isLocationAllowed: true,
  areNotificationsAllowed: true,
  /** What the QR scanner reads, or the empty string. */
  scannedCode: '',
  /** `{id, date, text}[]`, scheduled and shown. */
  notifications: [],
  /** Set to `{id}` to tap a notification. */
  tappedNotification: null,
  /** `{fileName, mimeType, text}[]`, oldest first. */
  sharedFiles: [],
};

/** The conditions of a simulated phone, which the fakes read and a test or the control panel sets. */
export function createDeviceState(initialState = {}) {
  const events = mitt();
  let state = {...DEFAULT_DEVICE_STATE, ...initialState};
  return {
    getState: () => state,
    setState(changes) {
      const previous = state;
      state = {...state, ...changes};
      Object.keys(changes)
        .filter(
          name =>
            JSON.stringify(previous[name]) !== JSON.stringify(state[name]),
        )
        .forEach(name => events.emit(name, state[name]));
    },
    /** Calls `listener` when the member `name` changes, or any member if `name` is `*`. */
    subscribe(name, listener) {
      events.on(name, listener);
      return () => events.off(name, listener);
    },
  };
}

export function throwIfStorageFull(device) {
  if (device.getState().isStorageFull) {
    throw new Error('database or disk is full');
  }
}
