import {CryptoError} from '../crypto/CryptoError';
import {MAX_FORWARD_JUMP} from '../crypto/ratchet';
import {HOUR_MS} from '../durations';

/** One message can skip the end of a chain and the start of the next. */
const MAX_KEYS_PER_HOUR = 2 * MAX_FORWARD_JUMP;

/**
 * Limits the skipped message keys that each peer makes this phone derive. Without
 * it, a backlog of small envelopes with large indexes would block the thread for hours.
 */
export const createSkipLimiter = clock => {
  const keyCountsByPeerId = new Map();
  let startedAt = clock.now();

  return {
    /** Throws a CryptoError past the limit, so the envelope is requested again over a new session. */
    consume: (peerId, keyCount) => {
      // The difference is negative after the phone's clock was set back.
      if (Math.abs(clock.now() - startedAt) >= HOUR_MS) {
        keyCountsByPeerId.clear();
        startedAt = clock.now();
      }
      const totalCount = (keyCountsByPeerId.get(peerId) ?? 0) + keyCount;
      if (totalCount > MAX_KEYS_PER_HOUR) {
        throw new CryptoError(
          'too_many_skipped',
          `peer skips ${totalCount} keys in one hour; the limit is ${MAX_KEYS_PER_HOUR}`,
        );
      }
      keyCountsByPeerId.set(peerId, totalCount);
    },
  };
};
