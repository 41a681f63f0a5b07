import {openOutboxRepository} from '../../src/storage/outboxRepository';
import {createMemoryStore} from '../support/memoryStore';

const PAYLOAD = {id: 'payload', body: 'x'.repeat(10_000)};
const ENTRY_IDS = ['first', 'second', 'third'];

const createFilledOutbox = async () => {
  const memoryStore = await createMemoryStore();
  const entries = await openOutboxRepository(memoryStore.store);
  await memoryStore.store.transact(transaction =>
    ENTRY_IDS.forEach(id => entries.put(transaction, {id, payload: PAYLOAD})),
  );
  return {...memoryStore, entries};
};

test('a payload is stored once for all of its entries', async () => {
  const {keyValueStore} = await createFilledOutbox();

  const largeValues = [...keyValueStore.entries.values()].filter(
    value => value.length > PAYLOAD.body.length,
  );
  expect(largeValues).toHaveLength(1);
});

test('the remaining entries keep their payload through a restart', async () => {
  const {store, reopen, entries} = await createFilledOutbox();

  await store.transact(transaction => entries.remove(transaction, 'first'));

  expect((await openOutboxRepository(reopen())).list()).toMatchObject([
    {id: 'second', payload: PAYLOAD},
    {id: 'third', payload: PAYLOAD},
  ]);
});

test('a payload is removed with its last entry', async () => {
  const {store, keyValueStore, entries} = await createFilledOutbox();

  await store.transact(transaction =>
    ENTRY_IDS.forEach(id => entries.remove(transaction, id)),
  );

  expect(keyValueStore.entries.size).toBe(0);
});
