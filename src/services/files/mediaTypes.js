// Classifies a PickedFile. The extension counts too, because a document provider may report no type.

const MEDIA_MIME = /^(image|video)\//;
const MEDIA_EXTENSION =
  /\.(jpe?g|png|gif|webp|hei[cf]|avif|jxl|jp2|dng|tiff?|mp4|mov|3gp|m4v|webm|mkv|avi|wmv|m2?ts)$/i;
/** No camera writes these formats. */
const DRAWING_MIME = /^image\/.*(svg|bmp|icon|photoshop|xcf|djvu|dwg|dxf)/;
const PROPRIETARY_RAW_EXTENSION =
  /\.(3fr|arw|cr[23w]|iiq|nef|nrw|orf|pef|raf|rw[2l]|sr[2fw]|x3f)$/i;
const MP4_MIME = /^video\/(mp4|quicktime|3gpp2?|x-m4v)$/;

/** A raw photo that cannot be developed without its maker notes, which can hold a location. */
export const isProprietaryRaw = ({name}) =>
  PROPRIETARY_RAW_EXTENSION.test(name);

export const isPhotoOrVideo = ({name, mime}) =>
  (MEDIA_MIME.test(mime) && !DRAWING_MIME.test(mime)) ||
  MEDIA_EXTENSION.test(name);

/** Excludes a GIF, which would lose its animation if it were encoded again. */
export const isStillPhoto = ({mime}) =>
  mime.startsWith('image/') && mime !== 'image/gif' && !DRAWING_MIME.test(mime);

/** Both Android and iOS play these. */
export const isPlayableVideo = ({mime}) => MP4_MIME.test(mime);
