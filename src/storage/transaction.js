/**
 * Collects the writes of one commit. Reads see the transaction's own writes.
 * Values are JSON and never mutated; null means absent.
 */
export const createTransaction = (readCommitted, parent = null) => {
  const writes = new Map();
  const commitCallbacks = new Set();

  const findWrite = name => writes.get(name) ?? parent?.findWrite(name);

  const transaction = {
    writes,
    commitCallbacks,
    findWrite,

    getMany: async names => {
      const committed = await readCommitted(
        names.filter(name => !findWrite(name)),
      );
      return names.map(name =>
        committed.has(name) ? committed.get(name) : findWrite(name).value,
      );
    },

    get: async name => (await transaction.getMany([name]))[0],

    /** The commit also updates `residentValues`, in place of the store's cache. */
    set: (name, value, residentValues) => {
      writes.set(name, {value, residentValues});
    },

    remove: name => transaction.set(name, null),

    /** A callback that is added twice runs once, at its later position. */
    afterCommit: callback => {
      commitCallbacks.delete(callback);
      commitCallbacks.add(callback);
    },

    /** Runs `operation` as a savepoint: if it throws, only its writes are dropped. */
    runNested: async operation => {
      const nested = createTransaction(readCommitted, transaction);
      const result = await operation(nested);
      nested.writes.forEach((write, name) => writes.set(name, write));
      nested.commitCallbacks.forEach(transaction.afterCommit);
      return result;
    },
  };
  return transaction;
};
