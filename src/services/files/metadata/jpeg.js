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
const MARKER_BYTES = 2;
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

/** Resolves with the offset of the first segment from `start` on, or with `end`. */
const findSegment = async (file, start, end) => {
  // Chunks overlap by one byte, so that a marker is never split.
  for (let offset = start; offset < end; offset += CHUNK_BYTES) {
    const bytes = await file.read(
      offset,
      Math.min(CHUNK_BYTES + 1, end - offset),
    );
    let index = bytes.indexOf(PREFIX);
    while (index !== -1 && index + 1 < bytes.length) {
      if (isSegmentMarker(bytes[index + 1])) {
        return offset + index;
      }
      index = bytes.indexOf(PREFIX, index + 1);
    }
  }
  return end;
};

/** A scan includes its compressed pixels. The list stops at the end of the first image. */
const listSegments = async (file, range) => {
  const segments = [];
  let start = await findSegment(file, range.start + MARKER_BYTES, range.end);
  while (start < range.end) {
    const header = await file.read(start, HEADER_BYTES + MAX_IDENTIFIER_BYTES);
    const marker = header[1];
    if (marker === MARKERS.endOfImage) {
      break;
    }
    const identifier = readLatin1(header, HEADER_BYTES, MAX_IDENTIFIER_BYTES);
    const length = readBigEndian(header, 2, 2);
    const end = await findSegment(
      file,
      start + MARKER_BYTES + length,
      range.end,
    );
    segments.push({marker, identifier, start, end});
    start = end;
  }
  assertFormat(
    segments.some(({marker}) => marker === MARKERS.startOfScan),
    'JPEG has no scan',
  );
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

/** Resolves with the Ranges to keep of a JPEG inside another file. A metadata segment keeps only its header. */
export const listJpegDisplayRanges = async (file, range) => {
  const segments = await listSegments(file, range);
  const {end} = segments.at(-1);
  return [
    {start: range.start, end: segments[0].start},
    ...segments.map(segment =>
      isNeededForDisplay(segment)
        ? segment
        : {start: segment.start, end: segment.start + HEADER_BYTES},
    ),
    {start: end, end: Math.min(end + MARKER_BYTES, range.end)},
  ];
};

/** Also drops what follows the image, such as a motion photo's video, which has its own location. */
export const removeJpegMetadata = async file => {
  const segments = await listSegments(file, {start: 0, end: file.sizeBytes});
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
