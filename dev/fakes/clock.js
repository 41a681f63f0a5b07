/** A clock that runs in real time, and that `advance` moves forward. */
export const createFakeClock = (initialOffsetMs = 0) => {
  const timers = new Set();
  let offsetMs = initialOffsetMs;

  const getTime = () => Date.now() + offsetMs;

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
      () => (getTime() < timer.dueAt ? armTimer(timer) : fireTimer(timer)),
      Math.min(timer.dueAt - getTime(), 2 ** 31 - 1),
    );
  };

  return {
    now: getTime,
    setTimeout: (callback, delayMs) => {
      const timer = {callback, dueAt: getTime() + delayMs};
      timers.add(timer);
      armTimer(timer);
      return timer;
    },
    clearTimeout: clearTimer,

    /** Jumps forward, as a suspended phone does, and fires each overdue timer once. */
    advance: durationMs => {
      offsetMs += durationMs;
      for (const timer of [...timers].sort(
        (first, second) => first.dueAt - second.dueAt,
      )) {
        if (timers.has(timer)) {
          (timer.dueAt <= getTime() ? fireTimer : armTimer)(timer);
        }
      }
    },
  };
};
