import {openCollection} from './collection';
import {createResidentRecords} from './residentRecords';

const getPayloadName = payloadId => `outboxPayloads/${payloadId}`;
const getCountName = payloadId => `outboxEntryCounts/${payloadId}`;

/**
 * The collection of outbox entries. Each reads with its `payload`, which is
 * stored once for all recipients and not written again when an entry changes.
 */
export const openOutboxRepository = async store => {
  const rows = await openCollection(store, 'outbox');
  const records = createResidentRecords(store);
  const payloadIds = [...new Set(rows.list().map(row => row.payloadId))];
  await records.load([
    ...payloadIds.map(getPayloadName),
    ...payloadIds.map(getCountName),
  ]);

  const toEntry = (row, transaction) =>
    row && {
      ...row,
      payload: records.get(getPayloadName(row.payloadId), transaction),
    };

  /** Removes the payload with its last entry. */
  const changeEntryCount = (transaction, payloadId, step) => {
    const countName = getCountName(payloadId);
    const entryCount = (records.get(countName, transaction) ?? 0) + step;
    records.set(transaction, countName, entryCount || null);
    if (entryCount === 0) {
      records.set(transaction, getPayloadName(payloadId), null);
    }
  };

  return {
    get: (id, transaction) => toEntry(rows.get(id, transaction), transaction),
    list: transaction =>
      rows.list(transaction).map(row => toEntry(row, transaction)),

    put: (transaction, {payload, ...fields}) => {
      if (!rows.get(fields.id, transaction)) {
        changeEntryCount(transaction, payload.id, 1);
      }
      records.set(transaction, getPayloadName(payload.id), payload);
      return toEntry(
        rows.put(transaction, {...fields, payloadId: payload.id}),
        transaction,
      );
    },

    /** `changes` cannot replace the payload. */
    update: (transaction, id, changes) =>
      toEntry(rows.update(transaction, id, changes), transaction),

    remove: (transaction, id) => {
      const row = rows.get(id, transaction);
      if (row) {
        rows.remove(transaction, id);
        changeEntryCount(transaction, row.payloadId, -1);
      }
    },

    subscribe: listener =>
      rows.subscribe(changes =>
        listener({
          ...changes,
          records: changes.records.map(row => toEntry(row)),
        }),
      ),
  };
};
