import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

/**
 * @typedef {object} Keychain Secrets that never leave this phone, readable after its first unlock.
 * @property {(name: string) => Promise<?string>} getSecret
 * @property {(name: string, value: string) => Promise<void>} setSecret
 * @property {(name: string) => Promise<void>} removeSecret
 */

const getOptions = name => ({service: `app.lanyard.${name}`});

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
});
