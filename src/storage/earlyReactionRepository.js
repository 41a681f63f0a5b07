// Reactions that arrived before their message, as `{messageId, memberId, emoji, order}`.

/** Bounds what a member can store by reacting to ids that never arrive. */
const MAX_EARLY_REACTIONS = 512;

const getRecordName = conversationId => `earlyReactions/${conversationId}`;

export const readEarlyReactions = async (transaction, conversationId) =>
  (await transaction.get(getRecordName(conversationId))) ?? [];

export const writeEarlyReactions = (transaction, conversationId, reactions) =>
  transaction.set(
    getRecordName(conversationId),
    reactions.length > 0 ? reactions.slice(-MAX_EARLY_REACTIONS) : null,
  );
