import {readFile} from 'node:fs/promises';

import {readAttachment} from '../__tests__/support/attachments';
import {listMessages, waitForMessage} from '../__tests__/support/phones';
import {
  EXIF_ORIENTATIONS,
  UPRIGHT_PHOTO,
  createCameraPhoto,
  inspectPhoto,
  renderPixels,
} from '../__tests__/support/photos';
import {drawLandscape} from '../dev/media/landscape';
import {
  CLIP_LOCATION,
  createRandomFile,
  readSampleClip,
  sendSample,
  sendSampleVoice,
} from '../dev/media/samples';
import {
  holdMicrophone,
  openChatWithPeer,
  pickSamples,
} from './support/attachments';
import {expect, test} from './support/fixtures';

test('acceptance 5: a photo for an offline contact is sent, then delivered', async ({
  openPhone,
}) => {
  const {sam, maya} = await openChatWithPeer(openPhone, openPhone);
  await maya.setOnline(false);

  await pickSamples(sam, 'Photos and videos', [await drawLandscape()]);
  await sam.getField('Caption').fill('View from the hut');
  await sam.press('Send');
  const bubble = sam.getMessage('View from the hut');
  await expect(bubble.getByRole('img', {name: /Relay, Sent/})).toBeVisible();
  await maya.setOnline(true);

  await expect(bubble.getByRole('img', {name: /Delivered/})).toBeVisible();
  await maya.openChat('Sam Rivera');
  await expect(maya.page.getByTestId('photo').locator('img')).toHaveJSProperty(
    'naturalWidth',
    1500,
  );
});

test('geotagged photos arrive upright, with no location', async ({
  openPhone,
  createNodePhone,
}) => {
  const {sam, maya} = await openChatWithPeer(openPhone, createNodePhone);

  await pickSamples(
    sam,
    'Photos and videos',
    await Promise.all(EXIF_ORIENTATIONS.map(createCameraPhoto)),
  );
  await sam.press('Send');

  await expect
    .poll(() => listMessages(maya, sam.id))
    .toHaveLength(EXIF_ORIENTATIONS.length);
  for (const message of await listMessages(maya, sam.id)) {
    expect(await inspectPhoto(await readAttachment(maya, message))).toEqual(
      UPRIGHT_PHOTO,
    );
  }
});

test('a photo picked as a file arrives with its original pixels', async ({
  openPhone,
  createNodePhone,
}) => {
  const {sam, maya} = await openChatWithPeer(openPhone, createNodePhone);
  const photo = await createCameraPhoto(6);

  await pickSamples(sam, 'Files', [photo]);
  await sam.press('Send');

  const message = await waitForMessage(maya, sam.id, {kind: 'file'});
  expect(await renderPixels(await readAttachment(maya, message))).toBe(
    await renderPixels(photo.bytes),
  );
});

test('a picked video arrives with a poster and no location', async ({
  openPhone,
  createNodePhone,
}) => {
  const {sam, maya} = await openChatWithPeer(openPhone, createNodePhone);

  await pickSamples(sam, 'Photos and videos', [readSampleClip()]);
  await sam.press('Send');

  const message = await waitForMessage(maya, sam.id, {kind: 'video'});
  expect(message.attachment).toMatchObject({width: 480, height: 270});
  expect(String(await readAttachment(maya, message))).not.toContain(
    CLIP_LOCATION,
  );
});

test('the viewer zooms a photo and plays the next video', async ({
  openPhone,
  createNodePhone,
}) => {
  const {sam, maya} = await openChatWithPeer(openPhone, createNodePhone);
  await sendSample(maya.services, sam.id, await drawLandscape());
  await sam.page.getByTestId('photo').waitFor();
  await sendSample(maya.services, sam.id, readSampleClip());
  await sam.getButton('Play video').waitFor();

  await sam.press('View photo');
  const photo = sam.page.getByRole('img', {name: 'Photo', exact: true});
  // Waits for the end of the viewer's transition.
  await photo.hover();
  const {width} = await photo.boundingBox();
  await photo.dblclick();
  await expect
    .poll(async () => (await photo.boundingBox()).width)
    .toBe(2.5 * width);

  await sam.press('Next');
  await expect(sam.page.locator('video')).toHaveJSProperty('ended', true);
});

test('a downward swipe closes the viewer', async ({
  openPhone,
  createNodePhone,
}) => {
  const {sam, maya} = await openChatWithPeer(openPhone, createNodePhone);
  await sendSample(maya.services, sam.id, await drawLandscape());
  await sam.page.getByTestId('photo').waitFor();
  await sam.press('View photo');
  await sam.page.getByLabel('Photo', {exact: true}).hover();

  await sam.page.mouse.down();
  await sam.page.mouse.move(195, 720, {steps: 8});
  await sam.page.mouse.up();

  await expect(sam.getButton('Attach')).toBeVisible();
});

test('a received file is saved under its name', async ({
  openPhone,
  createNodePhone,
}) => {
  const {sam, maya} = await openChatWithPeer(openPhone, createNodePhone);
  const sample = createRandomFile('Trail map.pdf', 2048);
  await sendSample(maya.services, sam.id, sample);
  const saved = sam.page.waitForEvent('download');

  await sam.press('Trail map.pdf, 2 KB');
  await sam.pressInDialog('Save');

  const download = await saved;
  expect(download.suggestedFilename()).toBe('Trail map.pdf');
  expect(await readFile(await download.path())).toEqual(sample.bytes);
});

test('of a cancelled and a released recording, only the second is sent', async ({
  openPhone,
  createNodePhone,
}) => {
  const {sam, maya} = await openChatWithPeer(openPhone, createNodePhone);

  const slidePointer = await holdMicrophone(sam);
  await slidePointer(-150, 0);
  await sam.page.mouse.up();
  await holdMicrophone(sam);
  await sam.page.mouse.up();

  const {attachment} = await waitForMessage(maya, sam.id, {kind: 'voice'});
  await sam.getButton('Record voice message').waitFor();
  expect(attachment.durationSeconds).toBeGreaterThanOrEqual(1);
  await expect(sam.getButton('Play voice message')).toHaveCount(1);
});

test('a locked recording continues until Send', async ({
  openPhone,
  createNodePhone,
}) => {
  const {sam} = await openChatWithPeer(openPhone, createNodePhone);

  const slidePointer = await holdMicrophone(sam);
  await slidePointer(0, -100);
  await sam.page.mouse.up();
  await sam.press('Send voice message');

  await expect(sam.getButton('Play voice message')).toBeVisible();
});

test('a tap on the waveform seeks', async ({openPhone, createNodePhone}) => {
  const {sam, maya} = await openChatWithPeer(openPhone, createNodePhone);
  await sendSampleVoice(maya.services, sam.id, 60);
  await sam.press('Play voice message');
  await sam.press('Pause');

  await sam.page.getByRole('slider').click();

  await expect(sam.getText('0:30 / 1:00')).toBeVisible();
});

test('a denied microphone links to settings', async ({
  openPhone,
  createNodePhone,
}) => {
  const {sam} = await openChatWithPeer(openPhone, createNodePhone);
  await sam.setPermission('microphone', 'denied');

  await sam.press('Record voice message');

  await expect(sam.getButton('Open settings')).toBeVisible();
});
