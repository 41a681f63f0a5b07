import {z} from 'zod';

import {groupItems} from '../../arrays';
import {RECEIPT_TYPE} from '../payloads';

const receiptSchema = z.array(
  z.object({payloadId: z.uuid(), route: z.enum(['lan', 'direct', 'relay'])}),
);

/** Delivery receipts. Each names the route by which the payload first arrived. */
export const createReceipts = ({payloadTypes, outbox}) => {
  payloadTypes.register({
    type: RECEIPT_TYPE,
    schema: receiptSchema,
    // A blocked group member still confirms the group's messages.
    acceptsBlockedSender: true,
    handle: async (transaction, {sender, body}) => {
      for (const {payloadId, route} of body) {
        await outbox.markDelivered(
          transaction,
          outbox.findEntries(transaction, payloadId, [sender.id]),
          route,
        );
      }
    },
  });

  return {
    /** Enqueues one payload for each sender of `[{senderId, payloadId, route}]`. */
    enqueue: (transaction, receipts) =>
      groupItems(receipts, ({senderId}) => senderId).forEach(
        (group, senderId) =>
          outbox.enqueue(transaction, {
            type: RECEIPT_TYPE,
            body: group.map(({payloadId, route}) => ({payloadId, route})),
            recipientIds: [senderId],
          }),
      ),
  };
};
