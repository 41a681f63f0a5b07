import {AppError} from '../../../AppError';
import {CHUNK_BYTES} from '../../../crypto/fileCipher';
import {copyBytes} from '../copyBytes';

/** @typedef {{start: number, end: number}} Range `end` is exclusive. */

export const assertFormat = (condition, message) => {
  if (!condition) {
    throw new AppError('media_unreadable', message);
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
      start <= end && end <= sizeBytes,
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

  return {
    sizeBytes,
    read: (offset, length) => fileSystem.read(path, offset, length),
    write: (offset, bytes) => fileSystem.write(path, offset, bytes),

    /** Fills a Range with zeros. */
    erase: async ({start, end}) => {
      assertRange({start, end});
      for (let offset = start; offset < end; offset += CHUNK_BYTES) {
        const zeros = new Uint8Array(Math.min(CHUNK_BYTES, end - offset));
        await fileSystem.write(path, offset, zeros);
      }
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
