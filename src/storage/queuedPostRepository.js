import {openCollection} from './collection';

/** Unpublished Posts, whose `images` are StoredFiles. A private one also has `key` and `recipientIds`. */
export const openQueuedPostRepository = store =>
  openCollection(store, 'queuedPosts');
