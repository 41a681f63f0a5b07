import {waitUntil} from '../../../dev/waitUntil';
import {
  ACK_TIMEOUT_MS,
  HEARTBEAT_INTERVAL_MS,
} from '../../../src/transport/link/peerLink';
import {
  deliverText,
  listMessages,
  waitForEmptyOutboxes,
} from '../../support/phones';
import {setUpPhones} from '../../support/setUpPhones';
import {
  addToWifi,
  connectOverLan,
  joinWifi,
  leaveWifi,
  waitForLanLink,
} from '../../support/wifi';

const context = setUpPhones();
let alice, bob;

beforeEach(async () => {
  ({alice, bob} = await context.createContacts());
  // Without Direct, the relay is the route after LAN.
  await alice.client.updateSettings({hideIpAddress: true});
});

/** Resolves with `[body, route]` for each text that Bob has, once nothing is in transit. */
const listReceivedRoutes = async () => {
  await waitForEmptyOutboxes(alice, bob);
  return (await listMessages(bob, alice.id))
    .filter(({kind}) => kind === 'text')
    .map(({body, route}) => [body, route]);
};

test('LAN is preferred although the relay is connected', async () => {
  await joinWifi(alice, bob);
  await waitForLanLink(alice, bob);

  await deliverText(alice, bob);

  expect(await listReceivedRoutes()).toEqual([['hi', 'lan']]);
});

test('the relay delivers once when a discovered address does not answer', async () => {
  const connect = jest.spyOn(alice.platform.tcp, 'connect');
  const wifi = await joinWifi(alice);
  wifi.setIsolating(true);
  await addToWifi(wifi, bob);
  await waitUntil(() => connect.mock.calls.length > 0);

  await deliverText(alice, bob);

  expect(await listReceivedRoutes()).toEqual([['hi', 'relay']]);
});

test('messages take the relay while the contact is away, and LAN after it returns', async () => {
  const wifi = await connectOverLan(alice, bob);

  await leaveWifi(bob);
  await deliverText(alice, bob, 'away');
  await addToWifi(wifi, bob);
  await waitForLanLink(alice, bob);
  await deliverText(alice, bob, 'back');

  expect(await listReceivedRoutes()).toEqual([
    ['away', 'relay'],
    ['back', 'lan'],
  ]);
});

test('messages take the relay while the link is silent, and LAN after the network recovers', async () => {
  const wifi = await connectOverLan(alice, bob);
  const link = alice.services.links.find(bob.id, 'lan');
  const sendEnvelopes = jest.spyOn(link, 'sendEnvelopes');

  wifi.setIsolating(true);
  await alice.services.messaging.sendText(bob.id, 'silent');
  await waitUntil(() => sendEnvelopes.mock.calls.length > 0);
  [bob, alice].forEach(({platform}) => platform.clock.advance(ACK_TIMEOUT_MS));
  await waitForEmptyOutboxes(alice, bob);
  wifi.setIsolating(false);
  alice.platform.clock.advance(HEARTBEAT_INTERVAL_MS);
  await waitForLanLink(alice, bob);
  await deliverText(alice, bob, 'recovered');

  expect(await listReceivedRoutes()).toEqual([
    ['silent', 'relay'],
    ['recovered', 'lan'],
  ]);
});
