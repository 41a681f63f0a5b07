import {waitUntil} from '../../dev/waitUntil';
import {
  hashOperation,
  signOperation,
} from '../../src/services/groups/operations';
import {OPERATIONS_TYPE} from '../../src/services/groups/rosterExchange';
import {openGroupRepository} from '../../src/storage/groupRepository';
import {
  createGroupOfThree,
  getGroup,
  listGroupEvents,
  waitForGroup,
} from '../support/groups';
import {
  connectPhones,
  getContact,
  listTexts,
  waitForEmptyOutboxes,
  waitForMessage,
} from '../support/phones';
import {setUpPhones} from '../support/setUpPhones';

const context = setUpPhones();

const readStoredGroup = async (phone, groupId) =>
  (await openGroupRepository(phone.services.storage)).get(groupId);

/** Skips the checks of the sender's own group service. */
const sendPayload = async (sender, recipient, type, body) => {
  const {storage, outbox} = sender.services;
  await storage.transact(transaction =>
    outbox.enqueue(transaction, {
      type,
      body,
      recipientIds: [recipient.id],
      context: {conversationId: body.group.id},
    }),
  );
  await waitForEmptyOutboxes(sender, recipient);
};

const sendChange = async (
  sender,
  recipient,
  groupId,
  change,
  authorId = sender.id,
) => {
  const {sodium} = sender.platform;
  const {heads} = await readStoredGroup(sender, groupId);
  const operation = signOperation(
    sodium,
    {...sender.services.localDevice, certificate: {identityId: authorId}},
    {parents: heads, change},
  );
  await sendPayload(sender, recipient, OPERATIONS_TYPE, {
    group: {id: groupId},
    heads: [hashOperation(sodium, operation)],
    operations: [operation],
    isLastPart: true,
  });
};

const sendText = (sender, recipient, {id, rosterHash}, text) =>
  sendPayload(sender, recipient, 'text', {
    group: {id, rosterHash},
    content: {text, expiresInSeconds: null},
  });

/** Runs `makeChange` on `sender`, and deletes what it queued for `recipient`. */
const changeWithLoss = async (sender, recipient, makeChange) => {
  const {storage, outbox, groups, relay} = sender.services;
  sender.setOnline(false);
  await waitUntil(() => !relay.isConnected());
  await makeChange(groups);
  await storage.transact(transaction =>
    outbox.remove(transaction, outbox.listEntries(recipient.id)),
  );
  sender.setOnline(true);
  await waitForEmptyOutboxes(sender);
};

describe("the recipient's own checks", () => {
  test("a non-admin's change has no effect", async () => {
    const {bob, carol, groupId} = await createGroupOfThree(context);

    await sendChange(bob, carol, groupId, {type: 'rename', title: 'Mine'});

    expect(getGroup(carol, groupId).title).toBe('Ridge trip');
  });

  test("a change in an admin's name without their signature has no effect", async () => {
    const {alice, bob, carol, groupId} = await createGroupOfThree(context);

    await sendChange(
      bob,
      carol,
      groupId,
      {type: 'promote', memberId: bob.id},
      alice.id,
    );

    expect(getGroup(carol, groupId).adminIds).toEqual([alice.id]);
  });

  test("an admin cannot leave in an older admin's name", async () => {
    const {alice, bob, carol, groupId} = await createGroupOfThree(context);
    await alice.services.groups.promoteMember(groupId, bob.id);
    await waitForEmptyOutboxes(alice);

    await sendChange(bob, carol, groupId, {type: 'leave'}, alice.id);

    expect(getGroup(carol, groupId).memberIds).toContain(alice.id);
  });

  test("a non-member's message has no effect, even after they are added", async () => {
    const {alice, bob, carol, groupId} = await createGroupOfThree(context);
    await alice.services.groups.removeMember(groupId, carol.id);
    await waitForEmptyOutboxes(alice);

    await sendText(
      carol,
      bob,
      await readStoredGroup(carol, groupId),
      'outside',
    );
    await alice.services.groups.addMembers(groupId, [carol.id]);
    await waitForEmptyOutboxes(alice);
    await sendText(carol, bob, await readStoredGroup(carol, groupId), 'inside');

    expect(await listTexts(bob, groupId)).toEqual(['inside']);
  });

  test("a contact's id as a group id does not reach the direct chat", async () => {
    const {alice, bob, carol} = await createGroupOfThree(context);

    await sendText(carol, bob, {id: alice.id, rosterHash: ''}, 'hi');

    expect(await listTexts(bob, alice.id)).toEqual([]);
  });
});

