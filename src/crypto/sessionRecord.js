// Session policy for one remote device: send on the session most recently
// created or used to decrypt. That also settles simultaneous initiation.
import {isSameCertificate} from './certificate';
import {CryptoError} from './CryptoError';
import {acceptSession, initiateSession} from './handshake';
import {hasReceivingChain, limitSkippedKeys} from './ratchet';
import {decryptWithSession, encryptWithSession} from './sessionCipher';

export const MAX_ARCHIVED_SESSIONS = 10;
/** For each chain. Keeps the largest record near 1 MB, half of Android's row limit. */
const MAX_ARCHIVED_SKIPPED_KEYS = 50;
/** Far more handshakes than one device makes while a signed prekey is kept. */
const MAX_ACCEPTED_BASE_KEYS = 1000;

export const EMPTY_SESSION_RECORD = {
  current: null,
  archived: [],
  acceptedBaseKeys: [],
};

const listSessions = record =>
  record.current ? [record.current, ...record.archived] : record.archived;

const toArchivedSession = session => ({
  ...session,
  ratchet: limitSkippedKeys(session.ratchet, MAX_ARCHIVED_SKIPPED_KEYS),
});

const setCurrentSession = (record, session) => ({
  ...record,
  current: session,
  archived: listSessions(record)
    .filter(other => other.baseKey !== session?.baseKey)
    .slice(0, MAX_ARCHIVED_SESSIONS)
    .map(toArchivedSession),
});

/** Makes the next send start a new session. */
export const archiveCurrentSession = record => setCurrentSession(record, null);

export const startSession = (
  sodium,
  record,
  {localDevice, remoteCertificate, bundle},
) =>
  setCurrentSession(
    record,
    initiateSession(sodium, {localDevice, remoteCertificate, bundle}),
  );

export const encryptMessage = (sodium, record, plaintext) => {
  const {session, ciphertext} = encryptWithSession(
    sodium,
    record.current,
    plaintext,
  );
  return {record: {...record, current: session}, ciphertext};
};

/** A known ratchet key names its session. A new one can belong to any. */
const listCandidateSessions = (record, {ratchetKey}) => {
  const sessions = listSessions(record);
  const owner = sessions.find(({ratchet}) =>
    hasReceivingChain(ratchet, ratchetKey),
  );
  return owner ? [owner] : sessions;
};

const decryptWithAnySession = (sodium, record, sessions, input) => {
  let firstError;
  for (const candidate of sessions) {
    try {
      const {session, plaintext} = decryptWithSession(sodium, candidate, input);
      return {record: setCurrentSession(record, session), plaintext};
    } catch (error) {
      if (!(error instanceof CryptoError)) {
        throw error;
      }
      firstError ??= error;
    }
  }
  throw (
    firstError ?? new CryptoError('missing_session', 'record holds no session')
  );
};

/**
 * Decrypts a result of `parseMessage`. `prekeys` holds the private prekeys that
 * the message's handshake names. `input.onSkip` is passed to `takeReceivingKey`.
 * Returns the new record and the plaintext.
 */
export const decryptMessage = (sodium, record, input) => {
  const {message, localDevice, remoteCertificate, prekeys} = input;
  const {handshake} = message;
  if (!handshake) {
    return decryptWithAnySession(
      sodium,
      record,
      listCandidateSessions(record, message),
      input,
    );
  }
  if (!isSameCertificate(handshake.certificate, remoteCertificate)) {
    throw new CryptoError(
      'certificate_mismatch',
      'handshake certificate differs from remoteCertificate',
    );
  }
  const existing = listSessions(record).find(
    session => session.baseKey === handshake.baseKey,
  );
  if (existing) {
    return decryptWithAnySession(sodium, record, [existing], input);
  }
  if (record.acceptedBaseKeys.includes(handshake.baseKey)) {
    throw new CryptoError('replayed_handshake', 'baseKey was accepted before');
  }
  const acceptedBaseKeys = [
    ...record.acceptedBaseKeys,
    handshake.baseKey,
  ].slice(-MAX_ACCEPTED_BASE_KEYS);
  const session = acceptSession(sodium, {localDevice, handshake, prekeys});
  return decryptWithAnySession(
    sodium,
    {...record, acceptedBaseKeys},
    [session],
    input,
  );
};
