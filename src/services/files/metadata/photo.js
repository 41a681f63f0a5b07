import {readLatin1} from './binaryFile';
import {removeHeifMetadata} from './heif';
import {removeJpegMetadata} from './jpeg';
import {removePngMetadata} from './png';
import {TIFF_SIGNATURE, removeTiffMetadata} from './tiff';
import {removeWebpMetadata} from './webp';

const SIGNATURE_BYTES = 12;
const FORMATS = [
  {signature: /\xFF\xD8\xFF/, removeMetadata: removeJpegMetadata},
  {signature: /\x89PNG/, removeMetadata: removePngMetadata},
  {signature: /RIFF.{4}WEBP/s, removeMetadata: removeWebpMetadata},
  {
    signature: /.{4}ftyp(hei|hev|mif|msf|avi)/s,
    removeMetadata: removeHeifMetadata,
  },
  {signature: TIFF_SIGNATURE, removeMetadata: removeTiffMetadata},
];

/**
 * Removes the location without decoding the pixels. The content decides the
 * format, since an extension can be wrong. A file of another format is unchanged.
 */
export const removePhotoMetadata = async file => {
  const bytes = await file.read(0, SIGNATURE_BYTES);
  const header = readLatin1(bytes, 0, SIGNATURE_BYTES);
  const format = FORMATS.find(({signature}) => header.search(signature) === 0);
  await format?.removeMetadata(file);
};
