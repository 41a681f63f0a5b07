import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';

import {AppError} from '../AppError';
import {toSafeFileName} from '../text/fileNames';
import {ignoreCancellation} from './documentErrors';
import {toFilePath} from './fileUri';

/**
 * @typedef {object} PickedFile A temporary copy, which the caller may change and remove.
 * @property {string} path
 * @property {string} name
 * @property {string} mime
 *
 * @typedef {object} MediaPicker Each method resolves with [] when the user cancels.
 * @property {(options: {mediaType: 'photo'|'mixed', maxCount: number}) => Promise<PickedFile[]>} pickFromLibrary
 * @property {(options: {mediaType: 'photo'|'video'}) => Promise<PickedFile[]>} captureWithCamera
 *   Needs the camera permission.
 * @property {(options: {maxBytes: number}) => Promise<PickedFile[]>} pickDocuments
 *   Rejects with `file_too_large` before copying anything.
 */

const DEFAULT_MIME = 'application/octet-stream';

const toPickedFiles = ({assets = [], errorCode, errorMessage}) => {
  if (errorCode) {
    throw new AppError(
      errorCode === 'camera_unavailable' ? errorCode : 'media_unreadable',
      `image picker failed: ${errorMessage ?? errorCode}`,
    );
  }
  return assets.map(({uri, fileName, type}) => ({
    path: toFilePath(uri),
    name: fileName ?? '',
    mime: type ?? DEFAULT_MIME,
  }));
};

const copyDocument = async ({uri, name, type}) => {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: toSafeFileName(name ?? '')}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new AppError('media_unreadable', copy.copyError);
  }
  return {
    path: toFilePath(copy.localUri),
    name: name ?? '',
    mime: type ?? DEFAULT_MIME,
  };
};

/** @returns {MediaPicker} */
export const createMediaPicker = () => ({
  pickFromLibrary: async ({mediaType, maxCount}) =>
    toPickedFiles(
      await launchImageLibrary({
        mediaType,
        selectionLimit: maxCount,
        // H.264 in place of HEVC, which many Android phones cannot play.
        assetRepresentationMode: 'compatible',
      }),
    ),

  captureWithCamera: async ({mediaType}) =>
    toPickedFiles(await launchCamera({mediaType, saveToPhotos: false})),

  pickDocuments: async ({maxBytes}) => {
    const documents =
      (await pick({allowMultiSelection: true}).catch(ignoreCancellation)) ?? [];
    if (documents.some(({size}) => size > maxBytes)) {
      throw new AppError(
        'file_too_large',
        `a document exceeds ${maxBytes} bytes`,
      );
    }
    return Promise.all(documents.map(copyDocument));
  },
});
