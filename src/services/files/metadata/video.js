import {assertFormat, assertSupported, readBigEndian} from './binaryFile';
import {eraseBox, findBox, listBoxes, listChildren} from './boxes';
import {listChunks, readHandlerType} from './tracks';

// The boxes that playback needs, by parent. Cameras store the location in others: `udta`, `meta` or their own.
const PLAYBACK_BOXES = {
  file: ['ftyp', 'moov', 'mdat', 'moof', 'mfra', 'sidx', 'styp'],
  moov: ['mvhd', 'trak', 'mvex', 'iods'],
  trak: ['tkhd', 'tref', 'edts', 'mdia', 'tapt'],
  mdia: ['mdhd', 'hdlr', 'elng', 'minf'],
  minf: ['vmhd', 'smhd', 'hdlr', 'dinf', 'stbl'],
};
/** Video, sound, image sequence and alpha. Action cameras and drones record their route in other tracks. */
const PLAYBACK_HANDLER_TYPES = ['vide', 'soun', 'pict', 'auxv'];

/** Erases each box below `parent` that playback does not need. */
export const eraseMetadataBoxes = async (file, parent) => {
  for (const box of await listChildren(file, parent)) {
    if (!PLAYBACK_BOXES[parent.type].includes(box.type)) {
      await eraseBox(file, box);
    } else if (box.type in PLAYBACK_BOXES) {
      await eraseMetadataBoxes(file, box);
    }
  }
};

/** Resolves with the `trak` boxes of `movie`, each with `isMetadata`. */
export const listTracks = async (file, movie) => {
  const tracks = [];
  for (const box of await listChildren(file, movie)) {
    if (box.type === 'trak') {
      const handlerType = await readHandlerType(file, box);
      const isMetadata = !PLAYBACK_HANDLER_TYPES.includes(handlerType);
      tracks.push({...box, isMetadata});
    }
  }
  return tracks;
};

/** Also covers bytes that belong to no track, where dashcams write their position. */
const eraseMetadataSamples = async (file, boxes, tracks) => {
  const chunks = [];
  for (const track of tracks) {
    for (const chunk of await listChunks(file, track)) {
      chunks.push({...chunk, isMetadata: track.isMetadata});
    }
  }
  chunks.sort((first, second) => first.start - second.start);
  const playbackRanges = chunks.flatMap(
    ({start, length, isMetadata}, index) => {
      const nextStart = chunks[index + 1]?.start ?? file.sizeBytes;
      return isMetadata
        ? []
        : {start, end: length === null ? nextStart : start + length};
    },
  );
  const structureRanges = boxes.map(box =>
    box.type === 'mdat' ? {start: box.start, end: box.contentStart} : box,
  );
  await file.eraseAllExcept([...structureRanges, ...playbackRanges]);
};

/** The remaining tracks lose `tref`, which may refer to an erased one. */
const eraseMetadataTracks = async (file, tracks) => {
  for (const track of tracks) {
    const box = track.isMetadata
      ? track
      : findBox(await listChildren(file, track), 'tref');
    if (box) {
      await eraseBox(file, box);
    }
  }
};

/** Keeps only the picture and the sound of an MP4 or QuickTime file, at their offsets. */
export const removeVideoMetadata = async file => {
  const boxes = await listBoxes(file);
  const movie = findBox(boxes, 'moov');
  assertFormat(movie, 'file has no moov box');
  const tracks = await listTracks(file, movie);
  assertFormat(tracks.length > 0, 'moov box has no track');
  const hasMetadataTrack = tracks.some(({isMetadata}) => isMetadata);
  if (findBox(boxes, 'moof')) {
    // The sample tables do not describe the samples of fragments.
    assertSupported(!hasMetadataTrack, 'fragmented file has a metadata track');
  } else {
    await eraseMetadataSamples(file, boxes, tracks);
  }
  if (hasMetadataTrack) {
    await eraseMetadataTracks(file, tracks);
  }
  await eraseMetadataBoxes(file, {
    type: 'file',
    contentStart: 0,
    end: file.sizeBytes,
  });
};

/** Version 1 of the `mvhd` box has 8-byte times, and version 0 has 4-byte ones. */
export const readDurationSeconds = async file => {
  const movie = findBox(await listBoxes(file), 'moov');
  const header = findBox(await listChildren(file, movie), 'mvhd');
  assertFormat(header, 'moov box has no mvhd box');
  const content = await file.read(header.contentStart, 32);
  const timeBytes = content[0] === 1 ? 8 : 4;
  const timescaleOffset = 4 + 2 * timeBytes;
  const timescale = readBigEndian(content, timescaleOffset, 4);
  return (
    timescale &&
    readBigEndian(content, timescaleOffset + 4, timeBytes) / timescale
  );
};
