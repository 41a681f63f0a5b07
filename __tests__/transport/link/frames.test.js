import fc from 'fast-check';

import {loadSodium} from '../../../dev/node/sodium';
import {CryptoError} from '../../../src/crypto/CryptoError';
import {concatBytes, encodeUint32} from '../../../src/crypto/encoding';
import {
  MAX_ENVELOPES_PER_FRAME,
  decodeFrame,
  encodeFrame,
} from '../../../src/transport/link/frames';

const PROPERTY_OPTIONS = {seed: 6, numRuns: 500};
const ID = '3f2b8c1e-5a4d-4c6e-9b7a-0d1e2f3a4b5c';
let sodium;

beforeAll(async () => {
  sodium = await loadSodium();
});

const expectCryptoError = bytes => {
  expect(() => decodeFrame(sodium, bytes)).toThrow(CryptoError);
};

test('a frame keeps its header and its binary body', () => {
  fc.assert(
    fc.property(fc.nat(), fc.uint8Array(), (requestId, body) => {
      const frame = {type: 'chunk', requestId, body};

      expect(decodeFrame(sodium, encodeFrame(frame))).toEqual(frame);
    }),
    PROPERTY_OPTIONS,
  );
});

test('arbitrary bytes give a typed error', () => {
  fc.assert(fc.property(fc.uint8Array(), expectCryptoError), PROPERTY_OPTIONS);
});

test('an arbitrary header of the declared length gives a typed error', () => {
  const frames = fc
    .oneof(
      fc.uint8Array(),
      fc.json().map(text => new TextEncoder().encode(text)),
    )
    .map(header => concatBytes([1], encodeUint32(header.length), header));

  fc.assert(fc.property(frames, expectCryptoError), PROPERTY_OPTIONS);
});

test('every truncation of a header gives a typed error', () => {
  const bytes = encodeFrame({type: 'signal', requestId: 1, ciphertext: 'AAAA'});

  bytes.forEach((_, length) => expectCryptoError(bytes.subarray(0, length)));
});

test('a newer version is reported as unsupported', () => {
  const bytes = encodeFrame({type: 'heartbeat'}).fill(2, 0, 1);

  expect(() => decodeFrame(sodium, bytes)).toThrow(
    expect.objectContaining({code: 'unsupported_version'}),
  );
});

test('one envelope over the limit is refused', () => {
  const envelopes = Array(MAX_ENVELOPES_PER_FRAME + 1).fill({
    id: ID,
    ciphertext: 'AAAA',
  });

  expectCryptoError(encodeFrame({type: 'envelope', requestId: 1, envelopes}));
});
