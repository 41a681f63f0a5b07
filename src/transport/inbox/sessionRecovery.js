import {z} from 'zod';

import {HOUR_MS} from '../../durations';
import {
  readResetBackoff,
  writeResetBackoff,
} from '../../storage/sessionRepository';
import {RETRY_DELAYS_MS, getBackoffDelay} from '../backoff';

const RETRY_REQUEST_TYPE = 'retryRequest';
/** After this long without a failure, the backoff starts again. */
const BACKOFF_RESET_MS = HOUR_MS;

/** Requests undecryptable envelopes again, over a new session. */
export const createSessionRecovery = ({
  platform: {clock},
  payloadTypes,
  sessions,
  outbox,
}) => {
  payloadTypes.register({
    type: RETRY_REQUEST_TYPE,
    schema: z.array(z.uuid()),
    // The outbox holds only what was addressed to this sender and has no receipt.
    handle: (transaction, {sender, body}) => {
      const envelopeIds = new Set(body);
      const requested = outbox
        .listEntries(sender.id, transaction)
        .filter(entry => envelopeIds.has(entry.envelope?.id));
      return outbox.requeue(transaction, requested, {envelope: null});
    },
  });

  /** Starts a new session at most once in each backoff period. Returns when to send the request. */
  const resetSession = async (transaction, contact) => {
    const now = clock.now();
    const {resetCount, nextResetAt} = await readResetBackoff(
      transaction,
      contact.id,
    );
    // A longer wait means that the phone's clock was set back.
    if (now < nextResetAt && nextResetAt - now <= RETRY_DELAYS_MS.at(-1)) {
      return nextResetAt;
    }
    const recentCount = now - nextResetAt > BACKOFF_RESET_MS ? 0 : resetCount;
    writeResetBackoff(transaction, contact.id, {
      resetCount: recentCount + 1,
      nextResetAt: now + getBackoffDelay(RETRY_DELAYS_MS, recentCount),
    });
    await sessions.archive(transaction, contact.certificate);
    return 0;
  };

  const enqueueRequest = (transaction, contact, envelopeIds, notBefore) =>
    outbox.enqueue(transaction, {
      type: RETRY_REQUEST_TYPE,
      body: envelopeIds,
      recipientIds: [contact.id],
      notBefore,
    });

  return {
    /** An empty request carries the new session's handshake. During the backoff nothing is sent. */
    repairSession: async (transaction, contact) => {
      const notBefore = await resetSession(transaction, contact);
      if (notBefore === 0) {
        enqueueRequest(transaction, contact, [], notBefore);
      }
    },

    requestAgain: async (transaction, contact, envelopeIds) => {
      const notBefore = await resetSession(transaction, contact);
      enqueueRequest(transaction, contact, envelopeIds, notBefore);
      // A lost envelope may be a receipt, which its sender does not keep. A duplicate gets a new one.
      const unconfirmed = outbox
        .listEntries(contact.id, transaction)
        .filter(entry => entry.state === 'sent');
      await outbox.requeue(transaction, unconfirmed, {
        envelope: null,
        notBefore,
      });
    },
  };
};
