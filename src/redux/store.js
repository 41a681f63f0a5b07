import {combineReducers, configureStore} from '@reduxjs/toolkit';

import {accountSlice, clientChanged} from './accountSlice';
import {appLockSlice} from './appLockSlice';
import {assistantTurnsSlice, pendingAnswerSlice} from './assistantSlice';
import {playbackSlice, transfersSlice} from './attachmentsSlice';
import {callLogSlice, callSlice} from './callsSlice';
import {connectionSlice} from './connectionSlice';
import {contactsSlice} from './contactsSlice';
import {conversationsSlice} from './conversationsSlice';
import {diagnosticsSlice} from './diagnosticsSlice';
import {draftsSlice} from './draftsSlice';
import {queuedPostsSlice} from './feedSlice';
import {lanSlice} from './lanSlice';
import {messagesSlice} from './messagesSlice';
import {notificationTargetSlice} from './notificationsSlice';
import {outboxSlice} from './outboxSlice';
import {profilePhotosSlice} from './profilePhotosSlice';
import {settingsChanged, settingsSlice} from './settingsSlice';
import {typingSlice} from './typingSlice';

const SLICES = [
  accountSlice,
  appLockSlice,
  assistantTurnsSlice,
  callLogSlice,
  callSlice,
  connectionSlice,
  contactsSlice,
  conversationsSlice,
  diagnosticsSlice,
  draftsSlice,
  lanSlice,
  messagesSlice,
  notificationTargetSlice,
  outboxSlice,
  pendingAnswerSlice,
  playbackSlice,
  profilePhotosSlice,
  queuedPostsSlice,
  settingsSlice,
  transfersSlice,
  typingSlice,
];

const reduceSlices = combineReducers(
  Object.fromEntries(SLICES.map(({name, reducer}) => [name, reducer])),
);

/** Nothing of an account stays in memory after a sign-out or a wipe. */
const reduceRoot = (state, action) =>
  reduceSlices(clientChanged.match(action) ? undefined : state, action);

/** Redux holds what is on screen; storage is the source of truth. */
export const createStore = client =>
  configureStore({
    reducer: reduceRoot,
    // Both development checks walk the whole state at every action.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: client},
        immutableCheck: false,
        serializableCheck: false,
      }),
  });

/** Mirrors one ClientState. Returns the function that disconnects it. */
const connectClientState = (
  dispatch,
  {status, signOutReason, storage, services},
) => {
  const {identityId = null, displayName = ''} = storage?.account.get() ?? {};
  dispatch(
    clientChanged({
      account: {status, signOutReason, identityId, displayName},
      settings: storage?.settings.get(),
    }),
  );
  const unsubscribeSettings = storage?.settings.subscribe(settings =>
    dispatch(settingsChanged(settings)),
  );
  const scope = services?.scope.createChild();
  if (services) {
    SLICES.forEach(slice => slice.connect?.({...services, scope}, dispatch));
  }
  return () => {
    unsubscribeSettings?.();
    scope?.close();
  };
};

/** Synchronizes `store` with `client`. Returns the function that disconnects them. */
export const connectStore = ({dispatch}, client) => {
  let disconnectState = connectClientState(dispatch, client.getState());
  const unsubscribe = client.subscribe(state => {
    disconnectState();
    disconnectState = connectClientState(dispatch, state);
  });
  return () => {
    unsubscribe();
    disconnectState();
  };
};
