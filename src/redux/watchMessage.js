import {createServiceThunk} from './createServiceThunk';

/**
 * Calls `listener` with `{message, deliveries}` or `{error}`, at once and after
 * each change. An outgoing message can be named by `payloadId` in place of
 * `messageId`. Returns the function that unsubscribes.
 */
export const watchMessage = createServiceThunk(
  ({scope, storage, messaging, unsentMessages}, address, listener) => {
    const messageId =
      address.messageId ?? unsentMessages.getMessageId(address.payloadId);
    const watchScope = scope.createChild();
    const emitResult = result => !watchScope.isClosed() && listener(result);
    const loadMessage = () =>
      Promise.all([
        messaging.getMessage(address.conversationId, messageId),
        messaging.getDeliveries(messageId),
      ]).then(
        ([message, deliveries]) => emitResult({message, deliveries}),
        error => emitResult({error}),
      );
    loadMessage();
    watchScope.addCleanup(
      storage.messages.subscribe(
        changes =>
          changes.some(({message}) => message.id === messageId) &&
          loadMessage(),
      ),
    );
    return watchScope.close;
  },
);
