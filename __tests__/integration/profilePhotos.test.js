import {randomBytes} from 'node:crypto';

import sharp from 'sharp';

import {drawLandscape} from '../../dev/media/landscape';
import {setSampleProfilePhoto} from '../../dev/media/posts';
import {waitUntil} from '../../dev/waitUntil';
import {
  connectPhones,
  getContact,
  waitForEmptyOutboxes,
} from '../support/phones';
import {setUpPhones} from '../support/setUpPhones';

const JPEG_URI = /^data:image\/jpeg;base64,/;

const context = setUpPhones();
let alice;
let bob;

beforeEach(async () => {
  ({alice, bob} = await context.createContacts());
  await setSampleProfilePhoto(alice.services, await drawLandscape());
  await waitForEmptyOutboxes(alice);
});

const loadAlicePhoto = async ({services: {profilePhotos}}) => {
  await waitForEmptyOutboxes(alice);
  await profilePhotos.load(alice.id);
  return profilePhotos.getUris()[alice.id];
};

test('a contact receives the photo and keeps it after a restart', async () => {
  await bob.restart();

  expect(await loadAlicePhoto(bob)).toMatch(JPEG_URI);
});

test('a new contact receives the current photo', async () => {
  const carol = await context.createPhone('Carol');

  await connectPhones(carol, alice);

  expect(await loadAlicePhoto(carol)).toMatch(JPEG_URI);
});

test('a pending request receives no photo', async () => {
  const carol = await context.createPhone('Carol');
  await carol.services.contacts.addFromDirectory(alice.id);
  await waitUntil(() => getContact(alice, carol)?.relation === 'request');

  await setSampleProfilePhoto(alice.services, await drawLandscape('lake'));

  expect(await loadAlicePhoto(carol)).toBeNull();
});

test('a removal reaches contacts', async () => {
  await alice.services.profilePhotos.remove();

  expect(await loadAlicePhoto(bob)).toBeNull();
});

test('a removal reaches a contact who is added again', async () => {
  await alice.services.contacts.remove(bob.id);
  await alice.services.profilePhotos.remove();

  await alice.services.contacts.addFromDirectory(bob.id);

  expect(await loadAlicePhoto(bob)).toBeNull();
});

test('unblocking sends a photo that changed during the block', async () => {
  await alice.services.contacts.block(bob.id);
  await setSampleProfilePhoto(alice.services, await drawLandscape('lake'));

  await alice.services.contacts.unblock(bob.id);

  expect(await loadAlicePhoto(bob)).toBe(await loadAlicePhoto(alice));
});

test('a photo that does not compress fits in one envelope', async () => {
  const raw = {width: 384, height: 384, channels: 3};
  const bytes = await sharp(randomBytes(384 * 384 * 3), {raw})
    .png()
    .toBuffer();

  await setSampleProfilePhoto(alice.services, {
    name: 'noise.png',
    mime: 'image/png',
    bytes,
  });

  expect(await loadAlicePhoto(bob)).toBe(await loadAlicePhoto(alice));
});
