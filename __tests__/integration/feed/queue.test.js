import {drawLandscape} from '../../../dev/media/landscape';
import {queueSamplePost} from '../../../dev/media/posts';
import {waitUntil} from '../../../dev/waitUntil';
import {AppError} from '../../../src/AppError';
import {createPost} from '../../../src/api/generated/sdk.gen';
import {RETRY_DELAYS_MS} from '../../../src/transport/backoff';
import {PRIVATE, PUBLIC, deliverPost, loadTexts} from '../../support/feed';
import {waitUntilIdle} from '../../support/phones';
import {setUpPhones} from '../../support/setUpPhones';

const context = setUpPhones();
let alice;

beforeEach(async () => {
  alice = await context.createPhone('Alice');
  await waitUntilIdle(alice);
});

const loadOwnTexts = () => loadTexts(alice, {authorId: alice.id});
const waitForEmptyQueue = () =>
  waitUntil(() => alice.services.feed.queuedPosts.list().length === 0);

/** Queues a post whose first attempt fails with `code`, after the server stored it if `isStored`. */
const queueFailingPost = async (draft, {code, isStored}) => {
  const {api, feed} = alice.services;
  const callApi = api.call;
  const spy = jest
    .spyOn(api, 'call')
    .mockImplementation(async (operation, options) => {
      if (operation !== createPost) {
        return callApi(operation, options);
      }
      spy.mockRestore();
      if (isStored) {
        await callApi(operation, options);
      }
      throw new AppError(code, 'injected failure');
    });
  const {id} = await queueSamplePost(alice.services, draft);
  await waitUntil(() => feed.queuedPosts.get(id).failureReason);
  return feed.queuedPosts.get(id);
};

const LOST_RESPONSE = {code: 'timeout', isStored: true};
const REFUSAL = {code: 'quota_exceeded', isStored: false};

describe.each([PRIVATE, PUBLIC])('a $visibility post', filter => {
  const createDraft = async () => ({
    ...filter,
    text: 'once',
    photos: [await drawLandscape()],
  });

  test('written offline survives a restart and is published once', async () => {
    alice.setOnline(false);
    await queueSamplePost(alice.services, await createDraft());
    await alice.restart();

    alice.setOnline(true);
    await waitForEmptyQueue();

    expect(await loadOwnTexts()).toEqual(['once']);
  });

  test('whose response was lost is published once', async () => {
    await queueFailingPost(await createDraft(), LOST_RESPONSE);

    alice.platform.clock.advance(RETRY_DELAYS_MS[0]);
    await waitForEmptyQueue();

    expect(await loadOwnTexts()).toEqual(['once']);
  });
});

test('queued posts are published in order', async () => {
  alice.setOnline(false);
  await queueSamplePost(alice.services, {
    text: 'first',
    photos: [await drawLandscape()],
  });
  await queueSamplePost(alice.services, {text: 'second'});

  alice.setOnline(true);
  await waitForEmptyQueue();

  expect(await loadOwnTexts()).toEqual(['second', 'first']);
});

test('deleting a queued post also deletes a copy that reached the server', async () => {
  const post = await queueFailingPost({text: 'withdrawn'}, LOST_RESPONSE);
  alice.setOnline(false);

  await alice.services.feed.remove(post);
  alice.setOnline(true);
  await waitForEmptyQueue();

  expect(await loadOwnTexts()).toEqual([]);
});

test('a deleted queued post leaves the cache that a page load added it to', async () => {
  const {api, feed} = alice.services;
  const post = await queueFailingPost({text: 'withdrawn'}, LOST_RESPONSE);
  const spy = jest
    .spyOn(api, 'call')
    .mockRejectedValueOnce(new AppError('timeout', 'injected failure'));
  await feed.remove(post);
  await waitUntil(() => spy.mock.calls.length > 0);
  expect(await loadOwnTexts()).toHaveLength(1);

  alice.platform.clock.advance(RETRY_DELAYS_MS[1]);
  await waitForEmptyQueue();

  expect(await feed.listCached({authorId: alice.id})).toEqual([]);
});

test('a refused post does not hold up later ones', async () => {
  await queueFailingPost({text: 'refused'}, REFUSAL);

  await deliverPost(alice, {text: 'later'});

  expect(await loadOwnTexts()).toEqual(['later']);
});

test('a refused post is kept for a retry', async () => {
  const post = await queueFailingPost({text: 'refused'}, REFUSAL);

  await alice.services.feed.retry(post);
  await waitForEmptyQueue();

  expect(post.status).toBe('failed');
  expect(await loadOwnTexts()).toEqual(['refused']);
});
