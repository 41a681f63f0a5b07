import {drawLandscape} from '../dev/media/landscape';
import {publishSamplePost} from '../dev/media/posts';
import {
  composePost,
  getPost,
  pressInPost,
  selectVisibility,
} from './support/feed';
import {expect, test} from './support/fixtures';
import {exchangeLinks} from './support/phoneDriver';

test.beforeEach(({backend}) => backend.query('DELETE FROM posts'));

test('acceptance 12: a non-contact sees a public post, and not a private one', async ({
  openPhone,
}) => {
  const alice = await openPhone('Alice');
  const carol = await openPhone('Carol');
  await alice.openTab('Feed');
  await expect(alice.getText('Nothing here yet')).toBeVisible();

  await composePost(alice, {text: 'For my contacts'});
  await alice.press('Post');
  await expect(getPost(alice, 'For my contacts')).toContainText('Just now');
  await composePost(alice, {
    text: 'Hello, world',
    visibility: 'Public',
    photos: [await drawLandscape()],
  });
  await alice.press('Post');
  await alice.pressInDialog('Agree and post');
  await expect(getPost(alice, 'Hello, world')).toContainText('Just now');

  await carol.openTab('Feed');
  await expect(carol.getText('Nothing here yet')).toBeVisible();
  await selectVisibility(carol, 'Public');
  await expect(getPost(carol, 'Hello, world').locator('img')).toHaveJSProperty(
    'naturalWidth',
    1440,
  );
  await expect(getPost(carol, 'For my contacts')).toHaveCount(0);
});

test('offline, saved posts show and a new post waits in the queue', async ({
  openPhone,
  createNodePhone,
}) => {
  const alice = await openPhone('Alice');
  const bob = await createNodePhone('Bob');
  await exchangeLinks(alice, bob);
  await alice.openTab('Feed');
  await publishSamplePost(bob.services, {text: 'From the hut'});
  await expect(getPost(alice, 'From the hut')).toBeVisible();

  await alice.setOnline(false);
  await composePost(alice, {text: 'No signal here'});
  await alice.press('Post');
  await expect(getPost(alice, 'No signal here')).toContainText('Queued');
  await expect(getPost(alice, 'From the hut')).toBeVisible();

  await alice.setOnline(true);
  await expect(getPost(alice, 'No signal here')).toContainText('Just now');
});

test('a reader reacts to a public post, reports it and blocks its author', async ({
  openPhone,
  createNodePhone,
  backend,
}) => {
  const alice = await openPhone('Alice');
  const bob = await createNodePhone('Bob');
  await publishSamplePost(bob.services, {
    visibility: 'public',
    text: 'Cheap boots',
  });
  await alice.openTab('Feed');
  await selectVisibility(alice, 'Public');

  await alice.press('React');
  await alice.pressInDialog('React with 😮');
  await expect(
    alice.getButton('😮, 1 reaction, including yours'),
  ).toBeVisible();

  await pressInPost(alice, 'Cheap boots', 'Post options');
  await alice.pressInDialog('Report post');
  await alice.pressInDialog('Spam or a scam');
  await expect
    .poll(() => backend.query('SELECT reason FROM post_reports'))
    .toEqual([{reason: 'spam'}]);

  await pressInPost(alice, 'Cheap boots', 'Post options');
  await alice.pressInDialog('Block Bob');
  await alice.pressInDialog('Block');
  await expect(alice.getText('Nothing here yet')).toBeVisible();
});

test('an author deletes a post on their profile', async ({openPhone}) => {
  const alice = await openPhone('Alice');
  await alice.openTab('Feed');
  await composePost(alice, {text: 'A mistake'});
  await alice.press('Post');
  await expect(getPost(alice, 'A mistake')).toContainText('Just now');

  await alice.press('Your profile');
  await pressInPost(alice, 'A mistake', 'Post options');
  await alice.pressInDialog('Delete post');
  await alice.pressInDialog('Delete');
  await alice.press('Back');

  await expect(alice.getButton('Write a post')).toBeVisible();
});

test('scrolling loads the next page', async ({openPhone, createNodePhone}) => {
  const alice = await openPhone('Alice');
  const bob = await createNodePhone('Bob');
  for (const text of ['The oldest post', ...Array(20).fill('A newer post')]) {
    await publishSamplePost(bob.services, {visibility: 'public', text});
  }
  await alice.openTab('Feed');
  await selectVisibility(alice, 'Public');

  await expect(async () => {
    await getPost(alice, 'A newer post').last().scrollIntoViewIfNeeded();
    expect(await getPost(alice, 'The oldest post').count()).toBe(1);
  }).toPass();
});

test('the next account on a phone gets none of the loaded posts', async ({
  openPhone,
  createNodePhone,
}) => {
  const phone = await openPhone('Alice');
  const bob = await createNodePhone('Bob');
  await publishSamplePost(bob.services, {
    visibility: 'public',
    text: 'Loaded by Alice',
  });
  await phone.openTab('Feed');
  await selectVisibility(phone, 'Public');
  await expect(getPost(phone, 'Loaded by Alice')).toBeVisible();

  await phone.run(({client}) => client.deleteAccount());
  await phone.signIn('Carol');
  await phone.setOnline(false);
  await phone.openTab('Feed');
  await selectVisibility(phone, 'Public');

  await expect(
    phone.getText("Posts load when you're back online."),
  ).toBeVisible();
});
