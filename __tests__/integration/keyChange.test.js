import {waitUntil} from '../../dev/waitUntil';
import {DAY_MS} from '../../src/durations';
import {
  deliverText,
  getContact,
  listMessages,
  listTexts,
  scanCode,
  waitForMessage,
} from '../support/phones';
import {
  getCertificate,
  storeTextOnRelay,
  waitForKeyChange,
} from '../support/security';
import {setUpPhones} from '../support/setUpPhones';

const context = setUpPhones();
let alice;
let bob;

beforeEach(async () => {
  ({alice, bob} = await context.createContacts());
});

const reinstallBob = async () => {
  await bob.stop();
  bob = await context.createPhone('Bob', {email: bob.email});
};

const changeBobPin = async () => {
  await reinstallBob();
  await alice.services.pins.refresh([bob.id]);
};

describe('a key change is noticed', () => {
  test.each([
    [
      'on opening the chat',
      () => alice.services.conversations.setActiveId(bob.id),
    ],
    [
      'when the relay refuses the revoked device',
      () => alice.services.messaging.sendText(bob.id, 'hello'),
    ],
    ["at the new device's handshake", () => scanCode(bob, alice)],
  ])('%s', async (_, triggerCheck) => {
    await reinstallBob();

    await triggerCheck();

    await waitForKeyChange(alice, bob);
    expect(getContact(alice, bob).certificate).toEqual(getCertificate(bob));
  });

  test('on connecting while a receipt is missing', async () => {
    await storeTextOnRelay(alice, bob, 'hello');
    await reinstallBob();

    await alice.restart();

    await waitForKeyChange(alice, bob);
    expect(getContact(alice, bob).certificate).toEqual(getCertificate(bob));
  });
});

test.each([true, false])(
  'with keyWarnings %s, a key change is recorded and resets verified',
  async keyWarnings => {
    await alice.client.updateSettings({keyWarnings});
    await alice.services.contacts.setVerified(bob.id, true);

    await changeBobPin();

    expect(getContact(alice, bob)).toMatchObject({
      verified: false,
      keyChangePending: true,
      keyChangedAt: expect.any(Number),
    });
    expect(await listMessages(alice, bob.id)).toMatchObject([
      {event: {type: 'keyChanged'}},
    ]);
  },
);

describe('with warnings on', () => {
  test('the service refuses to send', async () => {
    await changeBobPin();

    await expect(
      alice.services.messaging.sendText(bob.id, 'hello'),
    ).rejects.toMatchObject({code: 'key_changed'});
  });

  test('nothing is encrypted for the new key, not even a receipt', async () => {
    await storeTextOnRelay(alice, bob, 'undelivered');
    await changeBobPin();

    await scanCode(bob, alice);
    await bob.services.messaging.sendText(alice.id, 'new phone');
    await waitForMessage(alice, bob.id, {body: 'new phone'});

    const entries = alice.services.outbox.listEntries(bob.id);
    expect(entries.map(({payload}) => payload.type)).toEqual(
      expect.arrayContaining(['text', 'receipt']),
    );
    expect(entries.filter(({envelope}) => envelope)).toEqual([]);
  });

  test.each([
    ['at once', () => {}],
    ['after a restart', () => alice.restart()],
  ])(
    'the contact request is queued before undelivered messages %s',
    async (_, changeClient) => {
      await storeTextOnRelay(alice, bob, 'on the relay');
      await reinstallBob();
      await alice.services.messaging.sendText(bob.id, 'refused');
      await waitForKeyChange(alice, bob);

      await changeClient();

      const {outbox, storage} = alice.services;
      expect(
        [...outbox.getWaitingIds(bob.id)].map(
          id => storage.outboxEntries.get(id).payload.body,
        ),
      ).toMatchObject([
        {isContactRequest: true},
        {content: {text: 'on the relay'}},
        {content: {text: 'refused'}},
      ]);
    },
  );

  test.each([
    ['Accept', contacts => contacts.acceptKeyChange(bob.id), false],
    ['Verify', contacts => contacts.setVerified(bob.id, true), true],
  ])('%s releases the queue', async (_, settleKeyChange, expectedVerified) => {
    await storeTextOnRelay(alice, bob, 'undelivered');
    await changeBobPin();

    await settleKeyChange(alice.services.contacts);

    await waitForMessage(bob, alice.id, {body: 'undelivered'});
    expect(getContact(alice, bob).verified).toBe(expectedVerified);
  });
});

describe('with warnings off', () => {
  beforeEach(() => alice.client.updateSettings({keyWarnings: false}));

  test('the new device gets a contact request', async () => {
    await changeBobPin();

    await waitUntil(() => getContact(bob, alice)?.relation === 'request');
    expect(getContact(bob, alice).displayName).toBe('Alice');
  });

  test('the new device gets no message that was already delivered', async () => {
    await deliverText(alice, bob, 'before');
    await changeBobPin();

    await deliverText(alice, bob, 'after');

    expect(await listTexts(bob, alice.id)).toEqual(['after']);
  });

  test('sending does not accept the key change', async () => {
    await changeBobPin();

    await alice.services.messaging.sendText(bob.id, 'hello');

    expect(getContact(alice, bob).keyChangePending).toBe(true);
  });
});

describe("a replaced device's late envelope", () => {
  let envelope;

  beforeEach(async () => {
    envelope = await storeTextOnRelay(bob, alice, 'late');
    await reinstallBob();
    await scanCode(alice, bob);
  });

  const receiveLateTexts = async () => {
    await alice.services.inbox.receive('relay', [envelope]);
    return listTexts(alice, bob.id);
  };

  test('is shown', async () => {
    expect(await receiveLateTexts()).toEqual(['late']);
  });

  test('is dropped once the new key is verified', async () => {
    await alice.services.contacts.setVerified(bob.id, true);

    expect(await receiveLateTexts()).toEqual([]);
  });

  test('is dropped after 30 days', async () => {
    alice.platform.clock.advance(31 * DAY_MS);

    expect(await receiveLateTexts()).toEqual([]);
  });
});
