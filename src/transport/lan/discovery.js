import {startAdvertiser} from './advertiser';
import {startBrowser} from './browser';
import {createDialer} from './dialer';
import {startListener} from './listener';

/**
 * Listens, advertises, browses and dials until `scope` closes. The links that
 * result belong to `linkScope`, so they outlive a restart of discovery.
 */
export const startDiscovery = async dependencies => {
  const {scope, storage, lanLinks, demand} = dependencies;
  const port = await startListener(dependencies);
  if (scope.isClosed()) {
    return;
  }

  // Without a record, multicast may be filtered: try where the contact last listened.
  const listAddresses = contactId => {
    const addresses = browser.listAddresses(contactId);
    const {lanAddress} = storage.contacts.get(contactId);
    return addresses.length === 0 && lanAddress && demand.has(contactId)
      ? [lanAddress]
      : addresses;
  };

  const dialer = createDialer({...dependencies, port, listAddresses});
  const browser = startBrowser({
    ...dependencies,
    onContactFound: dialer.dial,
    onContactLost: lanLinks.probeContact,
  });
  const advertiser = startAdvertiser({
    ...dependencies,
    port,
    getActivityTime: demand.getActivityTime,
  });

  const connectToContacts = contactIds => {
    advertiser.includeContacts(contactIds);
    contactIds.forEach(dialer.dial);
  };
  scope.addCleanup(demand.subscribe(connectToContacts));
  demand.renew();
};
