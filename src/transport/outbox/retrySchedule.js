import {createEmitter} from '../../async/emitter';
import {RETRY_DELAYS_MS, getBackoffDelay} from '../backoff';

/** Backoff for each recipient rather than each entry, which keeps their order. */
export const createRetrySchedule = ({platform: {clock}, scope, onDue}) => {
  const changed = createEmitter();
  const states = new Map();

  const resetRecipient = recipientId => {
    states.get(recipientId)?.cancelTimer();
    if (states.delete(recipientId)) {
      changed.emit(recipientId);
    }
  };

  return {
    /** Returns `{nextAttemptAt, reason}` while the recipient waits for a retry, or null. */
    get: recipientId => states.get(recipientId)?.retry ?? null,

    recordFailure: (recipientId, reason) => {
      const failureCount = states.get(recipientId)?.failureCount ?? 0;
      const delayMs = getBackoffDelay(RETRY_DELAYS_MS, failureCount);
      const state = {
        failureCount: failureCount + 1,
        retry: {nextAttemptAt: clock.now() + delayMs, reason},
        cancelTimer: scope.setTimeout(() => {
          state.retry = null;
          onDue();
        }, delayMs),
      };
      states.set(recipientId, state);
      changed.emit(recipientId);
    },

    /** Resets one recipient, or all of them for null. */
    reset: recipientId =>
      (recipientId ? [recipientId] : [...states.keys()]).forEach(
        resetRecipient,
      ),

    subscribe: changed.subscribe,
  };
};
