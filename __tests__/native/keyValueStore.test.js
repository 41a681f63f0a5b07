import {createAsyncStorage} from '@react-native-async-storage/async-storage';

import {createKeyValueStore} from '../../src/native/keyValueStore';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(),
}));

const MAX_PARAMETER_COUNT = 999;
const MAX_ROW_LENGTH = 2 * 1024 * 1024;

const createEntries = (count, value) =>
  Object.fromEntries(
    Array.from({length: count}, (_, index) => [`key${index}`, value]),
  );

const ENTRIES = createEntries(2500, 'value');
const KEYS = Object.keys(ENTRIES);
let rows;
let remainingWriteCount;

const assertParameterCount = keys => {
  if (keys.length > MAX_PARAMETER_COUNT) {
    throw new Error('too many SQL variables');
  }
};

const readRow = key => {
  if (rows.get(key)?.length > MAX_ROW_LENGTH) {
    throw new Error('row is too big for the cursor window');
  }
  return rows.get(key) ?? null;
};

// The library's behaviour on Android 11.
beforeEach(() => {
  rows = new Map();
  remainingWriteCount = Infinity;
  createAsyncStorage.mockReturnValue({
    getItem: async key => readRow(key),
    getMany: async keys => {
      assertParameterCount(keys);
      return Object.fromEntries(keys.map(key => [key, readRow(key)]));
    },
    setMany: async entries => {
      assertParameterCount(Object.keys(entries));
      if (remainingWriteCount === 0) {
        throw new Error('disk is full');
      }
      remainingWriteCount -= 1;
      Object.entries(entries).forEach(([key, value]) => rows.set(key, value));
    },
    removeMany: async keys => {
      assertParameterCount(keys);
      keys.forEach(key => rows.delete(key));
    },
    clear: async () => rows.clear(),
  });
});

test.each([
  [1, 10],
  [2500, 10],
  [1000, 3000],
])('%i values of %i characters are stored', async (count, length) => {
  const entries = createEntries(count, 'a'.repeat(length));
  const store = createKeyValueStore();

  await store.setMany(entries);

  expect(await store.getMany(Object.keys(entries))).toEqual(entries);
});

test('a large write that was applied in part is complete after a restart', async () => {
  const store = createKeyValueStore();
  remainingWriteCount = 2;
  await store.setMany(ENTRIES);
  await expect(store.getMany(KEYS)).rejects.toThrow('disk is full');
  remainingWriteCount = Infinity;

  expect(await createKeyValueStore().getMany(KEYS)).toEqual(ENTRIES);
});

test('a rejected large write changes nothing', async () => {
  remainingWriteCount = 0;

  await expect(createKeyValueStore().setMany(ENTRIES)).rejects.toThrow();

  expect(rows.size).toBe(0);
});

test('a large write does not overwrite a later one after a restart', async () => {
  const store = createKeyValueStore();

  await Promise.all([store.setMany(ENTRIES), store.setMany({key0: 'later'})]);

  expect(await createKeyValueStore().getMany(['key0'])).toEqual({
    key0: 'later',
  });
});

test('removing the keys of a large write leaves no row', async () => {
  const store = createKeyValueStore();
  await store.setMany(ENTRIES);

  await store.removeMany(KEYS);

  expect(rows.size).toBe(0);
});

test('clear discards a large write, also on a full disk', async () => {
  const store = createKeyValueStore();
  await store.setMany(ENTRIES);
  remainingWriteCount = 0;

  await store.clear();

  expect(await store.getMany(['key0'])).toEqual({key0: null});
});
