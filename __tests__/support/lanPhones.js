import {waitUntil} from '../../dev/waitUntil';
import {createOfflinePhone} from './offlinePhone';
import {waitForEmptyOutboxes, waitForMessage} from './phones';
import {joinWifi, waitForLanLink} from './wifi';

/** `phone` scans the code of `peer`, which needs no server. */
export const scanCode = (phone, peer) =>
  phone.services.contacts.addFromLink(peer.services.contacts.getOwnLink());

/** Resolves with the recipient's copy of the message. */
export const deliverText = async (sender, recipient, body = 'hi') => {
  await sender.services.messaging.sendText(recipient.id, body);
  return waitForMessage(recipient, sender.id, {body});
};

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

  afterEach(async () => {
    const stopped = phones.splice(0);
    await Promise.all(stopped.map(phone => phone.dispose()));
    expect(stopped.flatMap(phone => phone.reportedErrors)).toEqual([]);
  });
  return {createPhone, createContacts, createLinkedContacts};
};
