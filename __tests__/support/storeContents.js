import {loadStoreKey} from '../../src/storage/installation';
import {createRecordCipher} from '../../src/storage/recordCipher';

/** Resolves with the JSON of every decrypted record in a phone's in-memory store. */
export const readStoreContents = async ({platform}) => {
  const cipher = createRecordCipher(
    platform.sodium,
    await loadStoreKey(platform),
  );
  return JSON.stringify(
    [...platform.keyValueStore.entries]
      .filter(([key, value]) => key !== 'installation' && value !== '')
      .map(([key, value]) => cipher.decryptValue(key, value)),
  );
};
