import {createMemoryKeyValueStore} from '../../dev/fakes/keyValueStore';
import {loadSodium} from '../../dev/node/sodium';
import {KEY_BYTES} from '../../src/crypto/primitives';
import {createEncryptedStore} from '../../src/storage/encryptedStore';

/** An encrypted store in memory. `reopen` returns another on the same data, with an empty cache. */
export const createMemoryStore = async () => {
  const sodium = await loadSodium();
  const keyValueStore = createMemoryKeyValueStore();
  const storeKey = sodium.randombytes_buf(KEY_BYTES);
  const reportError = jest.fn();
  const openStore = () =>
    createEncryptedStore({keyValueStore, sodium, reportError}, storeKey);
  return {store: openStore(), reopen: openStore, keyValueStore, reportError};
};
