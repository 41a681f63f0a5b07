import {waitUntil} from '../../dev/waitUntil';
import {
  deliverText,
  getContact,
  listTexts,
  waitForEmptyOutboxes,
  waitForMessage,
} from '../support/phones';
import {storeTextOnRelay} from '../support/security';
import {setUpPhones} from '../support/setUpPhones';

const context = setUpPhones();
let alice;
let bob;

beforeEach(async () => {
  ({alice, bob} = await context.createContacts());
});

const receiveWhileBlocked = async () => {
  await alice.services.contacts.block(bob.id);
  const envelope = await storeTextOnRelay(bob, alice, 'while blocked');
  await alice.services.inbox.receive('relay', [envelope]);
};

test("a blocked contact's message is dropped without a receipt", async () => {
  await receiveWhileBlocked();

  expect(await listTexts(alice, bob.id)).toEqual([]);
  expect(alice.services.outbox.listEntries(bob.id)).toEqual([]);
});

test('unblocking replays nothing, even if the sender encrypts it again', async () => {
  await receiveWhileBlocked();
  const {storage, outbox} = bob.services;
  await storage.transact(transaction =>
    outbox.requeue(transaction, outbox.listEntries(alice.id), {envelope: null}),
  );

  await alice.services.contacts.unblock(bob.id);
  alice.setOnline(true);
  await deliverText(bob, alice, 'after');

  expect(await listTexts(alice, bob.id)).toEqual(['after']);
});

test('blocking fails the messages that have not left the phone', async () => {
  alice.setOnline(false);
  await alice.services.messaging.sendText(bob.id, 'queued');

  await alice.services.contacts.block(bob.id);

  expect((await waitForMessage(alice, bob.id, {body: 'queued'})).status).toBe(
    'failed',
  );
});

test('unblocking sends a name that changed during the block', async () => {
  await alice.services.contacts.block(bob.id);
  await alice.services.profile.rename('Alicia');

  await alice.services.contacts.unblock(bob.id);
  await waitForEmptyOutboxes(alice);

  expect(getContact(bob, alice).displayName).toBe('Alicia');
});

test("a blocked contact's new name gets no receipt or other reply", async () => {
  await alice.services.contacts.block(bob.id);
  const enqueue = jest.spyOn(alice.services.outbox, 'enqueue');

  await bob.services.profile.rename('Robert');
  await waitUntil(() => getContact(alice, bob).pendingDisplayName === 'Robert');

  expect(enqueue).not.toHaveBeenCalled();
});

test('unblocking sends no contact request', async () => {
  await alice.services.contacts.block(bob.id);
  await bob.services.contacts.remove(alice.id);

  await alice.services.contacts.unblock(bob.id);
  await waitForEmptyOutboxes(alice);

  expect(getContact(bob, alice).relation).toBe('none');
});

test('unblocking a peer who is not a contact sends nothing', async () => {
  alice.setOnline(false);
  await alice.services.contacts.remove(bob.id);
  await alice.services.contacts.block(bob.id);

  await alice.services.contacts.unblock(bob.id);

  expect(alice.services.outbox.listEntries(bob.id)).toEqual([]);
});
