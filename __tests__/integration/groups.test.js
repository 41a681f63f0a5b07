import {randomUUID} from 'node:crypto';

import {waitUntil} from '../../dev/waitUntil';
import {MAX_GROUP_MEMBERS, MAX_GROUP_NAME_LENGTH} from '../../src/limits';
import {MAX_PAYLOAD_BYTES} from '../../src/transport/outbox/outbox';
import {
  createGroup,
  createGroupOfThree,
  getGroup,
  listGroupEvents,
  waitForGroup,
} from '../support/groups';
import {
  connectPhones,
  getContact,
  listTexts,
  scanCode,
  waitForEmptyOutboxes,
  waitForMessage,
} from '../support/phones';
import {setUpPhones} from '../support/setUpPhones';

const context = setUpPhones();

describe('messages', () => {
  test('a message reaches every member, contact or not', async () => {
    const {alice, bob, carol, groupId} = await createGroupOfThree(context);

    await bob.services.messaging.sendText(groupId, 'hi all');

    await waitForMessage(bob, groupId, {body: 'hi all', status: 'delivered'});
    expect(await listTexts(alice, groupId)).toEqual(['hi all']);
    expect(await listTexts(carol, groupId)).toEqual(['hi all']);
  });

  test("search finds a non-contact's message", async () => {
    const {bob, carol, groupId} = await createGroupOfThree(context);
    const {id} = await bob.services.messaging.sendText(groupId, 'At the hut');
    await waitForMessage(carol, groupId, {id});

    const results = await carol.services.search.findMessages('hut', {
      conversationId: groupId,
      limit: 10,
    });

    expect(results).toMatchObject([{id, senderId: bob.id}]);
  });

  test('membership gives a name but makes no contact and no chat', async () => {
    const {bob, carol, groupId} = await createGroupOfThree(context);

    await bob.services.messaging.sendText(groupId, 'hi all');
    await waitForMessage(carol, groupId, {body: 'hi all'});

    expect(getContact(carol, bob)).toMatchObject({
      displayName: 'Bob',
      relation: 'none',
    });
    expect(carol.services.storage.conversations.get(bob.id)).toBeNull();
  });

  test("a deleted account does not hold up a new member's message", async () => {
    const {alice, bob} = await context.createContacts();
    const carol = await context.createPhone('Carol');
    await connectPhones(alice, carol);
    const groupId = await createGroup(alice, [carol]);
    await carol.client.deleteAccount();
    await alice.services.groups.addMembers(groupId, [bob.id]);
    await waitForGroup([bob], groupId);

    const {id} = await bob.services.messaging.sendText(groupId, 'hi');

    await waitForMessage(bob, groupId, {id, status: 'delivered'});
    expect(await bob.services.messaging.getDeliveries(id)).toMatchObject({
      [carol.id]: {failureReason: 'unknown_recipient'},
    });
  });

  test('a message brings back a group chat that was deleted', async () => {
    const {alice, bob, groupId} = await createGroupOfThree(context);
    await bob.services.conversations.remove(groupId);

    await alice.services.messaging.sendText(groupId, 'still there?');

    await waitForMessage(bob, groupId, {body: 'still there?'});
    expect(getGroup(bob, groupId).title).toBe('Ridge trip');
  });
});

describe('changes', () => {
  test('each change adds a system message for every member', async () => {
    const {alice, bob, carol, groupId} = await createGroupOfThree(context);
    const authorId = alice.id;

    await alice.services.groups.rename(groupId, 'Hut trip');
    await alice.services.groups.removeMember(groupId, carol.id);
    await alice.services.groups.addMembers(groupId, [carol.id]);
    await alice.services.groups.promoteMember(groupId, carol.id);
    await waitForEmptyOutboxes(alice);

    expect(await listGroupEvents(bob, groupId)).toEqual([
      {type: 'membersAdded', authorId, memberIds: [bob.id]},
      {type: 'groupRenamed', authorId, title: 'Hut trip'},
      {type: 'memberRemoved', authorId, memberId: carol.id},
      {type: 'membersAdded', authorId, memberIds: [carol.id]},
      {type: 'memberPromoted', authorId, memberId: carol.id},
    ]);
  });

  test('the last admin leaving promotes the oldest member', async () => {
    const {alice, bob, carol, groupId} = await createGroupOfThree(context);

    await alice.services.groups.leave(groupId);
    await waitForEmptyOutboxes(alice);

    expect(getGroup(carol, groupId)).toMatchObject({
      memberIds: [bob.id, carol.id],
      adminIds: [bob.id],
    });
  });

  test('a change made offline arrives after a restart', async () => {
    const {alice, bob, groupId} = await createGroupOfThree(context);
    alice.setOnline(false);
    await alice.services.groups.rename(groupId, 'Hut trip');

    await Promise.all([alice.restart(), bob.restart()]);
    alice.setOnline(true);
    await waitForEmptyOutboxes(alice);

    expect(getGroup(bob, groupId).title).toBe('Hut trip');
  });

  test('a history larger than an envelope reaches a new member', async () => {
    const {alice, bob} = await context.createContacts();
    const groupId = await alice.services.groups.create('Trip', []);
    const longName = '👨‍👩‍👧‍👦'.repeat(MAX_GROUP_NAME_LENGTH - 3);
    const renameCount = Math.ceil(
      (2 * MAX_PAYLOAD_BYTES) / Buffer.byteLength(longName),
    );
    for (let index = 1; index <= renameCount; index += 1) {
      await alice.services.groups.rename(groupId, longName + index);
    }

    await alice.services.groups.addMembers(groupId, [bob.id]);

    await waitForGroup([bob], groupId);
    expect(getGroup(bob, groupId).title).toBe(longName + renameCount);
  });
});

