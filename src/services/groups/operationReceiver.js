import {isActiveContact} from '../../storage/contactRepository';
import {containsAll} from './graph';
import {extendHistory, findInviterId} from './history';
import {deriveRosterHash, hashOperation, isSignedBy} from './operations';
import {canVouchFor, isMember} from './roster';
import {OPERATIONS_TYPE, operationsSchema} from './rosterExchange';

/** Authenticates the roster operations that peers send, and merges them into the history. */
export const createOperationReceiver = ({
  platform: {sodium},
  selfId,
  payloadTypes,
  repository,
  heldPayloads,
  memberPins,
  state,
  exchange,
}) => {
  /** The signing key may be one that this phone never pinned, so a sender can vouch instead. */
  const isAuthentic = (transaction, roster, sender, operation) =>
    memberPins
      .listCertificates(transaction, operation.authorId)
      .some(certificate => isSignedBy(sodium, operation, certificate)) ||
    canVouchFor(roster, sender.id, operation.authorId);

  /** Only the inviter's own payload counts as a contact's invitation. */
  const isInvitationFromContact = (history, sender) =>
    isActiveContact(sender) &&
    findInviterId(history.nodes, selfId) === sender.id;

  /** A joining member trusts the sender's history without checking signatures, once it is complete. */
  const joinGroup = async (
    transaction,
    previous,
    {sender, operations, heads},
  ) => {
    const next = extendHistory(sodium, previous, operations);
    if (!containsAll(next.nodes, heads)) {
      return previous;
    }
    if (isMember(next.roster, selfId) && isMember(next.roster, sender.id)) {
      const authorId = findInviterId(next.nodes, selfId);
      await state.commitJoin(transaction, next, {
        inviterId: sender.id,
        isRequest: !isInvitationFromContact(next, sender),
        event: authorId
          ? {type: 'membersAdded', authorId, memberIds: [selfId]}
          : {type: 'groupCreated'},
      });
    }
    return next;
  };

  const updateGroup = async (
    transaction,
    previous,
    {sender, operations, heads},
  ) => {
    const next = extendHistory(sodium, previous, operations, operation =>
      isAuthentic(transaction, previous.roster, sender, operation),
    );
    const isFromMember =
      isMember(previous.roster, sender.id) || isMember(next.roster, sender.id);
    if (isFromMember && next.nodes.length > previous.nodes.length) {
      const events = await state.commitChange(transaction, previous, next);
      exchange.forwardToInvitees(transaction, previous, next, heads);
      // No author notifies a member whose addition was voided, so everyone who listed them does.
      const voidedIds = events
        .filter(({type, authorId}) => type === 'memberRemoved' && !authorId)
        .map(({memberId}) => memberId);
      exchange.sendRemovalNotice(transaction, previous, next, voidedIds);
    }
    // Another member's copy of the history can overtake a contact's invitation.
    if (
      repository.get(next.groupId, transaction).isRequest &&
      isInvitationFromContact(previous, sender)
    ) {
      state.acceptRequest(transaction, next.groupId);
    }
    return next;
  };

  /** Merges the held operations of one sender. A payload stays held until all of its operations are known. */
  const mergeHeldOperations = async (transaction, groupId, sender) => {
    const entries = heldPayloads
      .list(transaction)
      .filter(
        entry =>
          entry.groupId === groupId &&
          entry.senderId === sender.id &&
          entry.payload.type === OPERATIONS_TYPE,
      )
      .sort((first, second) => first.payload.order - second.payload.order);
    const parts = entries.map(({payload}) => payload.body);
    const heads = parts.findLast(part => part.isLastPart)?.heads;
    if (!heads || !memberPins.isConfirmed(sender)) {
      return;
    }
    const previous = await state.readHistory(transaction, groupId);
    const isJoining = !isMember(previous.roster, selfId);
    if (isJoining && sender.blocked) {
      heldPayloads.remove(transaction, entries);
      return;
    }

    const operations = parts.flatMap(part => part.operations);
    const mergeOperations = isJoining ? joinGroup : updateGroup;
    const {nodes} = await mergeOperations(transaction, previous, {
      sender,
      operations,
      heads,
    });
    const isMerged = ({payload}) =>
      containsAll(
        nodes,
        payload.body.operations.map(operation =>
          hashOperation(sodium, operation),
        ),
      );
    heldPayloads.remove(transaction, entries.filter(isMerged));
    if (!containsAll(nodes, heads)) {
      exchange.reconcileWithPeer(
        transaction,
        await state.readHistory(transaction, groupId),
        sender.id,
        deriveRosterHash(sodium, heads),
      );
    }
  };

  payloadTypes.register({
    type: OPERATIONS_TYPE,
    schema: operationsSchema,
    acceptsBlockedSender: true,
    handle: (transaction, payload) => {
      heldPayloads.add(transaction, payload);
      return mergeHeldOperations(
        transaction,
        payload.body.group.id,
        payload.sender,
      );
    },
  });

  return {mergeHeldOperations};
};
