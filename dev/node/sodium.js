// Native libsodium, as on a phone, behind the interface of react-native-libsodium.
import native from 'sodium-native';

const BASE64_ENCODINGS = {ORIGINAL: 'base64', URLSAFE_NO_PADDING: 'base64url'};
const AEAD_TAG_BYTES = native.crypto_aead_xchacha20poly1305_ietf_ABYTES;

const textDecoder = new TextDecoder('utf-8', {fatal: true});

const toBuffer = input =>
  typeof input === 'string'
    ? Buffer.from(input)
    : Buffer.from(input.buffer, input.byteOffset, input.length);
const toUint8Array = buffer =>
  new Uint8Array(buffer.buffer, buffer.byteOffset, buffer.length);

/** Calls a function that writes `length` bytes into its first argument, and returns them. */
const callWithOutput = (length, nativeFunction, ...args) => {
  const output = Buffer.allocUnsafe(length);
  nativeFunction(output, ...args);
  return toUint8Array(output);
};

const generateKeyPair = (nativeFunction, publicKeyLength, privateKeyLength) => {
  const keys = {
    publicKey: new Uint8Array(publicKeyLength),
    privateKey: new Uint8Array(privateKeyLength),
  };
  nativeFunction(keys.publicKey, keys.privateKey);
  return keys;
};

export const loadSodium = async () => ({
  base64_variants: BASE64_ENCODINGS,
  crypto_aead_xchacha20poly1305_ietf_encrypt: (
    message,
    additionalData,
    secretNonce,
    nonce,
    key,
  ) =>
    callWithOutput(
      message.length + AEAD_TAG_BYTES,
      native.crypto_aead_xchacha20poly1305_ietf_encrypt,
      message,
      toBuffer(additionalData),
      secretNonce,
      nonce,
      key,
    ),
  crypto_aead_xchacha20poly1305_ietf_decrypt: (
    secretNonce,
    ciphertext,
    additionalData,
    nonce,
    key,
  ) =>
    callWithOutput(
      ciphertext.length - AEAD_TAG_BYTES,
      native.crypto_aead_xchacha20poly1305_ietf_decrypt,
      secretNonce,
      ciphertext,
      toBuffer(additionalData),
      nonce,
      key,
    ),
  crypto_box_easy: (message, ...args) =>
    callWithOutput(
      message.length + native.crypto_box_MACBYTES,
      native.crypto_box_easy,
      message,
      ...args,
    ),
  crypto_box_keypair: () =>
    generateKeyPair(
      native.crypto_box_keypair,
      native.crypto_box_PUBLICKEYBYTES,
      native.crypto_box_SECRETKEYBYTES,
    ),
  crypto_generichash: (length, message, key) =>
    callWithOutput(
      length,
      native.crypto_generichash,
      toBuffer(message),
      ...(key ? [key] : []),
    ),
  crypto_sign_detached: (message, privateKey) =>
    callWithOutput(
      native.crypto_sign_BYTES,
      native.crypto_sign_detached,
      message,
      privateKey,
    ),
  crypto_sign_keypair: () =>
    generateKeyPair(
      native.crypto_sign_keypair,
      native.crypto_sign_PUBLICKEYBYTES,
      native.crypto_sign_SECRETKEYBYTES,
    ),
  crypto_sign_verify_detached: native.crypto_sign_verify_detached,
  from_base64: (text, encoding) => {
    const buffer = Buffer.from(text, encoding);
    // Node skips invalid characters, which libsodium refuses.
    if (buffer.toString(encoding) !== text) {
      throw new Error(`text is not canonical ${encoding}`);
    }
    return toUint8Array(buffer);
  },
  randombytes_buf: length => callWithOutput(length, native.randombytes_buf),
  to_base64: (bytes, encoding) => toBuffer(bytes).toString(encoding),
  to_hex: bytes => toBuffer(bytes).toString('hex'),
  to_string: bytes => textDecoder.decode(bytes),
});
