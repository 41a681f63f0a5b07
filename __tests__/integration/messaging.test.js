import {waitUntil} from '../../dev/waitUntil';
import {DAY_MS} from '../../src/durations';
import {MAX_MESSAGE_LENGTH} from '../../src/limits';
import {
  listTexts,
  waitForEmptyOutboxes,
  waitForMessage,
} from '../support/phones';
import {setUpPhones} from '../support/setUpPhones';

/** As in server/src/limits.rs. */
const DELIVERY_WINDOW = 512;

const context = setUpPhones();
const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

test('a text arrives through the relay', async () => {
  const {alice, bob} = await context.createContacts();

  await alice.services.messaging.sendText(bob.id, 'hi');

  expect(await waitForMessage(bob, alice.id, {body: 'hi'})).toMatchObject({
    route: 'relay',
    senderId: alice.id,
  });
});

test('the sender sees each status in order', async () => {
  const {alice, bob} = await context.createContacts();
  const statuses = new Set();
  alice.services.storage.messages.subscribe(changes =>
    changes.forEach(({message}) => statuses.add(message.status)),
  );
  bob.setOnline(false);

  await alice.services.messaging.sendText(bob.id, 'hi');
  await waitForMessage(alice, bob.id, {status: 'sent'});
  bob.setOnline(true);
  await waitForMessage(alice, bob.id, {status: 'delivered'});
  await bob.services.readReceipts.markAsRead(alice.id);
  await waitForMessage(alice, bob.id, {status: 'read'});

  expect([...statuses]).toEqual(['sending', 'sent', 'delivered', 'read']);
});

test('a message arrives although the phones are never online together and everything restarts', async () => {
  const {alice, bob} = await context.createContacts();
  await bob.stop();
  alice.setOnline(false);
  await alice.services.messaging.sendText(bob.id, 'see you at the hut');

  await alice.restart();
  alice.setOnline(true);
  await waitForMessage(alice, bob.id, {status: 'sent'});
  await alice.stop();
  await context.backend.stopServer();
  await context.backend.startServer();
  await bob.restart();

  await waitForMessage(bob, alice.id, {kind: 'text'});
  expect(await listTexts(bob, alice.id)).toEqual(['see you at the hut']);
});

test('a backlog larger than the delivery window arrives in order', async () => {
  const {alice, bob} = await context.createContacts();
  const texts = Array.from(
    {length: DELIVERY_WINDOW + 1},
    (_, index) => `message ${index}`,
  );
  bob.setOnline(false);
  for (const text of texts) {
    await alice.services.messaging.sendText(bob.id, text);
  }
  await waitForMessage(alice, bob.id, {body: texts.at(-1), status: 'sent'});

  bob.setOnline(true);
  await waitForEmptyOutboxes(alice, bob);

  expect(await listTexts(bob, alice.id)).toEqual(texts);
});

test('the history opens with no network', async () => {
  const {alice, bob} = await context.createContacts();
  await alice.services.messaging.sendText(bob.id, 'hi');

  alice.setOnline(false);
  await alice.restart();

  expect(await listTexts(alice, bob.id)).toEqual(['hi']);
});

test('the unread count rises with each message', async () => {
  const {alice, bob} = await context.createContacts();

  await alice.services.messaging.sendText(bob.id, 'one');
  await alice.services.messaging.sendText(bob.id, 'two');
  await waitForEmptyOutboxes(alice);

  expect(bob.services.storage.conversations.get(alice.id).unread).toBe(2);
});

test('a text of 4,000 joined emoji arrives whole', async () => {
  const {alice, bob} = await context.createContacts();
  const text = FAMILY_EMOJI.repeat(MAX_MESSAGE_LENGTH);

  await alice.services.messaging.sendText(bob.id, text);

  expect((await waitForMessage(bob, alice.id, {kind: 'text'})).body).toBe(text);
});

test('a text of 4,001 characters is refused', async () => {
  const {alice, bob} = await context.createContacts();

  await expect(
    alice.services.messaging.sendText(
      bob.id,
      'x'.repeat(MAX_MESSAGE_LENGTH + 1),
    ),
  ).rejects.toMatchObject({code: 'message_too_long'});
});

test('a message to a deleted account fails at once', async () => {
  const {alice, bob} = await context.createContacts();
  await bob.client.deleteAccount();

  await alice.services.messaging.sendText(bob.id, 'hi');

  expect(
    (await waitForMessage(alice, bob.id, {status: 'failed'})).failureReason,
  ).toBe('unknown_recipient');
});

describe('after 7 days in the queue', () => {
  const expireMessage = async (sender, recipient) => {
    sender.setOnline(false);
    await sender.services.messaging.sendText(recipient.id, 'late');
    sender.platform.clock.advance(7 * DAY_MS);
    return waitForMessage(sender, recipient.id, {status: 'failed'});
  };

  test('a message is marked failed', async () => {
    const {alice, bob} = await context.createContacts();

    expect((await expireMessage(alice, bob)).failureReason).toBe(
      'queue_expired',
    );
  });

  test('a retry delivers it under the same id', async () => {
    const {alice, bob} = await context.createContacts();
    const {id} = await expireMessage(alice, bob);

    alice.setOnline(true);
    await alice.services.messaging.retry(bob.id, id);

    expect((await waitForMessage(bob, alice.id, {body: 'late'})).id).toBe(id);
  });
});

test('no text or email address is readable in the database, the server log or the local store', async () => {
  const {alice, bob} = await context.createContacts();
  const text = 'the key is under the blue pot';
  bob.setOnline(false);
  await alice.services.messaging.sendText(bob.id, text);
  await waitForMessage(alice, bob.id, {status: 'sent'});
  await waitUntil(
    async () => (await context.backend.query('TABLE envelopes')).length > 0,
  );

  const rawStore = [...alice.platform.keyValueStore.entries].flat();
  const captured = [
    await context.backend.dumpDatabase(),
    context.backend.getLog(),
    ...rawStore,
    ...rawStore.map(value => Buffer.from(value, 'base64').toString()),
  ].join('\n');

  expect(
    [text, alice.email, bob.email].filter(secret => captured.includes(secret)),
  ).toEqual([]);
});
