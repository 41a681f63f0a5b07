// Creates and destroys the store key. Two plaintext markers make both restartable.
import {fromBase64, toBase64} from '../crypto/encoding';
import {KEY_BYTES} from '../crypto/primitives';
import {SECRET_NAMES, removeSecrets} from './secrets';
import {StorageError} from './StorageError';

const INSTALLATION_MARKER = 'installation';
const WIPE_MARKER = 'wipe';

// A full disk refuses the marker, which must not prevent the wipe.
const writeWipeMarker = ({keyValueStore, reportError}, reason) =>
  keyValueStore.setMany({[WIPE_MARKER]: reason}).catch(reportError);

/** Returns the reason of a wipe that did not finish, or null. */
export const readWipeMarker = async ({keyValueStore}) =>
  (await keyValueStore.getMany([WIPE_MARKER]))[WIPE_MARKER];

/**
 * Destroys the store key first, then every other trace. A failed step does not
 * stop the later ones; it leaves the marker and rejects.
 */
export const wipeInstallation = async (platform, reason) => {
  const errors = [];
  const recordError = error => errors.push(error);
  await writeWipeMarker(platform, reason);
  await removeSecrets(platform.keychain).catch(recordError);
  await platform.fileSystem.clearAll().catch(recordError);
  await platform.notifications.cancelAll().catch(recordError);
  await platform.keyValueStore.clear().catch(recordError);
  if (errors.length > 0) {
    await writeWipeMarker(platform, reason);
    throw new StorageError(`${errors.length} wipe steps failed`, {
      cause: errors[0],
    });
  }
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
