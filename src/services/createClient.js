import {createApi} from '../api/createApi';
import {deleteAccount} from '../api/generated/sdk.gen';
import {createEmitter} from '../async/emitter';
import {createScope} from '../async/scope';
import {createSerialQueue} from '../async/serialQueue';
import {finishInterruptedWipe, wipeInstallation} from '../storage/installation';
import {openStorage} from '../storage/openStorage';
import {readLocalDevice} from '../storage/secrets';
import {activateDevice} from './account/activateDevice';
import {requestSignInCode, verifySignInCode} from './account/signInCode';
import {getSignOutAction} from './account/signOutAction';
import {openTokenStore} from './account/tokenStore';
import {createServices} from './createServices';

/**
 * @typedef {object} ClientState
 * @property {'loading'|'unreadable'|'signedOut'|'signedIn'} status
 * @property {?('expired'|'revoked'|'wiped'|'deleted')} signOutReason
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

  const openClient = async wipeReason => {
    try {
      const reason = (await finishInterruptedWipe(platform)) ?? wipeReason;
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
      }
    } catch (error) {
      platform.reportError(error);
      setState({...LOADING, status: 'unreadable'});
    }
  };

  const closeClient = async () => {
    const {services, storage} = state;
    setState(LOADING);
    services?.scope.close();
    await storage?.close();
  };

  const wipeClient = async reason => {
    await closeClient();
    try {
      await wipeInstallation(platform, reason);
    } finally {
      await openClient(reason);
    }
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

    /** Opens the store, with no network. Call it again to retry an unreadable one. */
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

    /** Server first. If its answer is lost, the marker lets the next 401 finish the deletion. */
    deleteAccount: () =>
      runSerially(async () => {
        const {storage, services} = state;
        await storage.transact(transaction =>
          storage.account.update(transaction, {isDeletionPending: true}),
        );
        await services.api.call(deleteAccount);
        await wipeClient('deleted');
      }),
  };
};
