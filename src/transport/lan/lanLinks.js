import {isActiveContact} from '../../storage/contactRepository';

/**
 * Turns connections into peer links. A contact keeps at most one link in each
 * direction, so two phones that dial at once never close each other's choice.
 */
export const createLanLinks = ({storage, links}) => {
  const newestLinks = {dialed: new Map(), accepted: new Map()};

  const listLinks = () => links.list().filter(({route}) => route === 'lan');

  const storeAddress = (contactId, lanAddress) =>
    storage.transact(transaction => {
      const contact = storage.contacts.get(contactId, transaction);
      if (isActiveContact(contact) && contact.lanAddress !== lanAddress) {
        storage.contacts.update(transaction, contactId, {lanAddress});
      }
    });

  // An empty batch of envelopes requests only an acknowledgement.
  const probeLink = link => {
    const lastFrameAt = link.getLastFrameAt();
    link.sendRequest({type: 'envelope', envelopes: []}).catch(() => {
      // A late acknowledgement among other frames only means a slow network.
      if (link.getLastFrameAt() === lastFrameAt) {
        link.close();
      }
    });
  };

  return {
    /** `address` is where the contact listens. */
    add: async ({connection, keys, contact, direction, address}) => {
      const channel = connection.createChannel(keys);
      const link = links.add({channel, route: 'lan', contact});
      if (await connection.waitForAuthentication()) {
        newestLinks[direction].get(contact.id)?.close();
        newestLinks[direction].set(contact.id, link);
        await storeAddress(contact.id, address);
      }
    },

    listContactIds: () => [
      ...new Set(
        listLinks()
          .filter(link => link.isResponsive())
          .map(link => link.contactId),
      ),
    ],

    /** Closes the contact's links that do not answer, without waiting for missed heartbeats. */
    probeContact: contactId =>
      listLinks()
        .filter(link => link.contactId === contactId)
        .forEach(probeLink),
    probeAll: () => listLinks().forEach(probeLink),
    closeAll: () => listLinks().forEach(link => link.close()),
  };
};
