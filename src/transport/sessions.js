import {splitIntoBatches} from '../arrays';
import {createEmitter} from '../async/emitter';
import {ignoreCryptoError} from '../crypto/CryptoError';
import {
  archiveCurrentSession,
  decryptMessage,
  encryptMessage,
  startSession,
} from '../crypto/sessionRecord';
import {
  readSessionRecord,
  readSessionRecords,
  writeSessionRecord,
} from '../storage/sessionRepository';
import {createSkipLimiter} from './skipLimiter';

const MAX_DEVICES_PER_CLAIM = 256;

/** Connects the pure session functions to the stored records and prekeys. */
export const createSessions = ({
  platform: {clock, sodium},
  storage,
  localDevice,
}) => {
  const accepted = createEmitter();
  const skipLimiter = createSkipLimiter(clock);

  const startFromBundle = async (remoteCertificate, bundle) => {
    try {
      await storage.transact(async transaction => {
        const record = await readSessionRecord(transaction, remoteCertificate);
        if (!record.current) {
          writeSessionRecord(
            transaction,
            remoteCertificate,
            startSession(sodium, record, {
              localDevice,
              remoteCertificate,
              bundle,
            }),
          );
        }
      });
      return true;
    } catch (error) {
      ignoreCryptoError(error);
      return false;
    }
  };

  const establishBatch = async (transport, certificates) => {
    const {bundles, refusals} = await transport.claimBundles(
      certificates.map(({deviceId}) => deviceId),
    );
    const failures = [];
    for (const certificate of certificates) {
      const isForDevice = ({deviceId}) => deviceId === certificate.deviceId;
      const bundle = bundles.find(isForDevice);
      if (!bundle || !(await startFromBundle(certificate, bundle))) {
        failures.push({
          certificate,
          code: refusals.find(isForDevice)?.code ?? 'unavailable',
        });
      }
    }
    return failures;
  };

  return {
    /** Returns those of `certificates` that have no session to send on. */
    listMissing: async (transaction, certificates) => {
      const records = await readSessionRecords(transaction, certificates);
      return certificates.filter((_, index) => !records[index].current);
    },

    /**
     * Claims bundles and starts the sessions, each in its own transaction so that
     * the thread stays responsive. Returns `[{certificate, code}]` for those that failed.
     */
    establish: async (transport, certificates) => {
      const failures = [];
      for (const batch of splitIntoBatches(
        certificates,
        MAX_DEVICES_PER_CLAIM,
      )) {
        failures.push(...(await establishBatch(transport, batch)));
      }
      return failures;
    },

    /** Returns this device's bundle for a peer link, with a one-time prekey generated for `contactId`. */
    createBundle: contactId =>
      storage.transact(async transaction => ({
        deviceId: localDevice.certificate.deviceId,
        ...(await storage.prekeys.getSignedPrekeys(transaction, localDevice)),
        oneTimePrekey: await storage.prekeys.addLinkPrekey(
          transaction,
          contactId,
        ),
      })),

    /** Returns null when there is no session to send on. */
    encrypt: async (transaction, certificate, plaintext) => {
      const previous = await readSessionRecord(transaction, certificate);
      if (!previous.current) {
        return null;
      }
      const {record, ciphertext} = encryptMessage(sodium, previous, plaintext);
      writeSessionRecord(transaction, certificate, record);
      return ciphertext;
    },

    /** Decrypts a result of `parseMessage`. A CryptoError leaves every record unchanged. */
    decrypt: async (transaction, remoteCertificate, message) => {
      const prekeys =
        message.handshake &&
        (await storage.prekeys.findForHandshake(
          transaction,
          message.handshake,
        ));
      const previous = await readSessionRecord(transaction, remoteCertificate);
      const {record, plaintext} = decryptMessage(sodium, previous, {
        message,
        localDevice,
        remoteCertificate,
        prekeys,
        onSkip: keyCount =>
          skipLimiter.consume(remoteCertificate.identityId, keyCount),
      });
      writeSessionRecord(transaction, remoteCertificate, record);
      const isNewSession =
        record.acceptedBaseKeys !== previous.acceptedBaseKeys;
      if (isNewSession) {
        await storage.prekeys.removeOneTimePrekey(
          transaction,
          message.handshake.oneTimePrekeyId,
        );
        transaction.afterCommit(accepted.emit);
      }
      return plaintext;
    },

    /** Calls the listener after each commit that accepts a handshake. */
    onAccepted: accepted.subscribe,

    archive: async (transaction, certificate) =>
      writeSessionRecord(
        transaction,
        certificate,
        archiveCurrentSession(
          await readSessionRecord(transaction, certificate),
        ),
      ),
  };
};
