import {saveDocuments} from '@react-native-documents/picker';
import {errorCodes, viewDocument} from '@react-native-documents/viewer';
import Share from 'react-native-share';

import {AppError} from '../AppError';
import {ignoreCancellation} from './documentErrors';
import {toFileUri} from './fileUri';

/**
 * @typedef {object} FileExport Hands a file in the cache to other apps.
 * @property {(file: {path: string, mime: string}) => Promise<*>} open Rejects with `no_viewer`.
 * @property {(file: {path: string, mime: string}) => Promise<*>} share Also resolves when the user cancels.
 * @property {(file: {path: string, mime: string}) => Promise<boolean>} save False when the user cancels.
 */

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

  save: async ({path, mime}) => {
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
  },
});
