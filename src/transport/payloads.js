import {z} from 'zod';

export const PAYLOAD_VERSION = 1;

/** The plaintext of an envelope. Its type's schema validates `body`. */
export const payloadSchema = z.object({
  version: z.int(),
  id: z.uuid(),
  type: z.string().max(64),
  order: z.int().nonnegative(),
  sentAt: z.int().nonnegative(),
  body: z.unknown(),
});

/**
 * @typedef {object} IncomingPayload
 * @property {import('../storage/contactRepository').Contact} sender
 * @property {'lan'|'direct'|'relay'} route
 * @property {string} id
 * @property {number} order Increases with each payload of the sender.
 * @property {number} sentAt By the sender's clock.
 * @property {*} body
 *
 * @typedef {object} PayloadType
 * @property {string} type
 * @property {import('zod').ZodType} schema
 * @property {(transaction, payload: IncomingPayload) => *} handle Runs once for
 *   each payload, in the transaction that commits the ratchet state.
 * @property {boolean} [acceptsBlockedSender]
 * @property {(entry, route: string) => boolean} [isReady] Returning false keeps an
 *   outbox entry waiting, while later ones pass, until the next `dispatcher.flush()`.
 * @property {(transaction, context, updates) => *} [onProgress] Reports the outbox's
 *   progress for one payload as `[{recipientId, status, route, failureReason}]`.
 */

/** Its handler receives every payload of an unknown type or version. */
export const UNSUPPORTED_TYPE = 'unsupported';
export const RECEIPT_TYPE = 'receipt';

export const createPayloadTypes = () => {
  const definitions = new Map();
  return {
    /** @param {PayloadType} definition */
    register: definition => {
      definitions.set(definition.type, definition);
    },
    get: type => definitions.get(type),
  };
};
