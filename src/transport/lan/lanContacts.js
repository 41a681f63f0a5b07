import {createEmitter} from '../../async/emitter';
import {isSameCertificate} from '../../crypto/certificate';
import {ignoreCryptoError} from '../../crypto/CryptoError';
import {deriveTagKey} from '../../crypto/lanRecord';
import {isActiveContact} from '../../storage/contactRepository';

/** The contacts that LAN mode may talk to, each as `{id, certificate, getTagKey}`. */
export const createLanContacts = ({
  platform: {sodium},
  scope,
  storage,
  localDevice,
}) => {
  const changed = createEmitter();
  const entries = new Map();

  /**
   * `getTagKey` derives the key on first use, so that a launch does not wait for
   * every contact's. It returns null for a device key of low order.
   */
  const createEntry = ({id, certificate}) => {
    let tagKey = null;
    const getTagKey = () => {
      try {
        tagKey ??= deriveTagKey(sodium, localDevice, certificate);
        return tagKey;
      } catch (error) {
        return ignoreCryptoError(error);
      }
    };
    return {id, certificate, getTagKey};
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
    entries.set(id, createEntry(contact));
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
