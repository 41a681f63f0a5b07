import {MAX_MESSAGE_LENGTH} from '../../limits';
import {openDraftRepository} from '../../storage/draftRepository';
import {truncateGraphemes} from '../../text/graphemes';
import {createQuote} from './quotes';

/** Keeps a text that is over the limit and still being edited, within Android's row size. */
const MAX_DRAFT_LENGTH = 10 * MAX_MESSAGE_LENGTH;

export const createDraftService = async ({
  storage,
  timeline,
  conversations,
  messaging,
}) => {
  const collection = await openDraftRepository(storage);

  const updateDraft = (transaction, id, changes) => {
    const draft = {
      id,
      text: '',
      quote: null,
      ...collection.get(id, transaction),
      ...changes,
    };
    if (draft.text.trim() || draft.quote) {
      collection.put(transaction, draft);
    } else {
      collection.remove(transaction, id);
    }
  };

  const clearQuote = (transaction, conversationId, messageId) => {
    const quote = collection.get(conversationId, transaction)?.quote;
    if (quote && quote.messageId === messageId) {
      updateDraft(transaction, conversationId, {quote: null});
    }
  };

  timeline.onAdded((transaction, {conversationId, isOutgoing, quote}) => {
    if (isOutgoing) {
      clearQuote(transaction, conversationId, quote?.messageId);
    }
  });
  timeline.onRemoved((transaction, {conversationId, id}) =>
    clearQuote(transaction, conversationId, id),
  );
  conversations.onRemoved(collection.remove);

  return {
    collection,

    saveText: (conversationId, text) =>
      storage.transact(transaction => {
        // A draft to a contact lists its chat, so that the user finds it again.
        const contact = storage.contacts.get(conversationId);
        if (text.trim() && contact?.relation === 'accepted') {
          conversations.ensureDirectChat(transaction, conversationId);
        }
        if (storage.conversations.get(conversationId, transaction)) {
          updateDraft(transaction, conversationId, {
            text: truncateGraphemes(text, MAX_DRAFT_LENGTH),
          });
        }
      }),

    /** Makes the draft a reply to `messageId`. Null cancels the reply. */
    setReplyTarget: (conversationId, messageId) =>
      storage.transact(async transaction => {
        const message =
          messageId &&
          (await storage.messages.get(transaction, conversationId, messageId));
        updateDraft(transaction, conversationId, {
          quote: message && createQuote(message),
        });
      }),

    /** Sends `text` with the draft's quote, and removes the draft in the same commit. */
    send: (conversationId, text) =>
      storage.transact(transaction => {
        const replyToId = collection.get(conversationId)?.quote?.messageId;
        collection.remove(transaction, conversationId);
        return messaging.addOutgoingText(transaction, {
          conversationId,
          text,
          replyToId,
        });
      }),
  };
};
