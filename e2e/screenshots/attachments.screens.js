import {writeFile} from 'node:fs/promises';
import path from 'node:path';

import {stallChunks} from '../../__tests__/support/attachments';
import {waitForMessage} from '../../__tests__/support/phones';
import {joinWifi, waitForLanLink} from '../../__tests__/support/wifi';
import {SCENE_NAMES, drawLandscape} from '../../dev/media/landscape';
import {
  createRandomFile,
  readSampleClip,
  sendSample,
  sendSampleVoice,
} from '../../dev/media/samples';
import {MINUTE_MS} from '../../src/durations';
import {
  holdMicrophone,
  openChatWithPeer,
  pickSamples,
} from '../support/attachments';
import {captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';

const createTrailMap = () =>
  createRandomFile('Trail map.pdf', 5_000_000, 'application/pdf');

const openChatMedia = async phone => {
  await phone.press('Contact info');
  await phone.press(/^Media/);
};

const openStorage = async phone => {
  await phone.openTab('Settings');
  await phone.press('Storage');
};

test('storage without files', async ({openPhone}) => {
  const sam = await openPhone('Sam Rivera');
  await openStorage(sam);
  await captureScreen(sam, 'storage-empty');
});

test('attachment bubbles, viewer, chat media and storage', async ({
  openPhone,
  createNodePhone,
}) => {
  const {sam, maya} = await openChatWithPeer(openPhone, createNodePhone);
  const sendToSam = (sample, options) =>
    sendSample(maya.services, sam.id, sample, options);
  await sendToSam(await drawLandscape('forest'));
  await sendToSam(await drawLandscape('night', {width: 900, height: 1200}));
  await sendToSam(readSampleClip());
  await sam
    .getText(/^0:03$/)
    .first()
    .waitFor();
  await captureScreen(sam, 'attachment-pictures');
  await sam.press('Play video');
  await captureScreen(sam, 'viewer-video');
  await sam.press('Back');

  await sendToSam(await drawLandscape(), {caption: 'View from the hut'});
  await sendSampleVoice(maya.services, sam.id, 42);
  await pickSamples(sam, 'Files', [createTrailMap()]);
  await sam.getField('Caption').waitFor();
  await captureScreen(sam, 'send-preview-file');
  await sam.press('Send');
  await sam.page.getByRole('slider').click();
  await captureScreen(sam, 'attachment-bubbles', {isMain: true});
  await sam.press(/^Trail map/);
  await captureScreen(sam, 'file-menu');
  await sam.page.keyboard.press('Escape');
  await sam
    .getMessage('View from the hut')
    .getByRole('button', {name: 'View photo'})
    .click();
  await captureScreen(sam, 'viewer-photo', {isMain: true});
  await sam.press('Back');

  await openChatMedia(sam);
  for (const tab of ['Media', 'Files', 'Voice']) {
    await sam.page.getByRole('radio', {name: tab}).click();
    await captureScreen(sam, `chat-media-${tab.toLowerCase()}`);
  }

  await sam.launch();
  await openStorage(sam);
  await captureScreen(sam, 'storage', {isMain: true});
});

test('picking attachments', async ({openPhone, createNodePhone}) => {
  const {sam} = await openChatWithPeer(openPhone, createNodePhone);
  await openChatMedia(sam);
  await captureScreen(sam, 'chat-media-empty');
  await sam.press('Go to chat');
  await sam.press('Camera');
  await captureScreen(sam, 'attach-camera-permission');
  await sam.pressInDialog('Not now');
  await sam.press('Attach');
  await captureScreen(sam, 'attach-menu');
  await sam.page.keyboard.press('Escape');

  const photos = await Promise.all(
    SCENE_NAMES.map(name => drawLandscape(name)),
  );
  await pickSamples(sam, 'Photos and videos', photos);
  await sam.getField('Caption').fill('Four days on the ridge');
  await captureScreen(sam, 'send-preview', {isMain: true});
  await sam.press('Back');
  await captureScreen(sam, 'send-preview-discard');
  await sam.pressInDialog('Cancel');
  await sam.setOnline(false);
  await sam.press('Send');
  await sam.getButton('Attach').waitFor();
  await captureScreen(sam, 'attachment-queued');
  await pickSamples(sam, 'Photos and videos', [
    createRandomFile('Damaged.jpg', 100, 'image/jpeg'),
  ]);
  await sam.getText("Couldn't read that file").waitFor();
  await captureScreen(sam, 'attachment-refused');
});

test('failed and running downloads', async ({
  openPhone,
  createNodePhone,
  backend,
}) => {
  const {sam, maya} = await openChatWithPeer(openPhone, createNodePhone);
  const uploadSample = async sample => {
    const {id} = await sendSample(maya.services, sam.id, sample);
    await waitForMessage(maya, sam.id, {id, status: 'sent'});
  };
  await sam.setOnline(false);
  await uploadSample(await drawLandscape('lake'));
  await backend.query('DELETE FROM blobs');
  await uploadSample(
    createRandomFile(
      'Hut bookings for the whole summer, final.csv',
      9000,
      'text/csv',
    ),
  );
  const [{id}] = await backend.query('SELECT id FROM blobs');
  await writeFile(path.join(backend.blobDirectory, id), 'damaged');
  await sam.setOnline(true);
  await sam.getText('Arrived damaged').waitFor();
  await sam.getText('Expired').waitFor();

  await joinWifi(sam, maya);
  await waitForLanLink(sam, maya);
  stallChunks(maya, 12);
  await sendSample(
    maya.services,
    sam.id,
    createRandomFile('Offline maps.zip', 6_000_000, 'application/zip'),
  );
  await sam.press('Cancel download');
  await sendSample(maya.services, sam.id, createTrailMap());
  await sendSampleVoice(maya.services, sam.id, 590);
  await sam.getText('2.9 of 4.8 MB').waitFor();
  await captureScreen(sam, 'attachment-transfers', {isMain: true});
});

test('recording a voice message', async ({openPhone, createNodePhone}) => {
  const {sam} = await openChatWithPeer(openPhone, createNodePhone);
  await sam.setPermission('microphone', 'denied');
  await sam.press('Record voice message');
  await captureScreen(sam, 'voice-microphone-denied');
  await sam.pressInDialog('Not now');
  const slidePointer = await holdMicrophone(sam);
  await captureScreen(sam, 'voice-holding');
  await slidePointer(0, -100);
  await sam.page.mouse.up();
  await captureScreen(sam, 'voice-locked', {isMain: true});
  await sam.advanceClock(10 * MINUTE_MS);
  await captureScreen(sam, 'voice-limit');
});
