// Queries on a list of history nodes in which parents precede their children.
import {MAX_PARENT_COUNT} from './operations';

/**
 * @typedef {object} HistoryNode An operation, with values that depend only on its ancestors.
 * @property {string} hash
 * @property {import('./operations').Operation} operation
 * @property {number} depth Length of the longest path to the create operation.
 * @property {number} authorRank The author's join rank.
 */

/** The order in which every member replays the history. */
export const compareNodes = (first, second) =>
  first.depth - second.depth || (first.hash < second.hash ? -1 : 1);

/** Returns a Set of `hashes` and the hashes of their ancestors. */
export const collectAncestors = (nodes, hashes) => {
  const ancestors = new Set(hashes);
  for (const {hash, operation} of [...nodes].reverse()) {
    if (ancestors.has(hash)) {
      operation.parents.forEach(parent => ancestors.add(parent));
    }
  }
  return ancestors;
};

/** Returns a Set of `rootHash` and the hashes of its descendants. */
export const collectDescendants = (nodes, rootHash) => {
  const descendants = new Set([rootHash]);
  for (const {hash, operation} of nodes) {
    if (operation.parents.some(parent => descendants.has(parent))) {
      descendants.add(hash);
    }
  }
  return descendants;
};

/** Returns the nodes that a history with `heads` contains. */
export const listNodesUpTo = (nodes, heads) => {
  const ancestors = collectAncestors(nodes, heads);
  return nodes.filter(({hash}) => ancestors.has(hash));
};

/** Returns the nodes that a history with `heads` may lack. */
export const listNodesAfter = (nodes, heads) => {
  const ancestors = collectAncestors(nodes, heads);
  return nodes.filter(({hash}) => !ancestors.has(hash));
};

export const containsAll = (nodes, hashes) => {
  const knownHashes = new Set(nodes.map(({hash}) => hash));
  return hashes.every(hash => knownHashes.has(hash));
};

/** Returns the hashes of the childless nodes; the deepest, if more than MAX_PARENT_COUNT. */
export const listHeads = nodes => {
  const parents = new Set(nodes.flatMap(({operation}) => operation.parents));
  return nodes
    .filter(({hash}) => !parents.has(hash))
    .sort(compareNodes)
    .slice(-MAX_PARENT_COUNT)
    .map(({hash}) => hash);
};
