import {listHeads, listNodesUpTo} from './graph';
import {deriveGroupId, hashOperation} from './operations';
import {resolveRoster} from './resolveRoster';
import {EMPTY_ROSTER, applyNode, isAllowed} from './roster';

/**
 * @typedef {object} History A group's accepted operations, and their result.
 * @property {string} groupId
 * @property {import('./graph').HistoryNode[]} nodes In order of acceptance.
 * @property {string[]} heads
 * @property {import('./roster').Roster} roster
 */

/** @returns {History} */
export const createEmptyHistory = groupId => ({
  groupId,
  nodes: [],
  heads: [],
  roster: EMPTY_ROSTER,
});

/**
 * Returns `history` with each of `operations` that is new, has known parents,
 * passes `isAuthentic` and is allowed in the roster of its ancestors.
 */
export const extendHistory = (
  sodium,
  history,
  operations,
  isAuthentic = () => true,
) => {
  const {groupId} = history;
  const nodes = [...history.nodes];
  const depths = new Map(nodes.map(({hash, depth}) => [hash, depth]));
  // Only a fork or a merge misses this cache and replays the history.
  const rostersByHeads = new Map([[history.heads.join(), history.roster]]);
  const getRosterAt = heads =>
    rostersByHeads.get(heads.join()) ??
    resolveRoster(listNodesUpTo(nodes, heads));

  for (const operation of operations) {
    const {authorId, parents} = operation;
    const hash = hashOperation(sodium, operation);
    const isConnected =
      parents.length > 0
        ? parents.every(parent => depths.has(parent))
        : deriveGroupId(hash) === groupId;
    if (depths.has(hash) || !isConnected || !isAuthentic(operation)) {
      continue;
    }
    const roster = getRosterAt(parents);
    if (isAllowed(roster, operation)) {
      const node = {
        hash,
        operation,
        depth: Math.max(0, ...parents.map(parent => depths.get(parent) + 1)),
        authorRank: roster.joinRanks[authorId] ?? 0,
      };
      nodes.push(node);
      depths.set(hash, node.depth);
      rostersByHeads.set(hash, applyNode(roster, node));
    }
  }
  const heads = listHeads(nodes);
  return {groupId, nodes, heads, roster: getRosterAt(heads)};
};

/** Returns the author of the newest operation that adds `memberId`, if `nodes` have one. */
export const findInviterId = (nodes, memberId) =>
  nodes.findLast(({operation}) =>
    operation.change.memberIds?.includes(memberId),
  )?.operation.authorId;
