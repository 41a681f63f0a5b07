import {randomUUID} from 'node:crypto';

import fc from 'fast-check';

import {createFakeBackend} from '../../dev/fakes/backend';
import {waitUntil} from '../../dev/waitUntil';
import {DAY_MS} from '../../src/durations';
import {flipBit} from '../support/cryptoAssertions';
import {
  connectPhones,
  deliverText,
  listTexts,
  waitForEmptyOutboxes,
  waitForRelay,
} from '../support/phones';
import {
  getCertificate,
  readSessions,
  storeTextOnRelay,
} from '../support/security';
import {setUpPhones} from '../support/setUpPhones';

const context = setUpPhones(createFakeBackend);
let alice;
let bob;

beforeEach(async () => {
  ({alice, bob} = await context.createContacts());
});

/** Restores Bob's store to its state before `changeState` ran. */
const rollBackBob = async changeState => {
  const {entries} = bob.platform.keyValueStore;
  const snapshot = new Map(entries);
  await changeState();
  await bob.stop();
  entries.clear();
  snapshot.forEach((value, key) => entries.set(key, value));
  await bob.restart();
};

const receiveUndecryptable = (id = randomUUID()) =>
  bob.services.inbox.receive('relay', [
    {id, fromDeviceId: getCertificate(alice).deviceId, ciphertext: 'AAAA'},
  ]);

const listRetryRequests = () =>
  bob.services.outbox
    .listEntries(alice.id)
    .filter(({payload}) => payload.type === 'retryRequest');

describe('a phone whose store was rolled back', () => {
  beforeEach(() =>
    rollBackBob(async () => {
      await deliverText(alice, bob, 'first');
      await deliverText(alice, bob, 'second');
    }),
  );

  test('receives again', async () => {
    await deliverText(alice, bob, 'after');

    expect(await listTexts(bob, alice.id)).toEqual(['after']);
  });

  test('sends again', async () => {
    await deliverText(bob, alice, 'after');

    expect(await listTexts(alice, bob.id)).toEqual([
      'first',
      'second',
      'after',
    ]);
  });

  test('starts a new session at an undecryptable signal', async () => {
    await waitForRelay(bob);

    await alice.services.signals.send(bob.id, {
      event: 'presence',
      type: 'sample',
    });

    await waitUntil(
      async () =>
        (await readSessions(alice, getCertificate(bob))).archived.length > 0,
    );
    expect(
      (await readSessions(alice, getCertificate(bob))).current.baseKey,
    ).toBe((await readSessions(bob, getCertificate(alice))).current.baseKey);
  });
});

test('a phone rolled back to before it knew a contact receives from that contact', async () => {
  const carol = await context.createPhone('Carol');
  await rollBackBob(() => connectPhones(carol, bob));

  await deliverText(carol, bob, 'after');

  expect(await listTexts(bob, carol.id)).toEqual(['after']);
});

test('an envelope from a device that the directory does not know is dropped', async () => {
  const {inbox, storage} = bob.services;
  const envelope = await storeTextOnRelay(bob, alice, 'hello');

  await inbox.receive('relay', [{...envelope, fromDeviceId: randomUUID()}]);
  await inbox.resolveHeldEnvelopes();

  expect(storage.heldEnvelopes.list()).toEqual([]);
  expect(storage.contacts.list()).toMatchObject([{id: alice.id}]);
});

test('an envelope that failed to decrypt is no duplicate when it arrives intact', async () => {
  const envelope = await storeTextOnRelay(alice, bob, 'hello');
  await receiveUndecryptable(envelope.id);

  await bob.services.inbox.receive('relay', [envelope]);

  expect(await listTexts(bob, alice.id)).toEqual(['hello']);
});

test('an envelope replayed under a new id shows once', async () => {
  const envelope = await storeTextOnRelay(alice, bob, 'hello');

  await bob.services.inbox.receive('relay', [
    envelope,
    {...envelope, id: randomUUID()},
  ]);

  expect(await listTexts(bob, alice.id)).toEqual(['hello']);
});

