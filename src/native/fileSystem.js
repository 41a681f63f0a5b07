import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  unlink,
} from '@dr.pogodin/react-native-fs';

/**
 * @typedef {object} FileSystem
 * @property {string} dataDirectory Encrypted files that last.
 * @property {string} cacheDirectory Decrypted copies and temporary files.
 * @property {() => Promise<void>} clearCache
 * @property {() => Promise<*>} clearAll
 */

const emptyDirectory = async directory => {
  if (await exists(directory)) {
    await unlink(directory);
  }
  await mkdir(directory, {NSURLIsExcludedFromBackupKey: true});
};

/** @returns {FileSystem} */
export const createFileSystem = () => {
  const dataDirectory = `${DocumentDirectoryPath}/lanyard`;
  const cacheDirectory = `${CachesDirectoryPath}/lanyard`;
  return {
    dataDirectory,
    cacheDirectory,
    clearCache: () => emptyDirectory(cacheDirectory),
    clearAll: () =>
      Promise.all([dataDirectory, cacheDirectory].map(emptyDirectory)),
  };
};
