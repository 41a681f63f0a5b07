import {publishSamplePost} from '../../../dev/media/posts';
import {waitUntil} from '../../../dev/waitUntil';
import {
  PRIVATE,
  PUBLIC,
  deliverPost,
  loadPosts,
  loadTexts,
  readFirstImage,
} from '../../support/feed';
import {waitForEmptyOutboxes} from '../../support/phones';
import {
  UPRIGHT_PHOTO,
  createCameraPhoto,
  inspectPhoto,
} from '../../support/photos';
import {setUpPhones} from '../../support/setUpPhones';
import {readStoreContents} from '../../support/storeContents';

const context = setUpPhones();
let alice;
let bob;

beforeEach(async () => {
  await context.backend.query('DELETE FROM posts');
  ({alice, bob} = await context.createContacts());
});

describe.each([PRIVATE, PUBLIC])('a $visibility post', filter => {
  let post;

  beforeEach(async () => {
    await deliverPost(alice, {
      ...filter,
      text: 'On the ridge',
      photos: [await createCameraPhoto(6)],
    });
    [post] = await loadPosts(bob, filter);
  });

  test('reaches a contact', () => {
    expect(post).toMatchObject({
      ...filter,
      authorId: alice.id,
      text: 'On the ridge',
    });
  });

  test('has an upright photo without its location', async () => {
    expect(await inspectPhoto(await readFirstImage(bob, post))).toEqual(
      UPRIGHT_PHOTO,
    );
  });

  test('leaves the cache when a reaction finds it deleted', async () => {
    await alice.services.feed.remove(post);

    await expect(bob.services.feed.react(post, '👍')).rejects.toMatchObject({
      code: 'not_found',
    });

    expect(await bob.services.feed.listCached(filter)).toEqual([]);
  });

  test('counts one reaction for each member', async () => {
    await alice.services.feed.react(post, '👍');
    await bob.services.feed.react(post, '😂');
    await bob.services.feed.react(post, '👍');

    const [{reactionCounts, ownReaction}] = await loadPosts(bob, filter);
    expect(reactionCounts).toEqual({'👍': 2});
    expect(ownReaction).toBe('👍');
  });

  test('is readable offline after a restart', async () => {
    const image = await readFirstImage(bob, post);

    bob.setOnline(false);
    await bob.restart();

    expect(await bob.services.feed.listCached(filter)).toEqual([post]);
    expect(await readFirstImage(bob, post)).toEqual(image);
  });

  test('is hidden once its author is blocked', async () => {
    await bob.services.contacts.block(alice.id);

    expect(await bob.services.feed.listCached(filter)).toEqual([]);
    expect(await loadPosts(bob, filter)).toEqual([]);
  });

  test('leaves the feed of a contact when its author deletes it', async () => {
    await alice.services.feed.remove(post);

    expect(await loadPosts(bob, filter)).toEqual([]);
    expect(await readStoreContents(bob)).not.toContain(post.id);
  });

  test('is not cached again by a page that was loading during its deletion', async () => {
    const {api, feed} = alice.services;
    const {call: callApi} = api;
    jest.spyOn(api, 'call').mockImplementationOnce(async (...request) => {
      const stalePage = await callApi(...request);
      await feed.remove(post);
      return stalePage;
    });

    await feed.loadPage(filter);

    expect(await feed.listCached(filter)).toEqual([]);
  });

  test('leaves nothing on the phone of the author who deletes it', async () => {
    const {fileSystem} = alice.platform;

    await alice.services.feed.remove(post);

    await waitUntil(
      async () =>
        (await fileSystem.getDirectorySize(fileSystem.dataDirectory)) === 0,
    );
    expect(await readStoreContents(alice)).not.toContain(post.id);
  });
});

test('pages list every post once, newest first', async () => {
  const drafts = Array.from({length: 50}, (unused, index) => ({
    text: `post ${index}`,
    visibility: index < 10 || index % 3 === 0 ? 'private' : 'public',
  }));
  for (const draft of drafts) {
    await publishSamplePost(alice.services, draft);
  }
  await waitForEmptyOutboxes(alice);

  for (const filter of [PRIVATE, PUBLIC, {authorId: alice.id}]) {
    const expectedTexts = drafts
      .filter(
        ({visibility}) => filter.authorId || visibility === filter.visibility,
      )
      .map(({text}) => text)
      .reverse();
    expect(await loadTexts(bob, filter)).toEqual(expectedTexts);
    expect(await loadTexts(alice, filter)).toEqual(expectedTexts);
  }
});

test('a private post holds 2,000 of the longest emoji', async () => {
  const text = '👩🏻‍❤️‍💋‍👨🏿'.repeat(2000);

  await deliverPost(alice, {text});

  expect(await loadTexts(bob, PRIVATE)).toEqual([text]);
});
