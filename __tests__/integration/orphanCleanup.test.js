import {createPickedFile} from '../../dev/fakes/cacheFiles';
import {drawLandscape} from '../../dev/media/landscape';
import {publishSamplePost, queueSamplePost} from '../../dev/media/posts';
import {sendSample} from '../../dev/media/samples';
import {waitUntil} from '../../dev/waitUntil';
import {QUESTION_IMAGE_OPTIONS} from '../../src/services/assistant/assistantService';
import {
  CLEANUP_DELAY_MS,
  removeOrphanedFiles,
} from '../../src/services/files/orphanCleanup';
import {createTextFile, waitForAttachment} from '../support/attachments';
import {setUpPhones} from '../support/setUpPhones';

const NOTES = createTextFile('Notes.txt', 'Meet at the hut');

const context = setUpPhones();
let alice;
let bob;
let photo;

beforeAll(async () => {
  photo = await drawLandscape();
});
beforeEach(async () => {
  ({alice, bob} = await context.createContacts());
});

const listEncryptedFiles = ({platform: {fileSystem}}) =>
  fileSystem.listFiles(fileSystem.dataDirectory);

const sendAttachment = () => sendSample(alice.services, bob.id, NOTES);

const receiveAttachment = async () =>
  waitForAttachment(alice, await sendSample(bob.services, alice.id, NOTES));

const queuePost = () => {
  alice.setOnline(false);
  return queueSamplePost(alice.services, {photos: [photo]});
};

const publishPost = () => publishSamplePost(alice.services, {photos: [photo]});

const submitPhotoQuestion = async () => {
  const {media, assistant} = alice.services;
  const picked = await createPickedFile(alice.platform.fileSystem, photo);
  const image = await media.prepareImage(picked, QUESTION_IMAGE_OPTIONS);
  await assistant.submitQuestion({text: 'Where is this?', image});
};

test("a file that a crash left after its message's removal is removed after the next start", async () => {
  const message = await sendAttachment();
  jest.spyOn(alice.services.files, 'remove').mockResolvedValue();
  await alice.services.messaging.deleteForMe(bob.id, message.id);
  await alice.restart();
  expect(await listEncryptedFiles(alice)).toHaveLength(1);

  alice.platform.clock.advance(CLEANUP_DELAY_MS);

  await waitUntil(async () => (await listEncryptedFiles(alice)).length === 0);
});

test.each([
  ['a sent attachment', sendAttachment],
  ['a received attachment', receiveAttachment],
  ['a queued post', queuePost],
  ['a published post', publishPost],
  ['a question to the assistant', submitPhotoQuestion],
])('the file of %s is not removed', async (_, storeFile) => {
  await storeFile();
  await alice.restart();

  await removeOrphanedFiles(alice.services);

  expect(await listEncryptedFiles(alice)).toHaveLength(1);
});
