import {drawLandscape} from '../../dev/media/landscape';
import {
  createRandomFile,
  readSampleClip,
  sendSample,
  sendSampleVoice,
} from '../../dev/media/samples';
import {waitUntil} from '../../dev/waitUntil';
import {downloadBlob, uploadBlobPart} from '../../src/api/generated/sdk.gen';
import {ENCRYPTED_CHUNK_BYTES} from '../../src/crypto/fileCipher';
import {SERVING_IDLE_MS} from '../../src/services/attachments/offers';
import {
  listBlobPaths,
  readAttachmentDigest,
  recordApiCalls,
  sendChunks,
  stallChunks,
  waitForAttachment,
  waitForPercentage,
} from '../support/attachments';
import {connectDirectly} from '../support/direct';
import {createGroupOfThree} from '../support/groups';
import {
  connectPhones,
  scanCode,
  waitForEmptyOutboxes,
  waitForMessage,
} from '../support/phones';
import {setUpPhones} from '../support/setUpPhones';
import {connectOverLan, joinWifi, leaveWifi} from '../support/wifi';

const context = setUpPhones();

/** Sends ten chunks over LAN, of which the first six arrive. */
const startStalledTransfer = async () => {
  const {alice, bob} = await context.createContacts();
  await connectOverLan(alice, bob);
  const stall = stallChunks(alice, 6);
  const {message, digest} = await sendChunks(alice, bob.id, 10);
  await waitForPercentage(bob, 60);
  // The last of the three pending requests is for chunk 8.
  await waitForPercentage(alice, 80);
  await waitForMessage(alice, bob.id, {status: 'delivered'});
  return {alice, bob, message, digest, stall};
};

const requestFirstChunk = async (phone, sender, blobId) => {
  const link = phone.services.links.find(sender.id, 'lan');
  return (await link.sendRequest({type: 'chunkRequest', blobId, index: 0}))
    .body;
};

const ROUTE_CONNECTORS = {
  lan: connectOverLan,
  direct: connectDirectly,
  relay: () => {},
};

const KIND_SENDERS = {
  image: async (services, id) =>
    sendSample(services, id, await drawLandscape()),
  video: (services, id) => sendSample(services, id, readSampleClip()),
  file: (services, id) =>
    sendSample(services, id, createRandomFile('Map.pdf', 700_000)),
  voice: (services, id) => sendSampleVoice(services, id, 5),
};

describe.each(Object.keys(ROUTE_CONNECTORS))('over %s', route => {
  test.each(Object.keys(KIND_SENDERS))('kind %s arrives intact', async kind => {
    const {alice, bob} = await context.createContacts();
    await ROUTE_CONNECTORS[route](alice, bob);
    const listDownloads = recordApiCalls(bob, downloadBlob);

    const message = await KIND_SENDERS[kind](alice.services, bob.id);

    expect(await waitForAttachment(bob, message)).toMatchObject({
      kind,
      route,
      attachment: {...message.attachment, id: expect.any(String)},
    });
    expect(await readAttachmentDigest(bob, message)).toBe(
      await readAttachmentDigest(alice, message),
    );
    expect(listDownloads()).toHaveLength(route === 'relay' ? 1 : 0);
  });
});

test('when the LAN link drops at 60%, the rest arrives by relay', async () => {
  const {bob, message, digest} = await startStalledTransfer();
  const listDownloads = recordApiCalls(bob, downloadBlob);

  await leaveWifi(bob);

  expect(await readAttachmentDigest(bob, message)).toBe(digest);
  expect(new Set(listDownloads().map(({headers}) => headers.Range))).toEqual(
    new Set([
      `bytes=${6 * ENCRYPTED_CHUNK_BYTES}-${10 * ENCRYPTED_CHUNK_BYTES - 1}`,
    ]),
  );
});

test('a recipient that restarts requests only the missing chunks', async () => {
  const {alice, bob, message, digest, stall} = await startStalledTransfer();
  alice.setOnline(false);
  stall.resume();

  await bob.restart();

  expect(await readAttachmentDigest(bob, message)).toBe(digest);
  // If both phones dial again, the pending requests are repeated on the second link.
  expect(new Set(stall.servedIndexes.slice(6))).toEqual(new Set([6, 7, 8, 9]));
});

test('a cancelled download resumes with the missing chunks', async () => {
  const {bob, message, digest, stall} = await startStalledTransfer();
  await bob.services.attachments.pauseDownload(
    await waitForAttachment(bob, message, 'pending'),
  );
  stall.resume();

  await bob.services.attachments.resumeDownload(
    await waitForAttachment(bob, message, 'paused'),
  );

  expect(await readAttachmentDigest(bob, message)).toBe(digest);
  expect(stall.servedIndexes).toEqual([0, 1, 2, 3, 4, 5, 6, 7, 8, 9]);
});

