import {z} from 'zod';

import {AppError} from '../../AppError';
import {CryptoError} from '../../crypto/CryptoError';
import {generateId} from '../../crypto/encoding';
import {
  CHUNK_BYTES,
  ENCRYPTED_CHUNK_BYTES,
  countChunks,
  createFileCipher,
  getEncryptedSize,
} from '../../crypto/fileCipher';
import {MAX_ATTACHMENT_BYTES} from '../../limits';
import {toSafeFileName} from '../../text/fileNames';
import {createFileOwners} from './fileOwners';

/**
 * @typedef {object} FilePointer All that a peer needs to fetch and decrypt a file.
 * @property {string} blobId Names the ciphertext on the server and on peer links.
 * @property {string} key
 * @property {string} sha256 Of the plaintext, in hexadecimal.
 * @property {number} sizeBytes Of the plaintext.
 *
 * @typedef {FilePointer & {id: string}} StoredFile `id` names this phone's
 *   copy. It is never a peer's choice, so a peer cannot overwrite another file.
 */

/** Parsing a StoredFile gives its pointer. */
export const filePointerSchema = z.object({
  blobId: z.uuid(),
  key: z.base64().length(44),
  sha256: z.hash('sha256'),
  sizeBytes: z.int().nonnegative().max(MAX_ATTACHMENT_BYTES),
});

/** Encrypted files on this phone, and their decrypted copies in the cache. Works one chunk at a time. */
export const createFileService = async ({platform}) => {
  const {fileSystem, sodium} = platform;
  const directory = `${fileSystem.dataDirectory}/files`;
  const copiesDirectory = `${fileSystem.cacheDirectory}/decrypted`;
  const decryptions = new Map();
  await fileSystem.makeDirectory(directory);

  const getEncryptedPath = file => `${directory}/${file.id}`;
  const getCopyDirectory = file => `${copiesDirectory}/${file.id}`;
  const createTemporaryPath = (extension = '') =>
    `${fileSystem.cacheDirectory}/${generateId(sodium)}${extension}`;

  /** Runs `task(path)`, and then removes the file if it is still there. */
  const withTemporaryFile = async task => {
    const path = createTemporaryPath();
    try {
      return await task(path);
    } finally {
      await fileSystem.remove(path);
    }
  };

  const getStoredSize = async file =>
    (await fileSystem.getSize(getEncryptedPath(file))) ?? 0;

  const readChunk = (file, index) =>
    fileSystem.read(
      getEncryptedPath(file),
      index * ENCRYPTED_CHUNK_BYTES,
      ENCRYPTED_CHUNK_BYTES,
    );

  const encryptFromPath = (file, sourcePath) =>
    withTemporaryFile(async path => {
      const cipher = createFileCipher(sodium, file);
      for (let index = 0; index < countChunks(file.sizeBytes); index += 1) {
        const plaintext = await fileSystem.read(
          sourcePath,
          index * CHUNK_BYTES,
          CHUNK_BYTES,
        );
        await fileSystem.write(
          path,
          index * ENCRYPTED_CHUNK_BYTES,
          cipher.encryptChunk(index, plaintext),
        );
      }
      await fileSystem.move(path, getEncryptedPath(file));
    });

  const decryptToPath = async (file, path) => {
    const cipher = createFileCipher(sodium, file);
    for (let index = 0; index < countChunks(file.sizeBytes); index += 1) {
      const plaintext = cipher.decryptChunk(
        index,
        await readChunk(file, index),
      );
      await fileSystem.write(path, index * CHUNK_BYTES, plaintext);
    }
    if ((await fileSystem.computeSha256(path)) !== file.sha256) {
      throw new CryptoError(
        'authentication_failed',
        'plaintext does not match sha256',
      );
    }
  };

  const ensureDecryptedCopy = async (file, path) => {
    if ((await fileSystem.getSize(path)) !== null) {
      return path;
    }
    await withTemporaryFile(async temporaryPath => {
      await decryptToPath(file, temporaryPath).catch(cause => {
        throw cause instanceof CryptoError
          ? new AppError('file_corrupt', cause.message, {cause})
          : cause;
      });
      await fileSystem.makeDirectory(getCopyDirectory(file));
      await fileSystem.move(temporaryPath, path);
    });
    return path;
  };

  const removeFile = async file => {
    await Promise.allSettled([decryptions.get(file.id)]);
    await fileSystem.remove(getCopyDirectory(file));
    await fileSystem.remove(getEncryptedPath(file));
  };

  return {
    ...createFileOwners({platform, directory, encryptFromPath, removeFile}),
    createTemporaryPath,
    withTemporaryFile,
    getEncryptedPath,

    /**
     * Resolves with the path of a verified plaintext copy in the cache, named
     * after `name` for other apps to show. Rejects with `file_corrupt`.
     */
    decrypt: (file, name) => {
      if (!decryptions.has(file.id)) {
        const path = `${getCopyDirectory(file)}/${toSafeFileName(name)}`;
        decryptions.set(
          file.id,
          ensureDecryptedCopy(file, path).finally(() =>
            decryptions.delete(file.id),
          ),
        );
      }
      return decryptions.get(file.id);
    },

    /** Removes the ciphertext and any decrypted copy. */
    remove: removeFile,

    getStoredSize,
    measureDecryptedCopies: () => fileSystem.getDirectorySize(copiesDirectory),
    removeDecryptedCopies: async () => {
      await Promise.allSettled([...decryptions.values()]);
      await fileSystem.remove(copiesDirectory);
    },

    readChunk,
    /** Chunks are written in order, so the size on disk records a download's progress. */
    writeChunk: (file, index, ciphertext) =>
      fileSystem.write(
        getEncryptedPath(file),
        index * ENCRYPTED_CHUNK_BYTES,
        ciphertext,
      ),
    countStoredChunks: async file => {
      const storedBytes = await getStoredSize(file);
      return storedBytes >= getEncryptedSize(file.sizeBytes)
        ? countChunks(file.sizeBytes)
        : Math.floor(storedBytes / ENCRYPTED_CHUNK_BYTES);
    },
  };
};
