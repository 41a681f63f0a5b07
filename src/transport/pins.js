import {ignoreTransientError} from '../api/createApi';
import {lookupDirectory} from '../api/generated/sdk.gen';
import {splitIntoBatches} from '../arrays';
import {createEmitter} from '../async/emitter';
import {isSameCertificate, isValidCertificate} from '../crypto/certificate';
import {MINUTE_MS} from '../durations';
import {removeSessionRecords} from '../storage/sessionRepository';
import {displayNameSchema} from '../text/schemas';

const MAX_IDS_PER_LOOKUP = 256;
const UNCONFIRMED_RETRY_INTERVAL_MS = MINUTE_MS;

/** A pin from a link may be forged, so only the last confirmed one stays valid for late envelopes. */
const selectPreviousCertificate = (contact, newCertificate) => {
  const confirmed =
    contact.pinSource === 'directory'
      ? contact.certificate
      : contact.previousCertificate;
  return confirmed && !isSameCertificate(confirmed, newCertificate)
    ? confirmed
    : null;
};

/** A peer that is not a contact sends no profile, so only the directory reports its new name. */
const hasStaleName = ({relation, blocked, displayName}, directoryName) =>
  relation === 'none' && !blocked && displayName !== directoryName;

/** Each peer's pinned certificate. A pin changes only by the directory or by a confirmed link. */
export const createPins = ({
  platform,
  scope,
  storage,
  api,
  localDevice,
  outbox,
  relay,
  links,
}) => {
  const {contacts} = storage;
  const pinChanged = createEmitter();

  const replacePin = async (transaction, previous, changes) => {
    const {certificate} = changes;
    const previousCertificate = selectPreviousCertificate(
      previous,
      certificate,
    );
    removeSessionRecords(
      transaction,
      [previous.certificate, previous.previousCertificate].filter(
        old =>
          old &&
          old !== previousCertificate &&
          !isSameCertificate(old, certificate),
      ),
    );
    const contact = contacts.update(transaction, previous.id, {
      ...changes,
      previousCertificate,
      verified: false,
      keyChangedAt: platform.clock.now(),
      keyChangePending: true,
      lanAddress: null,
      profileOrder: 0,
      pendingDisplayName: null,
    });
    await pinChanged.emitAndWait(transaction, contact);
    const undelivered = outbox
      .listEntries(contact.id, transaction)
      .filter(entry => entry.state !== 'failed');
    // The listeners' contact request and rosters leave first, because the new device's store may be empty.
    outbox.moveToEnd(transaction, undelivered);
    await outbox.requeue(transaction, undelivered, {envelope: null});
  };

  const setPin = async (
    transaction,
    {certificate, displayName: claimedName, pinSource},
  ) => {
    const id = certificate.identityId;
    const displayName = displayNameSchema.safeParse(claimedName).data ?? '';
    const previous = contacts.get(id, transaction);
    if (!previous?.certificate) {
      contacts.upsert(transaction, id, {certificate, pinSource, displayName});
    } else if (!isSameCertificate(previous.certificate, certificate)) {
      await replacePin(transaction, previous, {
        certificate,
        pinSource,
        // A link cannot rename a contact, and a contradicted link loses its name.
        displayName: pinSource === 'link' ? previous.displayName : displayName,
      });
    } else if (pinSource === 'directory' && previous.pinSource !== pinSource) {
      contacts.update(transaction, id, {pinSource});
    } else if (
      pinSource === 'directory' &&
      hasStaleName(previous, displayName)
    ) {
      contacts.update(transaction, id, {displayName});
    }
  };

  /** Resolves with the ids whose pin changed during the request, so that the answer may be stale. */
  const lookUpPins = async identityIds => {
    const getPin = id => contacts.get(id)?.certificate;
    const pinsAtRequest = new Map(identityIds.map(id => [id, getPin(id)]));
    const isPinned = certificate => {
      const pin = getPin(certificate.identityId);
      return Boolean(pin) && isSameCertificate(pin, certificate);
    };
    const {entries} = await api.call(lookupDirectory, {body: {identityIds}});
    return storage.transact(async transaction => {
      const staleIds = [];
      for (const entry of entries.filter(({certificate}) =>
        pinsAtRequest.has(certificate.identityId),
      )) {
        const {certificate} = entry;
        const id = certificate.identityId;
        if (!isPinned(certificate) && getPin(id) !== pinsAtRequest.get(id)) {
          staleIds.push(id);
        } else if (
          isPinned(certificate) ||
          isValidCertificate(platform.sodium, certificate)
        ) {
          await setPin(transaction, {...entry, pinSource: 'directory'});
        }
      }
      // A group can list a deleted account, whose copies would wait for a pin for days.
      const unreachable = identityIds
        .filter(id => !contacts.get(id, transaction)?.certificate)
        .flatMap(id => outbox.listEntries(id, transaction))
        .filter(({state}) => state === 'waiting');
      await outbox.markFailed(transaction, unreachable, 'unknown_recipient');
      return staleIds;
    });
  };

  /** Pins what the directory says of `identityIds`. An unknown peer gets the relation `none`. */
  const refreshPins = async identityIds => {
    const peerIds = new Set(identityIds);
    peerIds.delete(localDevice.certificate.identityId);
    for (const batch of splitIntoBatches(peerIds, MAX_IDS_PER_LOOKUP)) {
      const staleIds = await lookUpPins(batch);
      await refreshPins(staleIds);
    }
  };

  /** Resolves with the identity of each of `deviceIds` that is an active device. */
  const lookUpIdentityIds = async deviceIds => {
    const identityIds = [];
    for (const batch of splitIntoBatches(
      new Set(deviceIds),
      MAX_IDS_PER_LOOKUP,
    )) {
      const {entries} = await api.call(lookupDirectory, {
        body: {identityIds: [], deviceIds: batch},
      });
      identityIds.push(...entries.map(entry => entry.certificate.identityId));
    }
    return identityIds;
  };

  const refreshWhenOnline = identityIds => {
    if (relay.isConnected()) {
      scope.runTask(() => refreshPins(identityIds).catch(ignoreTransientError));
    }
  };

  const isUnconfirmed = id => contacts.get(id)?.pinSource !== 'directory';

  relay.onConnected(() => {
    const linkPinIds = contacts
      .list()
      .filter(({pinSource}) => pinSource === 'link')
      .map(({id}) => id);
    refreshWhenOnline([
      ...linkPinIds,
      ...outbox.listRecipientIds(),
      ...links.list().map(link => link.contactId),
    ]);
  });
  links.onResponsive(link => refreshWhenOnline([link.contactId]));
  outbox.onEnqueued(entries =>
    refreshWhenOnline(
      entries.map(entry => entry.recipientId).filter(isUnconfirmed),
    ),
  );
  scope.setInterval(
    () =>
      refreshWhenOnline(outbox.listWaitingRecipientIds().filter(isUnconfirmed)),
    UNCONFIRMED_RETRY_INTERVAL_MS,
  );

  return {
    set: setPin,
    refresh: refreshPins,
    refreshByDeviceIds: async deviceIds =>
      refreshPins(await lookUpIdentityIds(deviceIds)),
    refreshWhenOnline,
    /** Stops accepting envelopes from the contact's replaced device. */
    removePrevious: (transaction, id) => {
      removeSessionRecords(transaction, [
        contacts.get(id, transaction).previousCertificate,
      ]);
      contacts.update(transaction, id, {previousCertificate: null});
    },
    /** Awaits `listener(transaction, contact)` inside the transaction that replaces a pin. */
    onChanged: pinChanged.subscribe,
  };
};
