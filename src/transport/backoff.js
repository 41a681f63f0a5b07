import {MINUTE_MS, SECOND_MS} from '../durations';

export const RETRY_DELAYS_MS = [
  5 * SECOND_MS,
  30 * SECOND_MS,
  2 * MINUTE_MS,
  10 * MINUTE_MS,
];

/** Returns the delay after `failureCount` earlier failures. The last delay repeats. */
export const getBackoffDelay = (delaysMs, failureCount) =>
  delaysMs[Math.min(failureCount, delaysMs.length - 1)];
