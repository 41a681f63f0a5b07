// The native library does not check input lengths, so these functions do.
import {CryptoError} from './CryptoError';
import {concatBytes, encodeUtf8, fromBase64, toBase64} from './encoding';

export const KEY_BYTES = 32;
export const SIGNATURE_BYTES = 64;
export const NONCE_BYTES = 24;
export const TAG_BYTES = 16;

// Exactly NONCE_BYTES long.
const KEY_AGREEMENT_NONCE = encodeUtf8('lanyard/v1/key-agreement');

const prefixLabel = (label, parts) =>
  concatBytes(encodeUtf8(`lanyard/v1/${label}`), ...parts);

/** Decodes base64 that must hold exactly `length` bytes. */
export const decodeKey = (sodium, text, length = KEY_BYTES) => {
  const bytes = fromBase64(sodium, text);
  if (bytes.length !== length) {
    throw new CryptoError(
      'malformed',
      `key has ${bytes.length} bytes; expected ${length}`,
    );
  }
  return bytes;
};

const encodeKeyPair = (sodium, {publicKey, privateKey}) => ({
  publicKey: toBase64(sodium, publicKey),
  privateKey: toBase64(sodium, privateKey),
});

/** Returns a base64 X25519 key pair. */
export const generateAgreementKeys = sodium =>
  encodeKeyPair(sodium, sodium.crypto_box_keypair());

/** Returns a base64 Ed25519 key pair. */
export const generateSigningKeys = sodium =>
  encodeKeyPair(sodium, sodium.crypto_sign_keypair());

/**
 * X25519 key agreement on base64 keys. The native library has no
 * crypto_scalarmult, so the result is the box of 32 zero bytes without its tag.
 */
export const deriveSharedKey = (sodium, privateKey, publicKey) => {
  const publicKeyBytes = decodeKey(sodium, publicKey);
  const privateKeyBytes = decodeKey(sodium, privateKey);
  try {
    return sodium
      .crypto_box_easy(
        new Uint8Array(KEY_BYTES),
        KEY_AGREEMENT_NONCE,
        publicKeyBytes,
        privateKeyBytes,
      )
      .slice(TAG_BYTES);
  } catch (cause) {
    throw new CryptoError('weak_key', 'publicKey has low order', {cause});
  }
};

/** BLAKE2b of the label and `parts`, keyed when `key` is given. */
export const deriveBytes = (
  sodium,
  {label, parts = [], key = null, length = KEY_BYTES},
) => sodium.crypto_generichash(length, prefixLabel(label, parts), key);

/** Returns the base64 signature of the label and `parts`. */
export const signParts = (sodium, {label, parts, privateKey}) =>
  toBase64(
    sodium,
    sodium.crypto_sign_detached(
      prefixLabel(label, parts),
      fromBase64(sodium, privateKey),
    ),
  );

export const assertSignature = (
  sodium,
  {label, parts, publicKey, signature},
) => {
  const isValid = sodium.crypto_sign_verify_detached(
    decodeKey(sodium, signature, SIGNATURE_BYTES),
    prefixLabel(label, parts),
    decodeKey(sodium, publicKey),
  );
  if (!isValid) {
    throw new CryptoError('invalid_signature', `${label} signature is invalid`);
  }
};

/** XChaCha20-Poly1305. Returns a random nonce followed by the ciphertext. */
export const encryptBytes = (sodium, {key, plaintext, additionalData}) => {
  const nonce = sodium.randombytes_buf(NONCE_BYTES);
  return concatBytes(
    nonce,
    sodium.crypto_aead_xchacha20poly1305_ietf_encrypt(
      plaintext,
      additionalData,
      null,
      nonce,
      key,
    ),
  );
};

export const decryptBytes = (sodium, {key, ciphertext, additionalData}) => {
  if (ciphertext.length < NONCE_BYTES + TAG_BYTES) {
    throw new CryptoError(
      'malformed',
      `ciphertext has ${ciphertext.length} bytes; the minimum is ${NONCE_BYTES + TAG_BYTES}`,
    );
  }
  try {
    return sodium.crypto_aead_xchacha20poly1305_ietf_decrypt(
      null,
      ciphertext.subarray(NONCE_BYTES),
      additionalData,
      ciphertext.subarray(0, NONCE_BYTES),
      key,
    );
  } catch (cause) {
    throw new CryptoError(
      'authentication_failed',
      'ciphertext failed authentication',
      {cause},
    );
  }
};
