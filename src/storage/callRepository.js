import {openCollection} from './collection';

/**
 * @typedef {object} CallRecord
 * @property {string} id
 * @property {string} conversationId The contact's id.
 * @property {'in'|'out'} direction
 * @property {'voice'|'video'} media
 * @property {import('../services/calls/callState').Call['state']} state
 * @property {boolean} isAnswered
 * @property {?('lan'|'direct'|'relay')} route
 * @property {number} startedAt
 * @property {number} durationSec
 * @property {boolean} isUnseen True for a missed call until the user has seen it.
 */

/** The history is held in memory. Older calls keep their entries in the conversation. */
const MAX_CALL_RECORD_COUNT = 200;

export const openCallRepository = async store => {
  const records = await openCollection(store, 'calls');
  return {
    ...records,
    save: (transaction, record) => {
      records.put(transaction, record);
      records
        .list(transaction)
        .slice(0, -MAX_CALL_RECORD_COUNT)
        .forEach(({id}) => records.remove(transaction, id));
    },
  };
};
