// TIFF, DNG and EXIF share one structure: a header, then a chain of directories,
// each `entry count (u16) | entries | offset of the next directory (u32)`.
import {readBigEndian, readLatin1, readLittleEndian} from './binaryFile';

export const TIFF_SIGNATURE = /II\*\0|MM\0\*/;
export const TIFF_HEADER_BYTES = 8;

const ENTRY_BYTES = 12;
const INLINE_VALUE_BYTES = 4;
/** The size of one value, by an entry's type. */
const TYPE_BYTES = [0, 1, 1, 2, 4, 8, 1, 1, 2, 4, 8, 4, 8, 4];

/** Offsets count from `start`, the position of the header in `file`. */
export const openTiff = async (file, start) => {
  const header = await file.read(start, TIFF_HEADER_BYTES);
  const isLittleEndian = readLatin1(header, 0, 2) === 'II';
  const readUnsigned = isLittleEndian ? readLittleEndian : readBigEndian;

  /** `valueRange` is null when the values are inside the entry. */
  const parseEntry = bytes => {
    const typeBytes = TYPE_BYTES[readUnsigned(bytes, 2, 2)] ?? 0;
    const valueCount = typeBytes > 0 ? readUnsigned(bytes, 4, 4) : 0;
    const offset = readUnsigned(bytes, 8, 4);
    const length = typeBytes * valueCount;
    return {
      bytes,
      tag: readUnsigned(bytes, 0, 2),
      typeBytes,
      valueCount,
      shortValue: readUnsigned(bytes, 8, 2),
      valueRange:
        length > INLINE_VALUE_BYTES
          ? {start: offset, end: offset + length}
          : null,
    };
  };

  const readIntegers = async ({bytes, typeBytes, valueCount, valueRange}) => {
    const values = valueRange
      ? await file.readRange({
          start: start + valueRange.start,
          end: start + valueRange.end,
        })
      : bytes.subarray(8);
    return Array.from({length: valueCount}, (_, index) =>
      readUnsigned(values, index * typeBytes, typeBytes),
    );
  };

  const readDirectory = async offset => {
    const entryCount = readUnsigned(await file.read(start + offset, 2), 0, 2);
    const tableStart = start + offset + 2;
    const tableBytes = entryCount * ENTRY_BYTES;
    const table = await file.readRange({
      start: tableStart,
      end: tableStart + tableBytes,
    });
    const nextOffsetBytes = await file.read(tableStart + tableBytes, 4);
    return {
      offset,
      entries: Array.from({length: entryCount}, (_, index) =>
        parseEntry(
          table.subarray(index * ENTRY_BYTES, (index + 1) * ENTRY_BYTES),
        ),
      ),
      nextOffset: readUnsigned(nextOffsetBytes, 0, 4),
    };
  };

  const encodeDirectory = ({entries, nextOffset}) => {
    const bytes = new Uint8Array(2 + entries.length * ENTRY_BYTES + 4);
    const view = new DataView(bytes.buffer);
    view.setUint16(0, entries.length, isLittleEndian);
    entries.forEach((entry, index) =>
      bytes.set(entry.bytes, 2 + index * ENTRY_BYTES),
    );
    view.setUint32(bytes.length - 4, nextOffset, isLittleEndian);
    return bytes;
  };

  return {
    firstOffset: readUnsigned(header, 4, 4),
    readDirectory,
    encodeDirectory,

    /** Resolves with the integers of `tag`, or with [] if `directory` lacks it. */
    readTag: async (directory, tag) => {
      const entry = directory.entries.find(other => other.tag === tag);
      return entry ? readIntegers(entry) : [];
    },
  };
};
