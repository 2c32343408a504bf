import {Platform} from 'react-native';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';

const NATIVE_PERMISSIONS = Platform.select({
  ios: {
    camera: [PERMISSIONS.IOS.CAMERA],
    location: [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE],
  },
  android: {
    camera: [PERMISSIONS.ANDROID.CAMERA],
    // Android 12 ignores a request for precise location that does not also offer approximate.
    location: [
      PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
      PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
    ],
  },
});

function hasGrant(statuses) {
  return Object.values(statuses).includes(RESULTS.GRANTED);
}

/** @type {import('../services').Permissions} */
export const permissions = {
  isGranted: async name =>
    hasGrant(await checkMultiple(NATIVE_PERMISSIONS[name])),
  requestPermission: async name =>
    hasGrant(await requestMultiple(NATIVE_PERMISSIONS[name])),
  openSettings: () => openSettings(),
};
