import {
  connectCall,
  initiateCall,
  listOpenTrackKinds,
  missCall,
  waitForCall,
  waitForNotification,
} from '../__tests__/support/calls';
import {joinWifi, waitForLanLink} from '../__tests__/support/wifi';
import {RING_TIMEOUT_MS} from '../src/services/calls/callState';
import {
  exposePeerConnection,
  getCallScreen,
  waitForMediaFlow,
} from './support/callMedia';
import {expect, test} from './support/fixtures';
import {exchangeLinks} from './support/phoneDriver';

const openContacts = async openPhone => {
  const [alice, bob] = await Promise.all([
    openPhone('Alice'),
    openPhone('Bob'),
  ]);
  await exchangeLinks(alice, bob);
  await Promise.all([alice, bob].map(exposePeerConnection));
  return {alice, bob};
};

const getIceUsername = ({page}) =>
  page.evaluate(
    () => window.peerConnection.localDescription.sdp.match(/ice-ufrag:.+/)[0],
  );

const pressNotification = (phone, {id}) =>
  phone.run(({platform}, value) => platform.notifications.press(value), id);

test('acceptance 8: an unanswered call ends after 45 s, with a missed-call alert and entry', async ({
  openPhone,
}) => {
  const {alice, bob} = await openContacts(openPhone);
  await bob.press('Turn on');
  await alice.openChat('Bob');
  await alice.press('Voice call');
  await expect(bob.getText('Incoming voice call')).toBeVisible();
  await expect(alice.getText('Ringing…')).toBeVisible();

  await alice.advanceClock(RING_TIMEOUT_MS);

  await expect(alice.getText('Call ended')).toBeVisible();
  await expect(bob.page.getByRole('tab', {name: 'Calls, 1 new'})).toBeVisible();
  await pressNotification(
    bob,
    await waitForNotification(bob, 'Missed voice call'),
  );
  await expect(
    bob.getButton(/^Alice, incoming voice call, Missed/),
  ).toBeVisible();
});

test('a missed call shows in its open chat, with no alert', async ({
  openPhone,
  createNodePhone,
}) => {
  const alice = await createNodePhone('Alice');
  const bob = await openPhone('Bob');
  await exchangeLinks(alice, bob);
  await bob.setPermission('notifications', 'granted');
  await bob.openChat('Alice');
  await expect(bob.getButton('Voice call')).toBeVisible();

  await missCall(alice, bob);

  await expect(getCallScreen(bob)).toBeHidden();
  await expect(bob.getText('Missed voice call')).toBeVisible();
  expect(await bob.run(({platform}) => platform.notifications.alerts)).toEqual(
    [],
  );
});

test('a video call that the server signals carries audio and video both ways', async ({
  openPhone,
}) => {
  const {alice, bob} = await openContacts(openPhone);
  await alice.openChat('Bob');

  await alice.press('Video call');
  await bob.press('Accept');

  await waitForMediaFlow(alice, bob);
  await alice.toggleSwitch('Mute');
  await expect(bob.getText('Muted')).toBeVisible();
  await bob.press('End call');
  await expect(alice.getText(/^Outgoing video call · \d+ sec/)).toBeVisible();
  expect(await listOpenTrackKinds(alice)).toEqual([]);
});

test('a video call on LAN carries audio and video both ways with the server unreachable', async ({
  openPhone,
}) => {
  const {alice, bob} = await openContacts(openPhone);
  await Promise.all([alice.setOnline(false), bob.setOnline(false)]);
  await joinWifi(alice, bob);
  await waitForLanLink(alice, bob);

  await initiateCall(alice, bob, 'video');
  await bob.press('Accept');

  await waitForMediaFlow(alice, bob);
  await waitForCall(alice, {route: 'lan'});
  await expect(getCallScreen(alice).getByText('LAN')).toBeVisible();
});

test('media continues after a network change restarts ICE', async ({
  openPhone,
}) => {
  const {alice, bob} = await openContacts(openPhone);
  await connectCall(alice, bob, 'video');
  const initialUsername = await getIceUsername(alice);

  await alice.run(({platform}) =>
    platform.network.setState({networkId: 'cellular'}),
  );

  await expect.poll(() => getIceUsername(alice)).not.toBe(initialUsername);
  await waitForMediaFlow(alice, bob);
});

test('a message notification opens its chat', async ({
  openPhone,
  createNodePhone,
}) => {
  const alice = await createNodePhone('Alice');
  const bob = await openPhone('Bob');
  await exchangeLinks(alice, bob);
  await bob.setPermission('notifications', 'granted');
  await alice.services.messaging.sendText(bob.id, 'hi');

  await pressNotification(bob, await waitForNotification(bob, 'hi'));

  await expect(bob.getMessage('hi')).toBeVisible();
});
