// PQXDH, with the device key in the role of the specification's identity key.
import {ml_kem768 as mlKem768} from '@noble/post-quantum/ml-kem.js';

import {encodeCertificate} from './certificate';
import {CryptoError} from './CryptoError';
import {fromBase64, toBase64} from './encoding';
import {encodeHandshake} from './messageFormat';
import {assertValidBundle} from './prekeys';
import {
  KEY_BYTES,
  deriveBytes,
  deriveSharedKey,
  generateAgreementKeys,
} from './primitives';
import {createRatchet} from './ratchet';

/**
 * @typedef {object} Session
 * @property {string} baseKey The initiator's ephemeral key, which identifies the session.
 * @property {string} certificatesHash Part of every message's additional data.
 * @property {?string} encodedHandshake Sent with each message until one arrives.
 * @property {import('./ratchet').Ratchet} ratchet
 */

const hashCertificates = (sodium, initiator, responder) =>
  toBase64(
    sodium,
    deriveBytes(sodium, {
      label: 'session-certificates',
      parts: [
        encodeCertificate(sodium, initiator),
        encodeCertificate(sodium, responder),
      ],
    }),
  );

const deriveRootKey = (sodium, keyPairs, kemSecret) =>
  toBase64(
    sodium,
    deriveBytes(sodium, {
      label: 'handshake',
      parts: [
        ...keyPairs.map(([privateKey, publicKey]) =>
          deriveSharedKey(sodium, privateKey, publicKey),
        ),
        kemSecret,
      ],
    }),
  );

const encapsulateSecret = (sodium, publicKey) => {
  try {
    return mlKem768.encapsulate(
      fromBase64(sodium, publicKey),
      sodium.randombytes_buf(KEY_BYTES),
    );
  } catch (cause) {
    throw new CryptoError('malformed', 'kemPrekey is not an ML-KEM-768 key', {
      cause,
    });
  }
};

/** @returns {Session} */
export const initiateSession = (
  sodium,
  {localDevice, remoteCertificate, bundle},
) => {
  assertValidBundle(sodium, remoteCertificate, bundle);
  const {signedPrekey, kemPrekey, oneTimePrekey} = bundle;
  const baseKeys = generateAgreementKeys(sodium);
  const {cipherText, sharedSecret} = encapsulateSecret(
    sodium,
    kemPrekey.publicKey,
  );
  const keyPairs = [
    [localDevice.devicePrivateKey, signedPrekey.publicKey],
    [baseKeys.privateKey, remoteCertificate.devicePublicKey],
    [baseKeys.privateKey, signedPrekey.publicKey],
  ];
  if (oneTimePrekey) {
    keyPairs.push([baseKeys.privateKey, oneTimePrekey.publicKey]);
  }
  return {
    baseKey: baseKeys.publicKey,
    certificatesHash: hashCertificates(
      sodium,
      localDevice.certificate,
      remoteCertificate,
    ),
    encodedHandshake: encodeHandshake(sodium, {
      certificate: localDevice.certificate,
      baseKey: baseKeys.publicKey,
      signedPrekeyId: signedPrekey.id,
      kemPrekeyId: kemPrekey.id,
      oneTimePrekeyId: oneTimePrekey?.id,
      kemCiphertext: cipherText,
    }),
    ratchet: createRatchet({
      rootKey: deriveRootKey(sodium, keyPairs, sharedSecret),
      remoteKey: signedPrekey.publicKey,
    }),
  };
};

/**
 * `prekeys` holds the private prekeys that `handshake` names, where they still exist.
 *
 * @returns {Session}
 */
export const acceptSession = (sodium, {localDevice, handshake, prekeys}) => {
  const {signedPrekey, kemPrekey, oneTimePrekey} = prekeys;
  if (
    !signedPrekey ||
    !kemPrekey ||
    (handshake.oneTimePrekeyId && !oneTimePrekey)
  ) {
    throw new CryptoError(
      'unknown_prekey',
      'handshake names a used or expired prekey',
    );
  }
  const keyPairs = [
    [signedPrekey.privateKey, handshake.certificate.devicePublicKey],
    [localDevice.devicePrivateKey, handshake.baseKey],
    [signedPrekey.privateKey, handshake.baseKey],
  ];
  if (handshake.oneTimePrekeyId) {
    keyPairs.push([oneTimePrekey.privateKey, handshake.baseKey]);
  }
  const {secretKey} = mlKem768.keygen(fromBase64(sodium, kemPrekey.privateKey));
  const kemSecret = mlKem768.decapsulate(handshake.kemCiphertext, secretKey);
  return {
    baseKey: handshake.baseKey,
    certificatesHash: hashCertificates(
      sodium,
      handshake.certificate,
      localDevice.certificate,
    ),
    encodedHandshake: null,
    ratchet: createRatchet({
      rootKey: deriveRootKey(sodium, keyPairs, kemSecret),
      localKeys: {
        publicKey: signedPrekey.publicKey,
        privateKey: signedPrekey.privateKey,
      },
    }),
  };
};
