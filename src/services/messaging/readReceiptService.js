import {z} from 'zod';

import {groupItems} from '../../arrays';
import {isUnread} from '../conversations/timeline';

const READ_TYPE = 'read';
const BATCH_LENGTH = 128;

export const createReadReceiptService = ({
  storage,
  payloadTypes,
  outbox,
  timeline,
  conversations,
  messaging,
}) => {
  payloadTypes.register({
    type: READ_TYPE,
    schema: z.object({
      groupId: z.string().max(64).optional(),
      messageIds: z.array(z.uuid()).max(BATCH_LENGTH),
    }),
    handle: async (transaction, {sender, body}) => {
      const conversationId = body.groupId ?? sender.id;
      // The setting works both ways: who sends no read receipts sees none.
      for (const messageId of storage.settings.get().readReceipts
        ? body.messageIds
        : []) {
        await messaging.applyDeliveryUpdates(
          transaction,
          {conversationId, messageId},
          [{recipientId: sender.id, status: 'read'}],
        );
      }
    },
  });

  const enqueueReceipts = (transaction, conversation, messages) => {
    const groupId = conversation.type === 'group' ? conversation.id : undefined;
    for (const [senderId, sent] of groupItems(
      messages,
      message => message.senderId,
    )) {
      if (senderId && !storage.contacts.get(senderId).blocked) {
        outbox.enqueue(transaction, {
          type: READ_TYPE,
          body: {groupId, messageIds: sent.map(({id}) => id)},
          recipientIds: [senderId],
        });
      }
    }
  };

  /** Returns the id to continue before, or null when nothing is unread. */
  const markBatchAsRead = async (transaction, conversationId, beforeId) => {
    const conversation = storage.conversations.get(conversationId);
    if (!conversation?.unread) {
      return null;
    }
    const batch = await storage.messages.listBefore(
      transaction,
      conversationId,
      {beforeId, count: BATCH_LENGTH},
    );
    const unreadMessages = batch.filter(isUnread);
    for (const {id} of unreadMessages) {
      await timeline.updateMessage(transaction, conversationId, id, {
        status: 'read',
      });
    }
    if (
      storage.settings.get().readReceipts &&
      conversations.isAccepted(conversation)
    ) {
      enqueueReceipts(transaction, conversation, unreadMessages);
    }
    storage.conversations.update(transaction, conversationId, {
      unread: conversation.unread - unreadMessages.length,
    });
    return batch.length === BATCH_LENGTH ? batch[0].id : null;
  };

  return {
    markAsRead: async conversationId => {
      let beforeId;
      do {
        const cursor = beforeId;
        beforeId = await storage.transact(transaction =>
          markBatchAsRead(transaction, conversationId, cursor),
        );
      } while (beforeId);
    },
  };
};
