// After its header, a WebP is a sequence of chunks, each `type | length (u32, little-endian) | content`, padded to an even length.
import {encodeUtf8} from '../../../crypto/encoding';
import {readLatin1, readLittleEndian} from './binaryFile';
import {reduceExif} from './exif';

const FILE_HEADER_BYTES = 12;
const HEADER_BYTES = 8;
/** Pixels, transparency, colour and animation. */
const DISPLAY_CHUNK = /VP8[ LX]|ALPH|ICCP|ANIM|ANMF/;

export const removeWebpMetadata = async file => {
  let start = FILE_HEADER_BYTES;
  while (start + HEADER_BYTES <= file.sizeBytes) {
    const header = await file.read(start, HEADER_BYTES);
    const type = readLatin1(header, 0, 4);
    const length = readLittleEndian(header, 4, 4);
    const contentStart = start + HEADER_BYTES;
    const content = {start: contentStart, end: contentStart + length};
    if (type === 'EXIF') {
      await reduceExif(file, content);
    } else if (!DISPLAY_CHUNK.test(type)) {
      await file.erase(content);
      await file.write(start, encodeUtf8('JUNK'));
    }
    start = content.end + (length % 2);
  }
};
