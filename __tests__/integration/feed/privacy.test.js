import {readFile} from 'node:fs/promises';
import path from 'node:path';

import {drawLandscape} from '../../../dev/media/landscape';
import {
  PRIVATE,
  PUBLIC,
  deliverPost,
  loadPosts,
  loadTexts,
  readFirstImage,
} from '../../support/feed';
import {connectPhones, waitForEmptyOutboxes} from '../../support/phones';
import {setUpPhones} from '../../support/setUpPhones';

/** Has 11 bytes. Random keys can contain the 4 bytes of a simple emoji. */
const LONG_EMOJI = '🧑‍🚀';

const context = setUpPhones();
let alice;
let bob;

beforeEach(async () => {
  ({alice, bob} = await context.createContacts());
});

const reinstallApp = async phone => {
  await phone.stop();
  return context.createPhone('Reinstalled', {email: phone.email});
};

test('the server holds nothing readable of a private post', async () => {
  const {key} = await deliverPost(alice, {
    text: 'secret summit',
    photos: [await drawLandscape()],
  });
  const [post] = await loadPosts(bob, PRIVATE);
  await bob.services.feed.react(post, LONG_EMOJI);
  const image = await readFirstImage(bob, post);
  const [pointer] = post.images;

  const dump = await context.backend.dumpDatabase();
  const blob = await readFile(
    path.join(context.backend.blobDirectory, pointer.blobId),
  );

  expect(dump).toContain(post.id);
  for (const secret of [
    'secret summit',
    LONG_EMOJI,
    key,
    pointer.key,
    pointer.sha256,
  ]) {
    expect(dump + context.backend.getLog()).not.toContain(secret);
  }
  expect(blob.includes(image.subarray(0, 16))).toBe(false);
  expect(blob.includes(image.subarray(-16))).toBe(false);
});

test('a member who is not a contact sees a private post nowhere', async () => {
  const carol = await context.createPhone('Carol');

  await deliverPost(alice, {text: 'for contacts'});

  for (const filter of [PRIVATE, PUBLIC, {authorId: alice.id}]) {
    expect(await loadPosts(carol, filter)).toEqual([]);
  }
});

test('a new contact gets no earlier private post', async () => {
  const carol = await context.createPhone('Carol');
  await deliverPost(alice, {text: 'earlier'});

  await connectPhones(alice, carol);
  await deliverPost(alice, {text: 'later'});

  expect(await loadTexts(carol, PRIVATE)).toEqual(['later']);
});

test('a blocked contact gets no key', async () => {
  await alice.services.contacts.block(bob.id);

  await deliverPost(alice, {text: 'not for Bob'});

  expect(await loadPosts(bob, PRIVATE)).toEqual([]);
});

test("a key that a contact passes on does not show another's post", async () => {
  const carol = await context.createPhone('Carol');
  await connectPhones(bob, carol);
  const {key} = await deliverPost(alice, {text: 'for Bob'});
  const [{id, createdAt}] = await loadPosts(bob, PRIVATE);

  await bob.services.storage.transact(transaction =>
    bob.services.outbox.enqueue(transaction, {
      type: 'postKeys',
      body: {keys: [{id, key, createdAt}]},
      recipientIds: [carol.id],
    }),
  );
  await waitForEmptyOutboxes(bob);

  expect(await loadPosts(carol, PRIVATE)).toEqual([]);
});

test('a post with altered ciphertext is left out of its page', async () => {
  await deliverPost(alice, {text: 'intact'});
  const {id} = await deliverPost(alice, {text: 'altered'});

  await context.backend.query(
    "UPDATE posts SET ciphertext = ciphertext || 'x' WHERE id = $1",
    [id],
  );

  expect(await loadTexts(bob, PRIVATE)).toEqual(['intact']);
});

test('a contact gets the keys again once their key change is accepted', async () => {
  await deliverPost(alice, {text: 'before the reinstall'});
  bob = await reinstallApp(bob);
  await bob.services.contacts.addFromDirectory(alice.id);
  await alice.services.pins.refresh([bob.id]);
  expect(await loadPosts(bob, PRIVATE)).toEqual([]);

  await alice.services.contacts.acceptKeyChange(bob.id);
  await waitForEmptyOutboxes(alice);

  expect(await loadTexts(bob, PRIVATE)).toEqual(['before the reinstall']);
});

test('an author who lost the key can still delete the post', async () => {
  await deliverPost(alice, {text: 'before the reinstall'});
  alice = await reinstallApp(alice);
  const [post] = await loadPosts(alice, {authorId: alice.id});

  await alice.services.feed.remove(post);

  expect(post.text).toBeNull();
  expect(await loadPosts(bob, PRIVATE)).toEqual([]);
});
