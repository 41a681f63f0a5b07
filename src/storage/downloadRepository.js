import {openCollection} from './collection';

/**
 * @typedef {object} Download A received attachment whose file is incomplete.
 * @property {string} id The attachment's id.
 * @property {import('../services/files/fileService').StoredFile} file
 * @property {{id, conversationId, senderId, arrivedAt, attachment}} message
 * @property {boolean} isPaused
 * @property {boolean} isUploadPending While true, a missing blob has not expired: the sender may still upload it.
 * @property {boolean} isOffered False once the sender has declined a chunk request.
 */

export const openDownloadRepository = store =>
  openCollection(store, 'attachmentDownloads');
