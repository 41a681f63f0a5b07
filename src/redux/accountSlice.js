import {createSlice} from '@reduxjs/toolkit';

import {createClientThunk} from './createClientThunk';
import {createServiceThunk} from './createServiceThunk';

const slice = createSlice({
  name: 'account',
  initialState: {
    status: 'loading',
    signOutReason: null,
    identityId: null,
    displayName: '',
  },
  reducers: {
    clientChanged: (state, {payload}) => payload.account,
    profileChanged: (state, {payload}) => ({...state, ...payload}),
  },
});

export const {clientChanged} = slice.actions;

export const accountSlice = {
  ...slice,
  connect: ({scope, storage, contacts}, dispatch) => {
    const dispatchProfile = ({displayName}) =>
      dispatch(
        slice.actions.profileChanged({
          displayName,
          contactLink: contacts.getOwnLink(),
        }),
      );
    dispatchProfile(storage.account.get());
    scope.addCleanup(storage.account.subscribe(dispatchProfile));
  },
};

export const selectAccount = state => state.account;
export const selectSelfId = state => state.account.identityId;

export const startClient = createClientThunk(client => client.start());
export const eraseStore = createClientThunk(client => client.eraseStore());
export const requestCode = createClientThunk((client, email) =>
  client.requestCode(email),
);
export const verifyCode = createClientThunk((client, attempt) =>
  client.verifyCode(attempt),
);
export const signIn = createClientThunk((client, registration) =>
  client.signIn(registration),
);
export const deleteAccount = createClientThunk(client =>
  client.deleteAccount(),
);
export const renameAccount = createServiceThunk(({profile}, name) =>
  profile.rename(name),
);
