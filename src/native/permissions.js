import {Platform} from 'react-native';
import {
  PERMISSIONS,
  RESULTS,
  check,
  checkNotifications,
  openSettings,
  request,
  requestNotifications,
} from 'react-native-permissions';

/**
 * @typedef {'camera'|'microphone'|'notifications'} PermissionName
 * @typedef {'granted'|'denied'|'undetermined'} PermissionStatus
 *
 * @typedef {object} Permissions
 * @property {(name: PermissionName) => Promise<PermissionStatus>} check
 * @property {(name: PermissionName) => Promise<'granted'|'denied'>} request
 * @property {() => Promise<void>} openSettings
 */

const NATIVE_NAMES = Platform.select({
  ios: {camera: PERMISSIONS.IOS.CAMERA, microphone: PERMISSIONS.IOS.MICROPHONE},
  android: {
    camera: PERMISSIONS.ANDROID.CAMERA,
    microphone: PERMISSIONS.ANDROID.RECORD_AUDIO,
  },
});

const isGranted = result =>
  result === RESULTS.GRANTED || result === RESULTS.LIMITED;

/** @returns {Permissions} */
export const createPermissions = () => {
  // On Android only a request can distinguish a denial from a permission that was never requested.
  const requestedNames = new Set();
  return {
    check: async name => {
      const result =
        name === 'notifications'
          ? (await checkNotifications()).status
          : await check(NATIVE_NAMES[name]);
      if (isGranted(result)) {
        return 'granted';
      }
      return result === RESULTS.DENIED && !requestedNames.has(name)
        ? 'undetermined'
        : 'denied';
    },
    request: async name => {
      const result =
        name === 'notifications'
          ? (await requestNotifications(['alert', 'badge', 'sound'])).status
          : await request(NATIVE_NAMES[name]);
      requestedNames.add(name);
      return isGranted(result) ? 'granted' : 'denied';
    },
    openSettings: () => openSettings(),
  };
};
