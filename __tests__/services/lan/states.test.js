import {waitUntil} from '../../../dev/waitUntil';
import {SEARCH_DURATION_MS} from '../../../src/services/lan/lanService';
import {setUpLanPhones} from '../../support/lanPhones';
import {deliverText, scanCode} from '../../support/phones';
import {
  hasLanLink,
  joinWifi,
  leaveWifi,
  waitForLanStatus,
} from '../../support/wifi';

const context = setUpLanPhones();

const getLanState = phone => phone.services.lan.getState();

const setPermission = (phone, status) =>
  phone.platform.permissions.setStatus('localNetwork', status);

/** Alice has `status` before her first contact, Bob, who is on her Wi-Fi. */
const createContactsWithPermission = async status => {
  const alice = await context.createPhone();
  const bob = await context.createPhone();
  setPermission(alice, status);
  const wifi = await joinWifi(alice, bob);
  await scanCode(alice, bob);
  await scanCode(bob, alice);
  return {alice, bob, wifi};
};

test('a phone without contacts does not use the network', async () => {
  const alice = await context.createPhone();

  const wifi = await joinWifi(alice);
  await new Promise(setImmediate);

  expect(wifi.listListenerAddresses()).toEqual([]);
  expect(wifi.listRecords()).toEqual([]);
});

test('the system prompt waits for the explanation', async () => {
  const {alice} = await createContactsWithPermission('undetermined');

  await waitForLanStatus(alice, 'permissionUndetermined');

  expect(await alice.platform.permissions.check('localNetwork')).toBe(
    'undetermined',
  );
});

test('granting the prompt connects', async () => {
  const {alice, bob} = await createContactsWithPermission('undetermined');

  await alice.services.lan.requestPermission();

  expect(await deliverText(alice, bob)).toMatchObject({route: 'lan'});
});

test('a permission denied and then granted in settings recovers without a restart', async () => {
  const {alice, bob} = await createContactsWithPermission('denied');
  await waitForLanStatus(alice, 'permissionDenied');

  setPermission(alice, 'granted');

  expect(await deliverText(alice, bob)).toMatchObject({route: 'lan'});
});

test('revoking the permission closes the open links', async () => {
  const {alice} = await context.createLinkedContacts();

  setPermission(alice, 'denied');
  await waitForLanStatus(alice, 'permissionDenied');

  expect(alice.services.links.list()).toEqual([]);
});

test('searching becomes noContactsFound after 5 seconds', async () => {
  const {alice} = await context.createContacts();
  await joinWifi(alice);
  const statuses = [getLanState(alice).status];

  alice.platform.clock.advance(SEARCH_DURATION_MS);

  expect([...statuses, getLanState(alice).status]).toEqual([
    'searching',
    'noContactsFound',
  ]);
});

test('connected lists the contacts that have a link', async () => {
  const {alice, bob} = await context.createLinkedContacts();
  await alice.addContact('Carol');

  expect(getLanState(alice)).toMatchObject({
    status: 'connected',
    contactIds: [bob.id],
  });
});

test('losing the last link starts a new search', async () => {
  const {alice, bob} = await context.createLinkedContacts();
  alice.platform.clock.advance(SEARCH_DURATION_MS);

  await leaveWifi(bob);
  await waitUntil(async () => !(await hasLanLink(alice, bob)));

  expect(getLanState(alice).status).toBe('searching');
});

test('a phone without Wi-Fi reports noNetwork', async () => {
  const {alice} = await context.createContacts();

  expect(getLanState(alice).status).toBe('noNetwork');
});

test('switching LAN mode off stops all advertising, listening and links', async () => {
  const {alice, bob, wifi} = await context.createLinkedContacts();
  const bobHost = bob.platform.wifi.getHost();

  await alice.client.updateSettings({lanMode: false});
  await waitUntil(async () => !(await hasLanLink(bob, alice)));

  expect(getLanState(alice).status).toBe('disabled');
  expect(wifi.listRecords()).toMatchObject([{hosts: [bobHost]}]);
  expect(wifi.listListenerAddresses()).toEqual([
    expect.stringContaining(bobHost),
  ]);
});

test('switching LAN mode back on reconnects', async () => {
  const {alice, bob} = await context.createLinkedContacts();
  await alice.client.updateSettings({lanMode: false});

  await alice.client.updateSettings({lanMode: true});

  expect(await deliverText(alice, bob)).toMatchObject({route: 'lan'});
});

test.each([
  ['home', true],
  ['cafe', false],
])(
  'after a dismissal at home and a restart, the notice on %s is dismissed: %s',
  async (networkId, expected) => {
    const alice = await context.createPhone();
    alice.platform.network.setState({networkId: 'home'});
    await alice.services.lan.dismissNotice();

    await alice.restart();
    alice.platform.network.setState({networkId});

    expect(getLanState(alice).isNoticeDismissed).toBe(expected);
  },
);
