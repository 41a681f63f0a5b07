import {createAsyncStorage} from '@react-native-async-storage/async-storage';

import {splitIntoBatches} from '../arrays';
import {createSerialQueue} from '../async/serialQueue';

/**
 * @typedef {object} KeyValueStore
 * @property {(keys: string[]) => Promise<Object<string, ?string>>} getMany
 * @property {(entries: Object<string, string>) => Promise<void>} setMany Atomic.
 * @property {(keys: string[]) => Promise<void>} removeMany
 * @property {() => Promise<void>} clear
 */

/** SQLite before Android 12 allows 999 parameters in a statement, and every library call binds one for each key. */
const MAX_KEYS_PER_CALL = 900;
/** Android cannot read a row above 2 MB. */
const MAX_JOURNAL_PART_LENGTH = 900_000;
/** The minimum weight of an entry also limits a journal part to MAX_KEYS_PER_CALL. */
const MIN_ENTRY_WEIGHT = MAX_JOURNAL_PART_LENGTH / MAX_KEYS_PER_CALL;
/** Holds the keys of the journal's parts. */
const JOURNAL_KEY = 'journal';

/** Commits `entries` atomically as a few rows, when they are too many for one call. */
const writeJournal = (storage, entries) => {
  const batches = splitIntoBatches(
    Object.entries(entries),
    MAX_JOURNAL_PART_LENGTH,
    ([, value]) => Math.max(value.length, MIN_ENTRY_WEIGHT),
  );
  const parts = Object.fromEntries(
    batches.map((batch, index) => [
      `${JOURNAL_KEY}/${index}`,
      JSON.stringify(Object.fromEntries(batch)),
    ]),
  );
  return storage.setMany({
    ...parts,
    [JOURNAL_KEY]: JSON.stringify(Object.keys(parts)),
  });
};

/** Copies the journal's entries to their own keys. It can be repeated after a failure. */
const applyJournal = async storage => {
  const partKeys = JSON.parse(await storage.getItem(JOURNAL_KEY));
  if (partKeys) {
    for (const partKey of partKeys) {
      await storage.setMany(JSON.parse(await storage.getItem(partKey)));
    }
    await storage.removeMany([JOURNAL_KEY, ...partKeys]);
  }
};

const runInBatches = (keys, runQuery) =>
  Promise.all(splitIntoBatches(keys, MAX_KEYS_PER_CALL).map(runQuery));

/** @returns {KeyValueStore} */
export const createKeyValueStore = () => {
  const storage = createAsyncStorage('lanyard');
  const runSerially = createSerialQueue();
  let mayHaveJournal = true;

  const runAfterJournal = operation =>
    runSerially(async () => {
      if (mayHaveJournal) {
        await applyJournal(storage);
        mayHaveJournal = false;
      }
      return operation();
    });

  return {
    getMany: keys =>
      runAfterJournal(async () =>
        Object.assign(
          {},
          ...(await runInBatches(keys, batch => storage.getMany(batch))),
        ),
      ),
    setMany: entries =>
      runAfterJournal(() => {
        if (Object.keys(entries).length <= MAX_KEYS_PER_CALL) {
          return storage.setMany(entries);
        }
        mayHaveJournal = true;
        return writeJournal(storage, entries);
      }),
    removeMany: keys =>
      runAfterJournal(async () => {
        await runInBatches(keys, batch => storage.removeMany(batch));
      }),
    clear: () => runSerially(() => storage.clear()),
  };
};
