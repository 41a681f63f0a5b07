import {parse as parseUuid} from 'uuid';

import {waitUntil} from '../../../dev/waitUntil';
import {RETRY_DELAYS_MS} from '../../../src/transport/backoff';
import {readAttachmentDigest, sendChunks} from '../../support/attachments';
import {
  deliverText,
  listTexts,
  scanCode,
  waitForEmptyOutboxes,
  waitForMessage,
} from '../../support/phones';
import {setUpPhones} from '../../support/setUpPhones';
import {addToWifi, connectOverLan, joinWifi} from '../../support/wifi';

const context = setUpPhones();
let alice, bob;

const decodeBase64 = text => Buffer.from(text, 'base64');

const listIdentifiers = ({email, services}) => {
  const {identityId, deviceId, ...base64Fields} =
    services.localDevice.certificate;
  const {displayName} = services.storage.account.get();
  return [
    ...[identityId, deviceId, displayName, email].map(text =>
      Buffer.from(text),
    ),
    ...[identityId, deviceId].map(id => Buffer.from(parseUuid(id))),
    ...Object.values(base64Fields).map(decodeBase64),
  ];
};

const listEncodings = bytes => [
  bytes,
  ...['hex', 'base64', 'base64url'].map(encoding => bytes.toString(encoding)),
];

// Both sign in, the server stops, and only then do they scan each other's codes.
beforeEach(async () => {
  alice = await context.createPhone('Alice Anderson');
  bob = await context.createPhone('Bob Baptiste');
  await context.backend.stopServer();
  await scanCode(alice, bob);
  await scanCode(bob, alice);
});
afterEach(() => context.backend.startServer());

test('two people who scanned each other offline start a session and chat', async () => {
  await joinWifi(alice, bob);

  await deliverText(alice, bob, 'hi');
  await deliverText(bob, alice, 'hello');

  expect(
    await waitForMessage(alice, bob.id, {body: 'hi', status: 'delivered'}),
  ).toMatchObject({route: 'lan'});
});

test('after a cold start with no session, text and a file arrive', async () => {
  await Promise.all([alice.restart(), bob.restart()]);
  await joinWifi(alice, bob);

  const text = await deliverText(alice, bob);
  const {message, digest} = await sendChunks(alice, bob.id, 5);

  expect(text.route).toBe('lan');
  expect(await readAttachmentDigest(bob, message)).toBe(digest);
});

test('queued messages leave in order when the contact appears, without waiting for their backoff', async () => {
  const wifi = await joinWifi(alice);
  const texts = ['one', 'two', 'three'];
  for (const text of texts) {
    await alice.services.messaging.sendText(bob.id, text);
  }
  for (const delayMs of RETRY_DELAYS_MS) {
    alice.platform.clock.advance(delayMs);
    await waitUntil(() => alice.services.dispatcher.getRetry(bob.id));
  }

  await addToWifi(wifi, bob);
  await waitForEmptyOutboxes(alice);

  expect(await listTexts(bob, alice.id)).toEqual(texts);
});

test("both directions deliver when only one phone sees the other's record", async () => {
  await connectOverLan(alice, bob);

  expect(await deliverText(bob, alice, 'one')).toMatchObject({route: 'lan'});
  expect(await deliverText(alice, bob, 'two')).toMatchObject({route: 'lan'});
});

test('a capture of the records and the link holds no id, name, long-term key or text', async () => {
  const text = 'Meet me at the north gate';
  const packets = [];
  const wifi = await joinWifi(alice);
  wifi.onTraffic(({bytes}) => packets.push(bytes));

  await addToWifi(wifi, bob);
  await deliverText(alice, bob, text);
  await waitForEmptyOutboxes(alice, bob);

  const records = wifi.listRecords();
  const capture = Buffer.concat([
    ...packets,
    Buffer.from(JSON.stringify(records)),
    ...records.flatMap(({txt}) => Object.values(txt).map(decodeBase64)),
  ]);
  const secrets = [Buffer.from(text), ...[alice, bob].flatMap(listIdentifiers)];
  expect(records).toHaveLength(2);
  expect(packets.length).toBeGreaterThan(4);
  expect(
    secrets.flatMap(listEncodings).filter(secret => capture.includes(secret)),
  ).toEqual([]);
});
