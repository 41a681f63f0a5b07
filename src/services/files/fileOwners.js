import {generateId} from '../../crypto/encoding';
import {generateFileKey} from '../../crypto/fileCipher';

/** Only a registered owner can create a StoredFile, so the orphan cleanup knows every reference. */
export const createFileOwners = ({
  platform: {fileSystem, sodium},
  directory,
  encryptFromPath,
  removeFile,
}) => {
  const owners = [];
  const idsCreatedSinceStart = new Set();

  /** Returns a StoredFile that has no content until it is downloaded. */
  const createFromPointer = pointer => {
    const id = generateId(sodium);
    idsCreatedSinceStart.add(id);
    return {...pointer, id};
  };

  const encryptFile = async sourcePath => {
    const file = createFromPointer({
      blobId: generateId(sodium),
      key: generateFileKey(sodium),
      sha256: await fileSystem.computeSha256(sourcePath),
      sizeBytes: await fileSystem.getSize(sourcePath),
    });
    await encryptFromPath(file, sourcePath);
    return file;
  };

  /**
   * Encrypts a copy of each of `sourcePaths` under a new key, and resolves with the
   * result of `commitRecords(storedFiles)`. If a step fails, the copies are removed.
   */
  const storeCopies = async (sourcePaths, commitRecords) => {
    const storedFiles = [];
    try {
      for (const path of sourcePaths) {
        storedFiles.push(await encryptFile(path));
      }
      return await commitRecords(storedFiles);
    } catch (error) {
      await Promise.all(storedFiles.map(removeFile));
      throw error;
    }
  };

  return {
    /** For a service's factory. `owner.listFileIds()` resolves with the ids that its records refer to. */
    registerOwner: owner => {
      owners.push(owner);
      return {createFromPointer, storeCopies};
    },

    /** Skips the files created since the start, because their records may not be committed yet. */
    listOrphanedIds: async () => {
      const ids = new Set(
        (await fileSystem.listFiles(directory))
          .map(path => path.split('/').at(-1))
          .filter(id => !idsCreatedSinceStart.has(id)),
      );
      for (const {listFileIds} of owners) {
        (await listFileIds()).forEach(id => ids.delete(id));
      }
      return [...ids];
    },
  };
};
