import {createEmptyHistory} from './history';
import {deriveRosterHash} from './operations';
import {isMember} from './roster';
import {listRosterEvents} from './rosterEvents';

/** Stores histories, and synchronizes the conversation and the outbox with each roster. */
export const createGroupState = ({
  platform: {sodium},
  storage,
  selfId,
  outbox,
  timeline,
  repository,
}) => {
  /** Also recreates a conversation that the user deleted. */
  const writeConversation = (transaction, group) => {
    const {id, roster, isRequest, inviterId, removedById} = group;
    timeline.ensureConversation(transaction, {id, type: 'group'});
    return storage.conversations.update(transaction, id, {
      title: roster.title,
      memberIds: roster.memberIds,
      adminIds: roster.adminIds,
      isRequest: isRequest && isMember(roster, selfId),
      inviterId,
      removedById,
    });
  };

  /** Deletes the entries, so that no retry, new route or pin change sends them again. */
  const cancelEntries = async (transaction, groupId, recipientIds) => {
    const entries = recipientIds
      .flatMap(id => outbox.listEntries(id, transaction))
      .filter(
        ({payload: {body}}) => (body.group?.id ?? body.groupId) === groupId,
      );
    await outbox.markFailed(transaction, entries, 'membership_ended');
    outbox.remove(transaction, entries);
  };

  const saveHistory = (transaction, {groupId, nodes, heads, roster}, fields) =>
    writeConversation(
      transaction,
      repository.save(transaction, {
        id: groupId,
        nodes,
        heads,
        roster,
        rosterHash: deriveRosterHash(sodium, heads),
        ...fields,
      }),
    );

  return {
    writeConversation,

    acceptRequest: (transaction, groupId) =>
      writeConversation(
        transaction,
        repository.update(transaction, groupId, {isRequest: false}),
      ),

    readHistory: async (transaction, groupId) => {
      const group = repository.get(groupId, transaction);
      if (!group) {
        return createEmptyHistory(groupId);
      }
      const nodes = await repository.readNodes(transaction, groupId);
      return {groupId, nodes, heads: group.heads, roster: group.roster};
    },

    /** Stores the history by which this account becomes a member. */
    commitJoin: (transaction, history, {inviterId, isRequest, event}) => {
      saveHistory(transaction, history, {inviterId, isRequest});
      return timeline.addSystemMessage(transaction, history.groupId, event, {
        status: inviterId === selfId ? 'read' : 'delivered',
      });
    },

    /** Stores `next`, an extension of the history `previous`, and returns its roster events. */
    commitChange: async (transaction, previous, next) => {
      const events = listRosterEvents(
        previous.roster,
        next.roster,
        next.nodes.slice(previous.nodes.length),
      );
      const removals = events.filter(({type}) => type === 'memberRemoved');
      const ownRemoval = removals.find(({memberId}) => memberId === selfId);
      saveHistory(transaction, next, {removedById: ownRemoval?.authorId});
      for (const event of events) {
        await timeline.addSystemMessage(transaction, next.groupId, event);
      }
      // What the user wrote before leaving still goes out, ahead of the leave operation.
      const isRemovedByOther = ownRemoval && ownRemoval.authorId !== selfId;
      await cancelEntries(
        transaction,
        next.groupId,
        isRemovedByOther
          ? previous.roster.memberIds
          : removals.map(({memberId}) => memberId),
      );
      return events;
    },
  };
};
