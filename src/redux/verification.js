import {getHoldReason} from '../transport/outbox/holdReason';
import {selectContact} from './contactsSlice';
import {createServiceThunk} from './createServiceThunk';
import {selectSettings} from './settingsSlice';

/** True while a key change blocks sending to the contact. */
export const selectIsHeldByKeyChange = (state, contactId) =>
  getHoldReason(selectContact(state, contactId), selectSettings(state)) ===
  'key_changed';

export const getSafetyNumber = createServiceThunk(({contacts}, certificate) =>
  contacts.getSafetyNumber(certificate),
);
export const verifyByCode = createServiceThunk(({contacts}, id, code) =>
  contacts.verifyByCode(id, code),
);
