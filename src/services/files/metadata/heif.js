// HEIC and AVIF keep pixels and metadata as items. In the `meta` box, `iinf`
// gives each item's type, and `iloc` its position (ISO/IEC 14496-12, 8.11).
import {
  assertFormat,
  assertSupported,
  readBigEndian,
  readLatin1,
} from './binaryFile';
import {eraseBox, findBox, listBoxes, readContent} from './boxes';
import {reduceExif} from './exif';
import {eraseMetadataBoxes, listTracks} from './video';

/** A motion photo's video is in another box. */
const DISPLAY_BOXES = ['ftyp', 'mdat'];
/** XMP has the type `mime`. */
const METADATA_ITEM_TYPES = ['mime', 'uri '];
const VERSION_AND_FLAGS_BYTES = 4;
const STORED_IN_IDAT = 1;

const readVersion = async (file, box) =>
  (await file.read(box.contentStart, 1))[0];

/** Resolves with a Map from item id to type. */
const readItemTypes = async (file, iinf) => {
  const countBytes = (await readVersion(file, iinf)) === 0 ? 2 : 4;
  const start = iinf.contentStart + VERSION_AND_FLAGS_BYTES + countBytes;
  const types = new Map();
  for (const entry of await listBoxes(file, start, iinf.end)) {
    const content = await file.read(entry.contentStart, 16);
    const idBytes = content[0] === 2 ? 2 : 4;
    types.set(
      readBigEndian(content, VERSION_AND_FLAGS_BYTES, idBytes),
      readLatin1(content, VERSION_AND_FLAGS_BYTES + idBytes + 2, 4),
    );
  }
  return types;
};

/** Returns `{itemId, start, end}` for each extent of each item. */
const parseExtents = (content, idatStart) => {
  let offset = VERSION_AND_FLAGS_BYTES;
  const readField = length => {
    offset += length;
    assertFormat(offset <= content.length, 'iloc box is truncated');
    return readBigEndian(content, offset - length, length);
  };
  const readNibbles = () => {
    const byte = readField(1);
    return [Math.floor(byte / 16), byte % 16];
  };

  const [version] = content;
  const idBytes = version < 2 ? 2 : 4;
  const [offsetBytes, lengthBytes] = readNibbles();
  const [baseOffsetBytes, indexBytes] = readNibbles();
  assertFormat(lengthBytes > 0, 'iloc box has no extent lengths');
  const extents = [];
  for (let itemCount = readField(idBytes); itemCount > 0; itemCount -= 1) {
    const itemId = readField(idBytes);
    const isInIdat = version > 0 && readField(2) === STORED_IN_IDAT;
    readField(2); // Data reference index.
    const base = readField(baseOffsetBytes) + (isInIdat ? idatStart : 0);
    for (let extentCount = readField(2); extentCount > 0; extentCount -= 1) {
      readField(version > 0 ? indexBytes : 0); // Extent index.
      const start = base + readField(offsetBytes);
      extents.push({itemId, start, end: start + readField(lengthBytes)});
    }
  }
  return extents;
};

const removeMetadataItems = async (file, meta) => {
  const start = meta.contentStart + VERSION_AND_FLAGS_BYTES;
  const boxes = await listBoxes(file, start, meta.end);
  const iinf = findBox(boxes, 'iinf');
  const iloc = findBox(boxes, 'iloc');
  assertFormat(iinf && iloc, 'meta box lacks iinf or iloc');
  const types = await readItemTypes(file, iinf);
  const extents = parseExtents(
    await readContent(file, iloc),
    findBox(boxes, 'idat')?.contentStart,
  );
  for (const extent of extents) {
    const type = types.get(extent.itemId);
    if (type === 'Exif') {
      await reduceExif(file, extent);
    } else if (METADATA_ITEM_TYPES.includes(type)) {
      await file.erase(extent);
    }
  }
};

const removeSequenceMetadata = async (file, movie) => {
  const tracks = await listTracks(file, movie);
  assertSupported(
    !tracks.some(({isMetadata}) => isMetadata),
    'image sequence has a metadata track',
  );
  await eraseMetadataBoxes(file, movie);
};

export const removeHeifMetadata = async file => {
  for (const box of await listBoxes(file)) {
    if (box.type === 'meta') {
      await removeMetadataItems(file, box);
    } else if (box.type === 'moov') {
      await removeSequenceMetadata(file, box);
    } else if (!DISPLAY_BOXES.includes(box.type)) {
      await eraseBox(file, box);
    }
  }
};
