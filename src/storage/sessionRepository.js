import {EMPTY_SESSION_RECORD} from '../crypto/sessionRecord';

// A certificate can claim any ids, so the keys are part of the name. Otherwise
// a session with a forged certificate would outlive the pin that allowed it.
const getRecordName = ({
  identityId,
  deviceId,
  identityPublicKey,
  devicePublicKey,
}) =>
  `sessions/${identityId}/${deviceId}/${identityPublicKey}/${devicePublicKey}`;

export const readSessionRecord = async (transaction, certificate) =>
  (await transaction.get(getRecordName(certificate))) ?? EMPTY_SESSION_RECORD;

export const readSessionRecords = async (transaction, certificates) => {
  const records = await transaction.getMany(certificates.map(getRecordName));
  return records.map(record => record ?? EMPTY_SESSION_RECORD);
};

export const writeSessionRecord = (transaction, certificate, record) =>
  transaction.set(getRecordName(certificate), record);

/** Skips entries of `certificates` that are null. */
export const removeSessionRecords = (transaction, certificates) =>
  certificates
    .filter(Boolean)
    .forEach(certificate => transaction.remove(getRecordName(certificate)));

const getBackoffName = contactId => `sessionRecovery/${contactId}`;

/** Resolves with `{resetCount, nextResetAt}` for the resets of a contact's session. */
export const readResetBackoff = async (transaction, contactId) =>
  (await transaction.get(getBackoffName(contactId))) ?? {
    resetCount: 0,
    nextResetAt: 0,
  };

export const writeResetBackoff = (transaction, contactId, backoff) =>
  transaction.set(getBackoffName(contactId), backoff);
