import {assertSupported, readLatin1} from './binaryFile';
import {removeGifMetadata} from './gif';
import {removeHeifMetadata} from './heif';
import {removeJpegMetadata} from './jpeg';
import {removeMatroskaMetadata} from './matroska';
import {removePngMetadata} from './png';
import {TIFF_SIGNATURE} from './tiff';
import {removeTiffMetadata} from './tiffImage';
import {removeVideoMetadata} from './video';
import {removeWebpMetadata} from './webp';

const SIGNATURE_BYTES = 12;
/** The first match applies. */
const FORMATS = [
  {signature: /\xFF\xD8\xFF/, removeMetadata: removeJpegMetadata},
  {signature: /\x89PNG/, removeMetadata: removePngMetadata},
  {signature: /GIF8[79]a/, removeMetadata: removeGifMetadata},
  {signature: /RIFF.{4}WEBP/s, removeMetadata: removeWebpMetadata},
  {signature: TIFF_SIGNATURE, removeMetadata: removeTiffMetadata},
  {
    signature: /.{4}ftyp(hei|hev|mif|msf|avi)/s,
    removeMetadata: removeHeifMetadata,
  },
  {
    signature: /.{4}(ftyp|moov|mdat|wide|free)/s,
    removeMetadata: removeVideoMetadata,
  },
  {signature: /.\x45\xDF\xA3/s, removeMetadata: removeMatroskaMetadata},
];

/** Removes the location without decoding the pixels. The content decides the format, since an extension can be wrong. */
export const removeMetadata = async file => {
  const bytes = await file.read(0, SIGNATURE_BYTES);
  const header = readLatin1(bytes, 0, SIGNATURE_BYTES);
  const format = FORMATS.find(({signature}) => header.search(signature) === 0);
  assertSupported(format, 'file has no known photo or video signature');
  await format.removeMetadata(file);
};
