import fc from 'fast-check';

import {loadSodium} from '../../dev/node/sodium';
import {createLanCipher} from '../../src/crypto/lanCipher';
import {expectCryptoError} from '../support/cryptoAssertions';

const PLAINTEXT = Uint8Array.of(1, 2, 3);
let sender, recipient;

beforeEach(async () => {
  const sodium = await loadSodium();
  const firstKey = sodium.randombytes_buf(32);
  const secondKey = sodium.randombytes_buf(32);
  sender = createLanCipher(sodium, {sendKey: firstKey, receiveKey: secondKey});
  recipient = createLanCipher(sodium, {
    sendKey: secondKey,
    receiveKey: firstKey,
  });
});

test('frames decrypt in order', () => {
  const frames = [sender.encrypt(PLAINTEXT), sender.encrypt(PLAINTEXT)];

  expect(frames.map(recipient.decrypt)).toEqual([PLAINTEXT, PLAINTEXT]);
});

test('a repeated frame is refused', () => {
  const frame = sender.encrypt(PLAINTEXT);
  recipient.decrypt(frame);

  expectCryptoError(() => recipient.decrypt(frame), 'authentication_failed');
});

test('the frame after a dropped one is refused', () => {
  sender.encrypt(PLAINTEXT);

  expectCryptoError(
    () => recipient.decrypt(sender.encrypt(PLAINTEXT)),
    'authentication_failed',
  );
});

test('a frame reflected to its sender is refused', () => {
  expectCryptoError(
    () => sender.decrypt(sender.encrypt(PLAINTEXT)),
    'authentication_failed',
  );
});

test('a frame shorter than its tag never reaches libsodium', () => {
  expectCryptoError(() => recipient.decrypt(new Uint8Array(15)), 'malformed');
});

test('arbitrary bytes in a frame give a CryptoError', () => {
  fc.assert(
    fc.property(fc.uint8Array({maxLength: 64, size: 'max'}), bytes => {
      expectCryptoError(() => recipient.decrypt(bytes));
    }),
    {seed: 1},
  );
});
