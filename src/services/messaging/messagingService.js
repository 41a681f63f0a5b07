import {z} from 'zod';

import {AppError} from '../../AppError';
import {DAY_MS, SECOND_MS} from '../../durations';
import {MAX_MESSAGE_LENGTH} from '../../limits';
import {readDeliveries} from '../../storage/deliveryRepository';
import {createTextSchema, isWithinLength} from '../../text/schemas';
import {UNSUPPORTED_TYPE} from '../../transport/payloads';
import {shortenBody} from '../conversations/timeline';
import {createDeliveryTracker} from './deliveryTracker';
import {deriveMessageId} from './messageId';

const TEXT_TYPE = 'text';

export const expiresInSecondsSchema = z
  .int()
  .positive()
  .max((365 * DAY_MS) / SECOND_MS)
  .nullable();

/** The fields of every message payload. */
const messageSchema = z.object({
  text: createTextSchema(MAX_MESSAGE_LENGTH),
  quote: z
    .object({
      messageId: z.uuid(),
      senderId: z.uuid(),
      kind: z.enum(['text', 'image', 'video', 'file', 'voice']),
      body: z.string().transform(shortenBody).nullable(),
    })
    .optional(),
  expiresInSeconds: expiresInSecondsSchema,
});

export const createMessagingService = services => {
  const {
    platform,
    storage,
    selfId,
    payloadTypes,
    outbox,
    dispatcher,
    timeline,
    conversations,
  } = services;
  const {clock, sodium} = platform;
  const tracker = createDeliveryTracker(services);

  const getSharedFields = ({text, quote, expiresInSeconds}) => ({
    body: text || null,
    quote,
    expiresAt: expiresInSeconds && clock.now() + expiresInSeconds * SECOND_MS,
  });

  /**
   * Registers a payload type that shows as a message. `shape` adds zod fields to
   * the body, and `getFields(transaction, payload)` returns at least `kind`.
   */
  const registerMessageType = ({shape = {}, getFields, ...definition}) =>
    conversations.registerPayloadType({
      ...definition,
      schema: messageSchema.extend(shape),
      createsConversation: true,
      handle: async (transaction, payload) => {
        const {id, sender, conversation, route, order, sentAt, body} = payload;
        await timeline.addMessage(transaction, {
          id: deriveMessageId(sodium, sender.id, id),
          conversationId: conversation.id,
          senderId: sender.id,
          isOutgoing: false,
          status: 'delivered',
          route,
          order,
          // Clamped, so a wrong clock shows neither a future time nor one before the previous message.
          sentAt: Math.min(
            clock.now(),
            Math.max(sentAt, conversation.lastMessage?.sentAt ?? 0),
          ),
          ...getSharedFields(body),
          ...(await getFields(transaction, payload)),
        });
      },
      onProgress: (transaction, {conversationId, payloadId}, updates) =>
        tracker.applyUpdates(
          transaction,
          {
            conversationId,
            messageId: deriveMessageId(sodium, selfId, payloadId),
          },
          updates,
        ),
    });

  const createQuote = async (transaction, conversationId, messageId) => {
    const message =
      messageId &&
      (await storage.messages.get(transaction, conversationId, messageId));
    return message?.senderId
      ? {
          messageId,
          senderId: message.senderId,
          kind: message.kind,
          body: shortenBody(message.body),
        }
      : undefined;
  };

  /** Adds a message and its outbox entries. `body` extends the payload, and `fields` the stored message. */
  const addOutgoingMessage = async (
    transaction,
    {conversationId, type, text = '', replyToId, body: typeBody, fields},
  ) => {
    if (!isWithinLength(text, MAX_MESSAGE_LENGTH)) {
      throw new AppError(
        'message_too_long',
        `text exceeds ${MAX_MESSAGE_LENGTH} graphemes`,
      );
    }
    const body = {
      ...typeBody,
      text,
      quote: await createQuote(transaction, conversationId, replyToId),
      expiresInSeconds:
        storage.conversations.get(conversationId, transaction)
          ?.expiresInSeconds ?? null,
    };
    const {payload, recipientIds} = conversations.enqueue(
      transaction,
      conversationId,
      {type, body, context: {conversationId}},
    );
    const id = deriveMessageId(sodium, selfId, payload.id);
    return timeline.addMessage(transaction, {
      id,
      conversationId,
      senderId: selfId,
      isOutgoing: true,
      payloadId: payload.id,
      order: payload.order,
      sentAt: payload.sentAt,
      ...tracker.startTracking(transaction, id, recipientIds),
      ...getSharedFields(body),
      ...fields,
    });
  };

  registerMessageType({type: TEXT_TYPE, getFields: () => ({kind: 'text'})});

  payloadTypes.register({
    type: UNSUPPORTED_TYPE,
    schema: z.unknown(),
    handle: async (transaction, {sender}) => {
      if (sender.relation !== 'none') {
        conversations.ensureDirectChat(transaction, sender.id);
        await timeline.addSystemMessage(transaction, sender.id, {
          type: 'unsupportedPayload',
          contactId: sender.id,
        });
      }
    },
  });

  return {
    registerMessageType,
    addOutgoingMessage,
    applyDeliveryUpdates: tracker.applyUpdates,

    /** Resolves with the message once it is committed, which is when the composer may clear. */
    sendText: async (conversationId, typedText, {replyToId} = {}) => {
      const text = typedText.trim();
      if (!text) {
        throw new AppError('message_empty', 'text is empty');
      }
      return storage.transact(transaction =>
        addOutgoingMessage(transaction, {
          conversationId,
          type: TEXT_TYPE,
          text,
          replyToId,
          fields: {kind: 'text'},
        }),
      );
    },

    /** Sends a failed or waiting message now, under the same message id. */
    retry: async (conversationId, messageId) => {
      await storage.transact(async transaction => {
        conversations.assertCanSend(transaction, conversationId);
        const message = await storage.messages.get(
          transaction,
          conversationId,
          messageId,
        );
        const entries = message
          ? await tracker.findOutboxEntries(transaction, message)
          : [];
        await outbox.requeue(
          transaction,
          entries.filter(({state}) => state === 'failed'),
          {envelope: null},
        );
      });
      dispatcher.tryNow(null);
    },

    /** Also cancels the copies that have not left this phone. */
    deleteForMe: (conversationId, messageId) =>
      storage.transact(transaction =>
        timeline.removeMessage(transaction, conversationId, messageId),
      ),

    getMessage: (conversationId, messageId) =>
      storage.transact(transaction =>
        storage.messages.get(transaction, conversationId, messageId),
      ),
    listBefore: (conversationId, range) =>
      storage.transact(transaction =>
        storage.messages.listBefore(transaction, conversationId, range),
      ),
    listAfter: (conversationId, range) =>
      storage.transact(transaction =>
        storage.messages.listAfter(transaction, conversationId, range),
      ),
    getDeliveries: messageId =>
      storage.transact(transaction => readDeliveries(transaction, messageId)),
  };
};
