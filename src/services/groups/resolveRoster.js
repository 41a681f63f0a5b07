import {groupItems} from '../../arrays';
import {collectAncestors, collectDescendants, compareNodes} from './graph';
import {getRemovedId} from './operations';
import {EMPTY_ROSTER, applyNode, isAllowed} from './roster';

const isLeave = node => node.operation.change.type === 'leave';

/** Skips an operation whose author lost the right to it through a concurrent one. */
const replayNodes = (nodes, voidedNodes) =>
  nodes.reduce(
    (roster, node) =>
      !voidedNodes.has(node) && isAllowed(roster, node.operation)
        ? applyNode(roster, node)
        : roster,
    EMPTY_ROSTER,
  );

/** Returns those of the removed member's nodes that are concurrent with `removal`. */
const listConflicts = (nodes, removal, removedMemberNodes = []) => {
  // A second, backdated leave must not cancel the first.
  const candidates = removedMemberNodes.filter(
    node => !(isLeave(removal) && isLeave(node)),
  );
  if (candidates.length === 0) {
    return [];
  }
  const ancestors = collectAncestors(nodes, [removal.hash]);
  const descendants = collectDescendants(nodes, removal.hash);
  return candidates.filter(
    ({hash}) => !ancestors.has(hash) && !descendants.has(hash),
  );
};

const isEffective = (nodes, removal, voidedNodes) =>
  isLeave(removal) ||
  isAllowed(
    replayNodes(nodes.slice(0, nodes.indexOf(removal)), voidedNodes),
    removal.operation,
  );

/**
 * Returns the roster of a set of history nodes, whatever their order. A removal
 * voids the removed member's concurrent operations. Removals by older members
 * are settled first, so the older of two who remove each other stays.
 */
export const resolveRoster = unsortedNodes => {
  const nodes = [...unsortedNodes].sort(compareNodes);
  const nodesByAuthorId = groupItems(nodes, node => node.operation.authorId);
  const removals = nodes
    .filter(({operation}) => getRemovedId(operation))
    .sort(
      (first, second) =>
        first.authorRank - second.authorRank || compareNodes(first, second),
    );

  let voidedNodes = new Set();
  for (const removal of removals) {
    const conflicts = listConflicts(
      nodes,
      removal,
      nodesByAuthorId.get(getRemovedId(removal.operation)),
    );
    if (conflicts.length > 0 && !voidedNodes.has(removal)) {
      const withConflicts = new Set([...voidedNodes, ...conflicts]);
      if (isEffective(nodes, removal, withConflicts)) {
        voidedNodes = withConflicts;
      }
    }
  }
  return replayNodes(nodes, voidedNodes);
};
