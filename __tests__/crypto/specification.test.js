// Follows docs/protocol/keys.md and sessions.md, and imports nothing from src/.
import {ml_kem768 as mlKem768} from '@noble/post-quantum/ml-kem.js';
import sodium from 'libsodium-wrappers';
import {parse as parseUuid} from 'uuid';

import vectors from '../fixtures/wireVectors.json';

const {alice, bob, bobPrekeys, messages} = vectors;

const decodeBase64 = text => Buffer.from(text, 'base64');
const encodeBase64 = bytes => Buffer.from(bytes).toString('base64');
const addLabel = (label, parts) =>
  Buffer.concat([Buffer.from(`lanyard/v1/${label}`), ...parts]);
const computeHash = (label, ...parts) =>
  sodium.crypto_generichash(32, addLabel(label, parts));
const deriveKeys = (key, label, ...parts) => {
  const output = sodium.crypto_generichash(64, addLabel(label, parts), key);
  return [output.slice(0, 32), output.slice(32)];
};
const computeDh = (privateKey, publicKeyBytes) =>
  sodium
    .crypto_box_easy(
      new Uint8Array(32),
      'lanyard/v1/key-agreement',
      publicKeyBytes,
      decodeBase64(privateKey),
    )
    .slice(-32);

const encodeCertificate = ({certificate}) =>
  Buffer.concat([
    parseUuid(certificate.identityId),
    parseUuid(certificate.deviceId),
    decodeBase64(certificate.identityPublicKey),
    decodeBase64(certificate.devicePublicKey),
    decodeBase64(certificate.signature),
  ]);

const deriveRootKey = handshakeBlock => {
  const baseKey = handshakeBlock.subarray(160, 192);
  const {signedPrekey, kemPrekey, oneTimePrekey} = bobPrekeys;
  return computeHash(
    'handshake',
    computeDh(
      signedPrekey.privateKey,
      decodeBase64(alice.certificate.devicePublicKey),
    ),
    computeDh(bob.devicePrivateKey, baseKey),
    computeDh(signedPrekey.privateKey, baseKey),
    computeDh(oneTimePrekey.privateKey, baseKey),
    mlKem768.decapsulate(
      handshakeBlock.subarray(204, 1292),
      mlKem768.keygen(decodeBase64(kemPrekey.privateKey)).secretKey,
    ),
  );
};

const splitMessage = ciphertext => {
  const bytes = decodeBase64(ciphertext);
  const header = bytes.subarray(0, 2 + bytes[1] * 1292 + 40);
  return {
    header,
    ratchetKey: header.subarray(-40, -8),
    index: header.readUInt32BE(header.length - 4),
    body: bytes.subarray(header.length),
  };
};

const openMessage = (messageKey, {header, body}) => {
  const certificatesHash = computeHash(
    'session-certificates',
    encodeCertificate(alice),
    encodeCertificate(bob),
  );
  const padded = sodium.crypto_aead_xchacha20poly1305_ietf_decrypt(
    null,
    body.subarray(24),
    encodeBase64(certificatesHash) + encodeBase64(header),
    body.subarray(0, 24),
    messageKey,
  );
  return sodium.to_string(sodium.unpad(padded, 160));
};

const computeDigitGroups = device => {
  const certificate = encodeCertificate(device);
  const seed = computeHash(
    'safety-number',
    certificate.subarray(0, 16),
    certificate.subarray(32, 96),
  );
  let fingerprint = seed;
  for (let count = 0; count < 4096; count += 1) {
    fingerprint = sodium.crypto_generichash(32, fingerprint, seed);
  }
  return [0, 5, 10, 15, 20, 25].map(offset =>
    String(Buffer.from(fingerprint).readUIntBE(offset, 5) % 100_000).padStart(
      5,
      '0',
    ),
  );
};

beforeAll(() => sodium.ready);

test('the documented handshake and ratchet decrypt every fixed message', () => {
  let rootKey = deriveRootKey(decodeBase64(messages[0].ciphertext).subarray(2));
  let recipientKey = bobPrekeys.signedPrekey.privateKey;
  let chainKey;
  let messageKey;

  for (const {ciphertext, plaintext, ratchetPrivateKey} of messages) {
    const message = splitMessage(ciphertext);
    if (message.index === 0) {
      [rootKey, chainKey] = deriveKeys(
        rootKey,
        'ratchet-root',
        computeDh(recipientKey, message.ratchetKey),
      );
      recipientKey = ratchetPrivateKey;
    }
    [chainKey, messageKey] = deriveKeys(chainKey, 'ratchet-chain');

    expect(openMessage(messageKey, message)).toBe(plaintext);
  }
});

test('the documented contact link equals the fixed one', () => {
  const content = Buffer.concat([
    Buffer.of(1),
    encodeCertificate(alice),
    Buffer.from('Alice Ångström'),
  ]);
  const payload = Buffer.concat([
    content,
    computeHash('contact-link', content).slice(0, 4),
  ]);

  expect(`lanyard://contact#${payload.toString('base64url')}`).toBe(
    vectors.aliceContactLink,
  );
});

test('the documented safety number equals the fixed one', () => {
  const devices = [alice, bob].sort((first, second) =>
    encodeCertificate(first).compare(encodeCertificate(second)),
  );

  expect(devices.flatMap(computeDigitGroups)).toEqual(
    vectors.aliceSafetyNumber.digitGroups,
  );
});
