import {AppError} from '../../src/AppError';
import {DAY_MS} from '../../src/durations';
import {activateDevice} from '../../src/services/account/activateDevice';
import {setUpOfflinePhone} from '../support/offlinePhone';
import {listMessages} from '../support/phones';

const context = setUpOfflinePhone();

const signInAfterRevocation = async phone => {
  await phone.services.onAuthenticationError('device_revoked');
  const call = jest
    .fn(async () => ({token: 'token'}))
    .mockRejectedValueOnce(new AppError('certificate_revoked'));
  await activateDevice({
    platform: phone.platform,
    api: {call},
    storage: phone.client.getState().storage,
    verification: {identityId: phone.id, registrationToken: 'token'},
    displayName: 'Sam',
  });
  await phone.restart();
};

test('a message that spent 8 days on the relay does not expire when it is queued for new keys', async () => {
  const {phone} = context;
  const {messaging, outbox, storage} = phone.services;
  const contactId = await phone.addContact('Maya');
  await messaging.sendText(contactId, 'hi');
  await storage.transact(transaction =>
    outbox.markSent(transaction, outbox.listEntries(contactId), 'relay'),
  );
  phone.platform.clock.advance(8 * DAY_MS);

  await signInAfterRevocation(phone);

  expect(await listMessages(phone, contactId)).toMatchObject([
    {status: 'sent'},
  ]);
});
