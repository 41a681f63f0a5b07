import {AppError} from '../../AppError';
import {createEmitter} from '../../async/emitter';
import {SECOND_MS} from '../../durations';

/** Android's prompt can put the app in the background, and report success before the app is back. */
export const PROMPT_RETURN_TIMEOUT_MS = 3 * SECOND_MS;

/** Locks the screens only. Messages and calls keep arriving while the app is locked. */
export const createAppLockService = ({
  platform: {appState, appSwitcher, clock, keychain},
  scope,
  storage,
}) => {
  const {settings} = storage;
  const changed = createEmitter();
  let state = {isLocked: settings.get().appLock, hasPrompted: false};
  let backgroundedAt = null;
  let isReturningFromPrompt = false;
  let pendingUnlock = null;

  const updateState = changes => {
    state = {...state, ...changes};
    changed.emit();
  };

  const lockAfterTimeout = () => {
    const {appLock, appLockTimeoutSeconds} = settings.get();
    const elapsedMs = clock.now() - backgroundedAt;
    const timeoutMs = Math.max(
      appLockTimeoutSeconds * SECOND_MS,
      isReturningFromPrompt ? PROMPT_RETURN_TIMEOUT_MS : 0,
    );
    // A negative duration means that the phone's clock was set back.
    const hasTimedOut = elapsedMs < 0 || elapsedMs >= timeoutMs;
    if (appLock && hasTimedOut && !state.isLocked) {
      updateState({isLocked: true, hasPrompted: false});
    }
  };

  const handleAppState = isForeground => {
    if (!isForeground) {
      backgroundedAt = clock.now();
      isReturningFromPrompt = false;
    } else if (backgroundedAt !== null) {
      lockAfterTimeout();
      backgroundedAt = null;
    }
  };

  const handleAuthenticated = () => {
    if (backgroundedAt !== null) {
      backgroundedAt = clock.now();
      isReturningFromPrompt = true;
    }
    updateState({isLocked: false});
  };

  /** Resolves with false if the user cancels. Success also unlocks. */
  const authenticateUser = async title => {
    try {
      // Removing the phone's passcode requires that passcode.
      const isAuthenticated =
        !(await keychain.hasPasscode()) ||
        (await keychain.authenticateUser(title));
      if (isAuthenticated) {
        handleAuthenticated();
      }
      return isAuthenticated;
    } catch (cause) {
      throw new AppError('unlock_failed', 'system prompt failed', {cause});
    }
  };

  const updatePreview = () =>
    appSwitcher.setPreviewHidden(settings.get().appLock);

  // In this order, so that the lock is set before the cover is removed.
  scope.addCleanup(appState.subscribe(handleAppState));
  scope.addCleanup(appSwitcher.subscribe(changed.emit));
  scope.addCleanup(settings.subscribe(changed.emit));
  scope.addCleanup(settings.subscribe(updatePreview));

  return {
    start: updatePreview,

    /** `isCovered` also holds in the app switcher. `shouldPrompt` holds once for each lock. */
    getState: () => {
      const {isLocked, hasPrompted} = state;
      const isActive = appSwitcher.isAppActive();
      return {
        isLocked,
        isCovered: isLocked || (settings.get().appLock && !isActive),
        shouldPrompt: isLocked && isActive && !hasPrompted,
      };
    },
    subscribe: changed.subscribe,

    /** Concurrent calls share one prompt. */
    unlock: () => {
      pendingUnlock ??= authenticateUser('Unlock Lanyard').finally(() => {
        pendingUnlock = null;
      });
      updateState({hasPrompted: true});
      return pendingUnlock;
    },

    /** Either change needs authentication. */
    setEnabled: async appLock => {
      if (appLock && !(await keychain.hasPasscode())) {
        throw new AppError('passcode_missing', 'phone has no passcode');
      }
      if (await authenticateUser(`Turn ${appLock ? 'on' : 'off'} app lock`)) {
        await storage.transact(transaction =>
          settings.update(transaction, {appLock}),
        );
      }
    },
  };
};
