import fc from 'fast-check';

import {openCollection} from '../../src/storage/collection';
import {createMemoryStore} from '../support/memoryStore';

const operationArbitrary = fc.record({
  id: fc.nat(200).map(String),
  value: fc.option(fc.nat()),
});

test('after any puts and removals, a reopened collection equals a Map', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.array(operationArbitrary, {size: 'medium'})),
      async transactions => {
        const {store, reopen} = await createMemoryStore();
        const collection = await openCollection(store, 'items');
        const expected = new Map();
        for (const operations of transactions) {
          await store.transact(transaction => {
            for (const record of operations) {
              if (record.value === null) {
                collection.remove(transaction, record.id);
                expected.delete(record.id);
              } else {
                collection.put(transaction, record);
                expected.set(record.id, record);
              }
            }
          });
        }

        expect((await openCollection(reopen(), 'items')).list()).toEqual([
          ...expected.values(),
        ]);
      },
    ),
    {seed: 1, numRuns: 20},
  );
});

test('an emptied collection leaves no key behind', async () => {
  const {store, keyValueStore} = await createMemoryStore();
  const collection = await openCollection(store, 'items');
  const ids = Array.from({length: 150}, (_, index) => String(index));
  await store.transact(transaction =>
    ids.forEach(id => collection.put(transaction, {id})),
  );

  await store.transact(transaction =>
    ids.forEach(id => collection.remove(transaction, id)),
  );

  expect(keyValueStore.entries.size).toBe(0);
});

test('an uncommitted record is invisible outside its transaction', async () => {
  const {store} = await createMemoryStore();
  const collection = await openCollection(store, 'items');

  const record = await store.transact(transaction => {
    collection.put(transaction, {id: 'a'});
    return collection.get('a');
  });

  expect(record).toBeNull();
});

test('a commit notifies a listener once, with every change', async () => {
  const {store} = await createMemoryStore();
  const collection = await openCollection(store, 'items');
  await store.transact(transaction => collection.put(transaction, {id: 'a'}));
  const listener = jest.fn();
  collection.subscribe(listener);

  await store.transact(transaction => {
    collection.put(transaction, {id: 'b'});
    collection.remove(transaction, 'a');
  });

  expect(listener.mock.calls).toEqual([
    [{records: [{id: 'b'}], removedIds: ['a']}],
  ]);
});
