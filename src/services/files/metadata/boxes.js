// MP4, QuickTime and HEIF files are trees of boxes, each `size (u32) | type | content`.
import {encodeUtf8} from '../../../crypto/encoding';
import {assertFormat, readBigEndian, readLatin1} from './binaryFile';

const HEADER_BYTES = 8;
const LARGE_HEADER_BYTES = 16;
const TYPE_OFFSET = 4;
const SIZE_TO_END = 0;
const SIZE_IN_LARGE_HEADER = 1;

const parseBox = (header, start, parentEnd) => {
  const sizeField = readBigEndian(header, 0, 4);
  const isLarge = sizeField === SIZE_IN_LARGE_HEADER;
  const size = isLarge ? readBigEndian(header, HEADER_BYTES, 8) : sizeField;
  const box = {
    type: readLatin1(header, TYPE_OFFSET, 4),
    start,
    contentStart: start + (isLarge ? LARGE_HEADER_BYTES : HEADER_BYTES),
    end: sizeField === SIZE_TO_END ? parentEnd : start + size,
  };
  assertFormat(
    box.contentStart <= box.end && box.end <= parentEnd,
    `box at offset ${start} has invalid size ${size}`,
  );
  return box;
};

/** Resolves with the consecutive boxes from `start` to `end`, each `{type, start, contentStart, end}`. */
export const listBoxes = async (file, start = 0, end = file.sizeBytes) => {
  const boxes = [];
  let offset = start;
  while (offset + HEADER_BYTES <= end) {
    const header = await file.read(offset, LARGE_HEADER_BYTES);
    const box = parseBox(header, offset, end);
    boxes.push(box);
    offset = box.end;
  }
  return boxes;
};

export const listChildren = (file, {contentStart, end}) =>
  listBoxes(file, contentStart, end);

export const findBox = (boxes, type) => boxes.find(box => box.type === type);

export const readContent = (file, {contentStart, end}) =>
  file.readRange({start: contentStart, end});

/** Turns a box into a zeroed `free` box of the same size, so every offset in the file stays valid. */
export const eraseBox = async (file, {start, contentStart, end}) => {
  await file.write(start + TYPE_OFFSET, encodeUtf8('free'));
  await file.erase({start: contentStart, end});
};