test("the sender's progress ends after the recipient cancels", async () => {
  const {alice, bob, message} = await startStalledTransfer();
  await bob.services.attachments.pauseDownload(
    await waitForAttachment(bob, message, 'pending'),
  );

  alice.platform.clock.advance(SERVING_IDLE_MS);

  expect(alice.services.attachments.progress.getPercentages()).toEqual({});
});

test('a transfer that the sender cancels is shown as withdrawn', async () => {
  const {alice, bob, message} = await startStalledTransfer();

  await alice.services.messaging.deleteForMe(bob.id, message.id);

  await expect(
    waitForAttachment(bob, message, 'withdrawn'),
  ).resolves.toBeTruthy();
});

test('a sender that restarts uploads only the missing parts', async () => {
  const {alice, bob} = await context.createContacts();
  const {fileTransfer} = alice.platform;
  const {createForm} = fileTransfer;
  const createFormSpy = jest
    .spyOn(fileTransfer, 'createForm')
    .mockImplementationOnce(createForm)
    .mockImplementationOnce(() => new Promise(() => {}));
  const {message, digest} = await sendChunks(alice, bob.id, 20);
  await waitUntil(() => createFormSpy.mock.calls.length === 2);

  await alice.restart();
  const listUploads = recordApiCalls(alice, uploadBlobPart);

  expect(await readAttachmentDigest(bob, message)).toBe(digest);
  expect(listUploads().map(({path}) => path.index)).toEqual([1]);
});

test('a file arrives over LAN after a cold start with no server and no session', async () => {
  const alice = await context.createPhone('Alice');
  const bob = await context.createPhone('Bob');
  for (const [phone, peer] of [
    [alice, bob],
    [bob, alice],
  ]) {
    phone.setOnline(false);
    await scanCode(phone, peer);
    await phone.restart();
  }
  await joinWifi(alice, bob);

  const {message, digest} = await sendChunks(alice, bob.id, 3);

  expect(await readAttachmentDigest(bob, message)).toBe(digest);
});

test("a group's attachment is uploaded once", async () => {
  const {alice, bob, carol, groupId} = await createGroupOfThree(context);
  const listUploads = recordApiCalls(alice, uploadBlobPart);

  const {message, digest} = await sendChunks(alice, groupId, 2);

  expect(await readAttachmentDigest(bob, message)).toBe(digest);
  expect(await readAttachmentDigest(carol, message)).toBe(digest);
  expect(listUploads()).toHaveLength(1);
});

test('the blob is deleted only when the last member has the file', async () => {
  const {alice, bob, carol, groupId} = await createGroupOfThree(context);
  const listUploads = recordApiCalls(alice, uploadBlobPart);
  const hasBlob = async () =>
    (await listBlobPaths(context.backend)).some(path =>
      path.endsWith(listUploads()[0].path.id),
    );
  carol.setOnline(false);
  const {message, digest} = await sendChunks(alice, groupId, 1);
  await waitForAttachment(bob, message);
  await waitForEmptyOutboxes(bob);

  carol.setOnline(true);

  expect(await readAttachmentDigest(carol, message)).toBe(digest);
  await waitUntil(async () => !(await hasBlob()));
});

test('a contact who is not a recipient gets no chunk', async () => {
  const {alice, bob} = await context.createContacts();
  const carol = await context.createPhone('Carol');
  await connectPhones(alice, carol);
  await connectOverLan(alice, carol);
  const listUploads = recordApiCalls(alice, uploadBlobPart);
  bob.setOnline(false);
  await sendChunks(alice, bob.id, 1);
  await waitForMessage(alice, bob.id, {status: 'sent'});

  const body = await requestFirstChunk(carol, alice, listUploads()[0].path.id);

  expect(body).toHaveLength(0);
});

test('a removed member gets no further chunk', async () => {
  const {alice, bob, groupId} = await createGroupOfThree(context);
  await connectOverLan(alice, bob);
  const listUploads = recordApiCalls(alice, uploadBlobPart);
  const stall = stallChunks(alice, 0);
  await sendChunks(alice, groupId, 1);
  await waitForPercentage(bob, 0);
  await waitForMessage(alice, groupId, {kind: 'file', status: 'delivered'});
  await alice.services.groups.removeMember(groupId, bob.id);
  stall.resume();

  const body = await requestFirstChunk(bob, alice, listUploads()[0].path.id);

  expect(body).toHaveLength(0);
});
