import {createStore, del, entries, set} from 'idb-keyval';

import {createSerialQueue} from '../../src/async/serialQueue';
import {createCopyRange} from '../fakes/cacheFiles';

const DATA_DIRECTORY = '/data';
const CACHE_DIRECTORY = '/cache';

const isInside = (path, parent) =>
  path === parent || path.startsWith(`${parent}/`);

/** Files are Blobs in memory. Those of the data directory are also saved to IndexedDB. */
export const createBrowserFileSystem = async phoneId => {
  const store = createStore(`${phoneId}-files`, 'values');
  const blobs = new Map(await entries(store));
  /** `{blob, url}` by path. As on a phone, removing a file does not change its URI. */
  const objectUrls = new Map();
  const unsavedPaths = new Set();
  const runSerially = createSerialQueue();

  /** Removes the file when `blob` is null. Changes that queue up share one save. */
  const setBlob = (path, blob) => {
    if (blob) {
      blobs.set(path, blob);
    } else {
      blobs.delete(path);
    }
    if (isInside(path, DATA_DIRECTORY)) {
      unsavedPaths.add(path);
    }
    return runSerially(async () => {
      if (unsavedPaths.delete(path)) {
        await (blobs.has(path)
          ? set(path, blobs.get(path), store)
          : del(path, store));
      }
    });
  };

  const listFiles = parent =>
    [...blobs.keys()].filter(path => isInside(path, parent));
  const removePath = parent =>
    Promise.all(listFiles(parent).map(path => setBlob(path, null)));

  const readRange = async (path, offset, length) =>
    new Uint8Array(
      await blobs
        .get(path)
        .slice(offset, offset + length)
        .arrayBuffer(),
    );

  // Not awaiting the save keeps a download from storing the whole file once for each chunk.
  const writeRange = async (path, offset, bytes) => {
    const blob = blobs.get(path) ?? new Blob();
    setBlob(
      path,
      new Blob([
        blob.slice(0, offset),
        bytes,
        blob.slice(offset + bytes.length),
      ]),
    );
  };

  return {
    dataDirectory: DATA_DIRECTORY,
    cacheDirectory: CACHE_DIRECTORY,
    read: readRange,
    write: writeRange,
    copyRange: createCopyRange(readRange, writeRange),
    move: (source, target) =>
      Promise.all([setBlob(target, blobs.get(source)), setBlob(source, null)]),
    remove: removePath,
    makeDirectory: async () => {},
    getSize: async path => blobs.get(path)?.size ?? null,
    getDirectorySize: async directory =>
      listFiles(directory).reduce(
        (total, path) => total + blobs.get(path).size,
        0,
      ),
    computeSha256: async path => {
      const digest = await crypto.subtle.digest(
        'SHA-256',
        await blobs.get(path).arrayBuffer(),
      );
      return window.libsodium.to_hex(new Uint8Array(digest));
    },
    getUri: path => {
      const blob = blobs.get(path);
      if (blob && objectUrls.get(path)?.blob !== blob) {
        objectUrls.set(path, {blob, url: URL.createObjectURL(blob)});
      }
      return objectUrls.get(path)?.url;
    },
    clearCache: () => removePath(CACHE_DIRECTORY),
    clearAll: () =>
      Promise.all([DATA_DIRECTORY, CACHE_DIRECTORY].map(removePath)),

    listFiles,
  };
};
