import {LRUCache} from 'lru-cache';
import {z} from 'zod';

import {splitIntoBatches} from '../../arrays';
import {HOUR_MS} from '../../durations';
import {createHourlyCounter} from '../../hourlyCounter';
import {containsAll, listNodesAfter, listNodesUpTo} from './graph';
import {findInviterId} from './history';
import {
  countJsonBytes,
  deriveRosterHash,
  groupIdSchema,
  hashesSchema,
  operationSchema,
} from './operations';
import {isFormerMember, isMember} from './roster';

export const OPERATIONS_TYPE = 'rosterOperations';
export const REQUEST_TYPE = 'rosterRequest';

/** For one peer and one state of a group. Otherwise small requests could fill the outbox with histories. */
export const MAX_ANSWERS_PER_HOUR = 8;
/** With the longest list of heads (17 KiB), a part stays under MAX_PAYLOAD_BYTES. */
const MAX_PART_BYTES = 96 * 1024;
const REPEAT_INTERVAL_MS = HOUR_MS;
const CACHED_MISMATCH_COUNT = 1024;

const requestSchema = z.object({
  group: z.object({id: groupIdSchema}),
  heads: hashesSchema,
});

export const operationsSchema = requestSchema.extend({
  operations: z.array(operationSchema),
  isLastPart: z.boolean(),
});

/** Sends roster operations, and requests those that this phone lacks. */
export const createRosterExchange = ({
  platform: {clock, sodium},
  selfId,
  payloadTypes,
  outbox,
  repository,
  state,
}) => {
  const mismatchTimes = new LRUCache({max: CACHED_MISMATCH_COUNT});
  const requestCounter = createHourlyCounter(clock);

  const enqueuePayload = (transaction, history, {type, body, recipientIds}) =>
    outbox.enqueue(transaction, {
      type,
      body: {group: {id: history.groupId}, heads: history.heads, ...body},
      recipientIds,
      requiresConfirmedPin: true,
    });

  /** Sends the operations of `history` that follow `knownHeads`. */
  const sendOperations = (
    transaction,
    history,
    recipientIds,
    knownHeads = [],
  ) => {
    if (recipientIds.length === 0) {
      return;
    }
    const parts = splitIntoBatches(
      listNodesAfter(history.nodes, knownHeads).map(node => node.operation),
      MAX_PART_BYTES,
      countJsonBytes,
    );
    for (const operations of parts) {
      enqueuePayload(transaction, history, {
        type: OPERATIONS_TYPE,
        body: {operations, isLastPart: operations === parts.at(-1)},
        recipientIds,
      });
    }
  };

  /** Acts once on a burst of payloads that show the same mismatch. */
  const reconcileWithPeer = (transaction, history, peerId, peerRosterHash) => {
    const {groupId, nodes, heads, roster} = history;
    const key = [groupId, peerId, peerRosterHash, nodes.length].join();
    if (
      peerRosterHash === deriveRosterHash(sodium, heads) ||
      isFormerMember(roster, peerId) ||
      clock.now() < (mismatchTimes.get(key) ?? 0) + REPEAT_INTERVAL_MS
    ) {
      return;
    }
    mismatchTimes.set(key, clock.now());
    if (!containsAll(nodes, [peerRosterHash])) {
      enqueuePayload(transaction, history, {
        type: REQUEST_TYPE,
        recipientIds: [peerId],
      });
    } else if (isMember(roster, peerId)) {
      sendOperations(transaction, history, [peerId], [peerRosterHash]);
    }
  };

  const answerRequest = async (transaction, {sender, body}) => {
    const history = await state.readHistory(transaction, body.group.id);
    const requestKey = [body.group.id, sender.id, history.nodes.length].join();
    if (
      history.nodes.length === 0 ||
      requestCounter.addAmount(requestKey, 1) > MAX_ANSWERS_PER_HOUR
    ) {
      return;
    }
    const finalHeads = repository.get(body.group.id, transaction)?.finalHeads[
      sender.id
    ];
    if (isMember(history.roster, sender.id)) {
      sendOperations(transaction, history, [sender.id], body.heads);
      if (!containsAll(history.nodes, body.heads)) {
        const peerRosterHash = deriveRosterHash(sodium, body.heads);
        reconcileWithPeer(transaction, history, sender.id, peerRosterHash);
      }
    } else if (finalHeads) {
      const finalHistory = {
        groupId: history.groupId,
        nodes: listNodesUpTo(history.nodes, finalHeads),
        heads: finalHeads,
      };
      sendOperations(transaction, finalHistory, [sender.id], body.heads);
    }
  };

  payloadTypes.register({
    type: REQUEST_TYPE,
    schema: requestSchema,
    acceptsBlockedSender: true,
    handle: answerRequest,
  });

  return {
    sendOperations,
    reconcileWithPeer,

    /** Passes new operations on to this account's invitees, whom a sender at `senderHeads` does not know. */
    forwardToInvitees: (transaction, previous, next, senderHeads) => {
      const unseenNodes = listNodesAfter(next.nodes, senderHeads);
      const inviteeIds = next.roster.memberIds.filter(
        id => findInviterId(unseenNodes, id) === selfId,
      );
      sendOperations(transaction, next, inviteeIds, previous.heads);
    },

    /** Sends former members the operations that ended their membership, and never a later one. */
    sendRemovalNotice: (transaction, previous, next, recipientIds) => {
      const {finalHeads} = repository.get(next.groupId, transaction);
      repository.update(transaction, next.groupId, {
        finalHeads: {
          ...finalHeads,
          ...Object.fromEntries(recipientIds.map(id => [id, next.heads])),
        },
      });
      sendOperations(transaction, next, recipientIds, previous.heads);
    },
  };
};
