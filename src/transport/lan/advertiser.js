import {TAG_COUNT, createTxtRecord} from '../../crypto/lanRecord';
import {MINUTE_MS} from '../../durations';

export const ROTATION_INTERVAL_MS = 15 * MINUTE_MS;
const NAME_BYTES = 8;

/**
 * Advertises `port` until `scope` closes, with tags for the contacts whose
 * `getActivityTime(contactId)` is highest.
 */
export const startAdvertiser = ({
  platform: {sodium, lanDiscovery},
  scope,
  localDevice,
  lanContacts,
  port,
  getActivityTime,
  onError,
}) => {
  let recordScope = null;
  let taggedContacts = new Set();

  const selectContacts = () =>
    lanContacts
      .list()
      .sort(
        (first, second) =>
          getActivityTime(second.id) - getActivityTime(first.id),
      )
      .slice(0, TAG_COUNT);

  const publishRecord = () => {
    const contacts = selectContacts();
    taggedContacts = new Set(contacts);
    recordScope?.close();
    recordScope = scope.createChild();
    recordScope.addCleanup(
      lanDiscovery.advertise({
        name: sodium.to_hex(sodium.randombytes_buf(NAME_BYTES)),
        port,
        txt: createTxtRecord(sodium, {
          deviceId: localDevice.certificate.deviceId,
          tagKeys: contacts.map(({getTagKey}) => getTagKey()).filter(Boolean),
        }),
        onError,
      }),
    );
    recordScope.setTimeout(publishRecord, ROTATION_INTERVAL_MS);
  };

  const refreshRecord = () => {
    const contacts = selectContacts();
    if (
      contacts.length !== taggedContacts.size ||
      !contacts.every(contact => taggedContacts.has(contact))
    ) {
      publishRecord();
    }
  };

  scope.addCleanup(lanContacts.subscribe(() => scope.runTask(refreshRecord)));
  publishRecord();

  return {
    /** Call it after the activity time of `contactIds` rose. */
    includeContacts: contactIds => {
      if (!contactIds.every(id => taggedContacts.has(lanContacts.get(id)))) {
        refreshRecord();
      }
    },
  };
};
