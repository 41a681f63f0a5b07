import {z} from 'zod';

import {AppError} from '../../AppError';
import {MAX_MESSAGE_LENGTH} from '../../limits';
import {readDeliveries} from '../../storage/deliveryRepository';
import {createTextSchema, isWithinLength} from '../../text/schemas';
import {UNSUPPORTED_TYPE} from '../../transport/payloads';
import {createChatTimers, getChatTimer, timerSchema} from './chatTimer';
import {createDeliveryTracker} from './deliveryTracker';
import {deriveMessageId} from './messageId';
import {createQuoteResolver, quoteSchema} from './quotes';

const TEXT_TYPE = 'text';

/** The fields of every message payload. */
const messageSchema = timerSchema.extend({
  text: createTextSchema(MAX_MESSAGE_LENGTH),
  quote: quoteSchema.optional(),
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
  const quotes = createQuoteResolver(services);
  const timers = createChatTimers(services);

  const getSharedFields = async (transaction, conversationId, body) => ({
    body: body.text || null,
    quote: await quotes.resolveQuote(transaction, conversationId, body.quote),
    expiresInSeconds: body.expiresInSeconds ?? undefined,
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
        await timers.applyTimer(
          transaction,
          conversation.id,
          getChatTimer(body),
          null,
        );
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
          ...(await getSharedFields(transaction, conversation.id, body)),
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
      quote: await quotes.createPayloadQuote(
        transaction,
        conversationId,
        replyToId,
      ),
      ...getChatTimer(storage.conversations.get(conversationId, transaction)),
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
      ...(await getSharedFields(transaction, conversationId, body)),
      ...fields,
    });
  };

  const addOutgoingText = (transaction, {conversationId, text, replyToId}) => {
    if (!text.trim()) {
      throw new AppError('message_empty', 'text is empty');
    }
    return addOutgoingMessage(transaction, {
      conversationId,
      type: TEXT_TYPE,
      text: text.trim(),
      replyToId,
      fields: {kind: 'text'},
    });
  };

  // A message to a group with no other member counts as sent at once.
  timeline.onAdded(timers.startCountdown);

  registerMessageType({
    type: TEXT_TYPE,
    shape: {text: createTextSchema(MAX_MESSAGE_LENGTH).min(1)},
    getFields: () => ({kind: 'text'}),
  });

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
    addOutgoingText,
    applyDeliveryUpdates: tracker.applyUpdates,

    /** Resolves with the message once it is committed, which is when the composer may clear. */
    sendText: (conversationId, text, {replyToId} = {}) =>
      storage.transact(transaction =>
        addOutgoingText(transaction, {conversationId, text, replyToId}),
      ),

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
    getDeliveries: messageId =>
      storage.transact(transaction => readDeliveries(transaction, messageId)),
  };
};
