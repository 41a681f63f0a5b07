import {mkdir, mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

const emptyDirectory = async directory => {
  await rm(directory, {recursive: true, force: true});
  await mkdir(directory, {recursive: true});
};

/** Real files in a temporary directory. */
export const createNodeFileSystem = async () => {
  const rootDirectory = await mkdtemp(path.join(tmpdir(), 'lanyard-phone-'));
  const dataDirectory = path.join(rootDirectory, 'data');
  const cacheDirectory = path.join(rootDirectory, 'cache');
  return {
    dataDirectory,
    cacheDirectory,
    clearCache: () => emptyDirectory(cacheDirectory),
    clearAll: () =>
      Promise.all([dataDirectory, cacheDirectory].map(emptyDirectory)),

    dispose: () =>
      rm(rootDirectory, {recursive: true, force: true, maxRetries: 3}),
  };
};
