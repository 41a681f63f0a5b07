const setMembership = (sets, key, id, isMember) => {
  const ids = sets.get(key) ?? new Set();
  if (isMember) {
    sets.set(key, ids.add(id));
  } else if (ids.delete(id) && ids.size === 0) {
    sets.delete(key);
  }
};

const getQueueOrder = entry => entry.queueOrder ?? entry.payload.order;

const compareOrder = (first, second) =>
  getQueueOrder(first) - getQueueOrder(second) ||
  first.payload.order - second.payload.order;

/** Indexes committed outbox entries by recipient, so a flush never scans the outbox. */
export const createOutboxIndex = ({scope, storage: {outboxEntries}}) => {
  const indexedEntries = new Map();
  const allIds = new Map();
  const waitingIds = new Map();

  const sortWaitingIds = recipientId => {
    const entries = [...waitingIds.get(recipientId)].map(id =>
      outboxEntries.get(id),
    );
    waitingIds.set(
      recipientId,
      new Set(entries.sort(compareOrder).map(({id}) => id)),
    );
  };

  const applyChanges = ({records, removedIds}) => {
    for (const id of removedIds) {
      const recipientId = indexedEntries.get(id)?.recipientId;
      setMembership(allIds, recipientId, id, false);
      setMembership(waitingIds, recipientId, id, false);
      indexedEntries.delete(id);
    }
    const unsortedRecipientIds = new Set();
    for (const entry of records) {
      const {id, recipientId, state, queueOrder} = entry;
      const isWaiting = state === 'waiting';
      const previous = indexedEntries.get(id);
      // A new entry belongs at the end, so only a requeued or moved one needs a sort.
      if (
        isWaiting &&
        previous &&
        (previous.state !== state || previous.queueOrder !== queueOrder)
      ) {
        unsortedRecipientIds.add(recipientId);
      }
      indexedEntries.set(id, entry);
      setMembership(allIds, recipientId, id, true);
      setMembership(waitingIds, recipientId, id, isWaiting);
    }
    unsortedRecipientIds.forEach(sortWaitingIds);
  };

  applyChanges({records: outboxEntries.list(), removedIds: []});
  [...waitingIds.keys()].forEach(sortWaitingIds);
  scope.addCleanup(outboxEntries.subscribe(applyChanges));

  return {
    listRecipientIds: () => [...allIds.keys()],
    listWaitingRecipientIds: () => [...waitingIds.keys()],
    /** Returns an iterable of entry ids, oldest first. */
    getWaitingIds: recipientId => waitingIds.get(recipientId) ?? [],
    /** Entries that `transaction` itself added are not listed. */
    listEntries: (recipientId, transaction) =>
      [...(allIds.get(recipientId) ?? [])]
        .map(id => outboxEntries.get(id, transaction))
        .filter(Boolean),
  };
};
