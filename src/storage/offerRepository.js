import {openCollection} from './collection';

/**
 * @typedef {object} Offer A sent file that some recipient does not have yet.
 * @property {string} id The blob id.
 * @property {import('../services/files/fileService').StoredFile} file
 * @property {string} conversationId
 * @property {string} payloadId Identifies the message's outbox entries.
 * @property {string[]} recipientIds Those who have not sent `fileReceived`.
 * @property {number} createdAt
 * @property {?number} uploadedAt
 */

export const openOfferRepository = store =>
  openCollection(store, 'attachmentOffers');
