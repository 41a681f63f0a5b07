import {randomUUID} from 'node:crypto';

import fc from 'fast-check';

import {AppError} from '../../src/AppError';
import {createEndpoints} from '../support/cryptoDevices';
import {setUpOfflinePhone} from '../support/offlinePhone';

const context = setUpOfflinePhone();

const ciphertexts = fc.oneof(
  fc.string({unit: 'binary'}),
  fc
    .tuple(fc.nat(1), fc.uint8Array({maxLength: 1600, size: 'max'}))
    .map(([hasHandshake, bytes]) =>
      Buffer.from([1, hasHandshake, ...bytes]).toString('base64'),
    ),
);

const receiveEnvelope = (fromDeviceId, ciphertext) =>
  context.phone.services.inbox.receive('relay', [
    {id: randomUUID(), fromDeviceId, ciphertext},
  ]);

test("a contact's arbitrary ciphertext is answered only by a retry request", async () => {
  const {outbox, storage} = context.phone.services;
  const sender = storage.contacts.get(await context.phone.addContact('Maya'));

  await fc.assert(
    fc.asyncProperty(ciphertexts, ciphertext =>
      receiveEnvelope(sender.certificate.deviceId, ciphertext),
    ),
    {seed: 1},
  );

  const types = outbox.listEntries(sender.id).map(({payload}) => payload.type);
  expect(new Set(types)).toEqual(new Set(['retryRequest']));
});

test("an unknown device's arbitrary ciphertext changes no record", async () => {
  const {platform, services} = context.phone;
  jest.spyOn(services.api, 'call').mockResolvedValue({entries: []});
  const expectedRecords = new Map(platform.keyValueStore.entries);

  await fc.assert(fc.asyncProperty(fc.uuid(), ciphertexts, receiveEnvelope), {
    seed: 1,
  });
  await services.inbox.resolveHeldEnvelopes();

  expect(platform.keyValueStore.entries).toEqual(expectedRecords);
});

test.each(['offline', 'rate_limited', 'internal'])(
  'an unpinned handshake stays held after the directory error %s',
  async code => {
    const {platform, services} = context.phone;
    const {alice: sender} = createEndpoints(platform.sodium);
    sender.startSession();
    jest.spyOn(services.api, 'call').mockRejectedValue(new AppError(code));
    await receiveEnvelope(
      sender.device.certificate.deviceId,
      sender.encryptText('text'),
    );

    await services.inbox.resolveHeldEnvelopes();

    expect(services.storage.heldEnvelopes.list()).toHaveLength(1);
  },
);
