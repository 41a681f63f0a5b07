// ISO/IEC 7816-4 padding, which hides a message's length within one block.
import {CryptoError} from './CryptoError';

const BLOCK_BYTES = 160;
const END_MARKER = 0x80;

export const addPadding = bytes => {
  const padded = new Uint8Array(
    Math.ceil((bytes.length + 1) / BLOCK_BYTES) * BLOCK_BYTES,
  );
  padded.set(bytes);
  padded[bytes.length] = END_MARKER;
  return padded;
};

export const removePadding = padded => {
  const end = padded.lastIndexOf(END_MARKER);
  if (end < 0 || padded.subarray(end + 1).some(Boolean)) {
    throw new CryptoError('malformed', 'plaintext has no padding marker');
  }
  return padded.subarray(0, end);
};
