import {createServiceThunk} from './createServiceThunk';

/**
 * Calls `listener` with `{message, deliveries}` or `{error}`, at once and after
 * each change. An outgoing message can be named by `payloadId` in place of
 * `messageId`. Returns the function that unsubscribes.
 */
export const watchMessage = createServiceThunk(
  ({storage, messaging, unsentMessages}, address, listener) => {
    const messageId =
      address.messageId ?? unsentMessages.getMessageId(address.payloadId);
    const loadMessage = () =>
      Promise.all([
        messaging.getMessage(address.conversationId, messageId),
        messaging.getDeliveries(messageId),
      ]).then(
        ([message, deliveries]) => listener({message, deliveries}),
        error => listener({error}),
      );
    loadMessage();
    return storage.messages.subscribe(
      changes =>
        changes.some(({message}) => message.id === messageId) && loadMessage(),
    );
  },
);
