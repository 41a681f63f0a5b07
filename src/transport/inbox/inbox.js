import {ignoreTransientError} from '../../api/createApi';
import {groupItems, splitIntoBatches} from '../../arrays';
import {createSerialQueue} from '../../async/serialQueue';
import {isSameCertificate} from '../../crypto/certificate';
import {ignoreCryptoError} from '../../crypto/CryptoError';
import {parseMessage} from '../../crypto/messageFormat';
import {DAY_MS, SECOND_MS} from '../../durations';
import {createPayloadDispatch} from './payloadDispatch';
import {createReceipts} from './receipts';
import {createSessionRecovery} from './sessionRecovery';

const HELD_BATCH_LENGTH = 32;
const HELD_RETRY_INTERVAL_MS = 15 * SECOND_MS;
/** The relay has deleted a replaced device's last envelope by then. */
const PREVIOUS_PIN_LIFETIME_MS = 30 * DAY_MS;

const needsDirectoryCheck = ({handshake}, fromDeviceId, device) => {
  if (!handshake) {
    // The sender has a session that this store has lost, together with the pin.
    return !device;
  }
  const isPinned =
    device && isSameCertificate(device.certificate, handshake.certificate);
  return handshake.certificate.deviceId === fromDeviceId && !isPinned;
};

/** Decrypts incoming envelopes, and commits all that they change in one transaction. */
export const createInbox = dependencies => {
  const {platform, scope, storage, sessions, relay, pins} = dependencies;
  const {contacts, heldEnvelopes, receivedIds} = storage;
  const dispatchPayload = createPayloadDispatch(dependencies);
  const receipts = createReceipts(dependencies);
  const recovery = createSessionRecovery(dependencies);
  const runSerially = createSerialQueue();

  const tryParseMessage = ciphertext => {
    try {
      return parseMessage(platform.sodium, ciphertext);
    } catch (error) {
      return ignoreCryptoError(error);
    }
  };

  const isReplaced = ({contact, certificate}) =>
    certificate !== contact.certificate;

  const hasExpired = device =>
    isReplaced(device) &&
    platform.clock.now() - device.contact.keyChangedAt >
      PREVIOUS_PIN_LIFETIME_MS;

  const updateLastSeenRoute = (transaction, contact, route) =>
    contact.lastSeenRoute === route || contact.blocked
      ? contact
      : contacts.update(transaction, contact.id, {lastSeenRoute: route});

  /** Resolves with `{senderId, receipt}` or `{senderId, undecryptableId}`, or with null if there is nobody to answer. */
  const openEnvelope = async (transaction, envelope, canHold) => {
    const {id, fromDeviceId, ciphertext, route} = envelope;
    const device = contacts.findDevice(fromDeviceId, transaction);
    const message = tryParseMessage(ciphertext);
    if (
      canHold &&
      message &&
      needsDirectoryCheck(message, fromDeviceId, device)
    ) {
      heldEnvelopes.put(transaction, {
        id: `${fromDeviceId}/${id}`,
        identityId: message.handshake?.certificate.identityId ?? null,
        envelope,
      });
      return null;
    }
    if (!device || hasExpired(device)) {
      return null;
    }

    const senderId = device.contact.id;
    const receivedId = `envelope/${fromDeviceId}/${id}`;
    const earlierReceipt = await receivedIds.get(transaction, receivedId);
    if (earlierReceipt !== undefined) {
      return {senderId, receipt: earlierReceipt};
    }
    const plaintext =
      message &&
      (await sessions
        .decrypt(transaction, device.certificate, message)
        .catch(ignoreCryptoError));
    if (plaintext === null) {
      return isReplaced(device) ? null : {senderId, undecryptableId: id};
    }
    const sender = updateLastSeenRoute(transaction, device.contact, route);
    const receipt = await dispatchPayload(transaction, {
      sender,
      route,
      plaintext,
    });
    await receivedIds.add(transaction, receivedId, receipt);
    return {senderId, receipt};
  };

  const openEnvelopes = async (transaction, envelopes, canHold) => {
    const outcomes = [];
    for (const envelope of envelopes) {
      outcomes.push(await openEnvelope(transaction, envelope, canHold));
    }
    const answerable = outcomes.filter(
      outcome =>
        outcome && !contacts.get(outcome.senderId, transaction).blocked,
    );
    receipts.enqueue(
      transaction,
      answerable
        .filter(({receipt}) => receipt)
        .map(({senderId, receipt}) => ({senderId, ...receipt})),
    );
    const failures = answerable.filter(({undecryptableId}) => undecryptableId);
    for (const [senderId, group] of groupItems(
      failures,
      failure => failure.senderId,
    )) {
      await recovery.requestAgain(
        transaction,
        contacts.get(senderId, transaction),
        group.map(({undecryptableId}) => undecryptableId),
      );
    }
  };

  /** Queries the directory for each unpinned sender. An envelope whose sender it does not confirm is dropped. */
  const resolveHeldEnvelopes = () =>
    runSerially(async () => {
      const held = heldEnvelopes.list();
      await pins.refresh(
        held.map(({identityId}) => identityId).filter(Boolean),
      );
      await pins.refreshByDeviceIds(
        held
          .filter(({identityId}) => !identityId)
          .map(({envelope}) => envelope.fromDeviceId),
      );
      for (const batch of splitIntoBatches(held, HELD_BATCH_LENGTH)) {
        await storage.transact(async transaction => {
          batch.forEach(({id}) => heldEnvelopes.remove(transaction, id));
          await openEnvelopes(
            transaction,
            batch.map(({envelope}) => envelope),
            false,
          );
        });
      }
    }).catch(ignoreTransientError);

  relay.onConnected(resolveHeldEnvelopes);
  scope.setInterval(
    () => relay.isConnected() && resolveHeldEnvelopes(),
    HELD_RETRY_INTERVAL_MS,
  );

  return {
    /** Resolves after the commit, and only then may the caller acknowledge. */
    receive: (route, envelopes) =>
      storage.transact(transaction =>
        openEnvelopes(
          transaction,
          envelopes.map(({id, fromDeviceId, ciphertext}) => ({
            id,
            fromDeviceId,
            ciphertext,
            route,
          })),
          // A peer link has already authenticated the pinned certificate.
          route === 'relay',
        ),
      ),
    resolveHeldEnvelopes,
    /** For a signal that did not decrypt. */
    repairSession: contactId =>
      storage.transact(transaction =>
        recovery.repairSession(transaction, contacts.get(contactId)),
      ),
  };
};
