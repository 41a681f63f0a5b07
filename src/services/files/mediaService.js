import {AppError} from '../../AppError';
import {toBase64} from '../../crypto/encoding';
import {MAX_ATTACHMENT_BYTES} from '../../limits';
import {replaceExtension} from '../../text/fileNames';
import {removeVideoMetadata} from './videoMetadata';

/**
 * @typedef {object} PreparedMedia A plaintext file in the cache that is ready to leave the phone.
 * @property {'image'|'video'|'file'|'voice'} kind
 * @property {string} path
 * @property {string} name
 * @property {string} mime
 * @property {number} sizeBytes
 * @property {number} [width] With `height`, the upright size of an image or of a video's poster.
 * @property {number} [height]
 * @property {string} [thumbnail] A small JPEG, in base64.
 * @property {number} [durationSeconds]
 * @property {number[]} [waveform]
 */

export const MAX_THUMBNAIL_BYTES = 24 * 1024;

const PHOTO_MIME = /^image\/(jpe?g|png|webp|hei[cf]|avif|x-adobe-dng)$/;
const VIDEO_MIME = /^video\/(mp4|quicktime|3gpp2?|x-m4v)$/;

const PHOTO_OPTIONS = {maxSide: 2560, quality: 85};
// A photo's thumbnail is shown blurred until the download ends. A video's is its poster.
const PHOTO_THUMBNAIL_SIDE = 48;
const VIDEO_THUMBNAIL_SIDE = 360;
const THUMBNAIL_QUALITY = 45;

/** Turns what a picker returned into PreparedMedia, with no location metadata. */
export const createMediaService = ({platform}) => {
  const {fileSystem, mediaProcessor, sodium} = platform;

  const throwUnreadable = cause => {
    throw new AppError('media_unreadable', 'cannot decode the picked file', {
      cause,
    });
  };

  const getSizeWithinLimit = async path => {
    const sizeBytes = await fileSystem.getSize(path);
    if (sizeBytes > MAX_ATTACHMENT_BYTES) {
      throw new AppError(
        'file_too_large',
        `file has ${sizeBytes} bytes; the limit is ${MAX_ATTACHMENT_BYTES}`,
      );
    }
    return sizeBytes;
  };

  const createThumbnail = async (imagePath, maxSide) => {
    const {path} = await mediaProcessor.resizeImage(imagePath, {
      maxSide,
      quality: THUMBNAIL_QUALITY,
      format: 'jpeg',
    });
    const bytes = await fileSystem.read(path, 0, MAX_THUMBNAIL_BYTES + 1);
    await fileSystem.remove(path);
    return bytes.length <= MAX_THUMBNAIL_BYTES
      ? toBase64(sodium, bytes)
      : undefined;
  };

  /** A PNG stays one by default, which keeps a screenshot sharp and transparency intact. */
  const prepareImage = async (picked, options) => {
    const format =
      options?.format ?? (picked.mime === 'image/png' ? 'png' : 'jpeg');
    const image = await mediaProcessor
      .resizeImage(picked.path, {...PHOTO_OPTIONS, ...options, format})
      .catch(throwUnreadable)
      .finally(() => fileSystem.remove(picked.path));
    return {
      ...image,
      kind: 'image',
      name: replaceExtension(picked.name, format === 'png' ? '.png' : '.jpg'),
      mime: `image/${format}`,
      sizeBytes: await fileSystem.getSize(image.path),
      thumbnail: await createThumbnail(image.path, PHOTO_THUMBNAIL_SIDE),
    };
  };

  const prepareFile = async picked => ({
    ...picked,
    kind: 'file',
    sizeBytes: await getSizeWithinLimit(picked.path),
  });

  const prepareVideo = async picked => {
    const file = await prepareFile(picked);
    const {durationSeconds} = await removeVideoMetadata(fileSystem, file.path);
    const {path, width, height} = await mediaProcessor
      .extractVideoFrame(file.path)
      .catch(throwUnreadable);
    const thumbnail = await createThumbnail(path, VIDEO_THUMBNAIL_SIDE);
    await fileSystem.remove(path);
    return {...file, kind: 'video', width, height, thumbnail, durationSeconds};
  };

  return {
    /** Consumes a PickedFile. `options` overrides `maxSide`, `quality` and `format`. */
    prepareImage,

    /**
     * Consumes a PickedFile of any type. A photo or video is treated as one whichever
     * picker it came from. Rejects with `file_too_large` or `media_unreadable`.
     */
    prepare: async picked => {
      if (PHOTO_MIME.test(picked.mime)) {
        return prepareImage(picked);
      }
      try {
        return VIDEO_MIME.test(picked.mime)
          ? await prepareVideo(picked)
          : await prepareFile(picked);
      } catch (error) {
        await fileSystem.remove(picked.path);
        throw error;
      }
    },

    discard: media => fileSystem.remove(media.path),
  };
};
