import {selectSelfId} from '../../redux/accountSlice';
import {selectContact} from '../../redux/contactsSlice';
import {selectConversation} from '../../redux/conversationsSlice';
import {selectIsHeldByKeyChange} from '../../redux/verification';
import {isMember} from '../../services/groups/roster';

const selectContactRestriction = (state, contact) => {
  if (contact.blocked) {
    return 'blocked';
  }
  if (contact.relation === 'request') {
    return 'contactRequest';
  }
  return selectIsHeldByKeyChange(state, contact.id) ? 'keyChange' : null;
};

const selectGroupRestriction = (state, group) => {
  if (!group) {
    return 'deleted';
  }
  if (!isMember(group, selectSelfId(state))) {
    return 'formerMember';
  }
  return group.isRequest ? 'groupRequest' : null;
};

/** Returns why the user cannot write, reply or react in a conversation, or null. */
export const selectWriteRestriction = (state, conversationId) => {
  // Only a direct chat has a contact's id.
  const contact = selectContact(state, conversationId);
  return contact
    ? selectContactRestriction(state, contact)
    : selectGroupRestriction(state, selectConversation(state, conversationId));
};
