import {randomBytes} from 'node:crypto';
import {readFile, truncate} from 'node:fs/promises';

import {writeCacheFile} from '../../../dev/fakes/cacheFiles';
import {createNodePlatform} from '../../../dev/node/createNodePlatform';
import {
  CHUNK_BYTES,
  ENCRYPTED_CHUNK_BYTES,
  getEncryptedSize,
} from '../../../src/crypto/fileCipher';
import {createFileService} from '../../../src/services/files/fileService';

let platform;
let fileSystem;
let files;

beforeEach(async () => {
  platform = await createNodePlatform({});
  fileSystem = platform.fileSystem;
  files = await createFileService({platform});
});
afterEach(() => fileSystem.dispose());

const storeContent = async (bytes, commitRecords) =>
  files
    .registerOwner({listFileIds: () => []})
    .storeCopies([await writeCacheFile(fileSystem, bytes)], commitRecords);

const encryptContent = async bytes => {
  const file = await storeContent(bytes, ([storedFile]) => storedFile);
  await fileSystem.clearCache();
  return file;
};

test.each([0, 1, CHUNK_BYTES - 1, CHUNK_BYTES, CHUNK_BYTES + 1])(
  '%d bytes survive a round trip',
  async sizeBytes => {
    const content = randomBytes(sizeBytes);

    const file = await encryptContent(content);

    expect(await fileSystem.getDirectorySize(fileSystem.dataDirectory)).toBe(
      getEncryptedSize(sizeBytes),
    );
    expect(content.equals(await readFile(await files.decrypt(file, 'a')))).toBe(
      true,
    );
  },
);

test('a truncated file is corrupt and leaves no plaintext', async () => {
  const file = await encryptContent(randomBytes(2 * CHUNK_BYTES));

  await truncate(files.getEncryptedPath(file), ENCRYPTED_CHUNK_BYTES);

  await expect(files.decrypt(file, 'a')).rejects.toMatchObject({
    code: 'file_corrupt',
  });
  expect(await fileSystem.listFiles(fileSystem.cacheDirectory)).toEqual([]);
});

test('a file with another SHA-256 is corrupt', async () => {
  const file = await encryptContent(randomBytes(10));

  await expect(
    files.decrypt({...file, sha256: '0'.repeat(64)}, 'a'),
  ).rejects.toMatchObject({code: 'file_corrupt'});
});

test('a partly written chunk does not count as stored', async () => {
  const file = await encryptContent(randomBytes(2 * CHUNK_BYTES));

  await truncate(files.getEncryptedPath(file), 2 * ENCRYPTED_CHUNK_BYTES - 1);

  expect(await files.countStoredChunks(file)).toBe(1);
});

test('a removal during decryption leaves no plaintext', async () => {
  const file = await encryptContent(randomBytes(2 * CHUNK_BYTES));

  await Promise.all([files.decrypt(file, 'a'), files.remove(file)]);

  expect(await fileSystem.listFiles(fileSystem.cacheDirectory)).toEqual([]);
});

test('a failed commit removes the encrypted copy', async () => {
  const result = storeContent(randomBytes(10), () => {
    throw new Error('disk is full');
  });

  await expect(result).rejects.toThrow('disk is full');
  expect(await fileSystem.listFiles(fileSystem.dataDirectory)).toEqual([]);
});

test('after a restart, only a file that no owner lists is orphaned', async () => {
  const listedFile = await encryptContent(randomBytes(10));
  const unlistedFile = await encryptContent(randomBytes(10));

  files = await createFileService({platform});
  files.registerOwner({listFileIds: () => []});
  files.registerOwner({listFileIds: () => [listedFile.id]});

  expect(await files.listOrphanedIds()).toEqual([unlistedFile.id]);
});

test('a new file whose record is not committed yet is not orphaned', async () => {
  expect(await storeContent(randomBytes(10), files.listOrphanedIds)).toEqual(
    [],
  );
});