describe('a roster hash mismatch', () => {
  test.each(['bob', 'carol'])(
    'repairs a lost operation when %s writes',
    async name => {
      const phones = await createGroupOfThree(context);
      const {alice, carol, groupId} = phones;
      await changeWithLoss(alice, carol, groups =>
        groups.rename(groupId, 'Hut trip'),
      );
      await alice.stop();

      await phones[name].services.messaging.sendText(groupId, 'hi');

      await waitForGroup([carol], groupId, ({title}) => title === 'Hut trip');
      expect(await listGroupEvents(carol, groupId)).toContainEqual({
        type: 'groupRenamed',
        authorId: alice.id,
        title: 'Hut trip',
      });
    },
  );

  test.each([
    ['an unknown sender', {senderName: 'dave', recipientName: 'bob'}],
    ['an unknown group', {senderName: 'bob', recipientName: 'dave'}],
  ])(
    'holds a message from %s until the operations arrive',
    async (_, {senderName, recipientName}) => {
      const {alice, bob, groupId} = await createGroupOfThree(context);
      const dave = await context.createPhone('Dave');
      const {[senderName]: sender, [recipientName]: recipient} = {bob, dave};
      await connectPhones(alice, dave);
      await changeWithLoss(alice, recipient, groups =>
        groups.addMembers(groupId, [dave.id]),
      );

      await sender.services.messaging.sendText(groupId, 'early');

      await waitForMessage(recipient, groupId, {body: 'early'});
      expect(getGroup(recipient, groupId).memberIds).toHaveLength(4);
    },
  );
});

describe('a member who is not a contact changes key', () => {
  const reinstallCarol = async () => {
    const {
      alice,
      bob,
      carol: oldPhone,
      groupId,
    } = await createGroupOfThree(context);
    await oldPhone.stop();
    const carol = await context.createPhone('Carol', {email: oldPhone.email});
    const message = await bob.services.messaging.sendText(groupId, 'hi');
    await waitUntil(() => getContact(bob, carol).keyChangePending);
    return {alice, bob, carol, groupId, message};
  };

  test("only that member's copy is held", async () => {
    const {alice, bob, carol, groupId, message} = await reinstallCarol();

    await bob.services.messaging.sendText(groupId, 'again');

    await waitForMessage(alice, groupId, {body: 'again'});
    expect(
      (await bob.services.messaging.getDeliveries(message.id))[carol.id],
    ).toEqual({status: 'sending'});
  });

  test('Accept sends the roster and the held copy to the new device', async () => {
    const {alice, bob, carol, groupId} = await reinstallCarol();

    await bob.services.contacts.acceptKeyChange(carol.id);

    await waitForMessage(carol, groupId, {body: 'hi'});
    expect(getGroup(carol, groupId).memberIds).toEqual([
      alice.id,
      bob.id,
      carol.id,
    ]);
  });
});

test('an admin keeps their rights after a reinstall', async () => {
  const {
    alice: oldPhone,
    bob,
    carol,
    groupId,
  } = await createGroupOfThree(context);
  await oldPhone.stop();
  const alice = await context.createPhone('Alice', {email: oldPhone.email});
  await bob.services.pins.refresh([alice.id]);
  await bob.services.contacts.acceptKeyChange(alice.id);
  await waitForGroup([alice], groupId);

  await alice.services.groups.acceptRequest(groupId);
  await alice.services.groups.rename(groupId, 'Hut trip');
  await waitForEmptyOutboxes(bob);

  await waitForGroup([bob, carol], groupId, ({title}) => title === 'Hut trip');
  expect(getGroup(carol, groupId).adminIds).toEqual([alice.id]);
});
