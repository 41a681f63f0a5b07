import {CryptoError} from '../crypto/CryptoError';
import {MAX_FORWARD_JUMP} from '../crypto/ratchet';
import {createHourlyCounter} from '../hourlyCounter';

/** One message can skip the end of a chain and the start of the next. */
const MAX_KEYS_PER_HOUR = 2 * MAX_FORWARD_JUMP;

/**
 * Limits the skipped message keys that each peer makes this phone derive. Without
 * it, a backlog of small envelopes with large indexes would block the thread for hours.
 */
export const createSkipLimiter = clock => {
  const keyCounter = createHourlyCounter(clock);

  return {
    /** Throws a CryptoError past the limit, so the envelope is requested again over a new session. */
    consume: (peerId, keyCount) => {
      const totalCount = keyCounter.addAmount(peerId, keyCount);
      if (totalCount > MAX_KEYS_PER_HOUR) {
        throw new CryptoError(
          'too_many_skipped',
          `peer skips ${totalCount} keys in one hour; the limit is ${MAX_KEYS_PER_HOUR}`,
        );
      }
    },
  };
};
