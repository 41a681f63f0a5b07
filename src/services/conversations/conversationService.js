import {z} from 'zod';

import {createEmitter} from '../../async/emitter';
import {createDirectChatType} from './directChat';

/**
 * @typedef {object} ConversationType What differs between a direct chat and a group.
 * @property {(transaction, conversation) => {recipientIds: string[], group?: object}} prepareSend
 *   Returns the payload's `group` field and options for `outbox.enqueue`. Throws
 *   an AppError when the user may not send.
 * @property {(transaction, payload, definition) => ?object} resolveIncoming Returns the
 *   conversation that the sender may write to, or null to skip the handler.
 * @property {(conversation) => boolean} isAccepted False while it is a request.
 */

const DELETE_BATCH_LENGTH = 128;

const groupAddressSchema = z.object({
  id: z.string().max(64),
  rosterHash: z.string().max(64),
});

/** Addresses payloads to conversations, whatever their type. */
export const createConversationService = services => {
  const {storage, payloadTypes, outbox, pins, timeline} = services;
  const directChat = createDirectChatType(services);
  const types = {direct: directChat};
  const activeChanged = createEmitter();
  const removed = createEmitter();
  let activeId = null;

  const prepareSend = (transaction, id) => {
    const conversation =
      storage.conversations.get(id, transaction) ??
      directChat.ensureChat(transaction, id);
    return types[conversation.type].prepareSend(transaction, conversation);
  };

  /** Returns true once the conversation has no message left. */
  const removeNewestMessages = async (transaction, id) => {
    const batch = await storage.messages.listBefore(transaction, id, {
      count: DELETE_BATCH_LENGTH,
    });
    for (const message of batch.reverse()) {
      await timeline.removeMessage(transaction, id, message.id);
    }
    return batch.length < DELETE_BATCH_LENGTH;
  };

  return {
    /** @param {ConversationType} conversationType */
    registerType: (name, conversationType) => {
      types[name] = conversationType;
    },

    /**
     * Registers a PayloadType whose handler also receives `conversation`. With
     * `createsConversation`, a first payload opens a direct chat.
     */
    registerPayloadType: definition =>
      payloadTypes.register({
        ...definition,
        schema: z.object({
          group: groupAddressSchema.optional(),
          content: definition.schema,
        }),
        handle: async (transaction, payload) => {
          const type = payload.body.group ? types.group : types.direct;
          const conversation = await type.resolveIncoming(
            transaction,
            payload,
            definition,
          );
          if (conversation) {
            await definition.handle(transaction, {
              ...payload,
              conversation,
              body: payload.body.content,
            });
          }
        },
      }),

    /** Enqueues `{type, body, context}` for the conversation's other members, and returns `{payload, recipientIds}`. */
    enqueue: (transaction, conversationId, {type, body, context}) => {
      const {group, ...options} = prepareSend(transaction, conversationId);
      const payload = outbox.enqueue(transaction, {
        ...options,
        type,
        body: {group, content: body},
        context,
      });
      return {payload, recipientIds: options.recipientIds};
    },

    assertCanSend: prepareSend,

    ensureDirectChat: directChat.ensureChat,

    isAccepted: conversation =>
      types[conversation.type].isAccepted(conversation),

    /** The conversation that is on screen, or null. A contact's chat may not be stored yet. */
    getActiveId: () => activeId,
    setActiveId: id => {
      activeId = id;
      if (id) {
        pins.refreshWhenOnline(
          storage.conversations.get(id)?.memberIds ?? [id],
        );
      }
      activeChanged.emit(id);
    },
    onActiveChanged: activeChanged.subscribe,

    setMuted: (id, muted) =>
      storage.transact(transaction =>
        storage.conversations.update(transaction, id, {muted}),
      ),

    /** Awaits `listener(transaction, id)` inside the transaction that removes a conversation. */
    onRemoved: removed.subscribe,

    /** Deletes the conversation and its messages on this phone, in batches. */
    remove: async id => {
      while (storage.conversations.get(id)) {
        await storage.transact(async transaction => {
          if (await removeNewestMessages(transaction, id)) {
            storage.conversations.remove(transaction, id);
            await removed.emitAndWait(transaction, id);
          }
        });
      }
    },
  };
};
