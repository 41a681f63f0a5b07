import {createFakeWifi} from '../../../dev/node/wifi';
import {waitUntil} from '../../../dev/waitUntil';
import {TAG_COUNT, createTxtRecord} from '../../../src/crypto/lanRecord';
import {ROTATION_INTERVAL_MS} from '../../../src/transport/lan/advertiser';
import {MAX_RECORDS} from '../../../src/transport/lan/browser';
import {createDevice} from '../../support/cryptoDevices';
import {setUpLanPhones, waitForRecord} from '../../support/lanPhones';
import {deliverText, scanCode} from '../../support/phones';
import {
  addToWifi,
  hasLanLink,
  joinWifi,
  waitForLanLink,
} from '../../support/wifi';

const context = setUpLanPhones();

const listDialedHosts = ({mock}) => [
  ...new Set(mock.calls.map(([{host}]) => host)),
];

/** Bob is outside Alice's tags, and Alice receives no record, so only a tag for Bob can link them. */
const createContactOutsideTags = async () => {
  const {alice, bob} = await context.createLinkedContacts();
  alice.platform.wifi.leave();
  alice.platform.clock.advance(1000);
  for (let index = 0; index < TAG_COUNT; index += 1) {
    await alice.receiveText(await alice.addContact(`Contact ${index}`), 'hi');
  }
  const wifi = createFakeWifi();
  wifi.filterMulticast('192.0.2.101');
  alice.platform.wifi.join(wifi.createStation('192.0.2.101'));
  bob.platform.wifi.join(wifi.createStation('192.0.2.102'));
  return {alice, bob, wifi, record: await waitForRecord(wifi, alice)};
};

test('a record without a matching tag is never dialed', async () => {
  const {alice, bob} = await context.createContacts();
  const unknownPeer = await context.createPhone();
  await scanCode(unknownPeer, alice);
  const connect = jest.spyOn(alice.platform.tcp, 'connect');
  const wifi = await joinWifi(unknownPeer, alice);
  await waitForRecord(wifi, unknownPeer);

  await addToWifi(wifi, bob);
  await waitForLanLink(alice, bob);

  expect(listDialedHosts(connect)).not.toContain(
    unknownPeer.platform.wifi.getHost(),
  );
});

test('a contact is found among more records than are kept', async () => {
  const {alice, bob} = await context.createContacts();
  const wifi = await joinWifi(alice);
  const otherStation = wifi.createStation();
  const txt = createTxtRecord(alice.platform.sodium, {tagKeys: []});
  for (let index = 0; index <= MAX_RECORDS; index += 1) {
    otherStation.advertise({name: `unknown-${index}`, port: 5000, txt});
  }

  await addToWifi(wifi, bob);
  wifi.filterMulticast(bob.platform.wifi.getHost());

  expect(await deliverText(alice, bob)).toMatchObject({route: 'lan'});
});

test('a contact whose device key has low order does not stop discovery', async () => {
  const {alice, bob} = await context.createContacts();
  await alice.addContact('Mallory', {
    certificate: {
      ...createDevice(alice.platform.sodium).certificate,
      devicePublicKey: Buffer.alloc(32).toString('base64'),
    },
  });

  await joinWifi(alice, bob);

  expect(await deliverText(alice, bob)).toMatchObject({route: 'lan'});
});

test('the scope of a link-local IPv6 address reaches the socket', async () => {
  const {alice, bob} = await context.createContacts();
  const connect = jest.spyOn(alice.platform.tcp, 'connect');
  const wifi = await joinWifi(alice);
  wifi.filterMulticast('fe80::1c2f:3aff:fe4b:9d10%wlan0');

  bob.platform.wifi.join(wifi.createStation('fe80::1c2f:3aff:fe4b:9d10%wlan0'));
  await waitForLanLink(alice, bob);

  expect(listDialedHosts(connect)).toEqual(['fe80::1c2f:3aff:fe4b:9d10%wlan0']);
});

test.each([
  [
    'after 15 minutes',
    phone => phone.platform.clock.advance(ROTATION_INTERVAL_MS),
  ],
  [
    'on another network',
    phone => phone.platform.network.setState({networkId: 'cafe'}),
  ],
  ['with a new contact', phone => phone.addContact('Carol')],
])('the name and the nonce change %s', async (_, changePhone) => {
  const {alice} = await context.createContacts();
  const wifi = await joinWifi(alice);
  const first = await waitForRecord(wifi, alice);

  await changePhone(alice);
  const second = await waitForRecord(wifi, alice, first);

  expect(second.name).not.toBe(first.name);
  expect(second.txt.n).not.toBe(first.txt.n);
  expect(wifi.listRecords()).toEqual([second]);
});

test.each([
  [
    'opening its chat',
    (services, id) => services.conversations.setActiveId(id),
  ],
  [
    'queueing a message',
    (services, id) => services.messaging.sendText(id, 'hi'),
  ],
])(
  '%s brings a contact beyond the 64 most recent into the record',
  async (_, reachContact) => {
    const {alice, bob, wifi, record} = await createContactOutsideTags();

    await reachContact(alice.services, bob.id);
    await waitForLanLink(alice, bob);

    expect(wifi.listRecords()).not.toContain(record);
  },
);

test('blocking a contact closes the link on both phones', async () => {
  const {alice, bob} = await context.createLinkedContacts();
  await alice.addContact('Carol');

  await alice.services.contacts.block(bob.id);
  await waitUntil(async () => !(await hasLanLink(bob, alice)));

  expect(alice.services.links.list()).toEqual([]);
});

test('unblocking a contact restores the link', async () => {
  const {alice, bob} = await context.createLinkedContacts();
  await alice.services.contacts.block(bob.id);

  await alice.services.contacts.unblock(bob.id);

  expect(await deliverText(alice, bob)).toMatchObject({route: 'lan'});
});