test('a retry request for an envelope addressed to someone else is ignored', async () => {
  const carol = await context.createPhone('Carol');
  await connectPhones(alice, carol);
  const {id} = await storeTextOnRelay(alice, carol, 'for Carol');

  await receiveUndecryptable(id);
  await waitForEmptyOutboxes(bob);

  expect(alice.services.outbox.listEntries(carol.id)).toMatchObject([
    {state: 'sent', envelope: {id}},
  ]);
  expect(await listTexts(bob, alice.id)).toEqual([]);
});

describe('a retry request', () => {
  beforeEach(() => bob.setOnline(false));

  const listDueStates = () =>
    listRetryRequests().map(
      ({notBefore}) => notBefore <= bob.platform.clock.now(),
    );

  test('waits for the backoff after an earlier one', async () => {
    await receiveUndecryptable();
    await receiveUndecryptable();

    expect(listDueStates()).toEqual([true, false]);
  });

  test('is not delayed by a clock that was set back', async () => {
    await receiveUndecryptable();
    bob.platform.clock.advance(-DAY_MS);
    await receiveUndecryptable();

    expect(listDueStates()).toEqual([true, true]);
  });

  test('is never sent to a blocked contact', async () => {
    await bob.services.contacts.block(alice.id);

    await receiveUndecryptable();

    expect(listRetryRequests()).toEqual([]);
  });
});

/** Applies the next of `faults` to each envelope that reaches `phone`, until none is left. */
const injectFaults = ({services: {inbox}}, faults) => {
  const {receive} = inbox;
  const applyFault = envelope => {
    const {kind, bitIndex} = faults.pop() ?? {kind: 'none'};
    return {
      none: () => [envelope],
      duplicate: () => [envelope, envelope],
      replay: () => [envelope, {...envelope, id: randomUUID()}],
      corrupt: () => [
        {...envelope, ciphertext: flipBit(envelope.ciphertext, bitIndex)},
      ],
    }[kind]();
  };
  inbox.receive = (route, envelopes) =>
    receive(route, envelopes.flatMap(applyFault).reverse());
};

const skipRecoveryBackoff = ({platform: {clock}, services}) => {
  const delaysMs = services.storage.outboxEntries
    .list()
    .map(({notBefore}) => notBefore - clock.now());
  clock.advance(Math.max(0, ...delaysMs));
  services.dispatcher.flush();
};

test('every message is delivered once while envelopes are corrupted, replayed and reordered', async () => {
  const fault = fc.record({
    kind: fc.constantFrom('none', 'duplicate', 'replay', 'corrupt'),
    bitIndex: fc.nat(),
  });
  const expectDelivery = async generatedFaults => {
    const {alice: first, bob: second} = await context.createContacts();
    const phones = [first, second];
    const faults = [...generatedFaults];
    phones.forEach(phone => injectFaults(phone, faults));

    for (const index of [1, 2, 3]) {
      await first.services.messaging.sendText(second.id, `a${index}`);
      await second.services.messaging.sendText(first.id, `b${index}`);
    }
    await waitUntil(() => {
      phones.forEach(skipRecoveryBackoff);
      return phones.every(
        ({services}) => services.outbox.listRecipientIds().length === 0,
      );
    });

    const expectedTexts = ['a1', 'a2', 'a3', 'b1', 'b2', 'b3'];
    expect((await listTexts(first, second.id)).sort()).toEqual(expectedTexts);
    expect((await listTexts(second, first.id)).sort()).toEqual(expectedTexts);
  };

  await fc.assert(
    fc.asyncProperty(
      fc.array(fault, {minLength: 6, maxLength: 20}),
      expectDelivery,
    ),
    {seed: 1, numRuns: 12, endOnFailure: true},
  );
});
