const setMembership = (sets, key, id, isMember) => {
  const ids = sets.get(key) ?? new Set();
  if (isMember) {
    sets.set(key, ids.add(id));
  } else if (ids.delete(id) && ids.size === 0) {
    sets.delete(key);
  }
};

const compareOrder = (first, second) =>
  first.payload.order - second.payload.order;

/** Indexes committed outbox entries by recipient, so a flush never scans the outbox. */
export const createOutboxIndex = ({scope, storage: {outboxEntries}}) => {
  const recipientIdsByEntryId = new Map();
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
      setMembership(allIds, recipientIdsByEntryId.get(id), id, false);
      setMembership(waitingIds, recipientIdsByEntryId.get(id), id, false);
      recipientIdsByEntryId.delete(id);
    }
    const requeuedRecipientIds = new Set();
    for (const {id, recipientId, state} of records) {
      const isWaiting = state === 'waiting';
      if (
        isWaiting &&
        recipientIdsByEntryId.has(id) &&
        !waitingIds.get(recipientId)?.has(id)
      ) {
        requeuedRecipientIds.add(recipientId);
      }
      recipientIdsByEntryId.set(id, recipientId);
      setMembership(allIds, recipientId, id, true);
      setMembership(waitingIds, recipientId, id, isWaiting);
    }
    requeuedRecipientIds.forEach(sortWaitingIds);
  };

  applyChanges({records: outboxEntries.list(), removedIds: []});
  scope.addCleanup(outboxEntries.subscribe(applyChanges));

  return {
    listRecipientIds: () => [...allIds.keys()],
    listWaitingRecipientIds: () => [...waitingIds.keys()],
    countWaiting: recipientId => waitingIds.get(recipientId)?.size ?? 0,
    /** Returns an iterable of entry ids, oldest first. */
    getWaitingIds: recipientId => waitingIds.get(recipientId) ?? [],
    /** Entries that `transaction` itself added are not listed. */
    listEntries: (recipientId, transaction) =>
      [...(allIds.get(recipientId) ?? [])]
        .map(id => outboxEntries.get(id, transaction))
        .filter(Boolean),
  };
};
