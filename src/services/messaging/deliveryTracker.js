import {
  readDeliveries,
  removeDeliveries,
  writeDeliveries,
} from '../../storage/deliveryRepository';
import {createChatTimers} from './chatTimer';
import {applyDeliveryUpdate, summarizeDeliveries} from './deliveryStatus';

/** Derives each outgoing message's status from its recipients' copies. */
export const createDeliveryTracker = services => {
  const {platform, outbox, timeline} = services;
  const {startCountdown} = createChatTimers(services);

  const findOutboxEntries = async (transaction, message) =>
    outbox.findEntries(
      transaction,
      message.payloadId,
      Object.keys((await readDeliveries(transaction, message.id)) ?? {}),
    );

  timeline.onRemoved(async (transaction, message) => {
    if (message.isOutgoing) {
      outbox.remove(transaction, await findOutboxEntries(transaction, message));
      removeDeliveries(transaction, message.id);
    }
  });

  return {
    findOutboxEntries,

    /** Returns the new message's status fields. */
    startTracking: (transaction, messageId, recipientIds) => {
      const deliveries = Object.fromEntries(
        recipientIds.map(id => [id, {status: 'sending'}]),
      );
      writeDeliveries(transaction, messageId, deliveries);
      return summarizeDeliveries(deliveries);
    },

    /** Ignores an update from someone who is not a recipient of the message. */
    applyUpdates: async (transaction, {conversationId, messageId}, updates) => {
      const deliveries = {...(await readDeliveries(transaction, messageId))};
      const validUpdates = updates.filter(
        ({recipientId}) => deliveries[recipientId],
      );
      for (const update of validUpdates) {
        deliveries[update.recipientId] = applyDeliveryUpdate(
          deliveries[update.recipientId],
          update,
          platform.clock.now(),
        );
      }
      const message =
        validUpdates.length > 0 &&
        (await timeline.updateMessage(
          transaction,
          conversationId,
          messageId,
          summarizeDeliveries(deliveries),
        ));
      if (message) {
        writeDeliveries(transaction, messageId, deliveries);
        await startCountdown(transaction, message);
      }
    },
  };
};
