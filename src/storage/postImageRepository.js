import {openCollection} from './collection';

/**
 * @typedef {object} CachedPostImage
 * @property {string} id `postId/blobId`.
 * @property {string} postId
 * @property {import('../services/files/fileService').StoredFile} file
 */

export const openPostImageRepository = store =>
  openCollection(store, 'postImages');
