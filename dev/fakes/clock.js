/** Timeouts, backoffs and intervals start here. Shorter timers only pace the app. */
const MIN_TIMEOUT_MS = 2000;
const MAX_SYSTEM_DELAY_MS = 2 ** 31 - 1;

/** Keeps a stalled machine from tripping a timeout of the app. A test that needs one advances the clock. */
export const TIMEOUT_GRACE_PERIOD_MS = 20_000;

/** A clock that runs in real time, and that `advance` moves forward. */
export const createFakeClock = (initialOffsetMs = 0) => {
  const timers = new Set();
  let offsetMs = initialOffsetMs;
  let gracePeriodMs = 0;

  const getTime = () => Date.now() + offsetMs;

  const getRemainingMs = ({dueAt, delayMs}) =>
    dueAt + (delayMs >= MIN_TIMEOUT_MS ? gracePeriodMs : 0) - getTime();

  const clearTimer = timer => {
    clearTimeout(timer?.handle);
    timers.delete(timer);
  };

  const fireTimer = timer => {
    clearTimer(timer);
    timer.callback();
  };

  const armTimer = timer => {
    clearTimeout(timer.handle);
    // A system timer can fire a millisecond early.
    timer.handle = setTimeout(
      () => (getRemainingMs(timer) > 0 ? armTimer(timer) : fireTimer(timer)),
      Math.min(Math.max(getRemainingMs(timer), 0), MAX_SYSTEM_DELAY_MS),
    );
  };

  return {
    now: getTime,
    setTimeout: (callback, delayMs) => {
      const timer = {
        callback,
        delayMs,
        dueAt: getTime() + delayMs,
        advancedMs: 0,
      };
      timers.add(timer);
      armTimer(timer);
      return timer;
    },
    clearTimeout: clearTimer,

    /**
     * Jumps forward, as a suspended phone does. A timer fires during the call if
     * jumps alone have covered its delay, so the machine's speed has no influence.
     */
    advance: durationMs => {
      offsetMs += durationMs;
      for (const timer of [...timers].sort(
        (first, second) => first.dueAt - second.dueAt,
      )) {
        timer.advancedMs += durationMs;
        if (timers.has(timer)) {
          (timer.advancedMs >= timer.delayMs ? fireTimer : armTimer)(timer);
        }
      }
    },

    /** Real time fires a timer of MIN_TIMEOUT_MS or more only `durationMs` after it is due. */
    setGracePeriod: durationMs => {
      gracePeriodMs = durationMs;
      timers.forEach(armTimer);
    },
  };
};
