import * as library from 'react-native-libsodium';

/** Each byte of a chunk is one argument, and the engine limits the argument count. */
const CHUNK_BYTES = 8192;

/** Throws on invalid UTF-8. `escape` percent-encodes each byte, and `decodeURIComponent` decodes them as UTF-8. */
const decodeUtf8 = bytes => {
  let binaryString = '';
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    const chunk = bytes.subarray(offset, offset + CHUNK_BYTES);
    binaryString += String.fromCharCode.apply(null, chunk);
  }
  return decodeURIComponent(escape(binaryString));
};

/**
 * react-native-libsodium with its `to_string` replaced. Hermes has no TextDecoder, and the
 * library's fallback splits multi-byte characters in input above 16 KiB.
 */
export const createSodium = () => ({...library, to_string: decodeUtf8});
