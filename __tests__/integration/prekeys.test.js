import {waitUntil} from '../../dev/waitUntil';
import {getPrekeyStatus} from '../../src/api/generated/sdk.gen';
import {parseMessage} from '../../src/crypto/messageFormat';
import {DAY_MS} from '../../src/durations';
import {
  HANDSHAKE_CHECK_DELAY_MS,
  REPLENISH_THRESHOLD,
} from '../../src/services/account/keyMaintenance';
import {
  deliverText,
  listTexts,
  scanCode,
  waitForEmptyOutboxes,
  waitForMessage,
  waitUntilIdle,
} from '../support/phones';
import {getCertificate, storeTextOnRelay} from '../support/security';
import {setUpPhones} from '../support/setUpPhones';

const context = setUpPhones();
let alice;
let bob;

beforeEach(async () => {
  bob = await context.createPhone('Bob');
  alice = await context.createPhone('Alice');
  // Connecting starts a prekey check, which would replenish what a test removes.
  await waitUntilIdle(alice, bob);
});

const fetchBobStatus = () => bob.services.api.call(getPrekeyStatus);

const exhaustBobPrekeys = () =>
  context.backend.query('DELETE FROM one_time_prekeys WHERE device_id = $1', [
    getCertificate(bob).deviceId,
  ]);

/** Resolves with the handshake of a first message that waits on the relay. */
const storeHandshakeOnRelay = async () => {
  bob.setOnline(false);
  await scanCode(alice, bob);
  const {ciphertext} = await storeTextOnRelay(alice, bob, 'hello');
  return parseMessage(bob.platform.sodium, ciphertext).handshake;
};

const receiveHandshake = () => {
  bob.setOnline(true);
  return waitForMessage(bob, alice.id, {body: 'hello'});
};

const findBobPrekeys = handshake => {
  const {storage} = bob.services;
  return storage.transact(transaction =>
    storage.prekeys.findForHandshake(transaction, handshake),
  );
};

test('a handshake deletes its one-time prekey', async () => {
  const handshake = await storeHandshakeOnRelay();
  expect((await findBobPrekeys(handshake)).oneTimePrekey).toBeDefined();

  await receiveHandshake();

  expect((await findBobPrekeys(handshake)).oneTimePrekey).toBeUndefined();
});

test('a first message arrives when the one-time prekeys are exhausted', async () => {
  bob.setOnline(false);
  await exhaustBobPrekeys();

  const handshake = await storeHandshakeOnRelay();
  await receiveHandshake();

  expect(handshake.oneTimePrekeyId).toBeNull();
});

test('one-time prekeys are replenished after a handshake', async () => {
  await exhaustBobPrekeys();
  await scanCode(alice, bob);
  await deliverText(alice, bob, 'hello');

  bob.platform.clock.advance(HANDSHAKE_CHECK_DELAY_MS);

  expect(
    await waitUntil(async () => (await fetchBobStatus()).oneTimePrekeyCount),
  ).toBeGreaterThan(REPLENISH_THRESHOLD);
});

test('after a week a new signed prekey is published, and the old one is kept', async () => {
  const handshake = await storeHandshakeOnRelay();

  bob.platform.clock.advance(7 * DAY_MS);
  await receiveHandshake();

  await waitUntil(
    async () =>
      (await fetchBobStatus()).signedPrekeyId !== handshake.signedPrekeyId,
  );
  expect((await findBobPrekeys(handshake)).signedPrekey).toBeDefined();
});

test('two phones that start sessions at once each get the first message', async () => {
  for (const [phone, peer, text] of [
    [alice, bob, 'from Alice'],
    [bob, alice, 'from Bob'],
  ]) {
    peer.setOnline(false);
    // Nothing is received until the restart, so neither phone sees the other's handshake first.
    jest
      .spyOn(phone.services.inbox, 'receive')
      .mockImplementation(() => new Promise(() => {}));
    phone.setOnline(true);
    await scanCode(phone, peer);
    await storeTextOnRelay(phone, peer, text);
  }

  alice.setOnline(true);
  await Promise.all([alice.restart(), bob.restart()]);
  await waitForEmptyOutboxes(alice, bob);

  expect(await listTexts(alice, bob.id)).toEqual(['from Alice', 'from Bob']);
  expect(await listTexts(bob, alice.id)).toEqual(['from Bob', 'from Alice']);
});
