import {createIndexedDbStore} from './keyValueStore';

export const createBrowserFileSystem = phoneId => {
  const dataFiles = createIndexedDbStore(`${phoneId}-files`);
  const cacheFiles = createIndexedDbStore(`${phoneId}-cache`);
  return {
    dataDirectory: '/data',
    cacheDirectory: '/cache',
    clearCache: cacheFiles.clear,
    clearAll: () => Promise.all([dataFiles.clear(), cacheFiles.clear()]),
  };
};
