import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  TemporaryDirectoryPath,
  exists,
  hash,
  mkdir,
  moveFile,
  read,
  readDir,
  stat,
  unlink,
  write,
} from '@dr.pogodin/react-native-fs';

import {sumItems} from '../arrays';
import {fromBase64, toBase64} from '../crypto/encoding';
import {toFileUri} from './fileUri';

/**
 * @typedef {object} FileSystem Paths are absolute.
 * @property {string} dataDirectory Encrypted files that last.
 * @property {string} cacheDirectory Decrypted copies and temporary files.
 * @property {(path: string, offset: number, length: number) => Promise<Uint8Array>} read
 *   Returns fewer bytes at the end of the file.
 * @property {(path: string, offset: number, bytes: Uint8Array) => Promise<void>} write
 *   Creates the file if needed. `offset` is at most the file's size.
 * @property {(source: {path, offset}, target: {path, offset}, length: number) => Promise<void>} copyRange
 *   A `read` and a `write`, without converting the bytes in between.
 * @property {(source: string, target: string) => Promise<void>} move `target` must not exist.
 * @property {(path: string) => Promise<void>} remove A file or a whole directory, if it exists.
 * @property {(path: string) => Promise<void>} makeDirectory With its parents, excluded from backups.
 * @property {(path: string) => Promise<?number>} getSize Null if the file does not exist.
 * @property {(path: string) => Promise<string[]>} listFiles Paths of all files below it.
 * @property {(path: string) => Promise<number>} getDirectorySize Bytes of all files below it.
 * @property {(path: string) => Promise<string>} computeSha256 In hexadecimal.
 * @property {(path: string) => string} getUri For an Image or a VideoPlayer.
 * @property {() => Promise<void>} clearCache Also removes what pickers and other libraries left.
 * @property {() => Promise<void>} clearAll
 */

const makeDirectory = path => mkdir(path, {NSURLIsExcludedFromBackupKey: true});

const removePath = async path => {
  if (await exists(path)) {
    await unlink(path);
  }
};

const readBase64 = (path, offset, length) =>
  read(path, length, offset, 'base64').catch(async error => {
    // Android rejects a read that starts at the end of the file.
    if (offset < (await stat(path)).size) {
      throw error;
    }
    return '';
  });

const listEntries = async path => ((await exists(path)) ? readDir(path) : []);

const getSize = async path =>
  (await exists(path)) ? (await stat(path)).size : null;

const listFileEntries = async path => {
  const entryLists = [];
  for (const entry of await listEntries(path)) {
    entryLists.push(
      entry.isDirectory() ? await listFileEntries(entry.path) : [entry],
    );
  }
  return entryLists.flat();
};

const listFiles = async directory =>
  (await listFileEntries(directory)).map(({path}) => path);

const getDirectorySize = async directory =>
  sumItems(await listFileEntries(directory), ({size}) => size);

/** @returns {FileSystem} */
export const createFileSystem = sodium => {
  const dataDirectory = `${DocumentDirectoryPath}/lanyard`;
  const cacheDirectory = `${CachesDirectoryPath}/lanyard`;

  const clearCache = async () => {
    await removePath(cacheDirectory);
    for (const directory of [CachesDirectoryPath, TemporaryDirectoryPath]) {
      const entries = await listEntries(directory);
      // The system owns some of these entries, and refuses their removal.
      await Promise.allSettled(entries.map(({path}) => unlink(path)));
    }
    await makeDirectory(cacheDirectory);
  };

  return {
    dataDirectory,
    cacheDirectory,
    read: async (path, offset, length) =>
      fromBase64(sodium, await readBase64(path, offset, length)),
    write: (path, offset, bytes) =>
      write(path, toBase64(sodium, bytes), offset, 'base64'),
    copyRange: async (source, target, length) => {
      const text = await readBase64(source.path, source.offset, length);
      await write(target.path, text, target.offset, 'base64');
    },
    move: (source, target) => moveFile(source, target),
    remove: removePath,
    makeDirectory,
    getSize,
    listFiles,
    getDirectorySize,
    computeSha256: path => hash(path, 'sha256'),
    getUri: toFileUri,
    clearCache,
    clearAll: async () => {
      await clearCache();
      await removePath(dataDirectory);
    },
  };
};
