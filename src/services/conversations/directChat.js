import {AppError} from '../../AppError';
import {isActiveContact} from '../../storage/contactRepository';
import {getHoldReason} from '../../transport/outbox/holdReason';

/** The ConversationType of a chat with one contact. */
export const createDirectChatType = ({storage, selfId, timeline}) => {
  const ensureChat = (transaction, contactId) =>
    timeline.ensureConversation(transaction, {
      id: contactId,
      type: 'direct',
      memberIds: [selfId, contactId],
    });

  return {
    ensureChat,

    prepareSend: (transaction, {id}) => {
      const contact = storage.contacts.get(id, transaction);
      if (!isActiveContact(contact)) {
        throw new AppError(
          contact?.blocked ? 'contact_blocked' : 'contact_not_accepted',
          'recipient is not an active contact',
        );
      }
      const holdReason = getHoldReason(
        contact,
        storage.settings.get(transaction),
      );
      if (holdReason) {
        throw new AppError(holdReason, 'recipient has no accepted key');
      }
      return {recipientIds: [id], canWaitForDirect: true};
    },

    resolveIncoming: (transaction, {sender}, {createsConversation}) => {
      if (!createsConversation) {
        return storage.conversations.get(sender.id, transaction);
      }
      if (sender.relation === 'none') {
        storage.contacts.update(transaction, sender.id, {relation: 'request'});
      }
      return ensureChat(transaction, sender.id);
    },

    isAccepted: ({id}) => isActiveContact(storage.contacts.get(id)),
  };
};
