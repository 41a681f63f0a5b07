// An encrypted file is a sequence of chunks, each `nonce | ciphertext | tag`.
import {toBase64} from './encoding';
import {
  KEY_BYTES,
  NONCE_BYTES,
  TAG_BYTES,
  decodeKey,
  decryptBytes,
  deriveBytes,
  encryptBytes,
} from './primitives';

const CHUNK_OVERHEAD_BYTES = NONCE_BYTES + TAG_BYTES;
export const CHUNK_BYTES = 256 * 1024;
export const ENCRYPTED_CHUNK_BYTES = CHUNK_BYTES + CHUNK_OVERHEAD_BYTES;

/** An empty file has one empty chunk, so that it is authenticated too. */
export const countChunks = sizeBytes =>
  Math.max(1, Math.ceil(sizeBytes / CHUNK_BYTES));

export const getEncryptedSize = sizeBytes =>
  sizeBytes + countChunks(sizeBytes) * CHUNK_OVERHEAD_BYTES;

export const generateFileKey = sodium =>
  toBase64(sodium, sodium.randombytes_buf(KEY_BYTES));

const deriveSubkey = (sodium, fileKey, label) =>
  deriveBytes(sodium, {label, key: decodeKey(sodium, fileKey)});

/** Shows the server that a downloader holds `fileKey`, without revealing it. */
export const deriveAccessKey = (sodium, fileKey) =>
  toBase64(sodium, deriveSubkey(sodium, fileKey, 'blob-access'));

/** Each chunk authenticates its index and the chunk count, which detects reordering and truncation. */
export const createFileCipher = (sodium, {key: fileKey, sizeBytes}) => {
  const key = deriveSubkey(sodium, fileKey, 'file-content');
  const getAdditionalData = index =>
    `lanyard/v1/file-chunk/${index}/${countChunks(sizeBytes)}`;
  return {
    encryptChunk: (index, plaintext) =>
      encryptBytes(sodium, {
        key,
        plaintext,
        additionalData: getAdditionalData(index),
      }),
    decryptChunk: (index, ciphertext) =>
      decryptBytes(sodium, {
        key,
        ciphertext,
        additionalData: getAdditionalData(index),
      }),
  };
};
