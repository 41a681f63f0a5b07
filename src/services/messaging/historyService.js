import {isUnread} from '../conversations/timeline';

export const PAGE_LENGTH = 50;
/** Messages after the target of a jump: more than one screen, and quick to lay out. */
const TRAILING_LENGTH = 25;

/** Reads windows of a conversation as `{messages, hasOlder, hasNewer}`, oldest message first. */
export const createHistoryService = ({storage}) => {
  const {messages, conversations} = storage;

  const readLatest = async (transaction, conversationId) => {
    const page = await messages.listBefore(transaction, conversationId, {
      count: PAGE_LENGTH,
    });
    return {
      messages: page,
      hasOlder: page.length === PAGE_LENGTH,
      hasNewer: false,
    };
  };

  const readAround = async (transaction, conversationId, messageId) => {
    const target = await messages.get(transaction, conversationId, messageId);
    if (!target) {
      return null;
    }
    const older = await messages.listBefore(transaction, conversationId, {
      beforeId: messageId,
      count: PAGE_LENGTH,
    });
    const newer = await messages.listAfter(transaction, conversationId, {
      afterId: messageId,
      count: TRAILING_LENGTH,
    });
    return {
      messages: [...older, target, ...newer],
      hasOlder: older.length === PAGE_LENGTH,
      hasNewer: newer.length === TRAILING_LENGTH,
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
