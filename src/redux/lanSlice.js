import {createSelector} from '@reduxjs/toolkit';

import {selectActiveContacts} from './contactsSlice';
import {createServiceThunk} from './createServiceThunk';
import {createSnapshotSlice} from './mirrorSlices';

export const lanSlice = createSnapshotSlice({
  name: 'lan',
  initialState: {
    status: 'searching',
    permission: 'unknown',
    contactIds: [],
    hasContacts: false,
    isRelayUnreachable: false,
    isExplanationDismissed: false,
    isNoticeDismissed: false,
  },
  getSnapshot: ({lan}) => lan.getState(),
  subscribe: ({lan}, listener) => lan.subscribe(listener),
});

export const selectLan = lanSlice.selectSnapshot;
export const selectLanStatus = state => state.lan.status;

export const selectLanContacts = createSelector(
  selectActiveContacts,
  state => state.lan.contactIds,
  (contacts, contactIds) => contacts.filter(({id}) => contactIds.includes(id)),
);

export const requestLanPermission = createServiceThunk(({lan}) =>
  lan.requestPermission(),
);
export const dismissLanExplanation = createServiceThunk(({lan}) =>
  lan.dismissExplanation(),
);
export const dismissLanNotice = createServiceThunk(({lan}) =>
  lan.dismissNotice(),
);
export const searchLanAgain = createServiceThunk(({lan}) => lan.searchAgain());
