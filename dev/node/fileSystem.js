import {createHash} from 'node:crypto';
import {
  closeSync,
  constants,
  createReadStream,
  existsSync,
  openSync,
  read,
  write,
} from 'node:fs';
import {mkdir, mkdtemp, readdir, rename, rm, stat} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {pipeline} from 'node:stream/promises';
import {pathToFileURL} from 'node:url';
import {promisify} from 'node:util';

import {createCopyRange} from '../fakes/cacheFiles';

const makeDirectory = path => mkdir(path, {recursive: true});

const removePath = path =>
  rm(path, {recursive: true, force: true, maxRetries: 3});

/** Only `task` is asynchronous, because a phone opens, accesses and closes a file in one native call. */
const withOpenFile = async (path, flags, task) => {
  const descriptor = openSync(path, flags);
  try {
    return await task(descriptor);
  } finally {
    closeSync(descriptor);
  }
};

const readRange = (path, offset, length) =>
  withOpenFile(path, 'r', async descriptor => {
    const bytes = new Uint8Array(length);
    const {bytesRead} = await promisify(read)(
      descriptor,
      bytes,
      0,
      length,
      offset,
    );
    return bytes.subarray(0, bytesRead);
  });

const writeRange = (path, offset, bytes) =>
  withOpenFile(path, constants.O_WRONLY + constants.O_CREAT, descriptor =>
    promisify(write)(descriptor, bytes, 0, bytes.length, offset),
  );

const getSize = path =>
  stat(path).then(
    ({size}) => size,
    () => null,
  );

const listFiles = async directory => {
  const entries = existsSync(directory)
    ? await readdir(directory, {recursive: true, withFileTypes: true})
    : [];
  return entries
    .filter(entry => entry.isFile())
    .map(entry => join(entry.parentPath, entry.name));
};

/** Real files in a temporary directory. */
export const createNodeFileSystem = async () => {
  const rootDirectory = await mkdtemp(join(tmpdir(), 'lanyard-phone-'));
  const dataDirectory = join(rootDirectory, 'data');
  const cacheDirectory = join(rootDirectory, 'cache');

  const clearCache = async () => {
    await removePath(cacheDirectory);
    await makeDirectory(cacheDirectory);
  };

  await clearCache();
  return {
    dataDirectory,
    cacheDirectory,
    read: readRange,
    write: writeRange,
    copyRange: createCopyRange(readRange, writeRange),
    move: rename,
    remove: removePath,
    makeDirectory,
    getSize,
    getDirectorySize: async path => {
      const sizes = await Promise.all((await listFiles(path)).map(getSize));
      return sizes.reduce((total, size) => total + size, 0);
    },
    computeSha256: async path => {
      const hash = createHash('sha256');
      await pipeline(createReadStream(path), hash);
      return hash.digest('hex');
    },
    getUri: path => pathToFileURL(path).href,
    clearCache,
    clearAll: async () => {
      await clearCache();
      await removePath(dataDirectory);
    },

    listFiles,
    dispose: () => removePath(rootDirectory),
  };
};
