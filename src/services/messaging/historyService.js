import {isUnread} from '../conversations/timeline';

const PAGE_LENGTH = 50;
/** Messages after the target of a jump: more than one screen, and quick to lay out. */
const TRAILING_LENGTH = 25;

/** Reads windows of a conversation as `{messages, hasOlder, hasNewer}`, oldest message first. */
export const createHistoryService = ({storage}) => {
  const {messages, conversations} = storage;

  // Both read one more message than they return, to learn whether another page exists.
  const readOlder = async (transaction, conversationId, beforeId) => {
    const page = await messages.listBefore(transaction, conversationId, {
      beforeId,
      count: PAGE_LENGTH + 1,
    });
    return {
      page: page.slice(-PAGE_LENGTH),
      hasOlder: page.length > PAGE_LENGTH,
    };
  };

  const readNewer = async (transaction, conversationId, afterId, count) => {
    const page = await messages.listAfter(transaction, conversationId, {
      afterId,
      count: count + 1,
    });
    return {page: page.slice(0, count), hasNewer: page.length > count};
  };

  const readLatest = async (transaction, conversationId) => {
    const {page, hasOlder} = await readOlder(transaction, conversationId);
    return {messages: page, hasOlder, hasNewer: false};
  };

  const readAround = async (transaction, conversationId, messageId) => {
    const target = await messages.get(transaction, conversationId, messageId);
    if (!target) {
      return null;
    }
    const older = await readOlder(transaction, conversationId, messageId);
    const newer = await readNewer(
      transaction,
      conversationId,
      messageId,
      TRAILING_LENGTH,
    );
    return {
      messages: [...older.page, target, ...newer.page],
      hasOlder: older.hasOlder,
      hasNewer: newer.hasNewer,
    };
  };

  const findFirstUnreadId = async (
    transaction,
    conversationId,
    unreadCount,
  ) => {
    let remainingCount = unreadCount;
    let firstUnreadId = null;
    let page = [];
    do {
      page = await messages.listBefore(transaction, conversationId, {
        beforeId: page[0]?.id,
        count: PAGE_LENGTH,
      });
      const unreadMessages = page.filter(isUnread);
      firstUnreadId = unreadMessages[0]?.id ?? firstUnreadId;
      remainingCount -= unreadMessages.length;
    } while (remainingCount > 0 && page.length === PAGE_LENGTH);
    return firstUnreadId;
  };

  return {
    loadLatest: conversationId =>
      storage.transact(transaction => readLatest(transaction, conversationId)),

    /** Resolves with `{page, hasOlder}`. */
    loadOlder: (conversationId, beforeId) =>
      storage.transact(transaction =>
        readOlder(transaction, conversationId, beforeId),
      ),

    /** Resolves with `{page, hasNewer}`. */
    loadNewer: (conversationId, afterId) =>
      storage.transact(transaction =>
        readNewer(transaction, conversationId, afterId, PAGE_LENGTH),
      ),

    /** Resolves with null if `messageId` is not stored. */
    loadAround: (conversationId, messageId) =>
      storage.transact(transaction =>
        readAround(transaction, conversationId, messageId),
      ),

    /** The window that a chat opens with. With unread messages it has `unreadDivider: {messageId, count}`. */
    loadInitial: conversationId =>
      storage.transact(async transaction => {
        const count = conversations.get(conversationId)?.unread ?? 0;
        const messageId =
          count > 0 &&
          (await findFirstUnreadId(transaction, conversationId, count));
        return messageId
          ? {
              ...(await readAround(transaction, conversationId, messageId)),
              unreadDivider: {messageId, count},
            }
          : readLatest(transaction, conversationId);
      }),
  };
};
