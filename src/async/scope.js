/**
 * Owns timers, subscriptions and background tasks, so that one `close` call
 * stops everything that a service or a connection started.
 */
export const createScope = ({clock, reportError}) => {
  const cleanups = new Set();
  let isClosed = false;

  /** Runs `cleanup` on close. Returns a function that runs it earlier. */
  const addCleanup = cleanup => {
    const runCleanup = () => {
      try {
        if (cleanups.delete(runCleanup)) {
          cleanup();
        }
      } catch (error) {
        // The remaining cleanups, and a wipe that follows them, must still run.
        reportError(error);
      }
    };
    cleanups.add(runCleanup);
    if (isClosed) {
      runCleanup();
    }
    return runCleanup;
  };

  /** Runs a task that nobody awaits, and reports its failure. */
  const runTask = async task => {
    try {
      if (!isClosed) {
        await task();
      }
    } catch (error) {
      if (!isClosed) {
        reportError(error);
      }
    }
  };

  /** Returns a function that cancels the timer. */
  const setTimeout = (task, delayMs) => {
    const handle = clock.setTimeout(() => {
      cancelTimer();
      runTask(task);
    }, delayMs);
    const cancelTimer = addCleanup(() => clock.clearTimeout(handle));
    return cancelTimer;
  };

  /** Repeats `task` until the scope closes. */
  const setInterval = (task, intervalMs) => {
    setTimeout(() => {
      setInterval(task, intervalMs);
      return task();
    }, intervalMs);
  };

  /** Returns a scope that closes with this one, or earlier by itself. */
  const createChild = () => {
    const child = createScope({clock, reportError});
    child.addCleanup(addCleanup(child.close));
    return child;
  };

  return {
    addCleanup,
    runTask,
    setTimeout,
    setInterval,
    createChild,
    isClosed: () => isClosed,
    close: () => {
      isClosed = true;
      [...cleanups].reverse().forEach(runCleanup => runCleanup());
    },
  };
};
