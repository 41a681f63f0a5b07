import {DAY_MS} from '../durations';

/** Covers 7 days in the sender's outbox and 30 on the relay. */
const RETENTION_MS = 45 * DAY_MS;
/** Two base64 characters select one of 4,096 buckets. */
const BUCKET_PREFIX_LENGTH = 2;

/**
 * Ids of received envelopes and payloads, each with a small value. A write
 * drops its bucket's expired ids, so no sweep is needed. The bucket comes from
 * a keyed hash, so a sender cannot choose it.
 */
export const createReceivedIdRepository = (store, clock) => {
  const readBucket = async (transaction, id) => {
    const hash = store.hashName(id);
    const name = `received/${hash.slice(0, BUCKET_PREFIX_LENGTH)}`;
    return {hash, name, rows: (await transaction.get(name)) ?? []};
  };

  return {
    /** Returns undefined for an id that was not added. */
    get: async (transaction, id) => {
      const {hash, rows} = await readBucket(transaction, id);
      return rows.find(row => row.hash === hash)?.value;
    },
    add: async (transaction, id, value) => {
      const {hash, name, rows} = await readBucket(transaction, id);
      const now = clock.now();
      transaction.set(name, [
        ...rows.filter(row => now - row.at < RETENTION_MS),
        {hash, at: now, value},
      ]);
    },
  };
};
