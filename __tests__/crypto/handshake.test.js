import {parse as parseUuid} from 'uuid';

import {encodeUint32, toBase64} from '../../src/crypto/encoding';
import {parseMessage} from '../../src/crypto/messageFormat';
import {signParts} from '../../src/crypto/primitives';
import {expectCryptoError} from '../support/cryptoAssertions';
import {
  createConnectedEndpoints,
  createDevice,
  createEndpoint,
  createEndpoints,
  transferText,
} from '../support/cryptoDevices';
import {setUpSeededSodium} from '../support/seededSodium';

const sodium = setUpSeededSodium();
let alice;
let bob;

beforeEach(() => {
  ({alice, bob} = createEndpoints(sodium));
});

test('the first message opens a session', () => {
  alice.startSession();

  expect(transferText(alice, bob, 'hello')).toBe('hello');
});

test('a session opens without a one-time prekey', () => {
  alice.startSession({...bob.device.bundle, oneTimePrekey: null});

  expect(transferText(alice, bob, 'hello')).toBe('hello');
});

test('the second message opens the session when the first is lost', () => {
  alice.startSession();
  alice.encryptText('lost');

  expect(transferText(alice, bob, 'second')).toBe('second');
});

test('the handshake is no longer sent after a reply', () => {
  const ciphertext = createConnectedEndpoints(sodium).alice.encryptText('text');

  expect(parseMessage(sodium, ciphertext).handshake).toBeNull();
});

test.each(['signedPrekey', 'kemPrekey'])(
  "a bundle with another device's %s is rejected",
  name => {
    const bundle = {
      ...bob.device.bundle,
      [name]: createDevice(sodium).bundle[name],
    };

    expectCryptoError(() => alice.startSession(bundle), 'invalid_signature');
  },
);

test('a signed kemPrekey that is not an ML-KEM key is rejected', () => {
  const {certificate, identityPrivateKey} = bob.device.localDevice;
  const key = new Uint8Array(10);
  const signature = signParts(sodium, {
    label: 'kem-prekey',
    parts: [parseUuid(certificate.deviceId), encodeUint32(1), key],
    privateKey: identityPrivateKey,
  });
  const kemPrekey = {id: 1, publicKey: toBase64(sodium, key), signature};

  expectCryptoError(
    () => alice.startSession({...bob.device.bundle, kemPrekey}),
    'malformed',
  );
});

describe.each(['signedPrekey', 'kemPrekey', 'oneTimePrekey'])(
  'the private %s',
  name => {
    test('is needed to decrypt', () => {
      alice.startSession();
      bob.device.prekeys[name] = createDevice(sodium).prekeys[name];

      expectCryptoError(
        () => transferText(alice, bob),
        'authentication_failed',
      );
    });

    test('is reported when it no longer exists', () => {
      alice.startSession();
      delete bob.device.prekeys[name];

      expectCryptoError(() => transferText(alice, bob), 'unknown_prekey');
    });
  },
);

test("an initiator without its certificate's device key fails authentication", () => {
  alice.device.localDevice.devicePrivateKey =
    createDevice(sodium).localDevice.devicePrivateKey;
  alice.startSession();

  expectCryptoError(() => transferText(alice, bob), 'authentication_failed');
});

test('a handshake with another certificate than the pinned one is rejected', () => {
  const unpinnedSender = createEndpoint(
    sodium,
    createDevice(sodium, alice.device.certificate.identityId),
    bob.device,
  );
  unpinnedSender.startSession();

  expectCryptoError(
    () => transferText(unpinnedSender, bob),
    'certificate_mismatch',
  );
});

test('a message for the same keys under another identityId fails authentication', () => {
  const {identityId} = createDevice(sodium).certificate;
  const sender = createEndpoint(sodium, alice.device, {
    ...bob.device,
    certificate: {...bob.device.certificate, identityId},
  });
  sender.startSession();

  expectCryptoError(() => transferText(sender, bob), 'authentication_failed');
});
