import {openCollection} from './collection';

/**
 * @typedef {object} HeldPayload A group payload that cannot be handled yet.
 * @property {string} id `senderId/payloadId`.
 * @property {string} groupId
 * @property {string} senderId
 * @property {string} pinSignature Identifies the sender's pin at arrival.
 * @property {object} payload
 * @property {number} weight The bytes that it counts towards the limit.
 * @property {number} expiresAt
 */

export const openHeldPayloadRepository = store =>
  openCollection(store, 'heldGroupPayloads');
