import {AppError} from '../../AppError';
import {toBase64} from '../../crypto/encoding';
import {MAX_ATTACHMENT_BYTES} from '../../limits';
import {replaceExtension} from '../../text/fileNames';
import {
  isPhotoOrVideo,
  isPlayableVideo,
  isProprietaryRaw,
  isStillPhoto,
} from './mediaTypes';
import {assertSupported, openBinaryFile} from './metadata/binaryFile';
import {removeMetadata} from './metadata/removeMetadata';
import {readDurationSeconds, removeVideoMetadata} from './metadata/video';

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

const PHOTO_OPTIONS = {maxSide: 2560, quality: 85};
// A photo's thumbnail is shown blurred until the download ends. A video's is its poster.
const PHOTO_THUMBNAIL_SIDE = 48;
const VIDEO_THUMBNAIL_SIDE = 360;
const THUMBNAIL_QUALITY = 45;

/**
 * Turns what a picker returned into PreparedMedia, with no location metadata.
 * Preparation rejects with `file_too_large`, `media_unreadable` or `media_unsupported`.
 */
export const createMediaService = ({platform}) => {
  const {fileSystem, mediaProcessor, sodium} = platform;

  const throwUnreadable = cause => {
    throw new AppError('media_unreadable', 'cannot decode the picked file', {
      cause,
    });
  };

  const openWithinLimit = async path => {
    const file = await openBinaryFile(fileSystem, path);
    if (file.sizeBytes > MAX_ATTACHMENT_BYTES) {
      throw new AppError(
        'file_too_large',
        `file has ${file.sizeBytes} bytes; the limit is ${MAX_ATTACHMENT_BYTES}`,
      );
    }
    return file;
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

  const prepareOriginal = async picked => {
    const {path} = picked;
    const file = await openWithinLimit(path);
    assertSupported(!isProprietaryRaw(picked), 'raw format is not DNG');
    if (isPhotoOrVideo(picked) && file.sizeBytes > 0) {
      await removeMetadata(file);
    }
    return {...picked, kind: 'file', sizeBytes: await fileSystem.getSize(path)};
  };

  const prepareVideo = async picked => {
    const file = await openWithinLimit(picked.path);
    await removeVideoMetadata(file);
    const durationSeconds = await readDurationSeconds(file);
    const {path, width, height} = await mediaProcessor
      .extractVideoFrame(picked.path)
      .catch(throwUnreadable);
    const thumbnail = await createThumbnail(path, VIDEO_THUMBNAIL_SIDE);
    await fileSystem.remove(path);
    return {
      ...picked,
      kind: 'video',
      sizeBytes: file.sizeBytes,
      width,
      height,
      thumbnail,
      durationSeconds,
    };
  };

  const prepareOrRemove = (prepare, picked) =>
    prepare(picked).catch(async error => {
      await fileSystem.remove(picked.path);
      throw error;
    });

  return {
    /** Consumes a PickedFile. `options` overrides `maxSide`, `quality` and `format`. */
    prepareImage,

    /** Consumes a PickedFile, which stays a file: a photo or a video loses only its metadata. */
    prepareOriginal: picked => prepareOrRemove(prepareOriginal, picked),

    /** Consumes a PickedFile, to be shown in the chat if it is a photo or a video. */
    prepare: picked =>
      isStillPhoto(picked)
        ? prepareImage(picked)
        : prepareOrRemove(
            isPlayableVideo(picked) ? prepareVideo : prepareOriginal,
            picked,
          ),

    discard: media => fileSystem.remove(media.path),
  };
};
