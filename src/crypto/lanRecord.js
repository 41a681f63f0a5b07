// The TXT record of a LAN advertisement. Only a mutual contact can identify its device.
import {parse as parseUuid} from 'uuid';
import {z} from 'zod';

import {createByteReader} from './byteReader';
import {concatBytes, encodeUint32, fromBase64, toBase64} from './encoding';
import {deriveBytes, deriveSharedKey} from './primitives';

export const TAG_COUNT = 64;

const VERSION = '1';
const NONCE_BYTES = 16;
const TAG_BYTES = 4;
// A TXT entry holds at most 255 bytes, so the tags take two entries.
const ENTRY_BYTES = (TAG_COUNT * TAG_BYTES) / 2;

const txtSchema = z.object({
  v: z.literal(VERSION),
  n: z.string(),
  t0: z.string(),
  t1: z.string(),
});

const readTags = bytes => {
  const reader = createByteReader(bytes);
  return Array.from({length: bytes.length / TAG_BYTES}, reader.readUint32);
};

const deriveTag = (sodium, {tagKey, nonce, deviceId}) =>
  createByteReader(
    deriveBytes(sodium, {
      label: 'lan-tag',
      key: tagKey,
      parts: [nonce, parseUuid(deviceId)],
    }),
  ).readUint32();

/** Both devices of a pair derive the same key. */
export const deriveTagKey = (sodium, localDevice, peerCertificate) =>
  deriveBytes(sodium, {
    label: 'lan-discovery-key',
    key: deriveSharedKey(
      sodium,
      localDevice.devicePrivateKey,
      peerCertificate.devicePublicKey,
    ),
  });

/** `deviceId` is the advertiser's. Random tags fill the slots that `tagKeys` leaves. */
export const createTxtRecord = (sodium, {deviceId, tagKeys}) => {
  const nonce = sodium.randombytes_buf(NONCE_BYTES);
  const tags = readTags(sodium.randombytes_buf(TAG_COUNT * TAG_BYTES));
  tagKeys.forEach((tagKey, index) => {
    tags[index] = deriveTag(sodium, {tagKey, nonce, deviceId});
  });
  tags.sort((first, second) => first - second);
  const bytes = concatBytes(...tags.map(encodeUint32));
  return {
    v: VERSION,
    n: toBase64(sodium, nonce),
    t0: toBase64(sodium, bytes.slice(0, ENTRY_BYTES)),
    t1: toBase64(sodium, bytes.slice(ENTRY_BYTES)),
  };
};

/** Returns `{nonce, tags}`, or null for a malformed record or another version. */
export const parseTxtRecord = (sodium, txt) => {
  try {
    const {n, t0, t1} = txtSchema.parse(txt);
    const nonce = fromBase64(sodium, n);
    const bytes = concatBytes(fromBase64(sodium, t0), fromBase64(sodium, t1));
    return nonce.length === NONCE_BYTES && bytes.length === 2 * ENTRY_BYTES
      ? {nonce, tags: new Set(readTags(bytes))}
      : null;
  } catch {
    return null;
  }
};

/** Returns whether the device `deviceId` made the parsed record for the other holder of `tagKey`. */
export const hasMatchingTag = (sodium, {nonce, tags}, {tagKey, deviceId}) =>
  tags.has(deriveTag(sodium, {tagKey, nonce, deviceId}));
