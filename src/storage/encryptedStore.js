import {LRUCache} from 'lru-cache';

import {createSerialQueue} from '../async/serialQueue';
import {createRecordCipher} from './recordCipher';
import {StorageError} from './StorageError';
import {createTransaction} from './transaction';

/** Holds the sessions of a full group, with room for the open chat. */
const CACHED_RECORD_COUNT = 1024;

/** An encrypted key-value store whose transactions run one at a time. */
export const createEncryptedStore = (
  {keyValueStore, sodium, reportError},
  storeKey,
) => {
  const cipher = createRecordCipher(sodium, storeKey);
  const cache = new LRUCache({max: CACHED_RECORD_COUNT});
  const runSerially = createSerialQueue();
  let isClosed = false;

  const readRecords = async names => {
    const keys = names.map(cipher.hashName);
    try {
      const stored = await keyValueStore.getMany(keys);
      return keys.map(key =>
        stored[key] ? cipher.decryptValue(key, stored[key]) : null,
      );
    } catch (cause) {
      throw new StorageError(`cannot read ${keys.length} records`, {cause});
    }
  };

  const readCommitted = async names => {
    const values = new Map(names.map(name => [name, cache.get(name)]));
    const uncachedNames = names.filter(name => values.get(name) === undefined);
    if (uncachedNames.length > 0) {
      const records = await readRecords(uncachedNames);
      uncachedNames.forEach((name, index) => {
        values.set(name, records[index]);
        cache.set(name, records[index]);
      });
    }
    return values;
  };

  // Only `setMany` is atomic, so a removed record is first overwritten with ''.
  const writeRecords = async writes => {
    const entries = {};
    for (const [name, {value}] of writes) {
      const key = cipher.hashName(name);
      entries[key] = value === null ? '' : cipher.encryptValue(key, value);
    }
    try {
      await keyValueStore.setMany(entries);
    } catch (cause) {
      throw new StorageError(`cannot write ${writes.size} records`, {cause});
    }
    const removedKeys = Object.keys(entries).filter(key => entries[key] === '');
    if (removedKeys.length > 0) {
      await keyValueStore.removeMany(removedKeys).catch(reportError);
    }
  };

  const updateMemory = writes => {
    for (const [name, {value, residentValues}] of writes) {
      cache.delete(name);
      if (value === null) {
        residentValues?.delete(name);
      } else {
        (residentValues ?? cache).set(name, value);
      }
    }
  };

  const runCommitCallback = callback => {
    try {
      callback();
    } catch (error) {
      // The commit succeeded, so a listener's error must not reject it.
      reportError(error);
    }
  };

  const runTransaction = async operation => {
    if (isClosed) {
      throw new StorageError('store is closed');
    }
    const transaction = createTransaction(readCommitted);
    const result = await operation(transaction);
    if (transaction.writes.size > 0) {
      await writeRecords(transaction.writes);
      updateMemory(transaction.writes);
    }
    transaction.commitCallbacks.forEach(runCommitCallback);
    return result;
  };

  return {
    hashName: cipher.hashName,
    /**
     * Runs `operation(transaction)` and commits its writes atomically. It must
     * not await the network or another `transact` call, which would deadlock.
     */
    transact: operation => runSerially(() => runTransaction(operation)),
    /** Waits for queued transactions, and rejects later ones. */
    close: () =>
      runSerially(() => {
        isClosed = true;
        cache.clear();
      }),
  };
};
