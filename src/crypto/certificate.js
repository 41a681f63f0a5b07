import {parse as parseUuid, stringify as stringifyUuid} from 'uuid';

import {CryptoError, ignoreCryptoError} from './CryptoError';
import {concatBytes, encodeUtf8, generateId, toBase64} from './encoding';
import {
  KEY_BYTES,
  SIGNATURE_BYTES,
  assertSignature,
  decodeKey,
  generateAgreementKeys,
  generateSigningKeys,
  signParts,
} from './primitives';

/**
 * @typedef {object} DeviceCertificate Keys and the signature are base64.
 * @property {string} identityId
 * @property {string} deviceId
 * @property {string} identityPublicKey Ed25519; signs the certificate.
 * @property {string} devicePublicKey X25519.
 * @property {string} signature
 *
 * @typedef {object} LocalDevice This device's certificate and private keys.
 * @property {DeviceCertificate} certificate
 * @property {string} identityPrivateKey
 * @property {string} devicePrivateKey
 */

const LABEL = 'device-certificate';
const FIELD_NAMES = [
  'identityId',
  'deviceId',
  'identityPublicKey',
  'devicePublicKey',
  'signature',
];

const getSignedParts = (sodium, fields) => [
  parseUuid(fields.identityId),
  parseUuid(fields.deviceId),
  decodeKey(sodium, fields.identityPublicKey),
  decodeKey(sodium, fields.devicePublicKey),
];

/** @returns {LocalDevice} */
export const generateLocalDevice = (sodium, identityId) => {
  const identityKeys = generateSigningKeys(sodium);
  const deviceKeys = generateAgreementKeys(sodium);
  const fields = {
    identityId,
    deviceId: generateId(sodium),
    identityPublicKey: identityKeys.publicKey,
    devicePublicKey: deviceKeys.publicKey,
  };
  const signature = signParts(sodium, {
    label: LABEL,
    parts: getSignedParts(sodium, fields),
    privateKey: identityKeys.privateKey,
  });
  return {
    certificate: {...fields, signature},
    identityPrivateKey: identityKeys.privateKey,
    devicePrivateKey: deviceKeys.privateKey,
  };
};

/** Checks the self-signature only: anyone can claim any `identityId`. */
export const assertValidCertificate = (sodium, certificate) =>
  assertSignature(sodium, {
    label: LABEL,
    parts: getSignedParts(sodium, certificate),
    publicKey: certificate.identityPublicKey,
    signature: certificate.signature,
  });

export const isValidCertificate = (sodium, certificate) => {
  try {
    assertValidCertificate(sodium, certificate);
    return true;
  } catch (error) {
    ignoreCryptoError(error);
    return false;
  }
};

export const isSameCertificate = (first, second) =>
  FIELD_NAMES.every(name => first[name] === second[name]);

export const encodeCertificate = (sodium, certificate) =>
  concatBytes(
    ...getSignedParts(sodium, certificate),
    decodeKey(sodium, certificate.signature, SIGNATURE_BYTES),
  );

const readUuid = reader => {
  const bytes = reader.readBytes(16);
  try {
    return stringifyUuid(bytes);
  } catch (cause) {
    throw new CryptoError('malformed', 'certificate id is not a UUID', {cause});
  }
};

/** Reads the output of `encodeCertificate`, without checking its signature. */
export const readCertificate = (sodium, reader) => ({
  identityId: readUuid(reader),
  deviceId: readUuid(reader),
  identityPublicKey: toBase64(sodium, reader.readBytes(KEY_BYTES)),
  devicePublicKey: toBase64(sodium, reader.readBytes(KEY_BYTES)),
  signature: toBase64(sodium, reader.readBytes(SIGNATURE_BYTES)),
});

export const signRegistration = (sodium, localDevice, registrationToken) =>
  signParts(sodium, {
    label: 'registration',
    parts: [encodeUtf8(registrationToken)],
    privateKey: localDevice.identityPrivateKey,
  });
