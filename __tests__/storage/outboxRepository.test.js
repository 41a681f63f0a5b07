import {openOutboxRepository} from '../../src/storage/outboxRepository';
import {createMemoryStore} from '../support/memoryStore';

const PAYLOAD = {id: 'payload', body: 'x'.repeat(10_000)};
const ENVELOPE = {id: 'envelope', ciphertext: 'x'.repeat(1000)};
const ENTRY_IDS = ['first', 'second', 'third'];

const createFilledOutbox = async () => {
  const memoryStore = await createMemoryStore();
  const entries = await openOutboxRepository(memoryStore.store);
  await memoryStore.store.transact(transaction =>
    ENTRY_IDS.forEach(id => entries.add(transaction, {id, payload: PAYLOAD})),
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

describe('an envelope', () => {
  const createEncryptedEntry = async () => {
    const outbox = await createFilledOutbox();
    await outbox.store.transact(transaction =>
      outbox.entries.setEnvelope(transaction, 'first', ENVELOPE),
    );
    return outbox;
  };

  test.each([
    ['stays after a change of state', {state: 'sent'}, ENVELOPE],
    ['is cleared by a null value', {envelope: null}, null],
  ])('%s, also through a restart', async (_, changes, expectedEnvelope) => {
    const {store, reopen, entries} = await createEncryptedEntry();

    await store.transact(transaction =>
      entries.update(transaction, 'first', changes),
    );

    const reopenedEntries = await openOutboxRepository(reopen());
    expect(reopenedEntries.get('first').envelope).toEqual(expectedEnvelope);
  });

  test('is not written again by a change of state', async () => {
    const {store, keyValueStore, entries} = await createEncryptedEntry();
    const listLargeValues = () =>
      [...keyValueStore.entries.values()].filter(
        value => value.length > ENVELOPE.ciphertext.length,
      );
    const previousValues = listLargeValues();

    await store.transact(transaction =>
      entries.update(transaction, 'first', {state: 'sent'}),
    );

    expect(listLargeValues()).toEqual(previousValues);
  });

  test('is removed with its entry', async () => {
    const {store, keyValueStore, entries} = await createEncryptedEntry();

    await store.transact(transaction =>
      ENTRY_IDS.forEach(id => entries.remove(transaction, id)),
    );

    expect(keyValueStore.entries.size).toBe(0);
  });
});
