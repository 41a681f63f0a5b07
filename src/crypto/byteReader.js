import {CryptoError} from './CryptoError';

/** Reads consecutive fields of a binary format, and throws at a short input. */
export const createByteReader = bytes => {
  let offset = 0;

  const readBytes = length => {
    if (offset + length > bytes.length) {
      throw new CryptoError(
        'malformed',
        `input has ${bytes.length} bytes; expected at least ${offset + length}`,
      );
    }
    offset += length;
    return bytes.subarray(offset - length, offset);
  };

  const readUint32 = () => {
    const field = readBytes(4);
    return new DataView(field.buffer, field.byteOffset).getUint32(0);
  };

  return {
    readBytes,
    readUint32,
    readUint8: () => readBytes(1)[0],
    readRemainder: () => readBytes(bytes.length - offset),
    getOffset: () => offset,
  };
};
