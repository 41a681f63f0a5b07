import {randomUUID} from 'node:crypto';

import fc from 'fast-check';

import {loadSodium} from '../../../dev/node/sodium';
import {
  createPostCipher,
  generatePostKey,
} from '../../../src/crypto/postCipher';
import {decodePost} from '../../../src/services/feed/postEncoding';

const UNREADABLE_POST = {text: null, images: []};
const ciphertexts = fc.oneof(fc.string(), fc.base64String({size: 'medium'}));

let sodium;
let postKey;
let cipher;

beforeAll(async () => {
  sodium = await loadSodium();
  postKey = {id: randomUUID(), key: generatePostKey(sodium)};
  cipher = createPostCipher(sodium, postKey);
});

const decodePrivatePost = fields =>
  decodePost(
    sodium,
    {
      id: postKey.id,
      authorId: randomUUID(),
      authorName: 'Maya',
      createdAt: '2027-01-01T00:00:00Z',
      ciphertext: cipher.encryptText('content', '{"text":"Hi","images":[]}'),
      imageIds: [],
      reactionCounts: {},
      ...fields,
    },
    postKey,
  );

test('an arbitrary ciphertext gives an unreadable post', () => {
  fc.assert(
    fc.property(ciphertexts, ciphertext => {
      expect(decodePrivatePost({ciphertext})).toMatchObject(UNREADABLE_POST);
    }),
    {seed: 1},
  );
});

test('arbitrary content under the correct key gives an unreadable post', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.json()), content => {
      const ciphertext = cipher.encryptText('content', content);

      expect(decodePrivatePost({ciphertext})).toMatchObject(UNREADABLE_POST);
    }),
    {seed: 1},
  );
});

test('a reaction that is not an encrypted emoji is dropped', () => {
  const encryptedTexts = fc
    .string()
    .map(text => cipher.encryptText('reaction', text));

  fc.assert(
    fc.property(fc.oneof(ciphertexts, encryptedTexts), content => {
      const post = decodePrivatePost({reactionCounts: {[content]: 1}});

      expect(post.text).toBe('Hi');
      expect(post.reactionCounts).toEqual({});
    }),
    {seed: 1},
  );
});
