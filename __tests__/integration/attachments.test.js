import {readFile} from 'node:fs/promises';
import path from 'node:path';

import {drawLandscape} from '../../dev/media/landscape';
import {sendSample} from '../../dev/media/samples';
import {CHUNK_BYTES} from '../../src/crypto/fileCipher';
import {MAX_ATTACHMENT_BYTES} from '../../src/limits';
import {
  TRANSFER_TIMEOUT_MS,
  createTextFile,
  listPhoneFiles,
  prepareSample,
  readAttachment,
  readAttachmentDigest,
  sendChunks,
  waitForAttachment,
} from '../support/attachments';
import {listMessages, waitForMessage} from '../support/phones';
import {setUpPhones} from '../support/setUpPhones';

const context = setUpPhones();

describe('sending', () => {
  test('of several attachments, the first carries the caption and the quote', async () => {
    const {alice, bob} = await context.createContacts();
    const question = await alice.services.messaging.sendText(bob.id, 'Photos?');
    const items = [
      await prepareSample(alice, await drawLandscape('lake')),
      await prepareSample(alice, await drawLandscape('night')),
    ];

    const [first, second] = await alice.services.attachments.send(
      bob.id,
      items,
      {caption: ' From the hut ', replyToId: question.id},
    );

    expect(await waitForAttachment(bob, first)).toMatchObject({
      body: 'From the hut',
      quote: {body: 'Photos?'},
    });
    expect((await waitForAttachment(bob, second)).body).toBeNull();
  });

  test('a file that is sent offline leaves when the internet returns', async () => {
    const {alice, bob} = await context.createContacts();
    alice.setOnline(false);
    const {message, digest} = await sendChunks(alice, bob.id, 1);

    alice.setOnline(true);

    expect(await readAttachmentDigest(bob, message)).toBe(digest);
  });

  test('text does not wait for an upload', async () => {
    const {alice, bob} = await context.createContacts();
    jest
      .spyOn(alice.services.blobs, 'upload')
      .mockReturnValue(new Promise(() => {}));
    await sendChunks(alice, bob.id, 1);

    await alice.services.messaging.sendText(bob.id, 'File on its way');

    await waitForMessage(bob, alice.id, {body: 'File on its way'});
    expect(await listMessages(bob, alice.id)).toHaveLength(1);
  });

  test('a refused send keeps the picked file and stores nothing', async () => {
    const {alice, bob} = await context.createContacts();
    const item = await prepareSample(alice, createTextFile('a.txt', 'a'));

    const result = alice.services.attachments.send(bob.id, [item], {
      caption: 'x'.repeat(4001),
    });

    await expect(result).rejects.toMatchObject({code: 'message_too_long'});
    expect(await listPhoneFiles(alice)).toEqual([item.path]);
  });

  test('a message that failed on a full quota is delivered by a retry', async () => {
    const {alice, bob} = await context.createContacts();
    await context.backend.query(
      `INSERT INTO blobs (id, owner_id, access_key_hash, size_bytes, expires_at)
       SELECT gen_random_uuid(), $1, '', 2 ^ 30, 'infinity' FROM generate_series(1, 5)`,
      [alice.id],
    );
    const {message, digest} = await sendChunks(alice, bob.id, 1);
    await waitForMessage(alice, bob.id, {
      status: 'failed',
      failureReason: 'quota_exceeded',
    });
    await context.backend.query('DELETE FROM blobs WHERE owner_id = $1', [
      alice.id,
    ]);

    await alice.services.messaging.retry(bob.id, message.id);

    expect(await readAttachmentDigest(bob, message)).toBe(digest);
  });

  test.each([0, MAX_ATTACHMENT_BYTES])(
    'a file of %d bytes arrives',
    async sizeBytes => {
      const {alice, bob} = await context.createContacts();

      const {message, digest} = await sendChunks(
        alice,
        bob.id,
        sizeBytes / CHUNK_BYTES,
      );

      expect(await readAttachmentDigest(bob, message)).toBe(digest);
    },
    2 * TRANSFER_TIMEOUT_MS,
  );
});

describe('file names', () => {
  test.each([
    ['a parent directory', '../x', 'x'],
    ['a colon', 'a:b', 'a_b'],
    ['300 bytes', `${'n'.repeat(296)}.txt`, `${'n'.repeat(56)}.txt`],
  ])(
    "a name with %s opens inside the app's directory",
    async (_, name, expectedName) => {
      const {alice, bob} = await context.createContacts();

      const message = await sendSample(
        alice.services,
        bob.id,
        createTextFile(name, 'content'),
      );

      const {attachment} = await waitForAttachment(bob, message);
      const openedPath = await bob.services.attachments.decrypt(attachment.id);
      expect(openedPath).toBe(
        path.join(
          bob.platform.fileSystem.cacheDirectory,
          'decrypted',
          attachment.id,
          expectedName,
        ),
      );
      expect(await readFile(openedPath, 'utf8')).toBe('content');
    },
  );

  test('two files with one name keep their own contents', async () => {
    const {alice, bob} = await context.createContacts();

    const first = await sendSample(
      alice.services,
      bob.id,
      createTextFile('a.txt', 'first'),
    );
    const second = await sendSample(
      alice.services,
      bob.id,
      createTextFile('a.txt', 'second'),
    );

    expect(String(await readAttachment(bob, second))).toBe('second');
    expect(String(await readAttachment(bob, first))).toBe('first');
  });
});
