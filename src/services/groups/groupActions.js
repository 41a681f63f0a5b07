import {AppError} from '../../AppError';
import {generateId} from '../../crypto/encoding';
import {MAX_GROUP_MEMBERS, MAX_GROUP_NAME_LENGTH} from '../../limits';
import {isActiveContact} from '../../storage/contactRepository';
import {createEmptyHistory, extendHistory} from './history';
import {
  countJsonBytes,
  deriveGroupId,
  groupNameSchema,
  hashOperation,
  signOperation,
} from './operations';
import {isAllowed, isMember} from './roster';

/** Past it a group can only shrink, so a joining member can always hold the whole history. */
const MAX_HISTORY_BYTES = 2 * 1024 * 1024;

const parseTitle = typedTitle => {
  const {data: title} = groupNameSchema.safeParse(typedTitle);
  if (!title) {
    throw new AppError(
      'group_name_invalid',
      `title must have 1 to ${MAX_GROUP_NAME_LENGTH} graphemes`,
    );
  }
  return title;
};

const assertCanApply = ({nodes, roster}, operation) => {
  const {type} = operation.change;
  if (!isAllowed(roster, operation)) {
    throw new AppError(
      'group_change_not_allowed',
      `roster does not allow this ${type} operation`,
    );
  }
  if (
    ['add', 'rename'].includes(type) &&
    countJsonBytes(nodes.map(node => node.operation)) > MAX_HISTORY_BYTES
  ) {
    throw new AppError(
      'group_history_full',
      `history exceeds ${MAX_HISTORY_BYTES} bytes`,
    );
  }
};

/** The user's own changes. Each works offline, and is sent when a route exists. */
export const createGroupActions = ({
  platform: {sodium},
  storage,
  localDevice,
  selfId,
  conversations,
  state,
  exchange,
}) => {
  /** Returns those of `contactIds` that are not in `roster` yet. */
  const selectNewMemberIds = (roster, contactIds) => {
    const newIds = [...new Set(contactIds)].filter(id => !isMember(roster, id));
    const memberCount = roster.memberIds.length + newIds.length;
    if (memberCount > MAX_GROUP_MEMBERS) {
      throw new AppError(
        'group_full',
        `group would have ${memberCount} members; the limit is ${MAX_GROUP_MEMBERS}`,
      );
    }
    if (!newIds.every(id => isActiveContact(storage.contacts.get(id)))) {
      throw new AppError(
        'contact_not_accepted',
        'contactIds must all be active contacts',
      );
    }
    return newIds;
  };

  const sendChange = (transaction, previous, next, change) => {
    const recipientIds = next.roster.memberIds.filter(id => id !== selfId);
    const existingIds = recipientIds.filter(id =>
      isMember(previous.roster, id),
    );
    const invitedIds = recipientIds.filter(
      id => !isMember(previous.roster, id),
    );
    exchange.sendOperations(transaction, next, existingIds, previous.heads);
    exchange.sendOperations(transaction, next, invitedIds);
    if (change.type === 'remove') {
      exchange.sendRemovalNotice(transaction, previous, next, [
        change.memberId,
      ]);
    }
  };

  /** `getChange(roster)` returns the change, or false when the roster already has its result. */
  const changeRoster = (groupId, getChange) =>
    storage.transact(async transaction => {
      const previous = await state.readHistory(transaction, groupId);
      const change = getChange(previous.roster);
      if (!change) {
        return;
      }
      const operation = signOperation(sodium, localDevice, {
        parents: previous.heads,
        change,
      });
      assertCanApply(previous, operation);
      const next = extendHistory(sodium, previous, [operation]);
      await state.commitChange(transaction, previous, next);
      sendChange(transaction, previous, next, change);
    });

  const leaveGroup = groupId =>
    changeRoster(
      groupId,
      roster => isMember(roster, selfId) && {type: 'leave'},
    );

  return {
    /** Resolves with the group's id, which is also its conversation's. */
    create: (typedTitle, contactIds) =>
      storage.transact(async transaction => {
        const change = {
          type: 'create',
          nonce: generateId(sodium),
          title: parseTitle(typedTitle),
          memberIds: selectNewMemberIds({memberIds: [selfId]}, contactIds),
        };
        const operation = signOperation(sodium, localDevice, {
          parents: [],
          change,
        });
        const groupId = deriveGroupId(hashOperation(sodium, operation));
        const history = extendHistory(sodium, createEmptyHistory(groupId), [
          operation,
        ]);
        await state.commitJoin(transaction, history, {
          inviterId: selfId,
          isRequest: false,
          event: {type: 'groupCreated'},
        });
        exchange.sendOperations(transaction, history, change.memberIds);
        return groupId;
      }),

    rename: (groupId, typedTitle) =>
      changeRoster(groupId, roster => {
        const title = parseTitle(typedTitle);
        return title !== roster.title && {type: 'rename', title};
      }),

    addMembers: (groupId, contactIds) =>
      changeRoster(groupId, roster => {
        const memberIds = selectNewMemberIds(roster, contactIds);
        return memberIds.length > 0 && {type: 'add', memberIds};
      }),

    removeMember: (groupId, memberId) =>
      changeRoster(groupId, () => ({type: 'remove', memberId})),

    promoteMember: (groupId, memberId) =>
      changeRoster(groupId, () => ({type: 'promote', memberId})),

    leave: leaveGroup,

    acceptRequest: groupId =>
      storage.transact(transaction =>
        state.acceptRequest(transaction, groupId),
      ),

    /** Leaves the group if the user is a member, and deletes its messages from this phone. */
    remove: async groupId => {
      await leaveGroup(groupId);
      await conversations.remove(groupId);
    },
  };
};
