import {isPinOrFingerprintSet} from 'react-native-device-info';
import {
  ACCESSIBLE,
  ACCESS_CONTROL,
  ERROR_CODE,
  getGenericPassword,
  getSupportedBiometryType,
  isPasscodeAuthAvailable,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

/**
 * @typedef {object} Keychain Secrets that never leave this phone, readable after its first unlock.
 * @property {(name: string) => Promise<?string>} getSecret
 * @property {(name: string, value: string) => Promise<void>} setSecret
 * @property {(name: string) => Promise<void>} removeSecret
 * @property {() => Promise<boolean>} hasPasscode
 * @property {(title: string) => Promise<boolean>} authenticateUser Prompts for
 *   biometrics or the passcode. Resolves with false if the user cancels.
 */

const getOptions = name => ({service: `app.lanyard.${name}`});

// Before Android 11 the library supports only biometrics. Given a method that
// the phone lacks, it would store the item with no protection.
const getAccessControl = async () => {
  if (await isPasscodeAuthAvailable()) {
    return ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE;
  }
  if (await getSupportedBiometryType()) {
    return ACCESS_CONTROL.BIOMETRY_ANY;
  }
  throw new Error('keychain supports neither the passcode nor biometrics');
};

// iOS prompts at the read. Android prompts at the write, which also authorises
// the read. The item is new each time, because a passcode reset invalidates it.
const readProtectedItem = async title => {
  const options = {
    ...getOptions('userPresence'),
    accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
    accessControl: await getAccessControl(),
    authenticationPrompt: {title},
  };
  await resetGenericPassword(options);
  await setGenericPassword('userPresence', 'present', options);
  return getGenericPassword(options);
};

/** @returns {Keychain} */
export const createKeychain = () => ({
  getSecret: async name => {
    const credentials = await getGenericPassword(getOptions(name));
    return credentials ? credentials.password : null;
  },
  setSecret: async (name, value) => {
    await setGenericPassword(name, value, {
      ...getOptions(name),
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  removeSecret: async name => {
    await resetGenericPassword(getOptions(name));
  },
  hasPasscode: () => isPinOrFingerprintSet(),
  authenticateUser: async title => {
    try {
      return Boolean(await readProtectedItem(title));
    } catch (error) {
      if (error.code === ERROR_CODE.AUTH_CANCELED) {
        return false;
      }
      throw error;
    }
  },
});
