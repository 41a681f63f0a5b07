/**
 * @typedef {object} Clock
 * @property {() => number} now Unix milliseconds.
 * @property {(callback: () => void, delayMs: number) => *} setTimeout
 * @property {(handle: *) => void} clearTimeout
 */

/** @returns {Clock} */
export const createClock = () => ({now: Date.now, setTimeout, clearTimeout});
