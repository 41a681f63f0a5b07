import {isTransientError} from '../../api/createApi';
import {groupItems} from '../../arrays';
import {generateId} from '../../crypto/encoding';
import {getHoldReason} from './holdReason';

const STALE_DEVICE_CODES = ['recipient_revoked', 'unknown_recipient'];
/** At least the length of a batch, so that a batch's own commit leaves none of its entries. */
const MAX_ACKNOWLEDGEMENTS_PER_COMMIT = 256;

/**
 * One attempt to move outbox entries over one transport. Each method resolves
 * with `[{recipientId, code}]` for the recipients that need a later retry.
 */
export const createBatchSender = ({
  platform,
  storage,
  sessions,
  outbox,
  refreshPins,
}) => {
  const uncommittedAcknowledgements = [];

  const getCertificate = recipientId =>
    storage.contacts.get(recipientId).certificate;

  /** Each refusal is `{recipientId, deviceId, entryIds, code}`. */
  const handleRefusals = async refusals => {
    const staleIds = refusals
      .filter(({code}) => STALE_DEVICE_CODES.includes(code))
      .map(({recipientId}) => recipientId);
    await refreshPins(staleIds);
    await storage.transact(async transaction => {
      for (const {recipientId, deviceId, entryIds, code} of refusals) {
        // After a pin change the entries wait for the new device instead.
        if (
          !isTransientError({code}) &&
          getCertificate(recipientId).deviceId === deviceId
        ) {
          const entries = entryIds
            .map(id => storage.outboxEntries.get(id, transaction))
            .filter(Boolean);
          await outbox.markFailed(transaction, entries, code);
        }
      }
    });
    return refusals.filter(isTransientError);
  };

  /** Commits ratchet state and ciphertext. Skips an entry that changed since it was selected. */
  const encryptEntries = entries =>
    storage.transact(async transaction => {
      const encrypted = [];
      for (const {id, recipientId} of entries) {
        const entry = storage.outboxEntries.get(id);
        const contact = storage.contacts.get(recipientId);
        if (
          entry?.state !== 'waiting' ||
          getHoldReason(contact, storage.settings.get())
        ) {
          continue;
        }
        const toDeviceId = contact.certificate.deviceId;
        if (entry.envelope?.toDeviceId === toDeviceId) {
          encrypted.push(entry);
          continue;
        }
        const ciphertext = await sessions.encrypt(
          transaction,
          contact.certificate,
          JSON.stringify(entry.payload),
        );
        if (ciphertext) {
          const envelope = {
            id: generateId(platform.sodium),
            toDeviceId,
            ciphertext,
          };
          storage.outboxEntries.setEnvelope(transaction, id, envelope);
          encrypted.push({...entry, envelope});
        }
      }
      return encrypted;
    });

  /** A receipt or a retry request can overtake the transport's acknowledgement. */
  const isStillCurrent = ({id, envelope}) =>
    storage.outboxEntries.get(id)?.envelope?.id === envelope.id;

  /** Batches that wait for the store share a commit, so a group message's status is rarely written. */
  const commitAcknowledgements = (entries, route) => {
    uncommittedAcknowledgements.push(
      ...entries.map(entry => ({...entry, route})),
    );
    return storage.transact(async transaction => {
      const current = uncommittedAcknowledgements
        .splice(0, MAX_ACKNOWLEDGEMENTS_PER_COMMIT)
        .filter(isStillCurrent);
      for (const [sentRoute, sent] of groupItems(
        current,
        entry => entry.route,
      )) {
        await outbox.markSent(transaction, sent, sentRoute);
      }
    });
  };

  return {
    establishSessions: async (transport, entries) => {
      const entriesByRecipientId = groupItems(
        entries,
        entry => entry.recipientId,
      );
      const failures = await sessions.establish(
        transport,
        [...entriesByRecipientId.keys()].map(getCertificate),
      );
      return handleRefusals(
        failures.map(({certificate: {identityId, deviceId}, code}) => ({
          recipientId: identityId,
          deviceId,
          entryIds: entriesByRecipientId.get(identityId).map(({id}) => id),
          code,
        })),
      );
    },

    /** Calls `onAnswer` with the ids of the refused recipients as soon as the transport answers. */
    sendEntries: async (transport, selected, onAnswer) => {
      const entries = await encryptEntries(selected);
      if (entries.length === 0) {
        return [];
      }
      const refusedEnvelopes = await transport.sendEnvelopes(
        entries.map(({envelope}) => envelope),
      );
      const codes = new Map(refusedEnvelopes.map(({id, code}) => [id, code]));
      const refusals = entries
        .filter(({envelope}) => codes.has(envelope.id))
        .map(({id, recipientId, envelope}) => ({
          recipientId,
          deviceId: envelope.toDeviceId,
          entryIds: [id],
          code: codes.get(envelope.id),
        }));
      onAnswer(refusals.map(({recipientId}) => recipientId));
      await commitAcknowledgements(
        entries.filter(({envelope}) => !codes.has(envelope.id)),
        transport.route,
      );
      return refusals.length > 0 ? handleRefusals(refusals) : [];
    },
  };
};
