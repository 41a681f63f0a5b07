// In an MP4 or QuickTime file, a track's samples are stored in chunks. The
// tables that locate them are in trak/mdia/minf/stbl (ISO/IEC 14496-12, 8.7).
import {sumItems} from '../../../arrays';
import {assertFormat, readBigEndian, readLatin1} from './binaryFile';
import {findBox, listChildren, readContent} from './boxes';

const HANDLER_TYPE_OFFSET = 8;
const ENTRY_COUNT_OFFSET = 4;
const SAMPLE_COUNT_OFFSET = 8;

/** Resolves with the box at the path `types` below `parent`. */
const getDescendant = async (file, parent, types) => {
  let box = parent;
  for (const type of types) {
    box = findBox(await listChildren(file, box), type);
    assertFormat(box, `track has no ${type} box`);
  }
  return box;
};

/** Returns the rows that follow the u32 row count at `countOffset`. */
const parseTable = (content, countOffset, rowBytes) => {
  const rowCount = readBigEndian(content, countOffset, 4);
  const rows = content.subarray(countOffset + 4);
  assertFormat(
    rowCount * rowBytes <= rows.length,
    `sample table is too short for ${rowCount} rows`,
  );
  return Array.from({length: rowCount}, (_, index) =>
    rows.subarray(index * rowBytes, (index + 1) * rowBytes),
  );
};

const parseIntegers = (content, countOffset, integerBytes) =>
  parseTable(content, countOffset, integerBytes).map(row =>
    readBigEndian(row, 0, integerBytes),
  );

const parseSampleSizes = content => {
  const hasConstantSize = readBigEndian(content, 4, 4) !== 0;
  return hasConstantSize ? [] : parseIntegers(content, SAMPLE_COUNT_OFFSET, 4);
};

/** Resolves with the track's kind, such as `vide`, `soun`, `meta` or `text`. */
export const readHandlerType = async (file, track) => {
  const {contentStart} = await getDescendant(file, track, ['mdia', 'hdlr']);
  return readLatin1(
    await file.read(contentStart + HANDLER_TYPE_OFFSET, 4),
    0,
    4,
  );
};

/**
 * Resolves with `{start, length}` for each chunk. `length` is null without a
 * table of sample sizes: for uncompressed audio, QuickTime states a size of 1.
 */
export const listChunks = async (file, track) => {
  const tables = await listChildren(
    file,
    await getDescendant(file, track, ['mdia', 'minf', 'stbl']),
  );
  const readTable = type => {
    const box = findBox(tables, type);
    return box ? readContent(file, box) : new Uint8Array();
  };
  const offsets = [
    ...parseIntegers(await readTable('stco'), ENTRY_COUNT_OFFSET, 4),
    ...parseIntegers(await readTable('co64'), ENTRY_COUNT_OFFSET, 8),
  ];
  const sampleSizes = parseSampleSizes(await readTable('stsz'));
  // Each row gives the sample count of the chunks from a chunk number on.
  const sampleCounts = new Map(
    parseTable(await readTable('stsc'), ENTRY_COUNT_OFFSET, 12).map(row => [
      readBigEndian(row, 0, 4),
      readBigEndian(row, 4, 4),
    ]),
  );
  const chunks = [];
  let sampleIndex = 0;
  let sampleCount = 0;
  for (const [index, start] of offsets.entries()) {
    sampleCount = sampleCounts.get(index + 1) ?? sampleCount;
    const sizes = sampleSizes.slice(sampleIndex, sampleIndex + sampleCount);
    chunks.push({start, length: sizes.length > 0 ? sumItems(sizes) : null});
    sampleIndex += sampleCount;
  }
  return chunks;
};
