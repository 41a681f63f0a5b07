import {clear, createStore, delMany, getMany, setMany} from 'idb-keyval';

export const createIndexedDbStore = databaseName => {
  const store = createStore(databaseName, 'values');
  return {
    getMany: async keys => {
      const values = await getMany(keys, store);
      return Object.fromEntries(
        keys.map((key, index) => [key, values[index] ?? null]),
      );
    },
    setMany: entries => setMany(Object.entries(entries), store),
    removeMany: keys => delMany(keys, store),
    clear: () => clear(store),
  };
};
