import {SECOND_MS} from '../../src/durations';
import {createMessageRepository} from '../../src/storage/messageRepository';
import {createMemoryStore} from '../support/memoryStore';

const CONVERSATION_ID = 'conversation';

let store, keyValueStore, messages;

beforeEach(async () => {
  ({store, keyValueStore} = await createMemoryStore());
  messages = createMessageRepository();
});

const receiveMessages = (orders, fields) =>
  store.transact(async transaction => {
    for (const order of orders) {
      await messages.add(transaction, {
        id: String(order),
        conversationId: CONVERSATION_ID,
        senderId: 'maya',
        isOutgoing: false,
        kind: 'text',
        body: 'text',
        order,
        sentAt: order,
        arrivedAt: 0,
        ...fields,
      });
    }
  });

const listOrders = async () => {
  const listed = await store.transact(transaction =>
    messages.listBefore(transaction, CONVERSATION_ID, {count: Infinity}),
  );
  return listed.map(({order}) => order);
};

test("a message goes before its sender's later ones that overtook it", async () => {
  await receiveMessages([1, 3, 4]);

  await receiveMessages([2], {arrivedAt: 10 * SECOND_MS});

  expect(await listOrders()).toEqual([1, 2, 3, 4]);
});

test.each([
  ['is over 10 s late', {arrivedAt: 10 * SECOND_MS + 1}],
  ['has another sender', {senderId: 'jonas'}],
])('a message that %s goes last', async (_, fields) => {
  await receiveMessages([2]);

  await receiveMessages([1], fields);

  expect(await listOrders()).toEqual([2, 1]);
});

const ORDERS = Array.from({length: 100}, (_, index) => index);

describe.each([
  ['behind its last message', [ORDERS.at(-1), ...ORDERS.slice(0, -1)]],
  ['in reverse', [...ORDERS].reverse()],
])('a backlog of long messages that arrives %s', (_, arrivalOrders) => {
  beforeEach(() => receiveMessages(arrivalOrders, {body: 'x'.repeat(4000)}));

  test('is listed in order', async () => {
    expect(await listOrders()).toEqual(ORDERS);
  });

  test('is split into records under 128 KiB', () => {
    const lengths = [...keyValueStore.entries.values()].map(
      value => value.length,
    );

    expect(Math.max(...lengths)).toBeLessThan(128 * 1024);
  });

  test('leaves no record once each message is removed by id', async () => {
    await store.transact(async transaction => {
      for (const order of ORDERS) {
        await messages.remove(transaction, CONVERSATION_ID, String(order));
      }
    });

    expect(keyValueStore.entries.size).toBe(0);
  });
});
