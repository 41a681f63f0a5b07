/** Records that stay in memory once loaded, so that reads are synchronous. */
export const createResidentRecords = store => {
  const values = new Map();
  return {
    load: async names => {
      const records = await store.transact(transaction =>
        transaction.getMany(names),
      );
      names.forEach((name, index) => values.set(name, records[index]));
      return records;
    },
    get: (name, transaction) => {
      const write = transaction?.findWrite(name);
      return write ? write.value : (values.get(name) ?? null);
    },
    set: (transaction, name, value) => transaction.set(name, value, values),
  };
};
