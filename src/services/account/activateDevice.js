import {registerDevice} from '../../api/generated/sdk.gen';
import {AppError} from '../../AppError';
import {generateLocalDevice, signRegistration} from '../../crypto/certificate';
import {readLocalDevice, writeLocalDevice} from '../../storage/secrets';
import {removeSessionRecords} from '../../storage/sessionRepository';
import {displayNameSchema} from '../../text/schemas';
import {ONE_TIME_PREKEY_COUNT, createPrekeyUpload} from './keyMaintenance';
import {openTokenStore} from './tokenStore';

/** Discards what belonged to the previous certificate. History stays, and the outbox is encrypted again. */
const resetDeviceState = (
  transaction,
  {clock, storage},
  {identityId, deviceId},
) => {
  storage.prekeys.clear(transaction);
  for (const contact of storage.contacts.list()) {
    removeSessionRecords(transaction, [
      contact.certificate,
      contact.previousCertificate,
    ]);
    // The safety number covers both identity keys, so it has changed.
    storage.contacts.update(transaction, contact.id, {verified: false});
  }
  for (const {id} of storage.heldEnvelopes.list()) {
    storage.heldEnvelopes.remove(transaction, id);
  }
  for (const {id, state} of storage.outboxEntries.list()) {
    storage.outboxEntries.update(transaction, id, {
      envelope: null,
      state: state === 'sent' ? 'waiting' : state,
      stateChangedAt: clock.now(),
    });
  }
  storage.account.update(transaction, {identityId, deviceId});
};

/** Registers this phone's keys, and creates them if it has none or they were revoked. */
export const activateDevice = async ({
  platform,
  api,
  storage,
  verification,
  displayName: typedName,
}) => {
  const {clock, keychain, sodium} = platform;
  const {identityId, registrationToken} = verification;
  const displayName = displayNameSchema.parse(typedName);
  if ((storage.account.get().identityId ?? identityId) !== identityId) {
    throw new AppError(
      'different_account',
      'store belongs to another identityId and must be erased first',
    );
  }

  const createLocalDevice = async () => {
    const localDevice = generateLocalDevice(sodium, identityId);
    await writeLocalDevice(keychain, localDevice);
    return localDevice;
  };

  const submitRegistration = async localDevice => {
    const {certificate} = localDevice;
    const prekeys = await storage.transact(transaction => {
      if (storage.account.get().deviceId !== certificate.deviceId) {
        resetDeviceState(transaction, {clock, storage}, certificate);
      }
      return createPrekeyUpload(
        transaction,
        {storage, localDevice},
        ONE_TIME_PREKEY_COUNT,
      );
    });
    const registrationSignature = signRegistration(
      sodium,
      localDevice,
      registrationToken,
    );
    return api.call(registerDevice, {
      body: {
        registrationToken,
        registrationSignature,
        displayName,
        certificate,
        prekeys,
      },
    });
  };

  const storedDevice = await readLocalDevice(keychain);
  const localDevice =
    storedDevice?.certificate.identityId === identityId
      ? storedDevice
      : await createLocalDevice();
  const {token} = await submitRegistration(localDevice).catch(async error => {
    if (error.code !== 'certificate_revoked') {
      throw error;
    }
    return submitRegistration(await createLocalDevice());
  });
  await (await openTokenStore({platform, storage})).set(token);
  await storage.transact(transaction =>
    storage.account.update(transaction, {
      displayName,
      isSignedIn: true,
      signOutReason: null,
      isDeletionPending: false,
    }),
  );
};
