import {parse as parseUuid} from 'uuid';

import {concatBytes} from './encoding';
import {KEY_BYTES, decodeKey, deriveBytes} from './primitives';

/** Adds 12 bits of work to a search for keys with the same 30 digits, which hold 99 bits. */
const HASH_ITERATIONS = 4096;
const GROUPS_PER_FINGERPRINT = 6;
const BYTES_PER_GROUP = 5;
const DIGITS_PER_GROUP = 5;
const CODE_PREFIX = 'lanyard-safety:1:';

const computeFingerprint = (sodium, certificate) => {
  const seed = deriveBytes(sodium, {
    label: 'safety-number',
    parts: [
      parseUuid(certificate.identityId),
      decodeKey(sodium, certificate.identityPublicKey),
      decodeKey(sodium, certificate.devicePublicKey),
    ],
  });
  let fingerprint = seed;
  for (let index = 0; index < HASH_ITERATIONS; index += 1) {
    fingerprint = sodium.crypto_generichash(KEY_BYTES, fingerprint, seed);
  }
  return fingerprint;
};

const toDigitGroups = fingerprint =>
  Array.from({length: GROUPS_PER_FINGERPRINT}, (_, index) => {
    const value = fingerprint
      .subarray(index * BYTES_PER_GROUP, (index + 1) * BYTES_PER_GROUP)
      .reduce((total, byte) => total * 256 + byte, 0);
    return String(value % 10 ** DIGITS_PER_GROUP).padStart(
      DIGITS_PER_GROUP,
      '0',
    );
  });

const encodeCode = (sodium, ...fingerprints) =>
  CODE_PREFIX +
  sodium.to_base64(
    concatBytes(...fingerprints),
    sodium.base64_variants.URLSAFE_NO_PADDING,
  );

/**
 * `digitGroups` is the same on both phones. Each QR code starts with its own
 * phone's fingerprint, so a copy of `localCode` never passes for `remoteCode`.
 */
export const computeSafetyNumber = (
  sodium,
  localCertificate,
  remoteCertificate,
) => {
  const local = computeFingerprint(sodium, localCertificate);
  const remote = computeFingerprint(sodium, remoteCertificate);
  const ordered =
    localCertificate.identityId < remoteCertificate.identityId
      ? [local, remote]
      : [remote, local];
  return {
    digitGroups: ordered.flatMap(toDigitGroups),
    localCode: encodeCode(sodium, local, remote),
    remoteCode: encodeCode(sodium, remote, local),
  };
};

export const isSafetyCode = text => text.startsWith(CODE_PREFIX);
