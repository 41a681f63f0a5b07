import {AppError} from '../../AppError';
import {containsAll} from './graph';
import {groupIdSchema} from './operations';
import {isMember} from './roster';

/** The ConversationType of a group. */
export const createGroupChatType = ({
  storage,
  selfId,
  repository,
  heldPayloads,
  memberPins,
  state,
  exchange,
}) => {
  /** Returns `accept`, `hold` or `discard`. A different roster hash starts an exchange of operations. */
  const checkIncoming = async (transaction, {sender, body}) => {
    const {id, rosterHash} = body.group;
    if (!groupIdSchema.safeParse(id).success) {
      return 'discard';
    }
    if (!memberPins.isConfirmed(sender)) {
      return 'hold';
    }
    const group = repository.get(id, transaction);
    let isRosterKnown = rosterHash === group?.rosterHash;
    if (!isRosterKnown) {
      const history = await state.readHistory(transaction, id);
      exchange.reconcileWithPeer(transaction, history, sender.id, rosterHash);
      isRosterKnown = containsAll(history.nodes, [rosterHash]);
    }
    if (
      group &&
      isMember(group.roster, selfId) &&
      isMember(group.roster, sender.id)
    ) {
      return 'accept';
    }
    return isRosterKnown ? 'discard' : 'hold';
  };

  return {
    checkIncoming,

    prepareSend: (transaction, {id}) => {
      const {roster, rosterHash, isRequest} = repository.get(id, transaction);
      if (!isMember(roster, selfId)) {
        throw new AppError('not_group_member', 'selfId is not in the roster');
      }
      if (isRequest) {
        throw new AppError('group_not_accepted', 'group is still a request');
      }
      return {
        group: {id, rosterHash},
        recipientIds: roster.memberIds.filter(memberId => memberId !== selfId),
        requiresConfirmedPin: true,
      };
    },

    resolveIncoming: async (transaction, payload, {createsConversation}) => {
      const verdict = await checkIncoming(transaction, payload);
      if (verdict === 'hold') {
        heldPayloads.add(transaction, payload);
      }
      if (verdict !== 'accept') {
        return null;
      }
      const {id} = payload.body.group;
      const conversation = storage.conversations.get(id, transaction);
      return !conversation && createsConversation
        ? state.writeConversation(transaction, repository.get(id, transaction))
        : conversation;
    },

    isAccepted: conversation =>
      !conversation.isRequest && isMember(conversation, selfId),
  };
};
