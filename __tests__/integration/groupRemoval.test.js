import {waitUntil} from '../../dev/waitUntil';
import {createGroupOfThree, getGroup, waitForGroup} from '../support/groups';
import {
  connectPhones,
  listTexts,
  waitForEmptyOutboxes,
} from '../support/phones';
import {setUpPhones} from '../support/setUpPhones';

const context = setUpPhones();

const getDeviceId = phone => phone.services.localDevice.certificate.deviceId;

/** Returns a function that lists the distinct devices that `phone` has addressed since this call. */
const recordRecipients = phone => {
  const {mock} = jest.spyOn(phone.services.relay, 'sendEnvelopes');
  return () => [
    ...new Set(mock.calls.flat(2).map(({toDeviceId}) => toDeviceId)),
  ];
};

const waitForRemoval = (phones, groupId, removed) =>
  waitForGroup(
    phones,
    groupId,
    ({memberIds}) => !memberIds.includes(removed.id),
  );

test('no envelope is addressed to a removed member', async () => {
  const {alice, bob, carol, groupId} = await createGroupOfThree(context);
  await carol.services.messaging.sendText(groupId, 'unread');
  await waitForEmptyOutboxes(carol, bob);
  await alice.services.groups.removeMember(groupId, carol.id);
  await waitForRemoval([bob], groupId, carol);
  const listRecipients = recordRecipients(bob);

  await bob.services.readReceipts.markAsRead(groupId);
  await bob.services.messaging.sendText(groupId, 'just us');
  await bob.services.groups.leave(groupId);
  await waitForEmptyOutboxes(bob);

  expect(listRecipients()).toEqual([getDeviceId(alice)]);
});

test('a message queued before the removal does not reach the removed member', async () => {
  const {alice, bob, carol, groupId} = await createGroupOfThree(context);
  alice.setOnline(false);
  await alice.services.messaging.sendText(groupId, 'queued');

  await alice.services.groups.removeMember(groupId, carol.id);
  alice.setOnline(true);
  await waitForEmptyOutboxes(alice);

  expect(await listTexts(bob, groupId)).toEqual(['queued']);
  expect(await listTexts(carol, groupId)).toEqual([]);
});

test('a manual retry does not revive a cancelled copy', async () => {
  const {alice, carol, groupId} = await createGroupOfThree(context);
  alice.setOnline(false);
  const {id} = await alice.services.messaging.sendText(groupId, 'queued');
  await alice.services.groups.removeMember(groupId, carol.id);

  await alice.services.messaging.retry(groupId, id);

  expect((await alice.services.messaging.getDeliveries(id))[carol.id]).toEqual({
    status: 'failed',
    failureReason: 'membership_ended',
  });
});

test('a removed member keeps a read-only history that names the remover', async () => {
  const {alice, carol, groupId} = await createGroupOfThree(context);
  await alice.services.messaging.sendText(groupId, 'before');
  await waitForEmptyOutboxes(alice);

  await alice.services.groups.removeMember(groupId, carol.id);
  await waitForRemoval([carol], groupId, carol);

  expect(await listTexts(carol, groupId)).toEqual(['before']);
  expect(getGroup(carol, groupId).removedById).toBe(alice.id);
  await expect(
    carol.services.messaging.sendText(groupId, 'hi'),
  ).rejects.toMatchObject({code: 'not_group_member'});
});

test('a removed member who lacks operations gets those up to the removal only', async () => {
  const {alice, carol, groupId} = await createGroupOfThree(context);
  alice.setOnline(false);
  await alice.services.groups.rename(groupId, 'Before');
  await alice.services.groups.removeMember(groupId, carol.id);
  await alice.services.groups.rename(groupId, 'After');

  alice.setOnline(true);
  await waitForRemoval([carol], groupId, carol);

  expect(getGroup(carol, groupId).title).toBe('Before');
});

test('a member who is added again gets nothing from the time between', async () => {
  const {alice, carol, groupId} = await createGroupOfThree(context);
  await alice.services.groups.removeMember(groupId, carol.id);
  await alice.services.messaging.sendText(groupId, 'between');

  await alice.services.groups.addMembers(groupId, [carol.id]);
  await alice.services.messaging.sendText(groupId, 'welcome back');
  await waitForEmptyOutboxes(alice);

  expect(await listTexts(carol, groupId)).toEqual(['welcome back']);
});

describe('concurrent changes by two admins', () => {
  /** Bob becomes an admin, and is the only one who knows Dave. Both admins end up offline. */
  const createPartition = async () => {
    const group = await createGroupOfThree(context);
    const {alice, bob, carol, groupId} = group;
    const dave = await context.createPhone('Dave');
    await connectPhones(bob, dave);
    await alice.services.groups.promoteMember(groupId, bob.id);
    await waitForEmptyOutboxes(alice, bob, carol);
    alice.setOnline(false);
    bob.setOnline(false);
    return {...group, dave};
  };

  const reconnectPhone = async phone => {
    phone.setOnline(true);
    await waitUntil(
      () => phone.services.outbox.listWaitingRecipientIds().length === 0,
    );
  };

  test.each([
    ['alice', 'bob'],
    ['bob', 'alice'],
  ])(
    'converge and match the recipients when %s reconnects before %s',
    async (first, second) => {
      const phones = await createPartition();
      const {alice, bob, carol, dave, groupId} = phones;
      const expectedIds = [alice.id, bob.id, dave.id];
      await alice.services.groups.removeMember(groupId, carol.id);
      await bob.services.groups.addMembers(groupId, [dave.id]);

      await reconnectPhone(phones[first]);
      await reconnectPhone(phones[second]);
      await waitForGroup(
        [alice, bob, dave],
        groupId,
        ({memberIds}) => memberIds.join() === expectedIds.join(),
      );

      const {id} = await dave.services.messaging.sendText(groupId, 'hello');
      expect(
        Object.keys(await dave.services.messaging.getDeliveries(id)),
      ).toEqual([alice.id, bob.id]);
    },
  );

  test("end the membership of a removed admin's invitee", async () => {
    const {alice, bob, carol, dave, groupId} = await createPartition();
    await alice.services.groups.removeMember(groupId, bob.id);
    await bob.services.groups.addMembers(groupId, [dave.id]);
    await reconnectPhone(bob);
    await waitForGroup([carol, dave], groupId, ({memberIds}) =>
      memberIds.includes(dave.id),
    );

    await reconnectPhone(alice);

    await waitForRemoval([carol, dave], groupId, dave);
    expect(getGroup(dave, groupId).memberIds).toEqual([alice.id, carol.id]);
  });
});
