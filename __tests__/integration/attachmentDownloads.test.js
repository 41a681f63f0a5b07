import {readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';

import {drawLandscape} from '../../dev/media/landscape';
import {createRandomFile, sendSample} from '../../dev/media/samples';
import {downloadBlob} from '../../src/api/generated/sdk.gen';
import {MAX_CELLULAR_DOWNLOAD_BYTES} from '../../src/services/attachments/attachmentService';
import {
  createTextFile,
  listPhoneFiles,
  prepareSample,
  readAttachment,
  readAttachmentDigest,
  recordApiCalls,
  sendChunks,
  waitForAttachment,
} from '../support/attachments';
import {scanCode, waitForMessage} from '../support/phones';
import {setUpPhones} from '../support/setUpPhones';

const context = setUpPhones();

/** Leaves a file on the server for Bob, who is offline. */
const uploadForOfflineRecipient = async () => {
  const {alice, bob} = await context.createContacts();
  bob.setOnline(false);
  const message = await sendSample(
    alice.services,
    bob.id,
    createTextFile('Itinerary.txt', 'meet at the hut'),
  );
  await waitForMessage(alice, bob.id, {status: 'sent'});
  const [{id}] = await context.backend.query(
    'SELECT id FROM blobs WHERE owner_id = $1',
    [alice.id],
  );
  return {
    alice,
    bob,
    message,
    blobId: id,
    blobPath: path.join(context.backend.blobDirectory, id),
  };
};

describe('receiving', () => {
  test('a blob that has expired is shown as expired', async () => {
    const {bob, message, blobId} = await uploadForOfflineRecipient();
    await context.backend.query(
      'UPDATE blobs SET expires_at = now() WHERE id = $1',
      [blobId],
    );

    bob.setOnline(true);

    await expect(
      waitForAttachment(bob, message, 'expired'),
    ).resolves.toBeTruthy();
  });

  test('a corrupt download is discarded, so a retry can succeed', async () => {
    const {bob, message, blobPath} = await uploadForOfflineRecipient();
    const ciphertext = await readFile(blobPath);
    await writeFile(blobPath, Buffer.alloc(ciphertext.length));
    bob.setOnline(true);
    const received = await waitForAttachment(bob, message, 'corrupt');
    await writeFile(blobPath, ciphertext);

    await bob.services.attachments.resumeDownload(received);

    expect(String(await readAttachment(bob, message))).toBe('meet at the hut');
  });

  test('a download that failed on a full disk can be retried', async () => {
    const {bob, message} = await uploadForOfflineRecipient();
    const diskError = new Error('ENOSPC');
    jest
      .spyOn(bob.platform.fileSystem, 'move')
      .mockRejectedValueOnce(diskError);
    bob.setOnline(true);

    await bob.services.attachments.resumeDownload(
      await waitForAttachment(bob, message, 'failed'),
    );

    expect(String(await readAttachment(bob, message))).toBe('meet at the hut');
    expect(bob.reportedErrors.splice(0)).toEqual([diskError]);
  });

  test('an attachment in a contact request downloads only after Accept', async () => {
    const alice = await context.createPhone('Alice');
    const bob = await context.createPhone('Bob');
    const listDownloads = recordApiCalls(bob, downloadBlob);
    await scanCode(alice, bob);
    const {message, digest} = await sendChunks(alice, bob.id, 1);
    await waitForMessage(alice, bob.id, {status: 'delivered'});
    expect(listDownloads()).toEqual([]);

    await bob.services.contacts.acceptRequest(alice.id);

    expect(await readAttachmentDigest(bob, message)).toBe(digest);
  });

  test('without Wi-Fi, a large file waits for a tap', async () => {
    const {alice, bob} = await context.createContacts();
    bob.platform.network.setState({hasWifi: false});

    const message = await sendSample(
      alice.services,
      bob.id,
      createRandomFile('Maps.zip', MAX_CELLULAR_DOWNLOAD_BYTES + 1),
    );

    await expect(
      waitForAttachment(bob, message, 'paused'),
    ).resolves.toBeTruthy();
  });
});

describe('stored data', () => {
  test('the server holds neither the name nor the content', async () => {
    const {blobPath} = await uploadForOfflineRecipient();

    const serverData =
      (await context.backend.dumpDatabase()) + (await readFile(blobPath));

    expect(serverData).not.toMatch(/Itinerary|meet at the hut/);
  });

  test('after a launch a phone holds only the ciphertext', async () => {
    const {bob, message} = await uploadForOfflineRecipient();
    bob.setOnline(true);
    await readAttachment(bob, message);

    await bob.restart();

    const [storedPath, ...otherPaths] = await listPhoneFiles(bob);
    expect(otherPaths).toEqual([]);
    expect(await readFile(storedPath, 'utf8')).not.toContain('meet at the hut');
    expect(String(await readAttachment(bob, message))).toBe('meet at the hut');
  });

  test('deleting a message removes its files and its index entry', async () => {
    const {alice, bob, message} = await uploadForOfflineRecipient();
    await readAttachment(alice, message);
    const removeSpy = jest.spyOn(alice.services.files, 'remove');

    await alice.services.messaging.deleteForMe(bob.id, message.id);

    await removeSpy.mock.results[0].value;
    expect(await listPhoneFiles(alice)).toEqual([]);
    expect(await alice.services.attachments.list(bob.id)).toEqual([]);
  });

  test("the sender's deletion does not take an uploaded file from its recipient", async () => {
    const {alice, bob, message} = await uploadForOfflineRecipient();

    await alice.services.messaging.deleteForMe(bob.id, message.id);
    bob.setOnline(true);

    expect(String(await readAttachment(bob, message))).toBe('meet at the hut');
  });

  test('a wipe removes attachments and picked files', async () => {
    const {alice} = await uploadForOfflineRecipient();
    await prepareSample(alice, await drawLandscape());

    await alice.client.eraseStore();

    expect(await listPhoneFiles(alice)).toEqual([]);
  });
});
