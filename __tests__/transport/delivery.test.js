import {createFakeBackend} from '../../dev/fakes/backend';
import {createFakeClock} from '../../dev/fakes/clock';
import {waitUntil} from '../../dev/waitUntil';
import {DAY_MS, SECOND_MS} from '../../src/durations';
import {
  connectPhones,
  listTexts,
  waitForEmptyOutboxes,
  waitForMessage,
} from '../support/phones';
import {setUpPhones} from '../support/setUpPhones';

const context = setUpPhones(createFakeBackend);

const getDeviceId = phone => phone.services.localDevice.certificate.deviceId;
const getOnlyEntry = phone => phone.services.storage.outboxEntries.list()[0];

afterEach(() => context.backend.relay.setFaults());

test('a message stays `sending` until the relay acknowledges it', async () => {
  const {alice, bob} = await context.createContacts();
  context.backend.relay.setFaults({droppedEventType: 'envelope'});

  const {id} = await alice.services.messaging.sendText(bob.id, 'hi');
  await waitUntil(() => getOnlyEntry(alice).envelope);

  expect((await alice.services.messaging.getMessage(bob.id, id)).status).toBe(
    'sending',
  );
});

test('messages sent while the relay is slow keep their order', async () => {
  const {alice, bob} = await context.createContacts();
  context.backend.relay.setFaults({delayMs: 30});

  for (const text of ['one', 'two', 'three']) {
    await alice.services.messaging.sendText(bob.id, text);
  }
  await waitForEmptyOutboxes(alice);

  expect(await listTexts(bob, alice.id)).toEqual(['one', 'two', 'three']);
});

test.each(['mailbox_full', 'envelope_too_large', 'unknown_recipient'])(
  'the refusal %s fails the message at once',
  async refusalCode => {
    const {alice, bob} = await context.createContacts();
    context.backend.relay.setFaults({refusalCode});

    await alice.services.messaging.sendText(bob.id, 'hi');

    expect(
      (await waitForMessage(alice, bob.id, {status: 'failed'})).failureReason,
    ).toBe(refusalCode);
  },
);

test.each(['rate_limited', 'unavailable'])(
  'the refusal %s is retried',
  async refusalCode => {
    const {alice, bob} = await context.createContacts();
    context.backend.relay.setFaults({refusalCode});
    await alice.services.messaging.sendText(bob.id, 'hi');
    await waitUntil(() => alice.services.dispatcher.getRetry(bob.id));

    context.backend.relay.setFaults();
    alice.platform.clock.advance(5 * SECOND_MS);
    await waitForEmptyOutboxes(alice);

    expect(await listTexts(bob, alice.id)).toEqual(['hi']);
  },
);

test('a half-open socket is replaced within 10 s, and the message is delivered', async () => {
  const {alice, bob} = await context.createContacts();
  const attempts = [];
  alice.services.dispatcher.onAttempt(([{result}]) => attempts.push(result));
  context.backend.relay.makeHalfOpen(getDeviceId(alice));
  await alice.services.messaging.sendText(bob.id, 'hi');
  await waitUntil(() => getOnlyEntry(alice).envelope);

  alice.platform.clock.advance(8 * SECOND_MS);
  expect(alice.services.relay.isConnected()).toBe(false);
  alice.platform.clock.advance(SECOND_MS);
  await waitForMessage(alice, bob.id, {status: 'delivered'});

  expect(attempts).toEqual(['timeout', 'ok']);
});

test('a network change closes the socket without waiting for a timeout', async () => {
  const {alice} = await context.createContacts();

  alice.platform.network.setState({networkId: 'cellular'});

  expect(alice.services.relay.isConnected()).toBe(false);
});

test('an envelope that is delivered twice shows once', async () => {
  const {alice, bob} = await context.createContacts();
  const {relay} = context.backend;
  relay.setFaults({droppedEventType: 'ack'});
  await alice.services.messaging.sendText(bob.id, 'hi');
  await waitForEmptyOutboxes(alice);

  relay.setFaults();
  await bob.restart();
  await waitUntil(() => relay.countEnvelopes(getDeviceId(bob)) === 0);

  expect(await listTexts(bob, alice.id)).toEqual(['hi']);
});

test('a failed write acknowledges nothing, so the message arrives later', async () => {
  const {alice, bob} = await context.createContacts();
  jest
    .spyOn(bob.platform.keyValueStore, 'setMany')
    .mockRejectedValueOnce(new Error('disk full'));

  await alice.services.messaging.sendText(bob.id, 'hi');
  await waitUntil(() => bob.reportedErrors.pop());
  bob.platform.clock.advance(SECOND_MS);
  await waitForEmptyOutboxes(alice);

  expect(await listTexts(bob, alice.id)).toEqual(['hi']);
});

describe('after 30 days on the relay', () => {
  const expireMessage = async (sender, recipient) => {
    recipient.setOnline(false);
    await sender.services.messaging.sendText(recipient.id, 'hi');
    await waitForMessage(sender, recipient.id, {status: 'sent'});
    sender.platform.clock.advance(30 * DAY_MS);
    return waitForMessage(sender, recipient.id, {status: 'failed'});
  };

  test('a message with no receipt is marked failed', async () => {
    const {alice, bob} = await context.createContacts();

    expect((await expireMessage(alice, bob)).failureReason).toBe('no_receipt');
  });

  test('a late receipt overrides the failure', async () => {
    const {alice, bob} = await context.createContacts();
    const {id} = await expireMessage(alice, bob);

    bob.setOnline(true);

    expect(
      (await waitForMessage(alice, bob.id, {status: 'delivered'})).id,
    ).toBe(id);
  });
});

test.each([-DAY_MS, DAY_MS])(
  'an answer follows its question when the clocks differ by %i ms',
  async offsetMs => {
    const alice = await context.createPhone('Alice');
    const bob = await context.createPhone('Bob', {
      clock: createFakeClock(offsetMs),
    });
    await connectPhones(alice, bob);

    await alice.services.messaging.sendText(bob.id, 'question');
    await waitForMessage(bob, alice.id, {body: 'question'});
    await bob.services.messaging.sendText(alice.id, 'answer');
    await waitForMessage(alice, bob.id, {body: 'answer'});

    expect([
      await listTexts(alice, bob.id),
      await listTexts(bob, alice.id),
    ]).toEqual([
      ['question', 'answer'],
      ['question', 'answer'],
    ]);
  },
);
