import {createSelector} from '@reduxjs/toolkit';

import {isActiveContact} from '../storage/contactRepository';
import {getContactName} from '../text/names';
import {createServiceThunk} from './createServiceThunk';
import {createCollectionSlice} from './mirrorSlices';

export const contactsSlice = createCollectionSlice({
  name: 'contacts',
  getCollection: ({storage}) => storage.contacts,
});

export const selectContact = contactsSlice.selectById;
export const selectContactsById = contactsSlice.selectEntities;

const createSortedSelector = isIncluded =>
  createSelector(contactsSlice.selectAll, contacts => {
    const collator = new Intl.Collator();
    return contacts
      .filter(isIncluded)
      .sort((first, second) =>
        collator.compare(getContactName(first), getContactName(second)),
      );
  });

export const selectActiveContacts = createSortedSelector(isActiveContact);
export const selectContactRequests = createSortedSelector(
  contact => contact.relation === 'request' && !contact.blocked,
);
export const selectBlockedContacts = createSortedSelector(
  contact => contact.blocked,
);

export const previewLink = createServiceThunk(({contacts}, text) =>
  contacts.previewLink(text),
);
export const addContactFromLink = createServiceThunk(({contacts}, text) =>
  contacts.addFromLink(text),
);
export const addContactFromDirectory = createServiceThunk(({contacts}, id) =>
  contacts.addFromDirectory(id),
);
export const acceptContactRequest = createServiceThunk(({contacts}, id) =>
  contacts.acceptRequest(id),
);
export const removeContact = createServiceThunk(({contacts}, id) =>
  contacts.remove(id),
);
export const blockContact = createServiceThunk(({contacts}, id, displayName) =>
  contacts.block(id, displayName),
);
export const unblockContact = createServiceThunk(({contacts}, id) =>
  contacts.unblock(id),
);
export const setNickname = createServiceThunk(({contacts}, id, text) =>
  contacts.setNickname(id, text),
);
export const setVerified = createServiceThunk(({contacts}, id, isVerified) =>
  contacts.setVerified(id, isVerified),
);
export const acceptKeyChange = createServiceThunk(({contacts}, id) =>
  contacts.acceptKeyChange(id),
);
