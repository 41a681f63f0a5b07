import {createHash} from 'node:crypto';
import {readFile, readdir} from 'node:fs/promises';
import path from 'node:path';

import {createPickedFile} from '../../dev/fakes/cacheFiles';
import {createRandomFile, sendSample} from '../../dev/media/samples';
import {waitUntil} from '../../dev/waitUntil';
import {CHUNK_BYTES} from '../../src/crypto/fileCipher';

/** Allows the largest file on a busy machine. */
export const TRANSFER_TIMEOUT_MS = 150_000;

export const createTextFile = (name, text) => ({
  name,
  mime: 'text/plain',
  bytes: Buffer.from(text),
});

export const prepareSample = async ({services, platform}, sample) =>
  services.media.prepare(await createPickedFile(platform.fileSystem, sample));

const computeDigest = bytes => createHash('sha256').update(bytes).digest('hex');

/** Resolves with `phone`'s copy of the sender's `message`, once its attachment has `status`. */
export const waitForAttachment = (phone, message, status = 'ready') =>
  waitUntil(async () => {
    const {conversationId, senderId, id} = message;
    const copy = await phone.services.messaging.getMessage(
      conversationId === phone.id ? senderId : conversationId,
      id,
    );
    return copy?.attachment.status === status && copy;
  }, TRANSFER_TIMEOUT_MS);

/** Waits for the attachment of the sender's `message`, and resolves with its plaintext. */
export const readAttachment = async (phone, message) => {
  const {attachment} = await waitForAttachment(phone, message);
  return readFile(await phone.services.attachments.decrypt(attachment.id));
};

export const readAttachmentDigest = async (phone, message) =>
  computeDigest(await readAttachment(phone, message));

/** Sends random bytes that fill `chunkCount` chunks, and resolves with `{message, digest}`. */
export const sendChunks = async (sender, conversationId, chunkCount) => {
  const sample = createRandomFile('Data.bin', chunkCount * CHUNK_BYTES);
  return {
    message: await sendSample(sender.services, conversationId, sample),
    digest: computeDigest(sample.bytes),
  };
};

/**
 * Makes `sender` answer no chunk request from `firstIndex` on, until `resume`.
 * `servedIndexes` lists the chunks that it has answered.
 */
export const stallChunks = (sender, firstIndex) => {
  const {files} = sender.services;
  const {readChunk} = files;
  const servedIndexes = [];
  let isStalled = true;
  files.readChunk = (file, index) => {
    if (isStalled && index >= firstIndex) {
      return new Promise(() => {});
    }
    servedIndexes.push(index);
    return readChunk(file, index);
  };
  return {
    servedIndexes,
    resume: () => {
      isStalled = false;
    },
  };
};

export const waitForPercentage = (phone, percentage) =>
  waitUntil(() =>
    Object.values(
      phone.services.attachments.progress.getPercentages(),
    ).includes(percentage),
  );

/** Returns a function that lists the options of each call of `operation` that `phone` makes from now on. */
export const recordApiCalls = (phone, operation) => {
  const {mock} = jest.spyOn(phone.services.api, 'call');
  return () =>
    mock.calls
      .filter(([called]) => called === operation)
      .map(([, options]) => options);
};

export const listBlobPaths = async ({blobDirectory}) =>
  (await readdir(blobDirectory)).map(name => path.join(blobDirectory, name));

export const listPhoneFiles = async ({platform: {fileSystem}}) => [
  ...(await fileSystem.listFiles(fileSystem.dataDirectory)),
  ...(await fileSystem.listFiles(fileSystem.cacheDirectory)),
];
