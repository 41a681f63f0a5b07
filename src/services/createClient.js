import {createApi} from '../api/createApi';
import {createEmitter} from '../async/emitter';
import {createScope} from '../async/scope';
import {createSerialQueue} from '../async/serialQueue';
import {readWipeMarker, wipeInstallation} from '../storage/installation';
import {openStorage} from '../storage/openStorage';
import {readLocalDevice} from '../storage/secrets';
import {activateDevice} from './account/activateDevice';
import {deleteServerAccount} from './account/deleteServerAccount';
import {checkIsRevoked} from './account/revocationCheck';
import {requestSignInCode, verifySignInCode} from './account/signInCode';
import {getSignOutAction} from './account/signOutAction';
import {openTokenStore} from './account/tokenStore';
import {createServices} from './createServices';

/**
 * @typedef {object} ClientState
 * @property {'loading'|'unreadable'|'signedOut'|'signedIn'} status
 * @property {?('expired'|'revoked'|'wiped'|'deleted'|'erased')} signOutReason With
 *   the status `unreadable`, the reason of a wipe that failed.
 * @property {?object} storage Null while loading or unreadable. A wipe replaces it.
 * @property {?object} services Null unless signed in.
 */

const LOADING = {
  status: 'loading',
  signOutReason: null,
  storage: null,
  services: null,
};

/** The whole app without its screens: opens the store, and signs in and out. */
export const createClient = platform => {
  const changed = createEmitter();
  const runSerially = createSerialQueue();
  const anonymousApi = createApi({platform});
  let state = LOADING;
  // Also kept in memory, because a full disk refuses the wipe marker.
  let pendingWipeReason = null;

  const setState = nextState => {
    state = nextState;
    changed.emit(state);
  };

  const startServices = async storage => {
    const scope = createScope(platform);
    const tokens = await openTokenStore({platform, storage});
    const onAuthenticationError = code =>
      scope.runTask(() =>
        runSerially(() => !scope.isClosed() && signOut(code)),
      );
    const api = createApi({
      platform,
      getToken: tokens.get,
      onAuthenticationError,
    });
    try {
      const localDevice = await readLocalDevice(platform.keychain);
      const services = await createServices({
        platform,
        scope,
        storage,
        api,
        tokens,
        localDevice,
        onAuthenticationError,
      });
      setState({status: 'signedIn', signOutReason: null, storage, services});
    } catch (error) {
      scope.close();
      throw error;
    }
  };

  /** Resolves with the reason of the wipe that it ran, or with null. */
  const runPendingWipe = async () => {
    pendingWipeReason ??= await readWipeMarker(platform);
    const reason = pendingWipeReason;
    if (reason) {
      await wipeInstallation(platform, reason);
      pendingWipeReason = null;
    }
    return reason;
  };

  /** A phone whose token expired makes no other request, so it would never learn of a revocation. */
  const wipeIfRevoked = async () => {
    const signedOutState = state;
    if (await checkIsRevoked(platform)) {
      await runSerially(() => state === signedOutState && wipeClient('wiped'));
    }
  };

  const openClient = async () => {
    try {
      const reason = await runPendingWipe();
      await platform.fileSystem.clearCache();
      const storage = await openStorage(platform);
      const account = storage.account.get();
      if (account.isSignedIn) {
        await startServices(storage);
      } else {
        setState({
          ...LOADING,
          status: 'signedOut',
          signOutReason: reason ?? account.signOutReason,
          storage,
        });
        if (
          account.signOutReason === 'expired' &&
          storage.settings.get().wipeOnReactivation
        ) {
          wipeIfRevoked().catch(platform.reportError);
        }
      }
    } catch (error) {
      platform.reportError(error);
      setState({
        ...LOADING,
        status: 'unreadable',
        signOutReason: pendingWipeReason,
      });
    }
  };

  const closeClient = async () => {
    const {services, storage} = state;
    setState(LOADING);
    services?.scope.close();
    await storage?.close();
  };

  const wipeClient = async reason => {
    pendingWipeReason = reason;
    await closeClient();
    await openClient();
  };

  const signOut = async errorCode => {
    const {storage, services} = state;
    const {signOutReason, shouldWipe} = getSignOutAction(errorCode, {
      ...storage.account.get(),
      ...storage.settings.get(),
    });
    if (shouldWipe) {
      await wipeClient(signOutReason);
      return;
    }
    setState({...LOADING, status: 'signedOut', signOutReason, storage});
    services.scope.close();
    await storage.transact(transaction =>
      storage.account.update(transaction, {isSignedIn: false, signOutReason}),
    );
  };

  return {
    /** @returns {ClientState} */
    getState: () => state,
    subscribe: changed.subscribe,
    get services() {
      return state.services;
    },

    /** Opens the store, with no network. Call it again to retry an unreadable one or a failed wipe. */
    start: () => runSerially(() => state.storage ?? openClient()),
    stop: () => runSerially(closeClient),
    eraseStore: () => runSerially(() => wipeClient('erased')),

    updateSettings: changes =>
      state.storage.transact(transaction =>
        state.storage.settings.update(transaction, changes),
      ),

    requestCode: email => requestSignInCode(anonymousApi, email),
    verifyCode: attempt =>
      verifySignInCode(anonymousApi, state.storage, attempt),
    signIn: ({verification, displayName}) =>
      runSerially(async () => {
        await activateDevice({
          platform,
          api: anonymousApi,
          storage: state.storage,
          verification,
          displayName,
        });
        await startServices(state.storage);
      }),

    /** The server first, then this phone. */
    deleteAccount: () =>
      runSerially(async () => {
        await deleteServerAccount(state.services);
        await wipeClient('deleted');
      }),
  };
};
