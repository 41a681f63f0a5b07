import {z} from 'zod';

import {hasMatchingTag, parseTxtRecord} from '../../crypto/lanRecord';
import {formatAddress} from './address';

/** Records of unknown peers are kept, because the user may add one of them next. */
export const MAX_RECORDS = 512;
const MAX_ADDRESSES_PER_CONTACT = 8;

const peerSchema = z.object({
  name: z.string(),
  hosts: z.array(z.string()),
  port: z.int().min(1).max(65535),
  txt: z.unknown(),
});

/** Browses until `scope` closes, and identifies which contact each record belongs to. */
export const startBrowser = ({
  platform: {sodium, lanDiscovery},
  scope,
  lanContacts,
  onContactFound,
  onContactLost,
  onPermission,
  onError,
}) => {
  /** By instance name, oldest first. */
  const records = new Map();

  const isAdvertisedBy = (record, {getTagKey, certificate: {deviceId}}) => {
    const tagKey = getTagKey();
    return (
      tagKey !== null && hasMatchingTag(sodium, record.txt, {tagKey, deviceId})
    );
  };

  const identifyRecord = record => {
    record.contactId = lanContacts
      .list()
      .find(contact => isAdvertisedBy(record, contact))?.id;
    if (record.contactId) {
      onContactFound(record.contactId);
    }
  };

  const evictRecord = () => {
    const candidates = [...records.values()];
    const {name} =
      candidates.find(({contactId}) => !contactId) ?? candidates[0];
    records.delete(name);
  };

  const addRecord = foundPeer => {
    const peer = peerSchema.safeParse(foundPeer).data;
    const txt = peer && parseTxtRecord(sodium, peer.txt);
    if (!txt) {
      return;
    }
    const {name, hosts, port} = peer;
    records.delete(name);
    if (records.size === MAX_RECORDS) {
      evictRecord();
    }
    const addresses = hosts.map(host => formatAddress({host, port}));
    const record = {name, txt, addresses};
    records.set(name, record);
    identifyRecord(record);
  };

  const removeRecord = name => {
    const contactId = records.get(name)?.contactId;
    records.delete(name);
    if (contactId) {
      onContactLost(contactId);
    }
  };

  scope.addCleanup(
    lanContacts.subscribe(() => records.forEach(identifyRecord)),
  );
  scope.addCleanup(
    lanDiscovery.browse({
      onFound: addRecord,
      onLost: removeRecord,
      onPermission,
      onError,
    }),
  );

  return {
    /** Newest record first. */
    listAddresses: contactId =>
      [...records.values()]
        .filter(record => record.contactId === contactId)
        .reverse()
        .flatMap(record => record.addresses)
        .slice(0, MAX_ADDRESSES_PER_CONTACT),
  };
};
