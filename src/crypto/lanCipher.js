import {CryptoError} from './CryptoError';
import {NONCE_BYTES, TAG_BYTES} from './primitives';

const ADDITIONAL_DATA = 'lanyard/v1/lan-frame';

/** Returns a function whose results are the nonces 0, 1, 2 and so on. */
const createNonceSequence = () => {
  let counter = 0n;
  return () => {
    const nonce = new Uint8Array(NONCE_BYTES);
    new DataView(nonce.buffer).setBigUint64(0, counter);
    counter += 1n;
    return nonce;
  };
};

/**
 * Encrypts the frames of one link. The nonce is the frame's position, so a
 * repeated, dropped or reordered frame fails authentication.
 */
export const createLanCipher = (sodium, {sendKey, receiveKey}) => {
  const getSendNonce = createNonceSequence();
  const getReceiveNonce = createNonceSequence();
  return {
    encrypt: plaintext =>
      sodium.crypto_aead_xchacha20poly1305_ietf_encrypt(
        plaintext,
        ADDITIONAL_DATA,
        null,
        getSendNonce(),
        sendKey,
      ),

    decrypt: ciphertext => {
      if (ciphertext.length < TAG_BYTES) {
        throw new CryptoError(
          'malformed',
          `frame has ${ciphertext.length} bytes; the minimum is ${TAG_BYTES}`,
        );
      }
      try {
        return sodium.crypto_aead_xchacha20poly1305_ietf_decrypt(
          null,
          ciphertext,
          ADDITIONAL_DATA,
          getReceiveNonce(),
          receiveKey,
        );
      } catch (cause) {
        throw new CryptoError(
          'authentication_failed',
          'frame failed authentication',
          {cause},
        );
      }
    },
  };
};
