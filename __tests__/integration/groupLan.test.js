import {createGroupOfThree, getGroup} from '../support/groups';
import {scanCode, waitForMessage} from '../support/phones';
import {setUpPhones} from '../support/setUpPhones';
import {joinWifi, waitForLanLink} from '../support/wifi';

const context = setUpPhones();

test('members on the Wi-Fi get a message now, the others when the internet returns', async () => {
  const {alice, bob, carol, groupId} = await createGroupOfThree(context);
  await joinWifi(alice, bob);
  await waitForLanLink(alice, bob);
  alice.setOnline(false);

  const {id} = await alice.services.messaging.sendText(groupId, 'hi');
  await waitForMessage(bob, groupId, {body: 'hi'});
  alice.setOnline(true);
  await waitForMessage(alice, groupId, {id, status: 'delivered'});

  expect(await alice.services.messaging.getDeliveries(id)).toMatchObject({
    [bob.id]: {route: 'lan'},
    [carol.id]: {route: 'relay'},
  });
});

test.each(['alice', 'bob'])(
  "a group waits while %s has only a link's unconfirmed pin",
  async offlineName => {
    const alice = await context.createPhone('Alice');
    const bob = await context.createPhone('Bob');
    const [offlinePhone, onlinePhone] =
      offlineName === 'alice' ? [alice, bob] : [bob, alice];
    offlinePhone.setOnline(false);
    await scanCode(alice, bob);
    await scanCode(bob, alice);
    await onlinePhone.services.pins.refresh([offlinePhone.id]);
    await joinWifi(alice, bob);
    await waitForLanLink(alice, bob);

    const groupId = await alice.services.groups.create('Trip', [bob.id]);
    await alice.services.messaging.sendText(groupId, 'in the group');
    await alice.services.messaging.sendText(bob.id, 'in the direct chat');
    await waitForMessage(bob, alice.id, {body: 'in the direct chat'});

    expect(getGroup(bob, groupId)).toBeNull();
    offlinePhone.setOnline(true);
    await waitForMessage(bob, groupId, {body: 'in the group'});
  },
);
