import {createMemoryStore} from '../support/memoryStore';

const readRecord = (store, name) =>
  store.transact(transaction => transaction.get(name));
const writeRecord = (store, name, value) =>
  store.transact(transaction => transaction.set(name, value));

test('a committed value is read after reopening', async () => {
  const {store, reopen} = await createMemoryStore();

  await writeRecord(store, 'greeting', {text: 'héllo 👋'});

  expect(await readRecord(reopen(), 'greeting')).toEqual({text: 'héllo 👋'});
});

test('all writes of a transaction reach storage in one call', async () => {
  const {store, keyValueStore} = await createMemoryStore();
  const setMany = jest.spyOn(keyValueStore, 'setMany');

  await store.transact(transaction =>
    ['a', 'b', 'c'].forEach(name => transaction.set(name, 1)),
  );

  expect(
    setMany.mock.calls.map(([entries]) => Object.keys(entries).length),
  ).toEqual([3]);
});

test('concurrent transactions lose no update', async () => {
  const {store} = await createMemoryStore();
  const incrementCount = () =>
    store.transact(async transaction =>
      transaction.set('count', (await transaction.get('count')) + 1),
    );

  await Promise.all(Array.from({length: 20}, incrementCount));

  expect(await readRecord(store, 'count')).toBe(20);
});

test('a failed write leaves the previous value', async () => {
  const {store, keyValueStore} = await createMemoryStore();
  await writeRecord(store, 'name', 'old');
  jest
    .spyOn(keyValueStore, 'setMany')
    .mockRejectedValueOnce(new Error('disk full'));

  await expect(writeRecord(store, 'name', 'new')).rejects.toMatchObject({
    code: 'storage_failed',
  });

  expect(await readRecord(store, 'name')).toBe('old');
});

test('a record stays removed when the removal after the commit fails', async () => {
  const {store, reopen, keyValueStore} = await createMemoryStore();
  await writeRecord(store, 'name', 'value');
  jest
    .spyOn(keyValueStore, 'removeMany')
    .mockRejectedValueOnce(new Error('crash'));

  await store.transact(transaction => transaction.remove('name'));

  expect(await readRecord(reopen(), 'name')).toBeNull();
});

test('a nested operation that throws drops only its own writes', async () => {
  const {store} = await createMemoryStore();

  await store.transact(async transaction => {
    transaction.set('outer', 1);
    const nestedResult = transaction.runNested(nested => {
      nested.set('inner', 2);
      throw new Error('handler defect');
    });
    await Promise.allSettled([nestedResult]);
  });

  expect(
    await store.transact(transaction =>
      transaction.getMany(['outer', 'inner']),
    ),
  ).toEqual([1, null]);
});

test('a value that was moved to another key is refused', async () => {
  const {store, reopen, keyValueStore} = await createMemoryStore();
  await writeRecord(store, 'first', 1);
  await writeRecord(store, 'second', 2);
  const [[, firstValue], [secondKey]] = keyValueStore.entries;

  keyValueStore.entries.set(secondKey, firstValue);

  await expect(readRecord(reopen(), 'second')).rejects.toMatchObject({
    code: 'storage_failed',
  });
});