describe('input', () => {
  test('a pasted name is trimmed to one line', async () => {
    const alice = await context.createPhone('Alice');

    const groupId = await alice.services.groups.create('  Ridge\n trip ', []);

    expect(getGroup(alice, groupId).title).toBe('Ridge trip');
  });

  test.each([
    ['a blank name', ' ', 0, 'group_name_invalid'],
    [
      'a name over the limit',
      'x'.repeat(MAX_GROUP_NAME_LENGTH + 1),
      0,
      'group_name_invalid',
    ],
    ['one member too many', 'Trip', MAX_GROUP_MEMBERS, 'group_full'],
    ['a member who is no contact', 'Trip', 1, 'contact_not_accepted'],
  ])('%s is refused', async (_, title, inviteeCount, code) => {
    const alice = await context.createPhone('Alice');
    const inviteeIds = Array.from({length: inviteeCount}, () => randomUUID());

    await expect(
      alice.services.groups.create(title, inviteeIds),
    ).rejects.toMatchObject({code});
  });
});

describe('an invitation from a non-contact', () => {
  const inviteNonContact = async () => {
    const alice = await context.createPhone('Alice');
    const bob = await context.createPhone('Bob');
    await scanCode(alice, bob);
    const groupId = await alice.services.groups.create('Trip', [bob.id]);
    await alice.services.messaging.sendText(groupId, 'welcome');
    await waitForMessage(bob, groupId, {body: 'welcome'});
    return {alice, bob, groupId};
  };

  test('is a request in which the user cannot write', async () => {
    const {bob, groupId} = await inviteNonContact();

    expect(getGroup(bob, groupId).isRequest).toBe(true);
    await expect(
      bob.services.messaging.sendText(groupId, 'hi'),
    ).rejects.toMatchObject({code: 'group_not_accepted'});
  });

  test('sends no read receipt', async () => {
    const {alice, bob, groupId} = await inviteNonContact();

    await bob.services.readReceipts.markAsRead(groupId);
    await waitForEmptyOutboxes(alice, bob);

    expect(getGroup(alice, groupId).lastMessage.status).toBe('delivered');
  });

  test('lets the user write once accepted, and makes no contact', async () => {
    const {alice, bob, groupId} = await inviteNonContact();

    await bob.services.groups.acceptRequest(groupId);
    await bob.services.messaging.sendText(groupId, 'thanks');

    await waitForMessage(alice, groupId, {body: 'thanks'});
    expect(getContact(bob, alice).relation).toBe('request');
  });

  test('leaves the group when deleted', async () => {
    const {alice, bob, groupId} = await inviteNonContact();

    await bob.services.groups.remove(groupId);

    await waitUntil(() => getGroup(alice, groupId).memberIds.length === 1);
    expect(getGroup(bob, groupId)).toBeNull();
  });
});

describe('a blocked member', () => {
  test('has their messages hidden', async () => {
    const {alice, bob, groupId} = await createGroupOfThree(context);
    await bob.services.contacts.block(alice.id);

    await alice.services.messaging.sendText(groupId, 'hidden');
    await alice.services.groups.rename(groupId, 'Later');

    await waitForGroup([bob], groupId, ({title}) => title === 'Later');
    expect(await listTexts(bob, groupId)).toEqual([]);
  });

  test('still changes the roster', async () => {
    const {alice, bob, carol, groupId} = await createGroupOfThree(context);
    await bob.services.contacts.block(alice.id);

    await alice.services.groups.removeMember(groupId, carol.id);

    await waitForGroup([bob], groupId, ({memberIds}) => memberIds.length === 2);
    expect(getGroup(bob, groupId).memberIds).toEqual([alice.id, bob.id]);
  });

  test('cannot invite the user to another group', async () => {
    const {alice, bob, groupId} = await createGroupOfThree(context);
    await bob.services.contacts.block(alice.id);

    const otherGroupId = await alice.services.groups.create('Other', [bob.id]);
    await alice.services.groups.rename(groupId, 'Later');

    await waitForGroup([bob], groupId, ({title}) => title === 'Later');
    expect(getGroup(bob, otherGroupId)).toBeNull();
  });
});
