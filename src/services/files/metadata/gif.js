// After its header and palette, a GIF is a sequence of images and extensions.
// Each ends in sub-blocks, `length (u8) | content`, of which the last is empty.
import {CHUNK_BYTES} from '../../../crypto/fileCipher';
import {assertFormat, readLatin1} from './binaryFile';

const FILE_HEADER_BYTES = 13;
const FILE_FLAGS_OFFSET = 10;
const IMAGE_HEADER_BYTES = 10;
const IMAGE_FLAGS_OFFSET = 9;
const CODE_SIZE_BYTES = 1;
const EXTENSION_HEADER_BYTES = 2;
const MAX_IDENTIFIER_BYTES = 14;
const HAS_PALETTE_FLAG = 0x80;
const INTRODUCERS = {extension: 0x21, image: 0x2c, trailer: 0x3b};
/** An image, or the extension for its timing, for looping or for colour. */
const DISPLAY_BLOCK = /^(,|!\xF9|!\xFF.(NETSCAPE|ICCRGBG1))/s;

const getPaletteBytes = flags =>
  flags >= HAS_PALETTE_FLAG ? 3 * 2 ** ((flags % 8) + 1) : 0;

/** Returns `skipSubBlocks(start)`, which resolves with their end. It reads each chunk of the file once. */
const createSubBlockSkipper = file => {
  let chunkStart = 0;
  let chunk = new Uint8Array();
  return async start => {
    let offset = start;
    let length;
    do {
      if (offset >= chunkStart + chunk.length) {
        assertFormat(offset < file.sizeBytes, 'GIF is truncated');
        chunkStart = offset;
        chunk = await file.read(offset, CHUNK_BYTES);
      }
      length = chunk[offset - chunkStart];
      offset += 1 + length;
    } while (length > 0);
    return offset;
  };
};

const getBlockHeaderBytes = header => {
  if (header[0] === INTRODUCERS.extension) {
    return EXTENSION_HEADER_BYTES;
  }
  assertFormat(
    header[0] === INTRODUCERS.image,
    `GIF has unknown block type ${header[0]}`,
  );
  return (
    IMAGE_HEADER_BYTES +
    getPaletteBytes(header[IMAGE_FLAGS_OFFSET]) +
    CODE_SIZE_BYTES
  );
};

export const removeGifMetadata = async file => {
  const skipSubBlocks = createSubBlockSkipper(file);
  const [flags] = await file.read(FILE_FLAGS_OFFSET, 1);
  let start = FILE_HEADER_BYTES + getPaletteBytes(flags);
  const parts = [{start: 0, end: start}];
  while (start < file.sizeBytes) {
    const header = await file.read(start, MAX_IDENTIFIER_BYTES);
    if (header[0] === INTRODUCERS.trailer) {
      break;
    }
    const end = await skipSubBlocks(start + getBlockHeaderBytes(header));
    if (DISPLAY_BLOCK.test(readLatin1(header, 0, MAX_IDENTIFIER_BYTES))) {
      parts.push({start, end});
    }
    start = end;
  }
  await file.rewrite([...parts, Uint8Array.of(INTRODUCERS.trailer)]);
};
