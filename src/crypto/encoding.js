import {v4 as createUuid} from 'uuid';

const textEncoder = new TextEncoder();

export const toBase64 = (sodium, bytes) =>
  sodium.to_base64(bytes, sodium.base64_variants.ORIGINAL);

export const fromBase64 = (sodium, text) =>
  sodium.from_base64(text, sodium.base64_variants.ORIGINAL);

export const encodeUtf8 = text => textEncoder.encode(text);

export const decodeUtf8 = (sodium, bytes) => sodium.to_string(bytes);

export const concatBytes = (...parts) => {
  const result = new Uint8Array(
    parts.reduce((length, part) => length + part.length, 0),
  );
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
