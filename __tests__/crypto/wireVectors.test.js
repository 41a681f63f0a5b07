// A failure here means that released apps can no longer talk to this one.
// Add a format version and new vectors instead of changing these.
import vectors from '../fixtures/wireVectors.json';
import {createEndpoint} from '../support/cryptoDevices';
import {setUpSeededSodium} from '../support/seededSodium';
import {generateWireVectors} from '../support/wireVectors';

const sodium = setUpSeededSodium();

test('the same random bytes produce the fixed vectors', () => {
  expect(generateWireVectors(sodium)).toEqual(vectors);
});

test("the fixed handshake decrypts with the responder's fixed keys", () => {
  const bob = createEndpoint(
    sodium,
    {localDevice: vectors.bob, prekeys: vectors.bobPrekeys},
    vectors.alice,
  );

  expect(bob.decryptText(vectors.messages[0].ciphertext)).toBe('Hello, Bob');
});
