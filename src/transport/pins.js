import {ignoreTransientError} from '../api/createApi';
import {lookupDirectory} from '../api/generated/sdk.gen';
import {splitIntoBatches} from '../arrays';
import {createEmitter} from '../async/emitter';
import {assertValidCertificate, isSameCertificate} from '../crypto/certificate';
import {MINUTE_MS} from '../durations';
import {removeSessionRecords} from '../storage/sessionRepository';
import {displayNameSchema} from '../text/schemas';

const MAX_IDS_PER_LOOKUP = 256;
const UNCONFIRMED_RETRY_INTERVAL_MS = MINUTE_MS;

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

  const replacePin = async (transaction, previous, certificate, pinSource) => {
    // A pin from a link may be forged, so only a confirmed one stays valid for late envelopes.
    const previousCertificate =
      previous.pinSource === 'directory' ? previous.certificate : null;
    removeSessionRecords(transaction, [
      previous.previousCertificate,
      previousCertificate ? null : previous.certificate,
    ]);
    const contact = contacts.update(transaction, previous.id, {
      certificate,
      pinSource,
      previousCertificate,
      verified: false,
      keyChangedAt: platform.clock.now(),
      keyChangePending: true,
      lanAddress: null,
    });
    await pinChanged.emitAndWait(transaction, contact);
    const undelivered = outbox
      .listEntries(contact.id, transaction)
      .filter(entry => entry.state !== 'failed');
    await outbox.requeue(transaction, undelivered, {envelope: null});
  };

  const setPin = async (transaction, {certificate, displayName, pinSource}) => {
    const id = certificate.identityId;
    const previous = contacts.get(id, transaction);
    if (!previous?.certificate) {
      contacts.upsert(transaction, id, {
        certificate,
        pinSource,
        displayName: displayNameSchema.safeParse(displayName).data ?? '',
      });
    } else if (!isSameCertificate(previous.certificate, certificate)) {
      await replacePin(transaction, previous, certificate, pinSource);
    } else if (pinSource === 'directory' && previous.pinSource !== pinSource) {
      contacts.update(transaction, id, {pinSource});
    }
  };

  /** Pins what the directory says of `identityIds`. An unknown peer gets the relation `none`. */
  const refreshPins = async identityIds => {
    const requestedIds = new Set(identityIds);
    requestedIds.delete(localDevice.certificate.identityId);
    for (const batch of splitIntoBatches(requestedIds, MAX_IDS_PER_LOOKUP)) {
      const {entries} = await api.call(lookupDirectory, {
        body: {identityIds: batch},
      });
      await storage.transact(async transaction => {
        for (const entry of entries.filter(({certificate}) =>
          requestedIds.has(certificate.identityId),
        )) {
          assertValidCertificate(platform.sodium, entry.certificate);
          await setPin(transaction, {...entry, pinSource: 'directory'});
        }
      });
    }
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
    refreshWhenOnline,
    /** Awaits `listener(transaction, contact)` inside the transaction that replaces a pin. */
    onChanged: pinChanged.subscribe,
  };
};
