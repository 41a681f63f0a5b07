import {createEmitter} from '../../async/emitter';
import {isSameCertificate} from '../../crypto/certificate';
import {ignoreCryptoError} from '../../crypto/CryptoError';
import {deriveTagKey} from '../../crypto/lanRecord';
import {isActiveContact} from '../../storage/contactRepository';

/** The contacts that LAN mode may talk to, each as `{id, certificate, tagKey}`. */
export const createLanContacts = ({
  platform: {sodium},
  scope,
  storage,
  localDevice,
}) => {
  const changed = createEmitter();
  const entries = new Map();

  /** Returns null for a certificate whose device key has low order. */
  const createEntry = ({id, certificate}) => {
    try {
      const tagKey = deriveTagKey(sodium, localDevice, certificate);
      return {id, certificate, tagKey};
    } catch (error) {
      return ignoreCryptoError(error);
    }
  };

  /** Returns true when the contact's entry changed. */
  const updateEntry = id => {
    const contact = storage.contacts.get(id);
    if (!isActiveContact(contact) || !contact.certificate) {
      return entries.delete(id);
    }
    const previous = entries.get(id);
    if (
      previous &&
      isSameCertificate(previous.certificate, contact.certificate)
    ) {
      return false;
    }
    const entry = createEntry(contact);
    if (!entry) {
      return entries.delete(id);
    }
    entries.set(id, entry);
    return true;
  };

  const listEntries = () => [...entries.values()];

  storage.contacts.list().forEach(({id}) => updateEntry(id));
  scope.addCleanup(
    storage.contacts.subscribe(({records, removedIds}) => {
      const ids = [...records.map(({id}) => id), ...removedIds];
      if (ids.filter(updateEntry).length > 0) {
        changed.emit();
      }
    }),
  );

  return {
    get: id => entries.get(id) ?? null,
    list: listEntries,

    /**
     * A certificate can claim another person's device key. The key then names no
     * single contact, so the result is null and the link waits for our own dial.
     */
    findByDeviceKey: devicePublicKey => {
      const matches = listEntries().filter(
        ({certificate}) => certificate.devicePublicKey === devicePublicKey,
      );
      return matches.length === 1 ? matches[0] : null;
    },

    subscribe: changed.subscribe,
  };
};
