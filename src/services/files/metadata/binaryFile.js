import {AppError} from '../../../AppError';
import {CHUNK_BYTES} from '../../../crypto/fileCipher';
import {copyBytes} from '../copyBytes';

/** @typedef {{start: number, end: number}} Range `end` is exclusive. */

export const assertFormat = (condition, message) => {
  if (!condition) {
    throw new AppError('media_unreadable', message);
  }
};

/** For a valid file whose location cannot be removed. */
export const assertSupported = (condition, message) => {
  if (!condition) {
    throw new AppError('media_unsupported', message);
  }
};

const appendByte = (value, byte) => value * 256 + byte;

export const readBigEndian = (bytes, offset, length) =>
  bytes.subarray(offset, offset + length).reduce(appendByte, 0);

export const readLittleEndian = (bytes, offset, length) =>
  bytes.subarray(offset, offset + length).reduceRight(appendByte, 0);

export const readLatin1 = (bytes, offset, length) =>
  String.fromCharCode(...bytes.subarray(offset, offset + length));

/** Reads and edits the file at `path` without loading it whole. */
export const openBinaryFile = async (fileSystem, path) => {
  const sizeBytes = await fileSystem.getSize(path);

  const assertRange = ({start, end}) =>
    assertFormat(
      start >= 0 && start <= end && end <= sizeBytes,
      `range ${start} to ${end} is outside the file's ${sizeBytes} bytes`,
    );

  const writeParts = async (targetPath, parts) => {
    let offset = 0;
    for (const part of parts) {
      if (ArrayBuffer.isView(part)) {
        await fileSystem.write(targetPath, offset, part);
        offset += part.length;
      } else {
        assertRange(part);
        const length = part.end - part.start;
        const source = {path, offset: part.start};
        await copyBytes(fileSystem, source, {path: targetPath, offset}, length);
        offset += length;
      }
    }
  };

  const eraseRange = async ({start, end}) => {
    assertRange({start, end});
    for (let offset = start; offset < end; offset += CHUNK_BYTES) {
      const zeros = new Uint8Array(Math.min(CHUNK_BYTES, end - offset));
      await fileSystem.write(path, offset, zeros);
    }
  };

  const readRange = async ({start, end}) => {
    assertRange({start, end});
    // On iOS a length of 0 reads to the end of the file.
    return start < end
      ? fileSystem.read(path, start, end - start)
      : new Uint8Array();
  };

  return {
    sizeBytes,
    readRange,
    /** Resolves with fewer bytes at the end of the file. */
    read: (start, length) =>
      readRange({start, end: Math.min(start + length, sizeBytes)}),
    write: (offset, bytes) => fileSystem.write(path, offset, bytes),

    /** Fills a Range with zeros. */
    erase: eraseRange,

    /** Fills every byte outside `ranges`, which may overlap, with zeros. */
    eraseAllExcept: async ranges => {
      ranges.forEach(assertRange);
      const sortedRanges = [...ranges].sort(
        (first, second) => first.start - second.start,
      );
      let offset = 0;
      for (const {start, end} of sortedRanges) {
        if (offset < start) {
          await eraseRange({start: offset, end: start});
        }
        offset = Math.max(offset, end);
      }
      await eraseRange({start: offset, end: sizeBytes});
    },

    /** Replaces the file with `parts`, each a Range of it or a Uint8Array. */
    rewrite: async parts => {
      const targetPath = `${path}.new`;
      try {
        await writeParts(targetPath, parts);
        await fileSystem.remove(path);
        await fileSystem.move(targetPath, path);
      } finally {
        await fileSystem.remove(targetPath);
      }
    },
  };
};
