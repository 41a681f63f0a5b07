import {PRIVATE, deliverPost, loadPosts} from '../../__tests__/support/feed';
import {SCENE_NAMES, drawLandscape} from '../../dev/media/landscape';
import {setSampleProfilePhoto} from '../../dev/media/posts';
import {captureScreen} from '../support/captureScreen';
import {
  composePost,
  getPost,
  pressInPost,
  selectVisibility,
} from '../support/feed';
import {expect, test} from '../support/fixtures';
import {exchangeLinks} from '../support/phoneDriver';

const RIDGE_TEXT = 'Two days, one ridge, zero bars of signal.';

const drawPhotos = count =>
  Promise.all(SCENE_NAMES.slice(0, count).map(name => drawLandscape(name)));

const respondWithError = (route, status, code) =>
  route.fulfill({
    status,
    json: {code, message: ''},
    headers: {'Access-Control-Allow-Origin': '*'},
  });

test.beforeEach(({backend}) => backend.query('DELETE FROM posts'));

test('private feed', async ({openPhone, createNodePhone}) => {
  const sam = await openPhone('Sam Rivera');
  const maya = await createNodePhone('Maya Okafor');
  await exchangeLinks(sam, maya);
  await sam.openTab('Feed');
  await captureScreen(sam, 'feed-empty');

  await deliverPost(maya, {text: RIDGE_TEXT, photos: await drawPhotos(2)});
  await maya.services.feed.react((await loadPosts(maya, PRIVATE))[0], '😍');
  await deliverPost(maya, {text: 'Who has the spare stove?'});
  await expect(getPost(sam, RIDGE_TEXT).locator('img')).toHaveCount(2);
  await pressInPost(sam, RIDGE_TEXT, 'React');
  await captureScreen(sam, 'feed-react');
  await sam.pressInDialog('React with 👍');
  await captureScreen(sam, 'feed', {isMain: true});
  await sam.press('Photo 1 of 2');
  await captureScreen(sam, 'feed-viewer');
  await sam.press('Back');

  await sam.setOnline(false);
  await composePost(sam, {
    text: 'Made it to the hut before the rain. Soup has never tasted this good.',
  });
  await sam.press('Post');
  await getPost(sam, 'Queued').waitFor();
  await captureScreen(sam, 'feed-offline', {isMain: true});
  await selectVisibility(sam, 'Public');
  await captureScreen(sam, 'feed-offline-empty');
});

test('composer', async ({openPhone}) => {
  const sam = await openPhone('Sam Rivera');
  await sam.openTab('Feed');
  await composePost(sam, {text: `${RIDGE_TEXT} `.repeat(50)});
  await captureScreen(sam, 'post-too-long');
  await sam.press('Back');
  await captureScreen(sam, 'post-discard');
  await sam.pressInDialog('Discard');
  await composePost(sam, {
    text: 'Four views from the long way round.',
    visibility: 'Public',
    photos: await drawPhotos(4),
  });
  await captureScreen(sam, 'post-composer', {isMain: true});
  await sam.press('Post');
  await captureScreen(sam, 'post-rules');
  await sam.page.route('**/blobs/*', route =>
    respondWithError(route, 403, 'quota_exceeded'),
  );
  await sam.pressInDialog('Agree and post');
  await getPost(sam, 'Not posted').waitFor();
  await captureScreen(sam, 'post-failed');
});

test('public feed', async ({openPhone, createNodePhone}) => {
  const sam = await openPhone('Sam Rivera');
  const lena = await createNodePhone('Magdalena Featherstonehaugh-Abernathy');
  await deliverPost(lena, {
    visibility: 'public',
    text: `${RIDGE_TEXT} `.repeat(20),
    photos: await drawPhotos(3),
  });
  await sam.openTab('Feed');
  const heldRoute = new Promise(resolve =>
    sam.page.route('**/posts', resolve, {times: 1}),
  );
  await selectVisibility(sam, 'Public');
  await captureScreen(sam, 'feed-loading');
  await respondWithError(await heldRoute, 503, 'unavailable');
  await captureScreen(sam, 'feed-error');
  await sam.page.route(
    '**/posts/images/*',
    route => respondWithError(route, 503, 'unavailable'),
    {times: 1},
  );
  await sam.press('Try again');
  await expect(getPost(sam, RIDGE_TEXT).locator('img')).toHaveCount(2);
  await captureScreen(sam, 'feed-long-post');
  await sam.press('Post options');
  await captureScreen(sam, 'post-menu');
  await sam.pressInDialog('Report post');
  await sam.getButton('Something else').waitFor();
  await captureScreen(sam, 'post-report');
  await sam.pressInDialog('Something else');
  await sam.getText('Report sent').waitFor();
  await sam.getText('Report sent').waitFor({state: 'hidden'});

  await sam.press(/^Magdalena/);
  await captureScreen(sam, 'profile-member', {isMain: true});
  await sam.press('Block');
  await sam.pressInDialog('Block');
  await sam.getButton('Unblock').waitFor();
  await captureScreen(sam, 'profile-blocked');
});

test('profiles', async ({openPhone, createNodePhone}) => {
  const sam = await openPhone('Sam Rivera');
  const maya = await createNodePhone('Maya Okafor');
  await exchangeLinks(sam, maya);
  await setSampleProfilePhoto(maya.services, await drawLandscape('night'));
  await deliverPost(maya, {text: RIDGE_TEXT, photos: await drawPhotos(1)});
  await sam.run(({services}) =>
    services.feed.publish({
      visibility: 'private',
      text: 'Boots are dry at last.',
      images: [],
    }),
  );
  await sam.openTab('Feed');
  await sam.press(/^Maya Okafor,/);
  await captureScreen(sam, 'profile-contact');
  await sam.press('Back');

  await sam.openTab('Settings');
  await captureScreen(sam, 'profile-card');
  await sam.press(/^View profile/);
  await sam.press('Add a photo');
  await captureScreen(sam, 'profile-photo-menu');
  await sam.chooseFiles([await drawLandscape('lake')], () =>
    sam.pressInDialog('Choose a photo'),
  );
  await sam.getButton('Change photo').waitFor();
  await captureScreen(sam, 'profile', {isMain: true});
  await sam.press('Edit name');
  await sam.getField('Name').fill('Samuel Rivera');
  await captureScreen(sam, 'profile-rename');
  await sam.pressInDialog('Save');
  await sam.press('My QR code');
  await captureScreen(sam, 'profile-code');
});
