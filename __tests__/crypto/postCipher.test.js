import fc from 'fast-check';

import {loadSodium} from '../../dev/node/sodium';
import {createPostCipher, generatePostKey} from '../../src/crypto/postCipher';

let sodium;
let key;
let cipher;

beforeAll(async () => {
  sodium = await loadSodium();
  key = generatePostKey(sodium);
  cipher = createPostCipher(sodium, {id: 'first', key});
});

test('text survives a round trip', () => {
  const ciphertext = cipher.encryptText('content', 'Grüße 👋');

  expect(cipher.decryptText('content', ciphertext)).toBe('Grüße 👋');
});

test('a reaction does not decrypt as content', () => {
  const ciphertext = cipher.encryptText('reaction', '👍');

  expect(cipher.decryptText('content', ciphertext)).toBeNull();
});

test('content does not decrypt under another post id', () => {
  const ciphertext = cipher.encryptText('content', 'hello');
  const otherCipher = createPostCipher(sodium, {id: 'second', key});

  expect(otherCipher.decryptText('content', ciphertext)).toBeNull();
});

test("a ciphertext's length does not reveal the emoji", () => {
  expect(cipher.encryptText('reaction', '👍')).toHaveLength(
    cipher.encryptText('reaction', '👨‍👩‍👧‍👦').length,
  );
});

test('arbitrary text decrypts to null', () => {
  const ciphertexts = fc.oneof(
    fc.string({unit: 'binary'}),
    fc.base64String({maxLength: 400, size: 'max'}),
  );

  fc.assert(
    fc.property(ciphertexts, ciphertext => {
      expect(cipher.decryptText('content', ciphertext)).toBeNull();
    }),
    {seed: 1},
  );
});
