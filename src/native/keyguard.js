import {NativeModules, Platform} from 'react-native';

/**
 * @typedef {object} Keyguard The system's lock screen.
 * @property {(isShown: boolean) => void} setShowWhenLocked Shows the app above it and turns the screen on.
 * @property {() => Promise<boolean>} requestDismiss Resolves with true once the phone is unlocked.
 */

// iOS never shows an app above its lock screen.
const IOS_KEYGUARD = {
  setShowWhenLocked: () => {},
  requestDismiss: async () => true,
};

/** @returns {Keyguard} */
export const createKeyguard = () =>
  Platform.OS === 'android' ? NativeModules.Keyguard : IOS_KEYGUARD;
