/**
 * @typedef {object} Delivery One recipient's copy of an outgoing message. Kept
 *   outside the message, because a group has up to 255 of them.
 * @property {'sending'|'sent'|'delivered'|'read'|'failed'} status
 * @property {'lan'|'direct'|'relay'} [route]
 * @property {string} [failureReason]
 * @property {number} [sentAt]
 * @property {number} [deliveredAt]
 * @property {number} [readAt]
 */

const getRecordName = messageId => `deliveries/${messageId}`;

/** @returns {Promise<?Object<string, Delivery>>} Deliveries by recipient id. */
export const readDeliveries = (transaction, messageId) =>
  transaction.get(getRecordName(messageId));

export const writeDeliveries = (transaction, messageId, deliveries) =>
  transaction.set(getRecordName(messageId), deliveries);

export const removeDeliveries = (transaction, messageId) =>
  transaction.remove(getRecordName(messageId));
