import {waitUntil} from '../../dev/waitUntil';
import {REPROBE_DELAY_MS} from '../../src/transport/direct/direct';
import {
  connectDirectly,
  dropNextSignal,
  enableDirect,
  waitForRoute,
} from '../support/direct';
import {waitForRelay} from '../support/phones';
import {setUpPhones} from '../support/setUpPhones';
import {connectOverLan, leaveWifi} from '../support/wifi';

const context = setUpPhones();
let alice, bob;

beforeEach(async () => {
  ({alice, bob} = await context.createContacts());
  await enableDirect(alice, bob);
});

const openChat = () => alice.services.conversations.setActiveId(bob.id);
const findDirectLink = () => alice.services.links.find(bob.id, 'direct');
const getDirectState = () => alice.services.direct.getStates()[bob.id];

test('an open chat moves to Direct when the contact leaves the Wi-Fi', async () => {
  await connectOverLan(alice, bob);
  await waitForRelay(alice, bob);
  openChat();

  await leaveWifi(bob);
  await waitForRoute(alice, bob, 'relay');
  await waitForRoute(bob, alice, 'relay');
  alice.platform.clock.advance(REPROBE_DELAY_MS);

  await waitUntil(findDirectLink);
  expect(getDirectState()).toBe('connected');
});

test('an open chat gets a new Direct link on another network', async () => {
  await connectDirectly(alice, bob);
  const oldLink = findDirectLink();
  openChat();

  alice.platform.network.setState({networkId: 'cellular', hasWifi: false});

  expect(await waitUntil(findDirectLink)).not.toBe(oldLink);
});

test('an open chat repeats a probe that was lost after a network change', async () => {
  await connectDirectly(alice, bob);
  openChat();
  const probeLost = dropNextSignal(alice);
  alice.platform.network.setState({networkId: 'cellular', hasWifi: false});
  await probeLost;

  alice.platform.clock.advance(REPROBE_DELAY_MS);

  await waitUntil(findDirectLink);
  expect(getDirectState()).toBe('connected');
});

test('an open chat returns to Direct after being offline', async () => {
  await connectDirectly(alice, bob);
  openChat();
  alice.platform.network.setState({isOnline: false});
  await waitForRoute(alice, bob, 'queued');

  alice.platform.network.setState({isOnline: true});

  await waitUntil(findDirectLink);
  expect(getDirectState()).toBe('connected');
});

test('an open chat probes again when its Direct link closes', async () => {
  await connectDirectly(alice, bob);
  openChat();

  findDirectLink().close();
  alice.platform.clock.advance(REPROBE_DELAY_MS);

  expect(getDirectState()).toBe('connecting');
});

test('a closed chat does not probe when its Direct link closes', async () => {
  await connectDirectly(alice, bob);

  findDirectLink().close();
  alice.platform.clock.advance(REPROBE_DELAY_MS);

  expect(getDirectState()).toBeUndefined();
});
