/** One event. `subscribe` returns the function that unsubscribes. */
export const createEmitter = () => {
  const listeners = new Set();
  return {
    subscribe: listener => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit: (...args) => [...listeners].forEach(listener => listener(...args)),
    /** Awaits each listener in turn, for hooks that run inside a transaction. */
    emitAndWait: async (...args) => {
      for (const listener of [...listeners]) {
        await listener(...args);
      }
    },
  };
};
