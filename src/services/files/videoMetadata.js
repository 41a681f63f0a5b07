// MP4 and QuickTime files are trees of boxes, each `size (u32) | type | content`.
import {AppError} from '../../AppError';
import {CHUNK_BYTES} from '../../crypto/fileCipher';
import {encodeUtf8} from '../../crypto/encoding';

// The boxes that playback needs, by parent. Cameras store the location in others: `udta`, `meta` or their own.
const PLAYBACK_BOXES = {
  file: ['ftyp', 'moov', 'mdat', 'moof', 'mfra', 'sidx', 'styp'],
  moov: ['mvhd', 'trak', 'mvex', 'iods'],
  trak: ['tkhd', 'tref', 'edts', 'mdia', 'tapt'],
};
const HEADER_BYTES = 8;
const LARGE_HEADER_BYTES = 16;
const TYPE_OFFSET = 4;
const SIZE_TO_END = 0;
const SIZE_IN_LARGE_HEADER = 1;

const readUnsigned = (bytes, offset, length) =>
  bytes
    .subarray(offset, offset + length)
    .reduce((value, byte) => value * 256 + byte, 0);

const parseBox = (header, start, parentEnd) => {
  const sizeField = readUnsigned(header, 0, 4);
  const isLarge = sizeField === SIZE_IN_LARGE_HEADER;
  const size = isLarge ? readUnsigned(header, HEADER_BYTES, 8) : sizeField;
  const box = {
    type: String.fromCharCode(...header.subarray(TYPE_OFFSET, HEADER_BYTES)),
    start,
    contentStart: start + (isLarge ? LARGE_HEADER_BYTES : HEADER_BYTES),
    end: sizeField === SIZE_TO_END ? parentEnd : start + size,
  };
  if (box.end < box.contentStart || box.end > parentEnd) {
    throw new AppError(
      'media_unreadable',
      `box at offset ${start} has invalid size ${size}`,
    );
  }
  return box;
};

/** Version 1 of the `mvhd` box has 8-byte times, and version 0 has 4-byte ones. */
const parseDuration = content => {
  const timeBytes = content[0] === 1 ? 8 : 4;
  const timescaleOffset = 4 + 2 * timeBytes;
  const timescale = readUnsigned(content, timescaleOffset, 4);
  return (
    timescale &&
    readUnsigned(content, timescaleOffset + 4, timeBytes) / timescale
  );
};

/**
 * Overwrites each metadata box of the video at `path` with an empty `free` box of
 * the same size, so sample offsets and rotation stay valid. Resolves with `{durationSeconds}`.
 */
export const removeVideoMetadata = async (fileSystem, path) => {
  let durationSeconds = 0;

  const eraseBox = async ({start, contentStart, end}) => {
    await fileSystem.write(path, start + TYPE_OFFSET, encodeUtf8('free'));
    for (let offset = contentStart; offset < end; offset += CHUNK_BYTES) {
      await fileSystem.write(
        path,
        offset,
        new Uint8Array(Math.min(CHUNK_BYTES, end - offset)),
      );
    }
  };

  const visitChildren = async parent => {
    let start = parent.contentStart;
    while (start + HEADER_BYTES <= parent.end) {
      const header = await fileSystem.read(path, start, LARGE_HEADER_BYTES);
      const box = parseBox(header, start, parent.end);
      if (!PLAYBACK_BOXES[parent.type].includes(box.type)) {
        await eraseBox(box);
      } else if (box.type in PLAYBACK_BOXES) {
        await visitChildren(box);
      } else if (box.type === 'mvhd') {
        durationSeconds = parseDuration(
          await fileSystem.read(path, box.contentStart, 32),
        );
      }
      start = box.end;
    }
  };

  await visitChildren({
    type: 'file',
    contentStart: 0,
    end: await fileSystem.getSize(path),
  });
  return {durationSeconds};
};
