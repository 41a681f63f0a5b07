import {CameraRoll} from '@react-native-camera-roll/camera-roll';
import {saveDocuments} from '@react-native-documents/picker';
import {errorCodes, viewDocument} from '@react-native-documents/viewer';
import {Platform} from 'react-native';
import Share from 'react-native-share';

import {AppError} from '../AppError';
import {ignoreCancellation} from './documentErrors';
import {toFileUri} from './fileUri';

/**
 * @typedef {object} FileExport Hands a file in the cache to other apps.
 * @property {(file: {path: string, mime: string}) => Promise<*>} open Rejects with `no_viewer`.
 * @property {(file: {path: string, mime: string}) => Promise<*>} share Also resolves when the user cancels.
 * @property {(file: {path: string, mime: string}) => Promise<'library'|'files'|null>} save
 *   Adds a photo or a video to the photo library, and otherwise prompts for a directory. Resolves with
 *   the destination, or null when the user cancels. Rejects with `photo_library_denied`.
 */

const LIBRARY_MIME = /^(image|video)\//;
/** Android 10. Earlier versions need access to all shared storage, which the app does not request. */
const MIN_LIBRARY_API_LEVEL = 29;

const canUseLibrary = mime =>
  LIBRARY_MIME.test(mime) &&
  (Platform.OS === 'ios' || Platform.Version >= MIN_LIBRARY_API_LEVEL);

/** Resolves with false if the library refuses the file, as it does an unsupported format. */
const saveToLibrary = async ({path, mime}) => {
  const type = mime.startsWith('video/') ? 'video' : 'photo';
  try {
    await CameraRoll.saveAsset(toFileUri(path), {type});
    return true;
  } catch (cause) {
    if (cause.code === 'E_PHOTO_LIBRARY_AUTH_DENIED') {
      throw new AppError('photo_library_denied', cause.message, {cause});
    }
    return false;
  }
};

/** Resolves with false if the user cancels. */
const saveToFiles = async ({path, mime}) => {
  const results = await saveDocuments({
    sourceUris: [toFileUri(path)],
    fileName: path.split('/').at(-1),
    mimeType: mime,
    copy: true,
  }).catch(ignoreCancellation);
  if (results?.[0].error) {
    throw new AppError('storage_failed', results[0].error);
  }
  return results !== null;
};

/** @returns {FileExport} */
export const createFileExport = () => ({
  open: ({path, mime}) =>
    viewDocument({uri: toFileUri(path), mimeType: mime}).catch(error => {
      throw error.code === errorCodes.UNABLE_TO_OPEN_FILE_TYPE
        ? new AppError('no_viewer', `no installed app opens ${mime}`)
        : error;
    }),

  share: ({path, mime}) =>
    Share.open({url: toFileUri(path), type: mime, failOnCancel: false}),

  save: async file => {
    if (canUseLibrary(file.mime) && (await saveToLibrary(file))) {
      return 'library';
    }
    return (await saveToFiles(file)) ? 'files' : null;
  },
});
