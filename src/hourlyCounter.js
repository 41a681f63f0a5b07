import {HOUR_MS} from './durations';

/** Keeps a total for each key, in memory, and resets all of them every hour. */
export const createHourlyCounter = clock => {
  const totalsByKey = new Map();
  let startedAt = clock.now();

  return {
    /** Returns the new total of `key`. */
    addAmount: (key, amount) => {
      // The difference is negative after the phone's clock was set back.
      if (Math.abs(clock.now() - startedAt) >= HOUR_MS) {
        totalsByKey.clear();
        startedAt = clock.now();
      }
      totalsByKey.set(key, (totalsByKey.get(key) ?? 0) + amount);
      return totalsByKey.get(key);
    },
  };
};
