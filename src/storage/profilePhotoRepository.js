/**
 * @typedef {object} ProfilePhoto
 * @property {?string} jpeg In base64. Null once the photo is removed.
 * @property {number} [order] Of the payload that carried a contact's photo.
 */

const getRecordName = identityId => `profilePhoto/${identityId}`;

/** @returns {Promise<?ProfilePhoto>} */
export const readProfilePhoto = (transaction, identityId) =>
  transaction.get(getRecordName(identityId));

export const writeProfilePhoto = (transaction, identityId, photo) =>
  transaction.set(getRecordName(identityId), photo);
