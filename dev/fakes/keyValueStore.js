export const createMemoryKeyValueStore = (entries = new Map()) => ({
  getMany: async keys =>
    Object.fromEntries(keys.map(key => [key, entries.get(key) ?? null])),
  setMany: async values =>
    Object.entries(values).forEach(([key, value]) => entries.set(key, value)),
  removeMany: async keys => keys.forEach(key => entries.delete(key)),
  clear: async () => entries.clear(),

  entries,
});
