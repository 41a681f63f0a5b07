import {readBigEndian} from './binaryFile';
import {eraseBox, listBoxes} from './boxes';

// The boxes that playback needs, by parent. Cameras store the location in others: `udta`, `meta` or their own.
const PLAYBACK_BOXES = {
  file: ['ftyp', 'moov', 'mdat', 'moof', 'mfra', 'sidx', 'styp'],
  moov: ['mvhd', 'trak', 'mvex', 'iods'],
  trak: ['tkhd', 'tref', 'edts', 'mdia', 'tapt'],
};

/** Version 1 of the `mvhd` box has 8-byte times, and version 0 has 4-byte ones. */
const parseDuration = content => {
  const timeBytes = content[0] === 1 ? 8 : 4;
  const timescaleOffset = 4 + 2 * timeBytes;
  const timescale = readBigEndian(content, timescaleOffset, 4);
  return (
    timescale &&
    readBigEndian(content, timescaleOffset + 4, timeBytes) / timescale
  );
};

/** Erases each box of an MP4 or QuickTime file that playback does not need. Resolves with `{durationSeconds}`. */
export const removeVideoMetadata = async file => {
  let durationSeconds = 0;

  const visitChildren = async parent => {
    for (const box of await listBoxes(file, parent.contentStart, parent.end)) {
      if (!PLAYBACK_BOXES[parent.type].includes(box.type)) {
        await eraseBox(file, box);
      } else if (box.type in PLAYBACK_BOXES) {
        await visitChildren(box);
      } else if (box.type === 'mvhd') {
        durationSeconds = parseDuration(await file.read(box.contentStart, 32));
      }
    }
  };

  await visitChildren({type: 'file', contentStart: 0, end: file.sizeBytes});
  return {durationSeconds};
};
