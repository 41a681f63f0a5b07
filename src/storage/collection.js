import {createEmitter} from '../async/emitter';
import {createResidentRecords} from './residentRecords';

/** The id index is paged, so an insert costs the same in a large collection. */
const IDS_PER_PAGE = 64;

/** Opens an in-memory set of records that each have an `id`, in insertion order. */
export const openCollection = async (store, name) => {
  const records = createResidentRecords(store);
  const changed = createEmitter();
  const changedIds = new Set();
  const indexName = `${name}/index`;
  const getPageName = pageNumber => `${name}/page/${pageNumber}`;
  const getRowName = id => `${name}/row/${id}`;

  const readList = (listName, transaction) =>
    records.get(listName, transaction) ?? [];
  const writeList = (transaction, listName, items) =>
    records.set(transaction, listName, items.length > 0 ? items : null);
  const listIds = transaction =>
    readList(indexName, transaction).flatMap(pageNumber =>
      readList(getPageName(pageNumber), transaction),
    );

  /** Returns null for an unknown id. Pass `transaction` to see its uncommitted writes. */
  const getRecord = (id, transaction) =>
    records.get(getRowName(id), transaction)?.record ?? null;

  const emitChanges = () => {
    const ids = [...changedIds];
    changedIds.clear();
    changed.emit({
      records: ids.map(id => getRecord(id)).filter(Boolean),
      removedIds: ids.filter(id => !getRecord(id)),
    });
  };

  const writeRow = (transaction, id, row) => {
    records.set(transaction, getRowName(id), row);
    transaction.afterCommit(() => changedIds.add(id));
    transaction.afterCommit(emitChanges);
  };

  /** Returns the number of the page that now lists `id`. */
  const addToIndex = (transaction, id) => {
    const pageNumbers = readList(indexName, transaction);
    const lastNumber = pageNumbers.at(-1) ?? 0;
    const lastPage = readList(getPageName(lastNumber), transaction);
    if (lastPage.length > 0 && lastPage.length < IDS_PER_PAGE) {
      writeList(transaction, getPageName(lastNumber), [...lastPage, id]);
      return lastNumber;
    }
    writeList(transaction, indexName, [...pageNumbers, lastNumber + 1]);
    writeList(transaction, getPageName(lastNumber + 1), [id]);
    return lastNumber + 1;
  };

  const putRecord = (transaction, record) => {
    const pageNumber =
      records.get(getRowName(record.id), transaction)?.pageNumber ??
      addToIndex(transaction, record.id);
    writeRow(transaction, record.id, {pageNumber, record});
    return record;
  };

  const removeRecord = (transaction, id) => {
    const row = records.get(getRowName(id), transaction);
    if (!row) {
      return;
    }
    const pageName = getPageName(row.pageNumber);
    const remainingIds = readList(pageName, transaction).filter(
      other => other !== id,
    );
    writeList(transaction, pageName, remainingIds);
    if (remainingIds.length === 0) {
      writeList(
        transaction,
        indexName,
        readList(indexName, transaction).filter(
          other => other !== row.pageNumber,
        ),
      );
    }
    writeRow(transaction, id, null);
  };

  await records.load([indexName]);
  await records.load(readList(indexName).map(getPageName));
  await records.load(listIds().map(getRowName));

  return {
    get: getRecord,
    list: transaction =>
      listIds(transaction).map(id => getRecord(id, transaction)),
    put: putRecord,
    /** Merges `changes` and returns the record, or null for an unknown id. */
    update: (transaction, id, changes) => {
      const record = getRecord(id, transaction);
      return record && putRecord(transaction, {...record, ...changes});
    },
    remove: removeRecord,
    /** Calls the listener once for each commit, with `{records, removedIds}`. */
    subscribe: changed.subscribe,
  };
};
