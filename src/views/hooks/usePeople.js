import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import {shallowEqual, useSelector} from 'react-redux';

import {selectSelfId} from '../../redux/accountSlice';
import {selectContactsById} from '../../redux/contactsSlice';
import {getContactName} from '../../text/names';

// The result keeps its identity while no name changes, so a contact's new route renders no row again.
const selectNamesById = createSelector(
  selectContactsById,
  contacts =>
    Object.fromEntries(
      Object.values(contacts).map(contact => [
        contact.id,
        getContactName(contact),
      ]),
    ),
  {memoize: lruMemoize, memoizeOptions: {resultEqualityCheck: shallowEqual}},
);

const selectPeople = createSelector(
  selectNamesById,
  selectSelfId,
  (names, selfId) => ({
    selfId,
    getName: id =>
      id === selfId ? 'You' : (names[id] ?? getContactName(undefined)),
  }),
);

/** Returns `{getName(identityId), selfId}`. The user's own name is "You". */
export const usePeople = () => useSelector(selectPeople);
