/**
 * @typedef {object} UnsentMessage A message with a copy that is waiting or has failed.
 * @property {string} payloadId
 * @property {string} conversationId
 * @property {number} sentAt
 * @property {string[]} waitingRecipientIds
 * @property {string[]} failedRecipientIds
 * @property {?string} failureReason That of its first failed copy.
 */

const isUnsentCopy = ({context, state}) =>
  Boolean(context?.conversationId) && state !== 'sent';

const summarizeCopies = copies => {
  const [{payload, context}] = copies;
  const listRecipientIds = state =>
    copies.filter(copy => copy.state === state).map(copy => copy.recipientId);
  return {
    payloadId: payload.id,
    conversationId: context.conversationId,
    sentAt: payload.sentAt,
    waitingRecipientIds: listRecipientIds('waiting'),
    failedRecipientIds: listRecipientIds('failed'),
    failureReason:
      copies.find(copy => copy.state === 'failed')?.failureReason ?? null,
  };
};

/** Groups outbox entries by message. A change costs the same in a long outbox as in a short one. */
export const createUnsentIndex = () => {
  const payloadIdsByEntryId = new Map();
  const copiesByPayloadId = new Map();
  const messagesByPayloadId = new Map();

  const addCopy = entry => {
    const payloadId = entry.payload.id;
    const copies = copiesByPayloadId.get(payloadId) ?? new Map();
    copiesByPayloadId.set(payloadId, copies.set(entry.id, entry));
    payloadIdsByEntryId.set(entry.id, payloadId);
    return payloadId;
  };

  const removeCopy = entryId => {
    const payloadId = payloadIdsByEntryId.get(entryId);
    copiesByPayloadId.get(payloadId)?.delete(entryId);
    payloadIdsByEntryId.delete(entryId);
    return payloadId;
  };

  const updateMessage = payloadId => {
    const copies = [...copiesByPayloadId.get(payloadId).values()];
    if (copies.length > 0) {
      messagesByPayloadId.set(payloadId, summarizeCopies(copies));
    } else {
      copiesByPayloadId.delete(payloadId);
      messagesByPayloadId.delete(payloadId);
    }
  };

  return {
    /** Takes a change of the outbox collection. */
    applyChanges: ({records, removedIds}) => {
      const payloadIds = [
        ...removedIds.map(removeCopy),
        ...records.map(entry =>
          isUnsentCopy(entry) ? addCopy(entry) : removeCopy(entry.id),
        ),
      ];
      new Set(payloadIds.filter(Boolean)).forEach(updateMessage);
    },
    /** @returns {UnsentMessage[]} An unchanged message keeps its identity. */
    list: () => [...messagesByPayloadId.values()],
  };
};
