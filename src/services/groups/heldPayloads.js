import {groupItems, sumItems} from '../../arrays';
import {DAY_MS} from '../../durations';
import {openHeldPayloadRepository} from '../../storage/heldPayloadRepository';
import {countJsonBytes} from './operations';

/** Four times the largest history, which is held until its last part arrives. */
export const MAX_HELD_BYTES = 8 * 1024 * 1024;
const MAX_HELD_COUNT = 1024;
/** Equal to the relay's lifetime for the envelope that a payload may be waiting for. */
export const HELD_LIFETIME_MS = 30 * DAY_MS;

const MIN_WEIGHT = MAX_HELD_BYTES / MAX_HELD_COUNT;

const sumWeights = entries => sumItems(entries, ({weight}) => weight);

/** Group payloads that wait for roster operations or for a confirmed pin. */
export const openHeldPayloads = async ({platform: {clock}, storage}) => {
  const collection = await openHeldPayloadRepository(storage);

  const removeEntries = (transaction, entries) =>
    entries.forEach(({id}) => collection.remove(transaction, id));

  /** Evicts from the sender who holds the most, so a flood displaces only itself. */
  const evictOverLimit = transaction => {
    while (sumWeights(collection.list(transaction)) > MAX_HELD_BYTES) {
      const [[oldestEntry]] = [
        ...groupItems(
          collection.list(transaction),
          entry => entry.senderId,
        ).values(),
      ].sort((first, second) => sumWeights(second) - sumWeights(first));
      collection.remove(transaction, oldestEntry.id);
    }
  };

  return {
    /** Returns `[{id, groupId, senderId, payload}]` in order of arrival. */
    list: collection.list,
    get: collection.get,
    remove: removeEntries,

    add: (transaction, {sender, ...payload}) => {
      collection.put(transaction, {
        id: `${sender.id}/${payload.id}`,
        groupId: payload.body.group.id,
        senderId: sender.id,
        pinSignature: sender.certificate.signature,
        payload,
        weight: Math.max(MIN_WEIGHT, countJsonBytes(payload)),
        expiresAt: clock.now() + HELD_LIFETIME_MS,
      });
      evictOverLimit(transaction);
    },

    removeExpired: transaction =>
      removeEntries(
        transaction,
        collection
          .list(transaction)
          .filter(({expiresAt}) => expiresAt <= clock.now()),
      ),

    /** After a pin change, removes what arrived under a pin that the directory never confirmed. */
    removeUnconfirmed: (
      transaction,
      {id, certificate, previousCertificate},
    ) => {
      const validSignatures = [
        certificate.signature,
        previousCertificate?.signature,
      ];
      removeEntries(
        transaction,
        collection
          .list(transaction)
          .filter(
            ({senderId, pinSignature}) =>
              senderId === id && !validSignatures.includes(pinSignature),
          ),
      );
    },
  };
};
