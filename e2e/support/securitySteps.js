import {waitUntil} from '../../dev/waitUntil';

export const openContactDetail = async (phone, name) => {
  await phone.openTab('Contacts');
  await phone.press(new RegExp(`^${name}, (Not verified|Verified|Safety)`));
};

export const openSafetyNumber = async (phone, name) => {
  await openContactDetail(phone, name);
  await phone.press(/^Safety number,/);
};

export const setForeground = (phone, isForeground) =>
  phone.run(
    ({platform}, value) => platform.appState.setForeground(value),
    isForeground,
  );

/** `changes` holds `hasPasscode` or `passesPrompt`. */
export const setKeychainUser = (phone, changes) =>
  phone.run(({platform}, value) => platform.keychain.setUser(value), changes);

/** Leaves the app past the lock's timeout, returns and cancels the prompt. */
export const lockApp = async phone => {
  await phone.updateSettings({appLock: true, appLockTimeoutSeconds: 0});
  await setKeychainUser(phone, {passesPrompt: false});
  await setForeground(phone, false);
  await setForeground(phone, true);
  await waitUntil(() =>
    phone.run(({platform}) => platform.keychain.promptTitles.length > 0),
  );
};
