import {splitIntoBatches} from '../arrays';
import {openCollection} from './collection';

/**
 * @typedef {object} Group Stays in memory, and outlives a deleted conversation.
 * @property {string} id
 * @property {object} roster
 * @property {string[]} heads
 * @property {string} rosterHash
 * @property {number} nodeCount
 * @property {boolean} isRequest True until the user accepts a non-contact's invitation.
 * @property {string} inviterId
 * @property {string} [removedById] Who ended this account's membership.
 * @property {Object<string, string[]>} finalHeads For each former member that this
 *   phone notified, the heads up to which it may read the history.
 */

/** A page of the largest operations stays under 1 MiB. */
const NODES_PER_PAGE = 32;

const getPageName = (groupId, pageIndex) =>
  `groupHistory/${groupId}/${pageIndex}`;

export const openGroupRepository = async store => {
  const groups = await openCollection(store, 'groups');
  const getNodeCount = (transaction, id) =>
    groups.get(id, transaction)?.nodeCount ?? 0;

  return {
    ...groups,

    readNodes: async (transaction, id) => {
      const pageNames = Array.from(
        {length: Math.ceil(getNodeCount(transaction, id) / NODES_PER_PAGE)},
        (_, pageIndex) => getPageName(id, pageIndex),
      );
      return (await transaction.getMany(pageNames)).flat();
    },

    /** Merges `fields` into the group and returns it. `nodes` must start with the stored ones. */
    save: (transaction, {nodes, ...fields}) => {
      const firstChangedIndex = Math.floor(
        getNodeCount(transaction, fields.id) / NODES_PER_PAGE,
      );
      splitIntoBatches(nodes, NODES_PER_PAGE).forEach((page, pageIndex) => {
        if (pageIndex >= firstChangedIndex) {
          transaction.set(getPageName(fields.id, pageIndex), page);
        }
      });
      return groups.put(transaction, {
        finalHeads: {},
        ...groups.get(fields.id, transaction),
        ...fields,
        nodeCount: nodes.length,
      });
    },
  };
};
