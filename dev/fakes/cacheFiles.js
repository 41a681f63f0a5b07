/** Writes `bytes` to a new file in the cache, and resolves with its path. */
export const writeCacheFile = async (fileSystem, bytes) => {
  const path = `${fileSystem.cacheDirectory}/${crypto.randomUUID()}`;
  await fileSystem.write(path, 0, bytes);
  return path;
};

export const readWholeFile = async (fileSystem, path) =>
  fileSystem.read(path, 0, await fileSystem.getSize(path));

/** Resolves with what a picker returns for `{name, mime, bytes}`. */
export const createPickedFile = async (fileSystem, {name, mime, bytes}) => ({
  path: await writeCacheFile(fileSystem, bytes),
  name,
  mime,
});

/** Returns a FileSystem's `copyRange`, given its `read` and `write`. */
export const createCopyRange =
  (readRange, writeRange) => async (source, target, length) => {
    const bytes = await readRange(source.path, source.offset, length);
    await writeRange(target.path, target.offset, bytes);
  };
