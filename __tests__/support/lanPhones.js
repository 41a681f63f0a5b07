import {TIMEOUT_GRACE_PERIOD_MS} from '../../dev/fakes/clock';
import {waitUntil} from '../../dev/waitUntil';
import {createOfflinePhone} from './offlinePhone';
import {disposePhones, scanCode, waitForEmptyOutboxes} from './phones';
import {joinWifi, waitForLanLink} from './wifi';

/** Resolves with the record that `phone` advertises, once it is not `previousRecord`. */
export const waitForRecord = (wifi, phone, previousRecord) =>
  waitUntil(() =>
    wifi
      .listRecords()
      .find(
        record =>
          record !== previousRecord &&
          record.hosts.includes(phone.platform.wifi.getHost()),
      ),
  );

/** Gives a test file phones that have never had a server, and fails a test in which one reported an error. */
export const setUpLanPhones = () => {
  const phones = [];

  const createPhone = async () => {
    const phone = await createOfflinePhone();
    phone.platform.clock.setGracePeriod(TIMEOUT_GRACE_PERIOD_MS);
    phones.push(phone);
    return phone;
  };

  const createContacts = async () => {
    const alice = await createPhone();
    const bob = await createPhone();
    await scanCode(alice, bob);
    await scanCode(bob, alice);
    return {alice, bob};
  };

  const createLinkedContacts = async () => {
    const {alice, bob} = await createContacts();
    const wifi = await joinWifi(alice, bob);
    await waitForLanLink(alice, bob);
    await waitForEmptyOutboxes(alice, bob);
    return {alice, bob, wifi};
  };

  afterEach(() => disposePhones(phones.splice(0)));
  return {createPhone, createContacts, createLinkedContacts};
};
