import {randomUUID} from 'node:crypto';

import fc from 'fast-check';

import {createSchemaArbitrary} from '../support/arbitraries';
import {
  CIPHERTEXT,
  encodeSignal,
  receiveSignal,
} from '../support/incomingSignals';
import {setUpOfflinePhone} from '../support/offlinePhone';

// Records the registrations, so that a new signal type is tested without being listed here.
jest.mock('../../src/transport/signals', () => {
  const actual = jest.requireActual('../../src/transport/signals');
  return {
    createSignals: services => {
      const signals = actual.createSignals(services);
      jest.spyOn(signals, 'register');
      return signals;
    },
  };
});

const context = setUpOfflinePhone();
let phone;
let sender;

beforeEach(async () => {
  ({phone} = context);
  // LAN mode would store its listening port meanwhile.
  await phone.client.updateSettings({lanMode: false});
  // Keeps a probe's arbitrary SDP out of the native WebRTC library.
  jest
    .spyOn(phone.services.iceServers, 'list')
    .mockReturnValue(new Promise(() => {}));
  sender = phone.services.storage.contacts.get(await phone.addContact('Maya'));
});

const copyState = () => ({
  records: new Map(phone.platform.keyValueStore.entries),
  call: phone.services.calls.getCall(),
  directStates: phone.services.direct.getStates(),
  typingIndicators: phone.services.typing.list(),
});

const receivePlaintext = plaintext =>
  receiveSignal(phone, sender.id, plaintext);

/** Generates the plaintext of a signal of every registered type. */
const createSignalArbitrary = createBodyArbitrary =>
  fc.oneof(
    ...phone.services.signals.register.mock.calls.map(([{type, schema}]) =>
      createBodyArbitrary(schema).map(body => encodeSignal(type, body)),
    ),
  );

test('a valid signal reaches its handler', async () => {
  await receivePlaintext(encodeSignal('typing', {isTyping: true}));

  expect(phone.services.typing.list()).toHaveLength(1);
});

test('a signal from a replaced device does not reset the session', async () => {
  const previousCertificate = {...sender.certificate, deviceId: randomUUID()};
  const contactId = await phone.addContact('Jonas', {previousCertificate});

  await phone.services.signals.receive('relay', {
    fromDeviceId: previousCertificate.deviceId,
    ciphertext: CIPHERTEXT,
  });

  expect(phone.services.outbox.listEntries(contactId)).toEqual([]);
});

test.each([
  ['plaintext', () => fc.oneof(fc.string(), fc.json())],
  ['body of any type', () => createSignalArbitrary(() => fc.jsonValue())],
])('an arbitrary %s changes no state', async (_, createArbitrary) => {
  const expectedState = copyState();

  await fc.assert(fc.asyncProperty(createArbitrary(), receivePlaintext), {
    seed: 1,
    numRuns: 300,
  });

  expect(copyState()).toEqual(expectedState);
});

test('no handler throws on a well-formed body with arbitrary values', () =>
  fc.assert(
    fc.asyncProperty(
      createSignalArbitrary(createSchemaArbitrary),
      async plaintext => {
        await receivePlaintext(plaintext);
        expect(phone.reportedErrors.splice(0)).toEqual([]);
      },
    ),
    {seed: 1, numRuns: 200},
  ));
