import {EMPTY_SESSION_RECORD} from '../crypto/sessionRecord';

const getRecordName = ({identityId, deviceId}) =>
  `sessions/${identityId}/${deviceId}`;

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
