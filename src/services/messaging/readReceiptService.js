import {z} from 'zod';

import {groupItems} from '../../arrays';
import {isUnread} from '../conversations/timeline';
import {createChatTimers} from './chatTimer';

const READ_TYPE = 'read';
const BATCH_LENGTH = 128;

export const createReadReceiptService = services => {
  const {storage, payloadTypes, outbox, timeline, conversations, messaging} =
    services;
  const {startCountdown} = createChatTimers(services);

  payloadTypes.register({
    type: READ_TYPE,
    schema: z.object({
      groupId: z.string().max(64).optional(),
      messageIds: z.array(z.uuid()).max(BATCH_LENGTH),
    }),
    handle: async (transaction, {sender, body}) => {
      // The setting disables both sending and receiving.
      if (!storage.settings.get().readReceipts) {
        return;
      }
      const conversationId = body.groupId ?? sender.id;
      for (const messageId of body.messageIds) {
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
      if (
        conversation.memberIds.includes(senderId) &&
        !storage.contacts.get(senderId).blocked
      ) {
        outbox.enqueue(transaction, {
          type: READ_TYPE,
          body: {groupId, messageIds: sent.map(({id}) => id)},
          recipientIds: [senderId],
        });
      }
    }
  };

  /** Returns the batch that ends with `throughId`, or with the newest message. */
  const listBatch = async (transaction, conversationId, throughId) => {
    const last =
      throughId &&
      (await storage.messages.get(transaction, conversationId, throughId));
    const earlier = await storage.messages.listBefore(
      transaction,
      conversationId,
      {beforeId: throughId, count: last ? BATCH_LENGTH - 1 : BATCH_LENGTH},
    );
    return last ? [...earlier, last] : earlier;
  };

  /** Returns `{readCount, nextId}`. `nextId` is the `throughId` of the next batch, if there is one. */
  const markBatchAsRead = async (transaction, conversationId, throughId) => {
    const conversation = storage.conversations.get(conversationId);
    if (!conversation?.unread) {
      return {};
    }
    const batch = await listBatch(transaction, conversationId, throughId);
    const unreadMessages = batch.filter(isUnread);
    for (const {id} of unreadMessages) {
      const message = await timeline.updateMessage(
        transaction,
        conversationId,
        id,
        {status: 'read'},
      );
      await startCountdown(transaction, message);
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
    return {
      readCount: unreadMessages.length,
      nextId: batch.length === BATCH_LENGTH ? batch[0].id : undefined,
    };
  };

  return {
    /** Marks every message as read, or only the run of unread ones that ends at `throughId`. */
    markAsRead: async (conversationId, {throughId} = {}) => {
      let result = {nextId: throughId};
      do {
        const {nextId} = result;
        result = await storage.transact(transaction =>
          markBatchAsRead(transaction, conversationId, nextId),
        );
      } while (result.nextId && (!throughId || result.readCount > 0));
    },
  };
};
