import {Platform} from 'react-native';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';
import {permissionMutex} from './permissionMutex';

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

async function isGranted(name) {
  return hasGrant(await checkMultiple(NATIVE_PERMISSIONS[name]));
}

/** It checks first, because Android would prompt again after a grant of approximate location. */
async function requestPermission(name) {
  if (await isGranted(name)) {
    return true;
  }
  return hasGrant(
    await permissionMutex.runExclusive(() =>
      requestMultiple(NATIVE_PERMISSIONS[name]),
    ),
  );
}

/** @type {import('../services').Permissions} */
export const permissions = {
  isGranted,
  requestPermission,
  openSettings: () => openSettings(),
};
