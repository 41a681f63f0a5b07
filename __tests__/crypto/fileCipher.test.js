import fc from 'fast-check';

import {loadSodium} from '../../dev/node/sodium';
import {CryptoError} from '../../src/crypto/CryptoError';
import {
  CHUNK_BYTES,
  createFileCipher,
  deriveAccessKey,
  generateFileKey,
} from '../../src/crypto/fileCipher';

const PLAINTEXT = Uint8Array.of(1, 2, 3);

let sodium;
let file;
let firstChunk;

beforeAll(async () => {
  sodium = await loadSodium();
  file = {key: generateFileKey(sodium), sizeBytes: 2 * CHUNK_BYTES};
  firstChunk = createFileCipher(sodium, file).encryptChunk(0, PLAINTEXT);
});

const decryptChunk = (index, changes) =>
  createFileCipher(sodium, {...file, ...changes}).decryptChunk(
    index,
    firstChunk,
  );

test('a chunk decrypts at its own index', () => {
  expect(decryptChunk(0)).toEqual(PLAINTEXT);
});

test('a chunk fails at another index', () => {
  expect(() => decryptChunk(1)).toThrow(CryptoError);
});

test('a chunk fails under another chunk count', () => {
  expect(() => decryptChunk(0, {sizeBytes: CHUNK_BYTES})).toThrow(CryptoError);
});

test('the access key that the server sees does not decrypt the file', () => {
  expect(() =>
    decryptChunk(0, {key: deriveAccessKey(sodium, file.key)}),
  ).toThrow(CryptoError);
});

test('arbitrary bytes in a chunk give a CryptoError', () => {
  const cipher = createFileCipher(sodium, file);

  fc.assert(
    fc.property(fc.uint8Array({maxLength: 100, size: 'max'}), bytes => {
      expect(() => cipher.decryptChunk(0, bytes)).toThrow(CryptoError);
    }),
    {seed: 1},
  );
});
