import {DAY_MS, SECOND_MS} from '../../src/durations';
import {PROMPT_RETURN_TIMEOUT_MS} from '../../src/services/account/appLockService';
import {setUpOfflinePhone} from '../support/offlinePhone';

const context = setUpOfflinePhone();
let platform;

const getAppLock = () => context.phone.services.appLock;
const isEnabled = () => context.phone.services.storage.settings.get().appLock;
const isLocked = () => getAppLock().getState().isLocked;

const leaveAppFor = durationMs => {
  platform.appState.setForeground(false);
  platform.clock.advance(durationMs);
  platform.appState.setForeground(true);
};

beforeEach(() => {
  ({platform} = context.phone);
});

test('by default the app never locks', () => {
  leaveAppFor(DAY_MS);

  expect(isLocked()).toBe(false);
});

test('the lock cannot be enabled without a passcode', async () => {
  platform.keychain.setUser({hasPasscode: false});

  await expect(getAppLock().setEnabled(true)).rejects.toMatchObject({
    code: 'passcode_missing',
  });
});

describe('when enabled', () => {
  beforeEach(() => getAppLock().setEnabled(true));

  test.each([
    ['30 s', false, 30 * SECOND_MS],
    ['60 s', true, 60 * SECOND_MS],
    ['a clock set back', true, -DAY_MS],
  ])(
    'after %s in the background, isLocked is %s',
    (_, expected, durationMs) => {
      leaveAppFor(durationMs);

      expect(isLocked()).toBe(expected);
    },
  );

  test('the app starts locked', async () => {
    await context.phone.restart();

    expect(isLocked()).toBe(true);
  });

  test('the app switcher shows no content', () => {
    platform.appState.setForeground(false);

    expect(getAppLock().getState().isCovered).toBe(true);
    expect(platform.appSwitcher.isPreviewHidden()).toBe(true);
  });

  test('a cancelled prompt does not disable the lock', async () => {
    platform.keychain.setUser({passesPrompt: false});

    await getAppLock().setEnabled(false);

    expect(isEnabled()).toBe(true);
  });
});

describe('when locked', () => {
  beforeEach(async () => {
    await getAppLock().setEnabled(true);
    leaveAppFor(DAY_MS);
  });

  test('a passed prompt unlocks', async () => {
    await getAppLock().unlock();

    expect(isLocked()).toBe(false);
  });

  test.each([
    [0, false],
    [PROMPT_RETURN_TIMEOUT_MS, true],
  ])(
    'on returning %i ms after a prompt passed in the background, isLocked is %s',
    async (delayMs, expected) => {
      await context.phone.client.updateSettings({appLockTimeoutSeconds: 0});
      platform.appState.setForeground(false);

      await getAppLock().unlock();
      platform.clock.advance(delayMs);
      platform.appState.setForeground(true);

      expect(isLocked()).toBe(expected);
    },
  );

  test('a cancelled prompt keeps the lock, and is not repeated by itself', async () => {
    platform.keychain.setUser({passesPrompt: false});

    await getAppLock().unlock();
    leaveAppFor(SECOND_MS);

    expect(getAppLock().getState()).toMatchObject({
      isLocked: true,
      shouldPrompt: false,
    });
  });

  test('a keychain error keeps the lock', async () => {
    jest
      .spyOn(platform.keychain, 'authenticateUser')
      .mockRejectedValue(new Error('too many attempts'));

    await expect(getAppLock().unlock()).rejects.toMatchObject({
      code: 'unlock_failed',
    });

    expect(isLocked()).toBe(true);
  });

  test('concurrent requests share one prompt', async () => {
    const authenticateUser = jest.spyOn(platform.keychain, 'authenticateUser');

    await Promise.all([getAppLock().unlock(), getAppLock().unlock()]);

    expect(authenticateUser).toHaveBeenCalledTimes(1);
  });

  test("removing the phone's passcode does not lock the user out", async () => {
    platform.keychain.setUser({hasPasscode: false, passesPrompt: false});

    await getAppLock().unlock();

    expect(isLocked()).toBe(false);
  });
});
