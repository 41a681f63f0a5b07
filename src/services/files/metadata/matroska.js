// WebM and Matroska files are trees of elements, each `id | size | content`. The
// leading zero bits of an id or a size give its length in bytes (RFC 8794).
import {concatBytes, encodeUint32} from '../../../crypto/encoding';
import {assertFormat, assertSupported, readBigEndian} from './binaryFile';

const MAX_HEADER_BYTES = 12;
const IDS = {
  segment: 0x18538067,
  tracks: 0x1654ae6b,
  trackEntry: 0xae,
  trackType: 0x83,
  tags: 0x1254c367,
  attachments: 0x1941a469,
  chapters: 0x1043a770,
  void: 0xec,
};
const PARENT_IDS = [IDS.segment, IDS.tracks, IDS.trackEntry];
const METADATA_IDS = [IDS.tags, IDS.attachments, IDS.chapters];
/** Video and audio. */
const PLAYBACK_TRACK_TYPES = [1, 2];
const VOID_HEADER_BYTES = 5;
const FOUR_BYTE_SIZE_MARKER = 0x10000000;

const getFieldBytes = firstByte => Math.clz32(firstByte) - 23;

/** `end` is null for an element of unknown size, which a live recording writes. */
const readElement = async (file, start) => {
  const header = await file.read(start, MAX_HEADER_BYTES);
  const idBytes = getFieldBytes(header[0]);
  const sizeBytes = getFieldBytes(header[idBytes]);
  assertFormat(
    idBytes <= 4 && sizeBytes <= 8 && idBytes + sizeBytes <= header.length,
    `element at offset ${start} has an invalid header`,
  );
  const sizeMarker = 2 ** (8 - sizeBytes);
  const firstByte = header[idBytes] - sizeMarker;
  const otherBytes = header.subarray(idBytes + 1, idBytes + sizeBytes);
  const isSizeUnknown =
    firstByte === sizeMarker - 1 && otherBytes.every(byte => byte === 0xff);
  const size = readBigEndian(
    concatBytes([firstByte], otherBytes),
    0,
    sizeBytes,
  );
  const contentStart = start + idBytes + sizeBytes;
  return {
    id: readBigEndian(header, 0, idBytes),
    start,
    contentStart,
    end: isSizeUnknown ? null : contentStart + size,
  };
};

/** Turns an element into a zeroed Void of the same size, so every offset in the file stays valid. */
const eraseElement = async (file, {start, end}) => {
  await file.erase({start, end});
  const size = FOUR_BYTE_SIZE_MARKER + end - start - VOID_HEADER_BYTES;
  await file.write(start, concatBytes([IDS.void], encodeUint32(size)));
};

const assertPlaybackTrack = async (file, {end}) => {
  const [trackType] = await file.read(end - 1, 1);
  assertSupported(
    PLAYBACK_TRACK_TYPES.includes(trackType),
    `file has a track of type ${trackType}`,
  );
};

export const removeMatroskaMetadata = async file => {
  let offset = 0;
  while (offset < file.sizeBytes) {
    const element = await readElement(file, offset);
    const {id, contentStart, end} = element;
    if (METADATA_IDS.includes(id)) {
      await eraseElement(file, element);
    } else if (id === IDS.trackType) {
      await assertPlaybackTrack(file, element);
    }
    offset = PARENT_IDS.includes(id) || end === null ? contentStart : end;
  }
};
