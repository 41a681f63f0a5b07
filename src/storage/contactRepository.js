import {openCollection} from './collection';

/**
 * @typedef {object} Contact Any peer that this phone knows.
 * @property {string} id The peer's identityId.
 * @property {string} displayName
 * @property {?string} [pendingDisplayName] Received during a block, and shown only after it.
 * @property {?string} nickname
 * @property {'accepted'|'request'|'none'} relation `none` is a peer known only
 *   from a group or the feed, or a deleted contact.
 * @property {boolean} blocked
 * @property {?import('../crypto/certificate').DeviceCertificate} certificate The pin.
 * @property {?('link'|'directory')} pinSource
 * @property {?import('../crypto/certificate').DeviceCertificate} previousCertificate
 *   Decrypts envelopes that the relay stored before the peer's device changed.
 * @property {boolean} verified
 * @property {?number} keyChangedAt
 * @property {boolean} keyChangePending True until Accept or Verify.
 * @property {?string} lanAddress
 * @property {?('lan'|'direct'|'relay')} lastSeenRoute
 */

const DEFAULTS = {
  displayName: '',
  nickname: null,
  relation: 'none',
  blocked: false,
  certificate: null,
  pinSource: null,
  previousCertificate: null,
  verified: false,
  keyChangedAt: null,
  keyChangePending: false,
  lanAddress: null,
  lastSeenRoute: null,
};

/** Only such a contact gets presence, read receipts, links and calls. */
export const isActiveContact = contact =>
  contact?.relation === 'accepted' && !contact.blocked;

const listDeviceIds = ({certificate, previousCertificate}) =>
  [certificate, previousCertificate]
    .filter(Boolean)
    .map(({deviceId}) => deviceId);

export const openContactRepository = async store => {
  const contacts = await openCollection(store, 'contacts');
  // Entries are never removed, so `findDevice` checks each against its record.
  const contactIdsByDeviceId = new Map();

  const indexContact = contact =>
    listDeviceIds(contact).forEach(deviceId =>
      contactIdsByDeviceId.set(
        deviceId,
        new Set(contactIdsByDeviceId.get(deviceId)).add(contact.id),
      ),
    );
  contacts.list().forEach(indexContact);
  contacts.subscribe(({records}) => records.forEach(indexContact));

  return {
    ...contacts,
    listActiveIds: () =>
      contacts
        .list()
        .filter(isActiveContact)
        .map(({id}) => id),

    upsert: (transaction, id, changes) =>
      contacts.put(transaction, {
        ...DEFAULTS,
        ...contacts.get(id, transaction),
        ...changes,
        id,
      }),

    /**
     * Returns `{contact, certificate}` for the device of a committed pin, current or previous.
     * A link can claim any deviceId, so a pin from the directory takes precedence.
     */
    findDevice: (deviceId, transaction) => {
      const matches = [...(contactIdsByDeviceId.get(deviceId) ?? [])]
        .map(id => contacts.get(id, transaction))
        .filter(match => match && listDeviceIds(match).includes(deviceId));
      const contact =
        matches.find(match => match.pinSource === 'directory') ?? matches[0];
      if (!contact) {
        return null;
      }
      const isCurrent = contact.certificate.deviceId === deviceId;
      return {
        contact,
        certificate: isCurrent
          ? contact.certificate
          : contact.previousCertificate,
      };
    },
  };
};
