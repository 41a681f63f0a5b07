import {assertFormat, assertSupported} from './binaryFile';
import {listJpegDisplayRanges} from './jpeg';
import {TIFF_HEADER_BYTES, openTiff} from './tiff';

const TAGS = {
  compression: 0x0103,
  subdirectories: 0x014a,
  jpegOffset: 0x0201,
  dngVersion: 0xc612,
};
/** The tags of the offsets and the lengths of strips, of tiles and of a JPEG thumbnail. */
const PIXEL_TAG_PAIRS = [
  [0x0111, 0x0117],
  [0x0144, 0x0145],
  [TAGS.jpegOffset, 0x0202],
];
const JPEG_COMPRESSIONS = [6, 7, 34892];

/** The first and last tag of each interval that displaying or developing the pixels needs. */
const DISPLAY_TAG_INTERVALS = [
  [0x00fe, 0x010a], // Dimensions and encoding.
  [0x010f, 0x011c], // Camera model, strips, orientation and resolution.
  [0x0122, 0x012d], // Response curves and fax options.
  [0x013d, 0x015b], // Prediction, palette, tiles and sample format.
  [0x0200, 0x0214], // JPEG and YCbCr.
  [0x828d, 0x828e], // Colour filter pattern.
  [0x8773, 0x8773], // Colour profile.
  // DNG, without DNGPrivateData (maker notes), the embedded original file,
  // ExtraCameraProfiles (which holds offsets) and JUMBF (signed metadata).
  [0xc612, 0xc633],
  [0xc635, 0xc68a],
  [0xc68d, 0xc6f4],
  [0xc6f6, 0xcd40],
  [0xcd43, 0xcd4b],
];

const isNeededForDisplay = ({tag}) =>
  DISPLAY_TAG_INTERVALS.some(([first, last]) => first <= tag && tag <= last);

const listDirectories = async tiff => {
  const directories = [];
  // Iteration also visits the offsets that are added meanwhile, each once.
  const offsets = new Set([tiff.firstOffset]);
  for (const offset of offsets) {
    const directory = await tiff.readDirectory(offset);
    const childOffsets = await tiff.readTag(directory, TAGS.subdirectories);
    [...childOffsets, directory.nextOffset]
      .filter(other => other !== 0)
      .forEach(other => offsets.add(other));
    directories.push(directory);
  }
  return directories;
};

const hasTag = (directories, tag) =>
  directories.some(({entries}) => entries.some(entry => entry.tag === tag));

/** Finds a camera maker's raw format under any file name. Developing it needs the tags that are removed. */
const hasProprietaryLayout = directories =>
  !hasTag(directories, TAGS.dngVersion) &&
  (hasTag(directories, TAGS.subdirectories) ||
    hasTag(directories, TAGS.jpegOffset));

const listPixelRanges = async (file, tiff, directory) => {
  const ranges = [];
  for (const [offsetsTag, lengthsTag] of PIXEL_TAG_PAIRS) {
    const offsets = await tiff.readTag(directory, offsetsTag);
    const lengths = await tiff.readTag(directory, lengthsTag);
    assertFormat(
      offsets.length === lengths.length,
      `tag ${offsetsTag} has ${offsets.length} offsets for ${lengths.length} lengths`,
    );
    offsets.forEach((start, index) =>
      ranges.push({start, end: start + lengths[index]}),
    );
  }
  const [compression] = await tiff.readTag(directory, TAGS.compression);
  // A preview is a whole JPEG, which can have EXIF data of its own.
  return ranges.length === 1 && JPEG_COMPRESSIONS.includes(compression)
    ? listJpegDisplayRanges(file, ranges[0])
    : ranges;
};

/** Keeps the pixels and the display tags of a TIFF or DNG file, and fills the rest with zeros. */
export const removeTiffMetadata = async file => {
  const tiff = await openTiff(file, 0);
  const directories = await listDirectories(tiff);
  assertSupported(!hasProprietaryLayout(directories), 'raw format is not DNG');
  const rangeLists = [[{start: 0, end: TIFF_HEADER_BYTES}]];
  for (const directory of directories) {
    const {offset, nextOffset} = directory;
    const entries = directory.entries.filter(isNeededForDisplay);
    const bytes = tiff.encodeDirectory({entries, nextOffset});
    await file.write(offset, bytes);
    rangeLists.push(
      [{start: offset, end: offset + bytes.length}],
      entries.flatMap(({valueRange}) => valueRange ?? []),
      await listPixelRanges(file, tiff, directory),
    );
  }
  await file.eraseAllExcept(rangeLists.flat());
};
