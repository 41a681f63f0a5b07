import {z} from 'zod';

import {shortenBody} from '../conversations/timeline';

/** A quote of a disappearing message has no `excerpt`, so no outbox or relay holds its text. */
export const quoteSchema = z.object({
  messageId: z.uuid(),
  excerpt: z
    .object({
      senderId: z.uuid(),
      kind: z.enum(['text', 'image', 'video', 'file', 'voice']),
      body: z.string().transform(shortenBody).nullable(),
    })
    .optional(),
});

const createExcerpt = ({senderId, kind, body}) => ({
  senderId,
  kind,
  body: shortenBody(body),
});

export const createQuote = message => ({
  messageId: message.id,
  ...createExcerpt(message),
});

/** A quote is a copy that survives its original, unless that is a disappearing message. */
export const createQuoteResolver = ({storage, timeline}) => {
  const findOriginal = async (transaction, conversationId, messageId) => {
    const message =
      messageId &&
      (await storage.messages.get(transaction, conversationId, messageId));
    return message && message.kind !== 'system' ? message : undefined;
  };

  timeline.onAdded(async (transaction, {id, conversationId, quote}) => {
    const original = await findOriginal(
      transaction,
      conversationId,
      quote?.messageId,
    );
    if (original?.expiresInSeconds) {
      await timeline.updateMessage(transaction, conversationId, original.id, {
        replyIds: [...(original.replyIds ?? []), id],
      });
    }
  });

  timeline.onRemoved(async (transaction, {conversationId, replyIds = []}) => {
    for (const id of replyIds) {
      await timeline.updateMessage(transaction, conversationId, id, {
        quote: undefined,
      });
    }
  });

  return {
    /** Returns the payload's `quote` for a reply to `messageId`. */
    createPayloadQuote: async (transaction, conversationId, messageId) => {
      const original = await findOriginal(
        transaction,
        conversationId,
        messageId,
      );
      return (
        original && {
          messageId,
          excerpt: original.expiresInSeconds
            ? undefined
            : createExcerpt(original),
        }
      );
    },

    /** Returns the stored `quote`. This phone's copy of the original overrides the sender's excerpt. */
    resolveQuote: async (
      transaction,
      conversationId,
      {messageId, excerpt} = {},
    ) => {
      const original = await findOriginal(
        transaction,
        conversationId,
        messageId,
      );
      return original
        ? createQuote(original)
        : excerpt && {messageId, ...excerpt};
    },
  };
};
