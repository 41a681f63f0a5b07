// The part of libsodium that react-native-libsodium implements on a phone and the app uses.
const NATIVE_SUBSET = [
  'base64_variants',
  'crypto_aead_xchacha20poly1305_ietf_decrypt',
  'crypto_aead_xchacha20poly1305_ietf_encrypt',
  'crypto_box_easy',
  'crypto_box_keypair',
  'crypto_generichash',
  'crypto_sign_detached',
  'crypto_sign_keypair',
  'crypto_sign_verify_detached',
  'from_base64',
  'to_base64',
  'to_hex',
  'to_string',
];

/** libsodium-wrappers, which is real libsodium in WebAssembly, limited to the native subset. */
export const createFakeSodium = async libsodium => {
  await libsodium.ready;
  return {
    ...Object.fromEntries(NATIVE_SUBSET.map(name => [name, libsodium[name]])),
    // The WebAssembly wrapper asks the system for each byte; the native library asks once.
    randombytes_buf: length => crypto.getRandomValues(new Uint8Array(length)),
  };
};
