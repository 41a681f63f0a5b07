// Creates and destroys the store key. Two plaintext markers make both restartable.
import {fromBase64, toBase64} from '../crypto/encoding';
import {KEY_BYTES} from '../crypto/primitives';
import {SECRET_NAMES, removeSecrets} from './secrets';
import {StorageError} from './StorageError';

const INSTALLATION_MARKER = 'installation';
const WIPE_MARKER = 'wipe';

/** Destroys the store key first, then every other trace. */
export const wipeInstallation = async (platform, reason) => {
  // A full disk refuses the marker, which must not prevent the wipe.
  await platform.keyValueStore
    .setMany({[WIPE_MARKER]: reason})
    .catch(platform.reportError);
  await removeSecrets(platform.keychain);
  await platform.fileSystem.clearAll();
  await platform.notifications.cancelAll();
  await platform.keyValueStore.clear();
};

/** Returns the reason of the wipe that it finished, or null if there was none. */
export const finishInterruptedWipe = async platform => {
  const {[WIPE_MARKER]: reason} = await platform.keyValueStore.getMany([
    WIPE_MARKER,
  ]);
  if (reason) {
    await wipeInstallation(platform, reason);
  }
  return reason;
};

/** Returns the store key, and creates it in a new installation. */
export const loadStoreKey = async ({keyValueStore, keychain, sodium}) => {
  const markers = await keyValueStore.getMany([INSTALLATION_MARKER]);
  if (!markers[INSTALLATION_MARKER]) {
    // iOS keeps keychain items after an uninstall.
    await removeSecrets(keychain);
    await keychain.setSecret(
      SECRET_NAMES.storeKey,
      toBase64(sodium, sodium.randombytes_buf(KEY_BYTES)),
    );
    await keyValueStore.setMany({[INSTALLATION_MARKER]: '1'});
  }
  const storeKey = await keychain.getSecret(SECRET_NAMES.storeKey);
  if (!storeKey) {
    throw new StorageError('keychain holds no store key for this installation');
  }
  return fromBase64(sodium, storeKey);
};
