import {ENCRYPTED_CHUNK_BYTES} from '../../crypto/fileCipher';

/** Copies `length` bytes, one chunk at a time. `source` and `target` are `{path, offset}`. */
export const copyBytes = async (fileSystem, source, target, length) => {
  for (let copied = 0; copied < length; copied += ENCRYPTED_CHUNK_BYTES) {
    await fileSystem.copyRange(
      {path: source.path, offset: source.offset + copied},
      {path: target.path, offset: target.offset + copied},
      Math.min(ENCRYPTED_CHUNK_BYTES, length - copied),
    );
  }
};
