// TIFF, DNG and EXIF share one structure: a header, then a chain of directories,
// each `entry count (u16) | entries | offset of the next directory (u32)`.
import {
  assertFormat,
  readBigEndian,
  readLatin1,
  readLittleEndian,
} from './binaryFile';

export const TIFF_SIGNATURE = /II\*\0|MM\0\*/;

const HEADER_BYTES = 8;
const ENTRY_BYTES = 12;
const INLINE_VALUE_BYTES = 4;
/** The size of one value, by an entry's type. */
const TYPE_BYTES = [0, 1, 1, 2, 4, 8, 1, 1, 2, 4, 8, 4, 8, 4];
const TAGS = {
  xmp: 0x02bc,
  iptc: 0x83bb,
  photoshop: 0x8649,
  gps: 0x8825,
};
const LOCATION_TAGS = [TAGS.xmp, TAGS.iptc, TAGS.photoshop, TAGS.gps];

/** Offsets count from `start`, the position of the header in `file`. */
export const openTiff = async (file, start) => {
  const header = await file.read(start, HEADER_BYTES);
  const isLittleEndian = readLatin1(header, 0, 2) === 'II';
  const readUnsigned = isLittleEndian ? readLittleEndian : readBigEndian;

  const parseEntry = bytes => ({
    bytes,
    tag: readUnsigned(bytes, 0, 2),
    valueBytes:
      (TYPE_BYTES[readUnsigned(bytes, 2, 2)] ?? 0) * readUnsigned(bytes, 4, 4),
    shortValue: readUnsigned(bytes, 8, 2),
    valueOffset: readUnsigned(bytes, 8, 4),
  });

  const readDirectory = async offset => {
    const entryCount = readUnsigned(await file.read(start + offset, 2), 0, 2);
    const tableBytes = entryCount * ENTRY_BYTES;
    const table = await file.read(start + offset + 2, tableBytes + 4);
    return {
      start: offset,
      end: offset + 2 + table.length,
      entries: Array.from({length: entryCount}, (_, index) =>
        parseEntry(
          table.subarray(index * ENTRY_BYTES, (index + 1) * ENTRY_BYTES),
        ),
      ),
      nextOffset: readUnsigned(table, tableBytes, 4),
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
  };
};

/** Removes the GPS directory, XMP and IPTC. Other tags stay, because a raw photo is developed from them. */
export const removeTiffMetadata = async file => {
  const tiff = await openTiff(file, 0);
  const isLocation = ({tag}) => LOCATION_TAGS.includes(tag);

  const eraseValues = async entries => {
    for (const {valueBytes, valueOffset} of entries) {
      if (valueBytes > INLINE_VALUE_BYTES) {
        await file.erase({start: valueOffset, end: valueOffset + valueBytes});
      }
    }
  };

  const removeLocation = async directory => {
    const gpsEntry = directory.entries.find(({tag}) => tag === TAGS.gps);
    if (gpsEntry) {
      const gpsDirectory = await tiff.readDirectory(gpsEntry.valueOffset);
      await eraseValues(gpsDirectory.entries);
      await file.erase(gpsDirectory);
    }
    await eraseValues(directory.entries.filter(isLocation));
    const entries = directory.entries.filter(entry => !isLocation(entry));
    await file.erase(directory);
    await file.write(
      directory.start,
      tiff.encodeDirectory({...directory, entries}),
    );
  };

  const visitedOffsets = new Set();
  let offset = tiff.firstOffset;
  while (offset !== 0) {
    assertFormat(
      !visitedOffsets.has(offset),
      `directory chain returns to offset ${offset}`,
    );
    visitedOffsets.add(offset);
    const directory = await tiff.readDirectory(offset);
    await removeLocation(directory);
    offset = directory.nextOffset;
  }
};
