import {groupItems} from '../../arrays';
import {findInviterId} from './history';
import {getRemovedId} from './operations';
import {isAdmin, isMember} from './roster';

/**
 * Returns the system message events for the step from roster `previous` to
 * `next`. An event has no `authorId` when none of `newNodes` asked for it: a
 * succession, or the reversal of a voided operation.
 */
export const listRosterEvents = (previous, next, newNodes) => {
  const findAuthorId = isCause =>
    newNodes.findLast(({operation}) => isCause(operation))?.operation.authorId;

  const renames = (previous.title === next.title ? [] : [next.title]).map(
    title => ({
      type: 'groupRenamed',
      authorId: findAuthorId(({change}) => change.title === title),
      title,
    }),
  );
  const additions = [
    ...groupItems(
      next.memberIds.filter(id => !isMember(previous, id)),
      id => findInviterId(newNodes, id),
    ),
  ].map(([authorId, memberIds]) => ({
    type: 'membersAdded',
    authorId,
    memberIds,
  }));
  const removals = previous.memberIds
    .filter(id => !isMember(next, id))
    .map(memberId => ({
      type: 'memberRemoved',
      authorId: findAuthorId(operation => getRemovedId(operation) === memberId),
      memberId,
    }));
  const promotions = next.adminIds
    .filter(id => !isAdmin(previous, id))
    .map(memberId => ({
      type: 'memberPromoted',
      authorId: findAuthorId(
        ({change}) => change.type === 'promote' && change.memberId === memberId,
      ),
      memberId,
    }));
  const demotions = previous.adminIds
    .filter(id => isMember(next, id) && !isAdmin(next, id))
    .map(memberId => ({type: 'memberDemoted', memberId}));

  return [...renames, ...additions, ...removals, ...promotions, ...demotions];
};
