import {createAsyncStorage} from '@react-native-async-storage/async-storage';

import {splitIntoBatches} from '../arrays';

/**
 * @typedef {object} KeyValueStore
 * @property {(keys: string[]) => Promise<Object<string, ?string>>} getMany
 * @property {(entries: Object<string, string>) => Promise<void>} setMany Atomic.
 * @property {(keys: string[]) => Promise<void>} removeMany
 * @property {() => Promise<void>} clear
 */

/** SQLite before Android 12 allows 999 parameters in one statement. */
const MAX_KEYS_PER_QUERY = 900;

/** @returns {KeyValueStore} */
export const createKeyValueStore = () => {
  const storage = createAsyncStorage('lanyard');
  const runInBatches = (keys, runQuery) =>
    Promise.all(splitIntoBatches(keys, MAX_KEYS_PER_QUERY).map(runQuery));
  return {
    getMany: async keys =>
      Object.assign(
        {},
        ...(await runInBatches(keys, batch => storage.getMany(batch))),
      ),
    setMany: entries => storage.setMany(entries),
    removeMany: async keys => {
      await runInBatches(keys, batch => storage.removeMany(batch));
    },
    clear: () => storage.clear(),
  };
};
