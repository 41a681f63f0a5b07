// A JPEG is a sequence of segments, each `0xFF | marker | length (u16) | content`.
import {concatBytes, encodeUtf8} from '../../../crypto/encoding';
import {CHUNK_BYTES} from '../../../crypto/fileCipher';
import {assertFormat, readBigEndian, readLatin1} from './binaryFile';
import {extractOrientationExif} from './exif';

const PREFIX = 0xff;
const MARKERS = {
  firstRestart: 0xd0,
  lastRestart: 0xd7,
  startOfImage: 0xd8,
  endOfImage: 0xd9,
  startOfScan: 0xda,
  firstApplication: 0xe0,
  exif: 0xe1,
};
const HEADER_BYTES = 4;
const MAX_IDENTIFIER_BYTES = 12;
const EXIF_IDENTIFIER = 'Exif\0\0';
/** The application segments that describe colour or pixel density. */
const DISPLAY_IDENTIFIERS = ['JFIF\0', 'ICC_PROFILE\0', 'Adobe'];

/** In compressed pixels, 0xFF precedes a zero, a restart marker or another 0xFF. */
const isSegmentMarker = marker =>
  marker !== 0 &&
  marker !== PREFIX &&
  (marker < MARKERS.firstRestart || marker > MARKERS.lastRestart);

/** Resolves with the offset of the first segment from `start` on, or with the file's size. */
const findSegment = async (file, start) => {
  // Chunks overlap by one byte, so that a marker is never split.
  for (let offset = start; offset < file.sizeBytes; offset += CHUNK_BYTES) {
    const bytes = await file.read(offset, CHUNK_BYTES + 1);
    let index = bytes.indexOf(PREFIX);
    while (index !== -1 && index + 1 < bytes.length) {
      if (isSegmentMarker(bytes[index + 1])) {
        return offset + index;
      }
      index = bytes.indexOf(PREFIX, index + 1);
    }
  }
  return file.sizeBytes;
};

/** A scan includes its compressed pixels. The list stops at the end of the first image. */
const listSegments = async file => {
  const segments = [];
  let start = await findSegment(file, 2);
  while (start < file.sizeBytes) {
    const header = await file.read(start, HEADER_BYTES + MAX_IDENTIFIER_BYTES);
    const marker = header[1];
    if (marker === MARKERS.endOfImage) {
      break;
    }
    const identifier = readLatin1(header, HEADER_BYTES, MAX_IDENTIFIER_BYTES);
    const length = readBigEndian(header, 2, 2);
    const end = await findSegment(file, start + 2 + length);
    segments.push({marker, identifier, start, end});
    start = end;
  }
  return segments;
};

const isExif = ({marker, identifier}) =>
  marker === MARKERS.exif && identifier.startsWith(EXIF_IDENTIFIER);

const isNeededForDisplay = ({marker, identifier}) =>
  marker < MARKERS.firstApplication ||
  DISPLAY_IDENTIFIERS.some(prefix => identifier.startsWith(prefix));

const encodeExifSegment = exif => {
  const content = concatBytes(encodeUtf8(EXIF_IDENTIFIER), exif);
  return concatBytes([PREFIX, MARKERS.exif, 0, 2 + content.length], content);
};

/** Also drops what follows the image, such as a motion photo's video, which has its own location. */
export const removeJpegMetadata = async file => {
  const segments = await listSegments(file);
  assertFormat(
    segments.some(({marker}) => marker === MARKERS.startOfScan),
    'JPEG has no scan',
  );
  const parts = [Uint8Array.of(PREFIX, MARKERS.startOfImage)];
  for (const segment of segments) {
    if (isExif(segment)) {
      const start = segment.start + HEADER_BYTES + EXIF_IDENTIFIER.length;
      parts.push(encodeExifSegment(await extractOrientationExif(file, start)));
    } else if (isNeededForDisplay(segment)) {
      parts.push(segment);
    }
  }
  await file.rewrite([...parts, Uint8Array.of(PREFIX, MARKERS.endOfImage)]);
};
