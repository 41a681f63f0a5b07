import {splitIntoBatches} from '../../arrays';
import {DAY_MS, MINUTE_MS} from '../../durations';

const CHECK_INTERVAL_MS = 10 * MINUTE_MS;
const ENTRIES_PER_TRANSACTION = 256;

const EXPIRY_RULES = [
  {state: 'waiting', lifetimeMs: 7 * DAY_MS, failureReason: 'queue_expired'},
  // The relay deletes an envelope after 30 days.
  {state: 'sent', lifetimeMs: 30 * DAY_MS, failureReason: 'no_receipt'},
];

/** Marks entries as failed once they have waited too long. */
export const startOutboxExpiry = ({
  platform: {clock},
  scope,
  storage,
  outbox,
}) => {
  const expireEntries = async () => {
    for (const {state, lifetimeMs, failureReason} of EXPIRY_RULES) {
      const isExpired = entry =>
        entry?.state === state &&
        clock.now() - entry.stateChangedAt >= lifetimeMs;
      for (const batch of splitIntoBatches(
        storage.outboxEntries.list().filter(isExpired),
        ENTRIES_PER_TRANSACTION,
      )) {
        await storage.transact(transaction =>
          outbox.markFailed(
            transaction,
            batch
              .map(({id}) => storage.outboxEntries.get(id))
              .filter(isExpired),
            failureReason,
          ),
        );
      }
    }
  };
  scope.runTask(expireEntries);
  scope.setInterval(expireEntries, CHECK_INTERVAL_MS);
};
