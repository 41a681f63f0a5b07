import {createEmitter} from '../../async/emitter';
import {generateId} from '../../crypto/encoding';
import {truncateGraphemes} from '../../text/graphemes';

/**
 * @typedef {object} Conversation
 * @property {string} id The contact's id in a direct chat.
 * @property {'direct'|'group'} type
 * @property {?string} title
 * @property {string[]} memberIds Includes this account while it is a member.
 * @property {string[]} adminIds
 * @property {?import('../../storage/messageRepository').Message} lastMessage With a shortened body.
 * @property {number} lastMessageAt
 * @property {?('lan'|'direct'|'relay')} route The route of the newest message that has one.
 * @property {number} unread
 * @property {boolean} muted
 * @property {?number} expiresInSeconds Lifetime of new messages.
 */

const PREVIEW_LENGTH = 120;

export const shortenBody = body =>
  body && truncateGraphemes(body, PREVIEW_LENGTH);

export const isUnread = message =>
  !message.isOutgoing && message.status === 'delivered';

/** Every change of a message goes through here, so its conversation's summary stays true. */
export const createTimeline = ({
  platform: {clock, sodium},
  storage: {conversations, messages},
}) => {
  const added = createEmitter();
  const removed = createEmitter();

  const setLastMessage = (transaction, conversationId, message) =>
    conversations.update(transaction, conversationId, {
      lastMessage: message
        ? {...message, body: shortenBody(message.body), quote: undefined}
        : null,
      route:
        message?.route ?? conversations.get(conversationId, transaction).route,
    });

  const updateSummary = async (transaction, message, unreadStep) => {
    const {conversationId} = message;
    const [lastMessage] = await messages.listBefore(
      transaction,
      conversationId,
      {count: 1},
    );
    const {unread} = setLastMessage(transaction, conversationId, lastMessage);
    if (isUnread(message)) {
      conversations.update(transaction, conversationId, {
        unread: Math.max(0, unread + unreadStep),
      });
    }
  };

  const addMessage = async (transaction, fields) => {
    const message = {
      body: null,
      route: null,
      expiresAt: null,
      arrivedAt: clock.now(),
      ...fields,
    };
    await messages.add(transaction, message);
    conversations.update(transaction, message.conversationId, {
      lastMessageAt: message.arrivedAt,
    });
    await updateSummary(transaction, message, 1);
    await added.emitAndWait(transaction, message);
    return message;
  };

  return {
    /** Returns the conversation, and creates it from `fields` if it does not exist. */
    ensureConversation: (transaction, fields) =>
      conversations.get(fields.id, transaction) ??
      conversations.put(transaction, {
        title: null,
        adminIds: [],
        lastMessage: null,
        lastMessageAt: clock.now(),
        route: null,
        unread: 0,
        muted: false,
        expiresInSeconds: null,
        ...fields,
      }),

    addMessage,

    /** `event` is `{type, ...details}`. With `{status: 'delivered'}` the message counts as unread. */
    addSystemMessage: (transaction, conversationId, event, fields) =>
      addMessage(transaction, {
        id: generateId(sodium),
        conversationId,
        senderId: null,
        isOutgoing: false,
        kind: 'system',
        event,
        status: 'read',
        sentAt: clock.now(),
        ...fields,
      }),

    /** Returns the message, or null if it does not exist. */
    updateMessage: async (transaction, conversationId, id, changes) => {
      const message = await messages.update(
        transaction,
        conversationId,
        id,
        changes,
      );
      if (
        message &&
        conversations.get(conversationId, transaction).lastMessage.id === id
      ) {
        setLastMessage(transaction, conversationId, message);
      }
      return message;
    },

    removeMessage: async (transaction, conversationId, id) => {
      const message = await messages.remove(transaction, conversationId, id);
      if (message) {
        await updateSummary(transaction, message, -1);
        await removed.emitAndWait(transaction, message);
      }
    },

    /** Both await `listener(transaction, message)` inside the transaction of the change. */
    onAdded: added.subscribe,
    onRemoved: removed.subscribe,
  };
};
