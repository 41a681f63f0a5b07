import {v4 as createUuid} from 'uuid';

import {sumItems} from '../arrays';
import {CryptoError} from './CryptoError';

const textEncoder = new TextEncoder();

export const toBase64 = (sodium, bytes) =>
  sodium.to_base64(bytes, sodium.base64_variants.ORIGINAL);

export const fromBase64 = (sodium, text) => {
  try {
    return sodium.from_base64(text, sodium.base64_variants.ORIGINAL);
  } catch (cause) {
    throw new CryptoError('malformed', 'text is not padded base64', {cause});
  }
};

export const encodeUtf8 = text => textEncoder.encode(text);

export const decodeUtf8 = (sodium, bytes) => {
  try {
    return sodium.to_string(bytes);
  } catch (cause) {
    throw new CryptoError('malformed', 'bytes are not UTF-8', {cause});
  }
};

/** Big-endian. */
export const encodeUint32 = value => {
  const bytes = new Uint8Array(4);
  new DataView(bytes.buffer).setUint32(0, value);
  return bytes;
};

export const concatBytes = (...parts) => {
  const result = new Uint8Array(sumItems(parts, part => part.length));
  let offset = 0;
  for (const part of parts) {
    result.set(part, offset);
    offset += part.length;
  }
  return result;
};

/** Returns a random version 4 UUID. */
export const generateId = sodium =>
  createUuid({random: sodium.randombytes_buf(16)});
