import {ignoreCryptoError} from './CryptoError';
import {decodeUtf8, encodeUtf8, fromBase64, toBase64} from './encoding';
import {addPadding, removePadding} from './padding';
import {KEY_BYTES, decodeKey, decryptBytes, encryptBytes} from './primitives';

export const generatePostKey = sodium =>
  toBase64(sodium, sodium.randombytes_buf(KEY_BYTES));

/**
 * Converts between text and base64 ciphertext under a private post's key.
 * `purpose` is `content` or `reaction`, and is authenticated with the post's id.
 */
export const createPostCipher = (sodium, {id, key: postKey}) => {
  const key = decodeKey(sodium, postKey);
  const getAdditionalData = purpose => `lanyard/v1/post-${purpose}/${id}`;
  return {
    encryptText: (purpose, text) =>
      toBase64(
        sodium,
        encryptBytes(sodium, {
          key,
          plaintext: addPadding(encodeUtf8(text)),
          additionalData: getAdditionalData(purpose),
        }),
      ),

    /** Returns null for an invalid ciphertext, so that it cannot fail a whole page. */
    decryptText: (purpose, ciphertext) => {
      try {
        const padded = decryptBytes(sodium, {
          key,
          ciphertext: fromBase64(sodium, ciphertext),
          additionalData: getAdditionalData(purpose),
        });
        return decodeUtf8(sodium, removePadding(padded));
      } catch (error) {
        return ignoreCryptoError(error);
      }
    },
  };
};
