import * as library from 'react-native-keychain';

import {createKeychain} from '../../src/native/keychain';

jest.mock('react-native-device-info', () => ({}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  ACCESS_CONTROL: {
    BIOMETRY_ANY: 'BiometryAny',
    BIOMETRY_ANY_OR_DEVICE_PASSCODE: 'BiometryAnyOrDevicePasscode',
  },
  ERROR_CODE: {AUTH_CANCELED: 'E_AUTH_CANCELED'},
  getGenericPassword: jest.fn(),
  getSupportedBiometryType: jest.fn(),
  isPasscodeAuthAvailable: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const keychain = createKeychain();

const getWriteOptions = () => library.setGenericPassword.mock.lastCall[2];

beforeEach(() => {
  jest.resetAllMocks();
  library.isPasscodeAuthAvailable.mockResolvedValue(true);
  library.getGenericPassword.mockResolvedValue({password: 'value'});
});

test('a secret is stored for this device only', async () => {
  await keychain.setSecret('storeKey', 'value');

  expect(getWriteOptions()).toEqual({
    service: 'app.lanyard.storeKey',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
  });
});

test('a missing secret reads as null', async () => {
  library.getGenericPassword.mockResolvedValue(false);

  expect(await keychain.getSecret('storeKey')).toBeNull();
});

test('a read error is not mistaken for a missing secret', async () => {
  library.getGenericPassword.mockRejectedValue(new Error('keystore is busy'));

  await expect(keychain.getSecret('storeKey')).rejects.toThrow('busy');
});

test('authentication accepts biometrics or the passcode', async () => {
  expect(await keychain.authenticateUser('Unlock')).toBe(true);
  expect(getWriteOptions().accessControl).toBe('BiometryAnyOrDevicePasscode');
});

test('authentication uses biometrics where the passcode is unsupported', async () => {
  library.isPasscodeAuthAvailable.mockResolvedValue(false);
  library.getSupportedBiometryType.mockResolvedValue('Fingerprint');

  await keychain.authenticateUser('Unlock');

  expect(getWriteOptions().accessControl).toBe('BiometryAny');
});

test('authentication fails where no prompt can be shown', async () => {
  library.isPasscodeAuthAvailable.mockResolvedValue(false);

  await expect(keychain.authenticateUser('Unlock')).rejects.toThrow('neither');
});

test('a cancelled prompt resolves with false', async () => {
  library.getGenericPassword.mockRejectedValue({code: 'E_AUTH_CANCELED'});

  expect(await keychain.authenticateUser('Unlock')).toBe(false);
});
