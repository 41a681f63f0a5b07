import {downloadFile, stopDownload} from '@dr.pogodin/react-native-fs';
import axios from 'axios';

import {toFileUri} from './fileUri';

/**
 * @typedef {object} FileTransfer Lets axios move a file without its bytes passing through JavaScript.
 * @property {(fieldName: string, path: string) => Promise<FormData>} createForm
 * @property {(path: string) => Function} createDownloadAdapter An axios adapter
 *   that writes the body of a successful response to `path`.
 */

const downloadToFile = (config, toFile) => {
  const {jobId, promise} = downloadFile({
    fromUrl: config.url,
    headers: config.headers.toJSON(),
    toFile,
    cacheable: false,
  });
  // On iOS the promise of a stopped download may never settle.
  return new Promise((resolve, reject) => {
    const abortDownload = () => {
      stopDownload(jobId);
      reject(new axios.CanceledError());
    };
    config.signal?.addEventListener('abort', abortDownload);
    promise
      .then(resolve, ({message}) =>
        reject(new axios.AxiosError(message, 'ERR_NETWORK')),
      )
      .finally(() =>
        config.signal?.removeEventListener('abort', abortDownload),
      );
  });
};

/** @returns {FileTransfer} */
export const createFileTransfer = () => ({
  createForm: async (fieldName, path) => {
    const form = new FormData();
    form.append(fieldName, {
      uri: toFileUri(path),
      name: fieldName,
      type: 'application/octet-stream',
    });
    return form;
  },

  createDownloadAdapter: path => async config => {
    const {statusCode, body} = await downloadToFile(config, path);
    const response = {
      status: statusCode,
      data: body ?? '',
      headers: {},
      config,
    };
    if (!config.validateStatus(statusCode)) {
      throw new axios.AxiosError(
        `download failed with status ${statusCode}`,
        'ERR_BAD_RESPONSE',
        config,
        null,
        response,
      );
    }
    return response;
  },
});
