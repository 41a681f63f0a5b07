import {AppError} from '../../AppError';
import {groupItems} from '../../arrays';
import {createEmitter} from '../../async/emitter';
import {encodeUtf8, generateId} from '../../crypto/encoding';
import {PAYLOAD_VERSION, RECEIPT_TYPE} from '../payloads';
import {createOutboxIndex} from './outboxIndex';

/**
 * @typedef {object} OutboxEntry One payload for one recipient. It stays until its receipt.
 * @property {string} id
 * @property {string} recipientId
 * @property {object} payload
 * @property {number} byteCount The payload's size as JSON.
 * @property {?object} context Local data for the payload type's `onProgress`. An
 *   entry with a context also stays after a failure, for a manual retry.
 * @property {'waiting'|'sent'|'failed'} state
 * @property {?{id: string, toDeviceId: string, ciphertext: string}} envelope
 * @property {number} stateChangedAt
 * @property {number} notBefore
 * @property {boolean} canWaitForDirect
 * @property {boolean} requiresConfirmedPin Waits until the directory confirms the pin.
 * @property {number} [queueOrder] Replaces `payload.order` as the entry's position in the queue.
 * @property {string} [route]
 * @property {string} [failureReason]
 */

/** The relay's 128 KiB, less a handshake, the header and padding. */
export const MAX_PAYLOAD_BYTES = 126 * 1024;

export const getEntryId = (payloadId, recipientId) =>
  `${payloadId}/${recipientId}`;

/** The durable state of outgoing payloads. The dispatcher does the sending. */
export const createOutbox = ({
  platform: {clock, sodium},
  scope,
  storage,
  payloadTypes,
}) => {
  const {outboxEntries, counters} = storage;
  const enqueued = createEmitter();

  // Starting from the clock keeps the order increasing across a reinstall.
  const takeNextOrder = transaction => {
    const order = Math.max(
      counters.get(transaction).payloadOrder + 1,
      clock.now(),
    );
    counters.update(transaction, {payloadOrder: order});
    return order;
  };

  const createPayload = (transaction, type, body) => {
    const payload = {
      version: PAYLOAD_VERSION,
      id: generateId(sodium),
      type,
      order: takeNextOrder(transaction),
      sentAt: clock.now(),
      body,
    };
    const byteCount = encodeUtf8(JSON.stringify(payload)).length;
    if (byteCount > MAX_PAYLOAD_BYTES) {
      throw new AppError(
        'too_large',
        `${type} payload has ${byteCount} bytes; the limit is ${MAX_PAYLOAD_BYTES}`,
      );
    }
    return {payload, byteCount};
  };

  const reportProgress = async (transaction, entries, progress) => {
    for (const copies of groupItems(
      entries,
      entry => entry.payload.id,
    ).values()) {
      const [{payload, context}] = copies;
      const updates = copies.map(({recipientId}) => ({
        recipientId,
        ...progress,
      }));
      await payloadTypes
        .get(payload.type)
        .onProgress?.(transaction, context, updates);
    }
  };

  const setState = (transaction, entry, state, changes) =>
    outboxEntries.update(transaction, entry.id, {
      ...changes,
      state,
      stateChangedAt: clock.now(),
    });

  const removeEntries = (transaction, entries) =>
    entries.forEach(entry => outboxEntries.remove(transaction, entry.id));

  return {
    ...createOutboxIndex({scope, storage}),

    /** Calls the listener with the new entries of one payload, after their commit. */
    onEnqueued: enqueued.subscribe,

    /** Adds a payload for each of `recipientIds`, and returns it. */
    enqueue: (
      transaction,
      {
        type,
        body,
        recipientIds,
        context = null,
        notBefore = 0,
        canWaitForDirect = false,
        requiresConfirmedPin = false,
      },
    ) => {
      const {payload, byteCount} = createPayload(transaction, type, body);
      const entries = recipientIds.map(recipientId =>
        outboxEntries.add(transaction, {
          id: getEntryId(payload.id, recipientId),
          recipientId,
          payload,
          byteCount,
          context: context && {...context, payloadId: payload.id},
          state: 'waiting',
          stateChangedAt: payload.sentAt,
          notBefore,
          canWaitForDirect,
          requiresConfirmedPin,
        }),
      );
      transaction.afterCommit(() => enqueued.emit(entries));
      return payload;
    },

    /** Returns the entries of one payload that still exist. */
    findEntries: (transaction, payloadId, recipientIds) =>
      recipientIds
        .map(recipientId =>
          outboxEntries.get(getEntryId(payloadId, recipientId), transaction),
        )
        .filter(Boolean),

    remove: removeEntries,

    markSent: async (transaction, entries, route) => {
      for (const entry of entries) {
        if (entry.payload.type === RECEIPT_TYPE) {
          outboxEntries.remove(transaction, entry.id);
        } else {
          setState(transaction, entry, 'sent', {route});
        }
      }
      await reportProgress(transaction, entries, {status: 'sent', route});
    },

    markDelivered: async (transaction, entries, route) => {
      removeEntries(transaction, entries);
      await reportProgress(transaction, entries, {status: 'delivered', route});
    },

    markFailed: async (transaction, entries, failureReason) => {
      for (const entry of entries) {
        if (entry.context) {
          setState(transaction, entry, 'failed', {failureReason});
        } else {
          outboxEntries.remove(transaction, entry.id);
        }
      }
      await reportProgress(transaction, entries, {
        status: 'failed',
        failureReason,
      });
    },

    /** Puts entries behind all that is queued so far. Their order among themselves stays. */
    moveToEnd: (transaction, entries) => {
      const queueOrder = takeNextOrder(transaction);
      entries.forEach(({id}) =>
        outboxEntries.update(transaction, id, {queueOrder}),
      );
    },

    /** Sends entries again. With `{envelope: null}` they are encrypted again under a new envelope id. */
    requeue: async (transaction, entries, changes) => {
      entries.forEach(entry =>
        setState(transaction, entry, 'waiting', changes),
      );
      await reportProgress(transaction, entries, {status: 'sending'});
    },
  };
};
