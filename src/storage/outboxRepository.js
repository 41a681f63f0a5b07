import {createEmitter} from '../async/emitter';
import {openCollection} from './collection';
import {createResidentRecords} from './residentRecords';

const getPayloadName = payloadId => `outboxPayloads/${payloadId}`;
const getCountName = payloadId => `outboxEntryCounts/${payloadId}`;
const getEnvelopeName = entryId => `outboxEnvelopes/${entryId}`;

/**
 * The collection of outbox entries. Each reads with its `payload`, which is
 * stored once for all recipients, and its `envelope`. A change of state writes
 * neither again.
 */
export const openOutboxRepository = async store => {
  const rows = await openCollection(store, 'outbox');
  const records = createResidentRecords(store);
  const changed = createEmitter();
  const payloadIds = [...new Set(rows.list().map(row => row.payloadId))];
  await records.load([
    ...payloadIds.map(getPayloadName),
    ...payloadIds.map(getCountName),
    ...rows.list().map(({id}) => getEnvelopeName(id)),
  ]);

  const toEntry = (row, transaction) =>
    row && {
      ...row,
      payload: records.get(getPayloadName(row.payloadId), transaction),
      envelope: records.get(getEnvelopeName(row.id), transaction),
    };

  const setEnvelope = (transaction, id, envelope) => {
    const name = getEnvelopeName(id);
    if (envelope !== records.get(name, transaction)) {
      records.set(transaction, name, envelope);
    }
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

  rows.subscribe(changes =>
    changed.emit({
      ...changes,
      records: changes.records.map(row => toEntry(row)),
    }),
  );

  return {
    get: (id, transaction) => toEntry(rows.get(id, transaction), transaction),
    list: transaction =>
      rows.list(transaction).map(row => toEntry(row, transaction)),

    /** `fields.id` must be new. The entry has no envelope yet. */
    add: (transaction, {payload, ...fields}) => {
      changeEntryCount(transaction, payload.id, 1);
      records.set(transaction, getPayloadName(payload.id), payload);
      const row = rows.put(transaction, {...fields, payloadId: payload.id});
      return {...row, payload, envelope: null};
    },

    /** The changes cannot replace the payload. */
    update: (transaction, id, {envelope, ...changes}) => {
      const row = rows.update(transaction, id, changes);
      if (row && envelope !== undefined) {
        setEnvelope(transaction, id, envelope);
      }
      return toEntry(row, transaction);
    },

    /** Unlike `update`, writes only the envelope and calls no listener. */
    setEnvelope,

    remove: (transaction, id) => {
      const row = rows.get(id, transaction);
      if (row) {
        rows.remove(transaction, id);
        setEnvelope(transaction, id, null);
        changeEntryCount(transaction, row.payloadId, -1);
      }
    },

    subscribe: changed.subscribe,
  };
};
