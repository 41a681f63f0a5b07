import {randomUUID} from 'node:crypto';

import {z} from 'zod';

import {setUpOfflinePhone} from '../support/offlinePhone';
import {listMessages} from '../support/phones';

const context = setUpOfflinePhone();
let phone;
let senderId;

beforeEach(async () => {
  ({phone} = context);
  senderId = await phone.addContact('Maya');
});

const registerSample = handle =>
  phone.services.payloadTypes.register({
    type: 'sample',
    schema: z.null(),
    handle,
  });

test('a repeated payload is handled once and gets another receipt', async () => {
  const handle = jest.fn();
  registerSample(handle);
  const payload = {id: randomUUID(), type: 'sample', body: null};
  await phone.receivePayload(senderId, payload);

  expect(await phone.receivePayload(senderId, payload)).toEqual({
    payloadId: payload.id,
    route: 'relay',
  });
  expect(handle).toHaveBeenCalledTimes(1);
});

test('a handler that throws commits nothing and gets no receipt', async () => {
  const {contacts} = phone.services.storage;
  registerSample(transaction => {
    contacts.update(transaction, senderId, {displayName: 'Changed'});
    throw new Error('defect');
  });

  expect(
    await phone.receivePayload(senderId, {type: 'sample', body: null}),
  ).toBeNull();
  expect(contacts.get(senderId).displayName).toBe('Maya');
  expect(phone.reportedErrors.splice(0)).toHaveLength(1);
});

test('an unknown type is acknowledged and shown as needing a newer version', async () => {
  expect(
    await phone.receivePayload(senderId, {type: 'poll', body: {}}),
  ).not.toBeNull();
  expect(await listMessages(phone, senderId)).toMatchObject([
    {event: {type: 'unsupportedPayload'}},
  ]);
});

test.each([{type: 'poll'}, {type: 'receipt', version: 2}])(
  '%j from a blocked contact shows nothing',
  async fields => {
    await phone.services.contacts.block(senderId);

    await phone.receivePayload(senderId, {...fields, body: {}});

    expect(await listMessages(phone, senderId)).toEqual([]);
  },
);
