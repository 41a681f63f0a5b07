import fc from 'fast-check';

import {createPayloadDispatch} from '../../src/transport/inbox/payloadDispatch';
import {UNSUPPORTED_TYPE} from '../../src/transport/payloads';
import {createSchemaArbitrary} from '../support/arbitraries';
import {setUpOfflinePhone} from '../support/offlinePhone';

// Records the registrations, so that a new payload type is tested without being listed here.
jest.mock('../../src/transport/payloads', () => {
  const actual = jest.requireActual('../../src/transport/payloads');
  return {
    ...actual,
    createPayloadTypes: () => {
      const payloadTypes = actual.createPayloadTypes();
      jest.spyOn(payloadTypes, 'register');
      return payloadTypes;
    },
  };
});

const context = setUpOfflinePhone();
let phone;
let senderId;

beforeEach(async () => {
  ({phone} = context);
  // LAN mode would store its listening port meanwhile.
  await phone.client.updateSettings({lanMode: false});
  senderId = await phone.addContact('Maya');
  await phone.receiveText(senderId, 'Opens the chat');
});

const copyRecords = () => new Map(phone.platform.keyValueStore.entries);

/** Generates `{type, body}` for every registered type. */
const createPayloadArbitrary = createBodyArbitrary =>
  fc.oneof(
    ...phone.services.payloadTypes.register.mock.calls
      .filter(([{type}]) => type !== UNSUPPORTED_TYPE)
      .map(([{type, schema}]) =>
        createBodyArbitrary(schema).map(body => ({type, body})),
      ),
  );

test('an arbitrary plaintext gets no receipt and changes no record', async () => {
  const {storage} = phone.services;
  const dispatchPayload = createPayloadDispatch(phone.services);
  const sender = storage.contacts.get(senderId);
  const expectedRecords = copyRecords();

  await fc.assert(
    fc.asyncProperty(fc.oneof(fc.string(), fc.json()), async plaintext => {
      const receipt = await storage.transact(transaction =>
        dispatchPayload(transaction, {sender, route: 'relay', plaintext}),
      );
      expect(receipt).toBeNull();
    }),
    {seed: 1},
  );

  expect(copyRecords()).toEqual(expectedRecords);
});

test('an invalid body of any type gets no receipt and changes no record', async () => {
  const payloads = createPayloadArbitrary(schema =>
    fc.jsonValue().filter(body => !schema.safeParse(body).success),
  );
  const expectedRecords = copyRecords();

  await fc.assert(
    fc.asyncProperty(payloads, async payload => {
      expect(await phone.receivePayload(senderId, payload)).toBeNull();
    }),
    {seed: 1, numRuns: 500},
  );

  expect(copyRecords()).toEqual(expectedRecords);
});

test('no handler throws on a well-formed body with arbitrary values', () =>
  fc.assert(
    fc.asyncProperty(
      createPayloadArbitrary(createSchemaArbitrary),
      async payload => {
        await phone.receivePayload(senderId, payload);
        expect(phone.reportedErrors.splice(0)).toEqual([]);
      },
    ),
    {seed: 1, numRuns: 500},
  ));
