import {decodeUtf8, encodeUtf8, fromBase64, toBase64} from '../crypto/encoding';
import {decryptBytes, deriveBytes, encryptBytes} from '../crypto/primitives';

const KEY_NAME_BYTES = 18;

/** Hides the names and the JSON values of the store's records. */
export const createRecordCipher = (sodium, storeKey) => {
  const nameKey = deriveBytes(sodium, {label: 'store-names', key: storeKey});
  const valueKey = deriveBytes(sodium, {label: 'store-values', key: storeKey});
  return {
    hashName: name =>
      toBase64(
        sodium,
        sodium.crypto_generichash(KEY_NAME_BYTES, encodeUtf8(name), nameKey),
      ),
    encryptValue: (hashedName, value) =>
      toBase64(
        sodium,
        encryptBytes(sodium, {
          key: valueKey,
          plaintext: encodeUtf8(JSON.stringify(value)),
          additionalData: hashedName,
        }),
      ),
    decryptValue: (hashedName, text) =>
      JSON.parse(
        decodeUtf8(
          sodium,
          decryptBytes(sodium, {
            key: valueKey,
            ciphertext: fromBase64(sodium, text),
            additionalData: hashedName,
          }),
        ),
      ),
  };
};
