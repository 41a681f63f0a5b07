import {
  createBlob,
  deleteBlob,
  downloadBlob,
  uploadBlobPart,
} from '../../api/generated/sdk.gen';
import {
  ENCRYPTED_CHUNK_BYTES,
  deriveAccessKey,
  getEncryptedSize,
} from '../../crypto/fileCipher';
import {MINUTE_MS} from '../../durations';
import {copyBytes} from './copyBytes';

export const UPLOAD_PART_BYTES = 4 * 1024 * 1024;
const DOWNLOAD_RANGE_BYTES = 8 * ENCRYPTED_CHUNK_BYTES;
/** The timeout covers a whole request, so this allows a part on a 56 kbit/s connection. */
const TRANSFER_TIMEOUT_MS = 10 * MINUTE_MS;

/**
 * Moves a StoredFile's ciphertext to and from the server. Both directions resume
 * where an earlier call stopped, and take `{signal, onProgress(fraction)}`.
 */
export const createBlobService = ({platform, api, files}) => {
  const {fileSystem, fileTransfer, sodium} = platform;

  const uploadPart = ({id, path, sizeBytes}, offset, {signal, onProgress}) =>
    files.withTemporaryFile(async partPath => {
      const length = Math.min(UPLOAD_PART_BYTES, sizeBytes - offset);
      await copyBytes(
        fileSystem,
        {path, offset},
        {path: partPath, offset: 0},
        length,
      );
      return api.call(uploadBlobPart, {
        path: {id, index: offset / UPLOAD_PART_BYTES},
        body: await fileTransfer.createForm('part', partPath),
        // The generated serializer accepts only a Blob, which React Native cannot make from a file.
        bodySerializer: null,
        // Without it, axios labels the form as URL-encoded, which Android refuses.
        headers: {'Content-Type': 'multipart/form-data'},
        timeout: TRANSFER_TIMEOUT_MS,
        signal,
        onUploadProgress: ({loaded}) =>
          onProgress?.((offset + Math.min(loaded, length)) / sizeBytes),
      });
    });

  const downloadRange = (file, offset, length, signal) =>
    files.withTemporaryFile(async rangePath => {
      await api.call(downloadBlob, {
        path: {id: file.blobId},
        headers: {
          'Blob-Access-Key': deriveAccessKey(sodium, file.key),
          Range: `bytes=${offset}-${offset + length - 1}`,
        },
        adapter: fileTransfer.createDownloadAdapter(rangePath),
        // The only body that the adapter returns is an error's.
        responseType: 'json',
        timeout: TRANSFER_TIMEOUT_MS,
        signal,
      });
      await copyBytes(
        fileSystem,
        {path: rangePath, offset: 0},
        {path: files.getEncryptedPath(file), offset},
        length,
      );
    });

  const uploadContent = async (file, {path, sizeBytes}, options = {}) => {
    const id = file.blobId;
    let status = await api.call(createBlob, {
      path: {id},
      body: {sizeBytes, accessKey: deriveAccessKey(sodium, file.key)},
      signal: options.signal,
    });
    while (status.uploadedBytes < sizeBytes) {
      status = await uploadPart(
        {id, path, sizeBytes},
        status.uploadedBytes,
        options,
      );
    }
  };

  return {
    /** Also renews the lifetime of a blob that is already complete. */
    upload: (file, options) =>
      uploadContent(
        file,
        {
          path: files.getEncryptedPath(file),
          sizeBytes: getEncryptedSize(file.sizeBytes),
        },
        options,
      ),

    /** Uploads the file's decrypted copy at `path`. Only for the image of a public post. */
    uploadPlaintext: (file, path) =>
      uploadContent(file, {path, sizeBytes: file.sizeBytes}),

    /** Rejects with `not_found` unless the blob is complete and unexpired. `files.decrypt` verifies the result. */
    download: async (file, {signal, onProgress} = {}) => {
      const sizeBytes = getEncryptedSize(file.sizeBytes);
      let offset =
        (await files.countStoredChunks(file)) * ENCRYPTED_CHUNK_BYTES;
      while (offset < sizeBytes) {
        onProgress?.(offset / sizeBytes);
        const length = Math.min(DOWNLOAD_RANGE_BYTES, sizeBytes - offset);
        await downloadRange(file, offset, length, signal);
        offset += length;
      }
    },

    remove: file => api.call(deleteBlob, {path: {id: file.blobId}}),
  };
};
