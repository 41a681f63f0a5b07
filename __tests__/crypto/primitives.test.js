import fc from 'fast-check';

import {encodeUtf8, fromBase64} from '../../src/crypto/encoding';
import {addPadding, removePadding} from '../../src/crypto/padding';
import {
  assertSignature,
  decryptBytes,
  deriveBytes,
  deriveSharedKey,
  encryptBytes,
  generateAgreementKeys,
  generateSigningKeys,
  signParts,
} from '../../src/crypto/primitives';
import {expectCryptoError} from '../support/cryptoAssertions';
import {setUpSeededSodium} from '../support/seededSodium';

const sodium = setUpSeededSodium();

describe('key agreement', () => {
  test('both sides derive the same key', () => {
    const first = generateAgreementKeys(sodium);
    const second = generateAgreementKeys(sodium);

    expect(deriveSharedKey(sodium, first.privateKey, second.publicKey)).toEqual(
      deriveSharedKey(sodium, second.privateKey, first.publicKey),
    );
  });

  test.each([
    '00'.repeat(32),
    '01'.padEnd(64, '0'),
    'e0eb7a7c3b41b8ae1656e3faf19fc46ada098deb9c32b1fd866205165f49b800',
  ])('the low-order key %s is rejected', hex => {
    const {privateKey} = generateAgreementKeys(sodium);
    const publicKey = Buffer.from(hex, 'hex').toString('base64');

    expectCryptoError(
      () => deriveSharedKey(sodium, privateKey, publicKey),
      'weak_key',
    );
  });

  test('a short key is rejected before it reaches the native library', () => {
    const {privateKey} = generateAgreementKeys(sodium);

    expectCryptoError(
      () => deriveSharedKey(sodium, privateKey, 'AAAA'),
      'malformed',
    );
  });
});

describe('labels', () => {
  test('each label derives different bytes', () => {
    expect(deriveBytes(sodium, {label: 'first'})).not.toEqual(
      deriveBytes(sodium, {label: 'second'}),
    );
  });

  test('a signature is invalid under another label', () => {
    const {publicKey, privateKey} = generateSigningKeys(sodium);
    const parts = [encodeUtf8('content')];
    const signature = signParts(sodium, {label: 'first', parts, privateKey});

    expectCryptoError(
      () =>
        assertSignature(sodium, {label: 'second', parts, publicKey, signature}),
      'invalid_signature',
    );
  });
});

describe('authenticated encryption', () => {
  const key = new Uint8Array(32).fill(7);
  const plaintext = Uint8Array.of(1, 2, 3);
  const additionalData = 'header';
  const encryptSample = () =>
    encryptBytes(sodium, {key, plaintext, additionalData});

  test('decryption restores the plaintext', () => {
    expect(
      decryptBytes(sodium, {key, ciphertext: encryptSample(), additionalData}),
    ).toEqual(plaintext);
  });

  test('a key that is used twice gets a new nonce', () => {
    expect(encryptSample()).not.toEqual(encryptSample());
  });

  test('other additional data fails authentication', () => {
    expectCryptoError(
      () =>
        decryptBytes(sodium, {
          key,
          ciphertext: encryptSample(),
          additionalData: 'other',
        }),
      'authentication_failed',
    );
  });

  test('arbitrary bytes give a CryptoError', () => {
    fc.assert(
      fc.property(fc.uint8Array({maxLength: 100, size: 'max'}), ciphertext =>
        expectCryptoError(() =>
          decryptBytes(sodium, {key, ciphertext, additionalData}),
        ),
      ),
      {seed: 1},
    );
  });
});

describe('padding', () => {
  test.each([
    [0, 160],
    [159, 160],
    [160, 320],
  ])('%i bytes are padded to %i', (length, expectedLength) => {
    expect(addPadding(new Uint8Array(length))).toHaveLength(expectedLength);
  });

  test('content that resembles padding is restored', () => {
    fc.assert(
      fc.property(
        fc.array(fc.constantFrom(0, 0x80, 1), {maxLength: 400, size: 'max'}),
        bytes => expect([...removePadding(addPadding(bytes))]).toEqual(bytes),
      ),
      {seed: 1},
    );
  });

  test.each([[[]], [[0, 0]], [[0x80, 1]]])('%j is rejected', bytes => {
    expectCryptoError(() => removePadding(Uint8Array.from(bytes)), 'malformed');
  });
});

test.each(['!', 'AAA', 'A-_A'])('%j is rejected as base64', text => {
  expectCryptoError(() => fromBase64(sodium, text), 'malformed');
});
