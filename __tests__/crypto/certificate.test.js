import fc from 'fast-check';

import {createByteReader} from '../../src/crypto/byteReader';
import {
  encodeCertificate,
  generateLocalDevice,
  isSameCertificate,
  isValidCertificate,
  readCertificate,
} from '../../src/crypto/certificate';
import {generateId} from '../../src/crypto/encoding';
import {setUpSeededSodium} from '../support/seededSodium';

const sodium = setUpSeededSodium();

const generateCertificate = () =>
  generateLocalDevice(sodium, generateId(sodium)).certificate;

test('a generated certificate is valid', () => {
  expect(isValidCertificate(sodium, generateCertificate())).toBe(true);
});

test('decoding restores an encoded certificate', () => {
  const certificate = generateCertificate();
  const reader = createByteReader(encodeCertificate(sodium, certificate));

  expect(readCertificate(sodium, reader)).toEqual(certificate);
});

describe.each([
  'identityId',
  'deviceId',
  'identityPublicKey',
  'devicePublicKey',
  'signature',
])('a certificate with another %s', field => {
  const replaceField = certificate => ({
    ...certificate,
    [field]: generateCertificate()[field],
  });

  test('is invalid', () => {
    expect(
      isValidCertificate(sodium, replaceField(generateCertificate())),
    ).toBe(false);
  });

  test('differs from the original', () => {
    const certificate = generateCertificate();

    expect(isSameCertificate(certificate, replaceField(certificate))).toBe(
      false,
    );
  });
});

test.each(['identityPublicKey', 'devicePublicKey', 'signature'])(
  'a certificate with an arbitrary %s is invalid',
  field => {
    const certificate = generateCertificate();
    const values = fc.oneof(
      fc.string({unit: 'binary'}),
      fc.base64String({maxLength: 100, size: 'max'}),
    );

    fc.assert(
      fc.property(values, value => {
        expect(
          isValidCertificate(sodium, {...certificate, [field]: value}),
        ).toBe(false);
      }),
      {seed: 1},
    );
  },
);
