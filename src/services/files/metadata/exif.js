import {concatBytes} from '../../../crypto/encoding';
import {readLatin1} from './binaryFile';
import {TIFF_SIGNATURE, openTiff} from './tiff';

const ORIENTATION_TAG = 0x0112;
const UPRIGHT = 1;
/** A container may put an offset and an identifier before the TIFF header. */
const SIGNATURE_SEARCH_BYTES = 16;

/** Resolves with EXIF data that holds only the orientation of the EXIF data at `start`. */
export const extractOrientationExif = async (file, start) => {
  const tiff = await openTiff(file, start);
  const {entries} = await tiff.readDirectory(tiff.firstOffset);
  const orientation =
    entries.find(({tag}) => tag === ORIENTATION_TAG)?.shortValue ?? UPRIGHT;
  return concatBytes(
    [0x4d, 0x4d, 0, 42, 0, 0, 0, 8], // Big-endian header.
    [0, 1], // Entry count.
    [0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0], // Tag, type, count, value.
    [0, 0, 0, 0], // No next directory.
  );
};

/** Overwrites the EXIF data in `range` with its orientation and zeros. */
export const reduceExif = async (file, range) => {
  const prefix = await file.read(range.start, SIGNATURE_SEARCH_BYTES);
  const index = readLatin1(prefix, 0, prefix.length).search(TIFF_SIGNATURE);
  if (index === -1) {
    await file.erase(range);
    return;
  }
  const start = range.start + index;
  const exif = await extractOrientationExif(file, start);
  await file.erase({start, end: range.end});
  await file.write(start, exif.subarray(0, range.end - start));
};
