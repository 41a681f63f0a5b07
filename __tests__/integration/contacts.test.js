import {waitUntil} from '../../dev/waitUntil';
import {
  getContact,
  listTexts,
  scanCode,
  waitForEmptyOutboxes,
  waitForMessage,
} from '../support/phones';
import {setUpPhones} from '../support/setUpPhones';

const context = setUpPhones();

const sendContactRequest = async () => {
  const alice = await context.createPhone('Alice');
  const bob = await context.createPhone('Bob');
  await scanCode(alice, bob);
  await waitUntil(() => getContact(bob, alice)?.relation === 'request');
  return {alice, bob};
};

test('adding a link shows the other side a request with the name', async () => {
  const {alice, bob} = await sendContactRequest();

  expect(getContact(bob, alice).displayName).toBe('Alice');
});

test('reading a request sends no read receipt', async () => {
  const {alice, bob} = await sendContactRequest();
  await alice.services.messaging.sendText(bob.id, 'hello');
  await waitForMessage(bob, alice.id, {body: 'hello'});

  await bob.services.readReceipts.markAsRead(alice.id);
  await bob.services.contacts.acceptRequest(alice.id);
  await waitForEmptyOutboxes(alice, bob);

  expect((await waitForMessage(alice, bob.id, {body: 'hello'})).status).toBe(
    'delivered',
  );
});

test('a request cannot be answered before it is accepted', async () => {
  const {alice, bob} = await sendContactRequest();

  await expect(
    bob.services.messaging.sendText(alice.id, 'hi'),
  ).rejects.toMatchObject({code: 'contact_not_accepted'});
});

test('deleting a request removes its messages', async () => {
  const {alice, bob} = await sendContactRequest();
  await alice.services.messaging.sendText(bob.id, 'hello');
  await waitForMessage(bob, alice.id, {body: 'hello'});

  await bob.services.contacts.remove(alice.id);

  expect(await listTexts(bob, alice.id)).toEqual([]);
});

test("one's own link is refused", async () => {
  const {contacts} = (await context.createPhone('Alice')).services;

  await expect(
    contacts.addFromLink(contacts.getOwnLink()),
  ).rejects.toMatchObject({code: 'link_own'});
});

test("an existing contact's link adds no duplicate", async () => {
  const {alice, bob} = await context.createContacts();

  await scanCode(alice, bob);

  expect(alice.services.storage.contacts.list()).toHaveLength(1);
});

test('an email address with other case and spaces opens the same account', async () => {
  const first = await context.createPhone('Sam', {email: 'name@example.com'});
  await first.stop();

  const second = await context.createPhone('Sam', {
    email: ' Name@Example.COM ',
  });

  expect(second.id).toBe(first.id);
});
