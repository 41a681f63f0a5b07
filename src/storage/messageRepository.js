import {createEmitter} from '../async/emitter';
import {SECOND_MS} from '../durations';
import {dequeueExpiry, enqueueExpiry} from './expiryQueue';
import {openMessagePages} from './messagePages';

/**
 * @typedef {object} Message Times are Unix milliseconds.
 * @property {string} id The same on every phone.
 * @property {string} conversationId
 * @property {?string} senderId Null for a system message.
 * @property {boolean} isOutgoing
 * @property {'text'|'image'|'video'|'file'|'voice'|'system'} kind
 * @property {?string} body
 * @property {{type: string}} [event] What a system message reports.
 * @property {{messageId: string, senderId: string, kind: string, body: ?string}} [quote]
 * @property {Object<string, string>} [reactions] Emoji by member id.
 * @property {Object<string, number>} [reactionOrders] The `order` of each member's latest reaction or removal.
 * @property {'sending'|'sent'|'delivered'|'read'|'failed'} status An incoming
 *   message is `delivered` until this phone's user reads it.
 * @property {string} [failureReason]
 * @property {?('lan'|'direct'|'relay')} route Null until a route has carried it.
 * @property {string} [payloadId] Identifies an outgoing message's outbox entries.
 * @property {number} [order] Increases with each payload of the sender.
 * @property {number} sentAt For display; never decides the position.
 * @property {number} arrivedAt By this phone's clock.
 * @property {?number} [expiresInSeconds] The lifetime of a disappearing message.
 * @property {?number} expiresAt Null until the lifetime starts.
 * @property {string[]} [replyIds] The messages whose quotes disappear with this one.
 */

const REORDER_WINDOW_MS = 10 * SECOND_MS;

/**
 * Messages are listed in order of arrival, except that one goes before its
 * sender's later messages that overtook it within REORDER_WINDOW_MS.
 */
const findOvertakingPosition = async (pages, lastPage, message) => {
  let position = null;
  for (let page = lastPage; page; page = await pages.readPage(page.previous)) {
    for (let index = page.messages.length - 1; index >= 0; index -= 1) {
      const other = page.messages[index];
      const isSameSender = other.senderId === message.senderId;
      if (
        Math.abs(message.arrivedAt - other.arrivedAt) > REORDER_WINDOW_MS ||
        (isSameSender && other.order < message.order)
      ) {
        return position;
      }
      if (isSameSender) {
        position = {page, index};
      }
    }
  }
  return position;
};

const findEndPosition = async (pages, lastPage) => {
  const page = lastPage ?? (await pages.appendPage(null));
  return {page, index: page.messages.length};
};

const updateExpiryQueue = async (transaction, previous, next) => {
  if (previous?.expiresAt === next?.expiresAt) {
    return;
  }
  if (previous?.expiresAt) {
    await dequeueExpiry(transaction, previous);
  }
  if (next?.expiresAt) {
    await enqueueExpiry(transaction, next);
  }
};

export const createMessageRepository = () => {
  const changed = createEmitter();
  let pendingChanges = [];

  const emitChanges = () => {
    const changes = pendingChanges;
    pendingChanges = [];
    changed.emit(changes);
  };

  const recordChange = (transaction, change) => {
    transaction.afterCommit(() => pendingChanges.push(change));
    transaction.afterCommit(emitChanges);
  };

  return {
    /**
     * Calls the listener once for each commit, with an array of `{type: 'added'|
     * 'updated'|'removed', message}`. An addition that is not last has `beforeId`.
     */
    subscribe: changed.subscribe,

    add: async (transaction, message) => {
      const pages = openMessagePages(transaction, message.conversationId);
      const lastPage = await pages.readLastPage();
      const canBeOvertaken = message.senderId !== null && !message.isOutgoing;
      const position =
        (canBeOvertaken &&
          (await findOvertakingPosition(pages, lastPage, message))) ||
        (await findEndPosition(pages, lastPage));
      await pages.insertMessages(position, [message]);
      await updateExpiryQueue(transaction, null, message);
      recordChange(transaction, {
        type: 'added',
        message,
        beforeId: position.page.messages[position.index]?.id,
      });
    },

    get: async (transaction, conversationId, id) => {
      const position = await openMessagePages(
        transaction,
        conversationId,
      ).locateMessage(id);
      return position && position.page.messages[position.index];
    },

    /** Merges `changes` and returns the message, or null for an unknown id. */
    update: async (transaction, conversationId, id, changes) => {
      const pages = openMessagePages(transaction, conversationId);
      const position = await pages.locateMessage(id);
      if (!position) {
        return null;
      }
      const {page, index} = position;
      const message = {...page.messages[index], ...changes};
      pages.writePage({
        ...page,
        messages: page.messages.map(other =>
          other.id === id ? message : other,
        ),
      });
      await updateExpiryQueue(transaction, page.messages[index], message);
      recordChange(transaction, {type: 'updated', message});
      return message;
    },

    /** Returns the removed message, or null for an unknown id. */
    remove: async (transaction, conversationId, id) => {
      const pages = openMessagePages(transaction, conversationId);
      const position = await pages.locateMessage(id);
      if (!position) {
        return null;
      }
      const message = position.page.messages[position.index];
      await pages.removeMessage(position);
      await updateExpiryQueue(transaction, message, null);
      recordChange(transaction, {type: 'removed', message});
      return message;
    },

    /** Returns up to `count` messages before `beforeId`, or the newest ones; oldest first. */
    listBefore: async (transaction, conversationId, {beforeId, count}) => {
      const pages = openMessagePages(transaction, conversationId);
      const position = beforeId
        ? await pages.locateMessage(beforeId)
        : {page: await pages.readLastPage()};
      let page = position?.page;
      let messages = page?.messages.slice(0, position.index) ?? [];
      while (messages.length < count && page?.previous) {
        page = await pages.readPage(page.previous);
        messages = [...page.messages, ...messages];
      }
      return messages.slice(-count);
    },

    /** Returns up to `count` messages after `afterId`, oldest first. */
    listAfter: async (transaction, conversationId, {afterId, count}) => {
      const pages = openMessagePages(transaction, conversationId);
      const position = await pages.locateMessage(afterId);
      let page = position?.page;
      const messages = page?.messages.slice(position.index + 1) ?? [];
      while (messages.length < count && page?.next) {
        page = await pages.readPage(page.next);
        messages.push(...page.messages);
      }
      return messages.slice(0, count);
    },
  };
};
