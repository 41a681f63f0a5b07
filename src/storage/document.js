import {createEmitter} from '../async/emitter';
import {createResidentRecords} from './residentRecords';

/** Opens a single in-memory object. Fields that were never written read as `defaults`. */
export const openDocument = async (store, name, defaults) => {
  const records = createResidentRecords(store);
  const changed = createEmitter();
  await records.load([name]);

  /** Pass `transaction` to see its uncommitted writes. */
  const getValue = transaction => ({
    ...defaults,
    ...records.get(name, transaction),
  });
  const emitChange = () => changed.emit(getValue());

  return {
    get: getValue,
    update: (transaction, changes) => {
      records.set(transaction, name, {
        ...records.get(name, transaction),
        ...changes,
      });
      transaction.afterCommit(emitChange);
    },
    subscribe: changed.subscribe,
  };
};
