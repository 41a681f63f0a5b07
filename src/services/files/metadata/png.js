// After its signature, a PNG is a sequence of chunks, each `length (u32) | type | content | CRC-32`.
import CRC32 from 'crc-32';

import {concatBytes, encodeUint32, encodeUtf8} from '../../../crypto/encoding';
import {readBigEndian, readLatin1} from './binaryFile';
import {extractOrientationExif} from './exif';

const SIGNATURE_BYTES = 8;
const HEADER_BYTES = 8;
const CRC_BYTES = 4;
/** Pixels, transparency, colour, pixel density and animation. */
const DISPLAY_CHUNK =
  /IHDR|PLTE|IDAT|IEND|tRNS|bKGD|gAMA|cHRM|sRGB|iCCP|sBIT|cICP|mDCV|cLLI|pHYs|acTL|fcTL|fdAT/;

const encodeChunk = (type, content) => {
  const body = concatBytes(encodeUtf8(type), content);
  return concatBytes(
    encodeUint32(content.length),
    body,
    encodeUint32(CRC32.buf(body)),
  );
};

export const removePngMetadata = async file => {
  const parts = [{start: 0, end: SIGNATURE_BYTES}];
  let start = SIGNATURE_BYTES;
  let type = null;
  while (type !== 'IEND' && start < file.sizeBytes) {
    const header = await file.read(start, HEADER_BYTES);
    const contentStart = start + HEADER_BYTES;
    const end = contentStart + readBigEndian(header, 0, 4) + CRC_BYTES;
    type = readLatin1(header, 4, 4);
    if (type === 'eXIf') {
      const exif = await extractOrientationExif(file, contentStart);
      parts.push(encodeChunk(type, exif));
    } else if (DISPLAY_CHUNK.test(type)) {
      parts.push({start, end});
    }
    start = end;
  }
  await file.rewrite(parts);
};
