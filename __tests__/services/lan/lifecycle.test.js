import {waitUntil} from '../../../dev/waitUntil';
import {DAY_MS} from '../../../src/durations';
import {RESTART_DELAY_MS} from '../../../src/services/lan/lanService';
import {
  ACK_TIMEOUT_MS,
  HEARTBEAT_INTERVAL_MS,
} from '../../../src/transport/link/peerLink';
import {setUpLanPhones, waitForRecord} from '../../support/lanPhones';
import {
  deliverText,
  getContact,
  listTexts,
  waitForEmptyOutboxes,
} from '../../support/phones';
import {addToWifi, joinWifi, waitForLanLink} from '../../support/wifi';

const context = setUpLanPhones();

const returnToForeground = ({platform: {appState}}) => {
  appState.setForeground(false);
  appState.setForeground(true);
};

/** Holds each phone's first write until both have one, so that the initiations cross. */
const crossInitiations = phones => {
  const writers = new Set();
  for (const {
    platform: {tcp},
  } of phones) {
    const {connect} = tcp;
    tcp.connect = async target => {
      const socket = await connect(target);
      const delayWrite = async bytes => {
        writers.add(tcp);
        await waitUntil(() => writers.size === phones.length);
        await socket.write(bytes);
      };
      return {...socket, write: delayWrite};
    };
  }
};

test('when both sides dial at once, each message arrives once', async () => {
  const {alice, bob} = await context.createContacts();
  crossInitiations([alice, bob]);
  await joinWifi(alice, bob);
  await waitUntil(() => alice.services.links.list().length === 2);

  await deliverText(alice, bob, 'one');
  await deliverText(bob, alice, 'two');
  await waitForEmptyOutboxes(alice, bob);

  expect(await listTexts(alice, bob.id)).toEqual(['one', 'two']);
  expect(await listTexts(bob, alice.id)).toEqual(['one', 'two']);
});

test('a link keeps working in the background', async () => {
  const {alice, bob} = await context.createLinkedContacts();

  bob.platform.appState.setForeground(false);

  expect(await deliverText(alice, bob)).toMatchObject({route: 'lan'});
});

test('the foreground recreates the listener and the record on the same port', async () => {
  const {alice, wifi} = await context.createLinkedContacts();
  const first = await waitForRecord(wifi, alice);

  returnToForeground(alice);

  expect((await waitForRecord(wifi, alice, first)).port).toBe(first.port);
});

test('the foreground keeps a link that still answers', async () => {
  const {alice, bob} = await context.createLinkedContacts();
  const link = alice.services.links.find(bob.id, 'lan');

  returnToForeground(alice);
  await deliverText(alice, bob);

  expect(alice.services.links.list()).toContain(link);
});

test('the foreground closes a link that died during suspension', async () => {
  const {alice, wifi} = await context.createLinkedContacts();
  wifi.setIsolating(true);

  returnToForeground(alice);
  alice.platform.clock.advance(ACK_TIMEOUT_MS);
  await new Promise(process.nextTick);

  expect(alice.services.links.list()).toEqual([]);
});

test('the listener takes another port when its previous one is in use', async () => {
  const {alice, wifi} = await context.createLinkedContacts();
  const first = await waitForRecord(wifi, alice);
  const station = wifi.createStation();
  await station.listen({port: first.port});

  alice.platform.wifi.join(station);

  expect((await waitForRecord(wifi, alice)).port).not.toBe(first.port);
});

test('the link returns when both phones move to another Wi-Fi', async () => {
  const {alice, bob} = await context.createLinkedContacts();

  await joinWifi(bob, alice);

  expect(await deliverText(alice, bob)).toMatchObject({route: 'lan'});
});

test("a contact's new address replaces the stored one", async () => {
  const {alice, bob, wifi} = await context.createLinkedContacts();

  await addToWifi(wifi, bob);
  await deliverText(bob, alice);

  const {hosts, port} = await waitForRecord(wifi, bob);
  expect(getContact(alice, bob).lanAddress).toBe(`${hosts[0]}:${port}`);
});

test('a peer that vanishes without closing loses its link after two missed heartbeats', async () => {
  const {alice, wifi} = await context.createLinkedContacts();
  wifi.setIsolating(true);

  alice.platform.clock.advance(2 * HEARTBEAT_INTERVAL_MS);

  expect(alice.services.lan.getState().contactIds).toEqual([]);
});

test('with multicast filtered, two restarted phones meet at the last address', async () => {
  const {alice, bob, wifi} = await context.createLinkedContacts();
  for (const phone of [alice, bob]) {
    wifi.filterMulticast(phone.platform.wifi.getHost());
  }

  await Promise.all([alice.restart(), bob.restart()]);

  expect(await deliverText(alice, bob)).toMatchObject({route: 'lan'});
});

test('a dialer whose clock went back by a day is still answered', async () => {
  const {alice, bob} = await context.createContacts();
  const wifi = await joinWifi(bob);
  wifi.filterMulticast(bob.platform.wifi.getHost());
  await addToWifi(wifi, alice);
  await waitForLanLink(alice, bob);

  alice.platform.clock.advance(-DAY_MS);
  await alice.restart();

  expect(await deliverText(alice, bob)).toMatchObject({route: 'lan'});
});

test('discovery starts again after the system fails it', async () => {
  const {alice, bob} = await context.createContacts();
  const error = new Error('no port is available');
  const listen = jest
    .spyOn(alice.platform.tcp, 'listen')
    .mockRejectedValue(error);
  await joinWifi(alice, bob);
  await waitUntil(() => alice.reportedErrors.shift() === error);
  listen.mockRestore();

  alice.platform.clock.advance(RESTART_DELAY_MS);

  expect(await deliverText(alice, bob)).toMatchObject({route: 'lan'});
});

test('stopping the client releases its record and its port', async () => {
  const {alice, bob, wifi} = await context.createLinkedContacts();

  await Promise.all([alice.client.stop(), bob.client.stop()]);
  await waitUntil(() => wifi.listRecords().length === 0);

  expect(wifi.listListenerAddresses()).toEqual([]);
});
