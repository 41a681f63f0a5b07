import {waitUntil} from '../../dev/waitUntil';
import {DAY_MS} from '../../src/durations';
import {createGroup} from '../support/groups';
import {
  connectPhones,
  deliverText,
  listTexts,
  waitForMessage,
} from '../support/phones';
import {setUpPhones} from '../support/setUpPhones';
import {connectOverLan} from '../support/wifi';

const {createContacts, createPhone} = setUpPhones();
let alice, bob;

beforeEach(async () => {
  ({alice, bob} = await createContacts());
});

const listUnsent = () => alice.services.unsentMessages.list();

const sendOffline = async (conversationId, text) => {
  alice.setOnline(false);
  return alice.services.messaging.sendText(conversationId, text);
};

test('a queued message is listed with its reason and its next attempt', async () => {
  const {payloadId, sentAt} = await sendOffline(bob.id, 'hi');

  const delay = await waitUntil(
    () => alice.services.unsentMessages.getDelays()[bob.id],
  );

  expect(listUnsent()).toMatchObject([
    {payloadId, waitingRecipientIds: [bob.id], failureReason: null},
  ]);
  expect(delay.reason).toBe('offline');
  expect(delay.nextAttemptAt).toBeGreaterThan(sentAt);
});

test('a queued message is still listed after a restart', async () => {
  const {payloadId} = await sendOffline(bob.id, 'hi');

  await alice.restart();

  expect(listUnsent()).toMatchObject([{payloadId}]);
});

test('a message that the relay holds is not listed', async () => {
  await bob.stop();

  await alice.services.messaging.sendText(bob.id, 'hi');
  await waitForMessage(alice, bob.id, {status: 'sent'});

  expect(listUnsent()).toEqual([]);
});

test('a failed message is listed with its reason until a retry sends it', async () => {
  await sendOffline(bob.id, 'hi');
  alice.platform.clock.advance(7 * DAY_MS);
  await waitForMessage(alice, bob.id, {status: 'failed'});
  expect(listUnsent()).toMatchObject([{failureReason: 'queue_expired'}]);
  alice.setOnline(true);

  await alice.services.unsentMessages.retry(listUnsent()[0]);

  await waitForMessage(alice, bob.id, {status: 'delivered'});
  expect(listUnsent()).toEqual([]);
});

test('a cancelled message leaves the chat and is never sent', async () => {
  await alice.services.unsentMessages.cancel(await sendOffline(bob.id, 'oops'));

  alice.setOnline(true);
  await deliverText(alice, bob, 'hi');

  expect(await listTexts(alice, bob.id)).toEqual(['hi']);
  expect(await listTexts(bob, alice.id)).toEqual(['hi']);
});

test('cancelling a message that has left is refused, and keeps it', async () => {
  const message = await deliverText(alice, bob, 'hi');

  await expect(
    alice.services.unsentMessages.cancel(message),
  ).rejects.toMatchObject({code: 'already_sent'});
  expect(await listTexts(alice, bob.id)).toEqual(['hi']);
});

test('cancelling keeps a group message that one member already has', async () => {
  const carol = await createPhone('Carol');
  await connectPhones(alice, carol);
  const groupId = await createGroup(alice, [bob, carol]);
  await connectOverLan(alice, bob);
  const {id} = await sendOffline(groupId, 'hi');
  await waitUntil(() => listUnsent()[0].waitingRecipientIds.length === 1);

  await alice.services.unsentMessages.cancel(listUnsent()[0]);

  expect(listUnsent()).toEqual([]);
  expect(await listTexts(alice, groupId)).toEqual(['hi']);
  expect(await alice.services.messaging.getDeliveries(id)).toMatchObject({
    [carol.id]: {status: 'failed', failureReason: 'send_cancelled'},
  });
});
