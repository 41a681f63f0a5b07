import {ml_kem768 as mlKem768} from '@noble/post-quantum/ml-kem.js';
import {parse as parseUuid} from 'uuid';

import {encodeUint32, fromBase64, toBase64} from './encoding';
import {assertSignature, generateAgreementKeys, signParts} from './primitives';

const KEM_SEED_BYTES = 64;
const LABELS = {signedPrekey: 'signed-prekey', kemPrekey: 'kem-prekey'};

const getSignedParts = (sodium, certificate, {id, publicKey}) => [
  parseUuid(certificate.deviceId),
  encodeUint32(id),
  fromBase64(sodium, publicKey),
];

const signPrekey = (sodium, localDevice, label, prekey) => ({
  ...prekey,
  signature: signParts(sodium, {
    label,
    parts: getSignedParts(sodium, localDevice.certificate, prekey),
    privateKey: localDevice.identityPrivateKey,
  }),
});

/** The KEM prekey's `privateKey` is its seed, which is 37 times smaller. */
export const generateSignedPrekeys = (sodium, localDevice, id) => {
  const seed = sodium.randombytes_buf(KEM_SEED_BYTES);
  return {
    signedPrekey: signPrekey(sodium, localDevice, LABELS.signedPrekey, {
      id,
      ...generateAgreementKeys(sodium),
    }),
    kemPrekey: signPrekey(sodium, localDevice, LABELS.kemPrekey, {
      id,
      publicKey: toBase64(sodium, mlKem768.keygen(seed).publicKey),
      privateKey: toBase64(sodium, seed),
    }),
  };
};

export const generateOneTimePrekey = (sodium, id) => ({
  id,
  ...generateAgreementKeys(sodium),
});

export const toPublicPrekey = ({id, publicKey, signature}) => ({
  id,
  publicKey,
  signature,
});

export const assertValidBundle = (sodium, certificate, bundle) => {
  for (const [field, label] of Object.entries(LABELS)) {
    assertSignature(sodium, {
      label,
      parts: getSignedParts(sodium, certificate, bundle[field]),
      publicKey: certificate.identityPublicKey,
      signature: bundle[field].signature,
    });
  }
};
