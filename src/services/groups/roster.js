// Who may change a roster, and the effect of each change.
import {MAX_GROUP_MEMBERS} from '../../limits';
import {getRemovedId} from './operations';

/**
 * @typedef {object} Roster
 * @property {?string} title
 * @property {string[]} memberIds Oldest member first.
 * @property {string[]} adminIds
 * @property {Object<string, number>} joinRanks For present and former members.
 *   Lower is older, also between concurrent branches of the history.
 */

/** @type {Roster} */
export const EMPTY_ROSTER = {
  title: null,
  memberIds: [],
  adminIds: [],
  joinRanks: {},
};

export const isMember = (roster, id) => roster.memberIds.includes(id);

export const isAdmin = (roster, id) => roster.adminIds.includes(id);

export const isFormerMember = (roster, id) =>
  id in roster.joinRanks && !isMember(roster, id);

/** An admin can remove any other member but an admin who joined earlier. */
export const canRemove = (roster, authorId, memberId) =>
  isAdmin(roster, authorId) &&
  isMember(roster, memberId) &&
  (!isAdmin(roster, memberId) ||
    roster.memberIds.indexOf(authorId) < roster.memberIds.indexOf(memberId));

export const canPromote = (roster, authorId, memberId) =>
  isAdmin(roster, authorId) &&
  isMember(roster, memberId) &&
  !isAdmin(roster, memberId);

/** An admin can forward, without a verifiable signature, the operations of an author who has no more rights. */
export const canVouchFor = (roster, senderId, authorId) =>
  isAdmin(roster, senderId) &&
  (canRemove(roster, senderId, authorId) ||
    (roster.joinRanks[authorId] ?? Infinity) >= roster.joinRanks[senderId]);

export const isAllowed = (roster, {authorId, change}) => {
  switch (change.type) {
    case 'create':
      return roster.title === null;
    case 'leave':
      return isMember(roster, authorId);
    case 'remove':
      return canRemove(roster, authorId, change.memberId);
    case 'promote':
      return canPromote(roster, authorId, change.memberId);
    default:
      return isAdmin(roster, authorId);
  }
};

/** Concurrent additions can exceed MAX_GROUP_MEMBERS; those past it are skipped. */
const addMembers = (roster, ids, depth) => {
  const newIds = [...new Set(ids)]
    .filter(id => !isMember(roster, id))
    .slice(0, MAX_GROUP_MEMBERS - roster.memberIds.length);
  const newRanks = newIds.map((id, index) => [
    id,
    depth * MAX_GROUP_MEMBERS + index,
  ]);
  return {
    ...roster,
    memberIds: [...roster.memberIds, ...newIds],
    joinRanks: {...roster.joinRanks, ...Object.fromEntries(newRanks)},
  };
};

const removeMember = (roster, removedId) => {
  const memberIds = roster.memberIds.filter(id => id !== removedId);
  const adminIds = roster.adminIds.filter(id => id !== removedId);
  return {
    ...roster,
    memberIds,
    adminIds: adminIds.length > 0 ? adminIds : memberIds.slice(0, 1),
  };
};

/** Returns the roster after a history node whose operation `isAllowed`. */
export const applyNode = (roster, {operation, depth}) => {
  const {authorId, change} = operation;
  switch (change.type) {
    case 'create':
      return addMembers(
        {...roster, title: change.title, adminIds: [authorId]},
        [authorId, ...change.memberIds],
        depth,
      );
    case 'rename':
      return {...roster, title: change.title};
    case 'add':
      return addMembers(roster, change.memberIds, depth);
    case 'promote':
      return {...roster, adminIds: [...roster.adminIds, change.memberId]};
    default:
      return removeMember(roster, getRemovedId(operation));
  }
};
