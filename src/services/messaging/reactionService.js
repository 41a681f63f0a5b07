import {z} from 'zod';

import {
  readEarlyReactions,
  writeEarlyReactions,
} from '../../storage/earlyReactionRepository';
import {emojiSchema} from '../../text/emoji';

const REACTION_TYPE = 'reaction';

/** A null `emoji` removes the sender's reaction. */
const reactionSchema = z.object({
  messageId: z.uuid(),
  emoji: emojiSchema.nullable(),
});

export const createReactionService = ({
  storage,
  selfId,
  timeline,
  conversations,
}) => {
  /** Each member's reaction with the highest `order` wins, whatever the order of arrival. */
  const applyReaction = async (transaction, conversationId, reaction) => {
    const {messageId, memberId, emoji, order} = reaction;
    const message = await storage.messages.get(
      transaction,
      conversationId,
      messageId,
    );
    if (!message) {
      writeEarlyReactions(transaction, conversationId, [
        ...(await readEarlyReactions(transaction, conversationId)),
        reaction,
      ]);
    } else if (order > (message.reactionOrders?.[memberId] ?? -1)) {
      const entries = Object.entries({...message.reactions, [memberId]: emoji});
      await timeline.updateMessage(transaction, conversationId, messageId, {
        reactions: Object.fromEntries(entries.filter(([, value]) => value)),
        reactionOrders: {...message.reactionOrders, [memberId]: order},
      });
    }
  };

  conversations.registerPayloadType({
    type: REACTION_TYPE,
    schema: reactionSchema,
    handle: (transaction, {conversation, sender, order, body}) =>
      applyReaction(transaction, conversation.id, {
        ...body,
        memberId: sender.id,
        order,
      }),
  });

  timeline.onAdded(async (transaction, {id, conversationId}) => {
    const reactions = await readEarlyReactions(transaction, conversationId);
    const matches = reactions.filter(({messageId}) => messageId === id);
    if (matches.length > 0) {
      writeEarlyReactions(
        transaction,
        conversationId,
        reactions.filter(({messageId}) => messageId !== id),
      );
    }
    for (const reaction of matches) {
      await applyReaction(transaction, conversationId, reaction);
    }
  });

  conversations.onRemoved((transaction, conversationId) =>
    writeEarlyReactions(transaction, conversationId, []),
  );

  return {
    /** Sets the user's reaction, or removes it if it already is `emoji`. */
    toggleReaction: (conversationId, messageId, emoji) =>
      storage.transact(async transaction => {
        const message = await storage.messages.get(
          transaction,
          conversationId,
          messageId,
        );
        if (!message) {
          return;
        }
        const body = reactionSchema.parse({
          messageId,
          emoji: message.reactions?.[selfId] === emoji ? null : emoji,
        });
        const {payload} = conversations.enqueue(transaction, conversationId, {
          type: REACTION_TYPE,
          body,
        });
        await applyReaction(transaction, conversationId, {
          ...body,
          memberId: selfId,
          order: payload.order,
        });
      }),
  };
};
