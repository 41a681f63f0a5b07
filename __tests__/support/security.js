import {waitUntil} from '../../dev/waitUntil';
import {readSessionRecord} from '../../src/storage/sessionRepository';
import {getContact, waitForMessage} from './phones';

export const getCertificate = phone => phone.services.localDevice.certificate;

export const readSessions = (phone, certificate) =>
  phone.services.storage.transact(transaction =>
    readSessionRecord(transaction, certificate),
  );

/** Takes `recipient` offline, sends a text to it, and resolves with the envelope that the relay stored. */
export const storeTextOnRelay = async (sender, recipient, body) => {
  recipient.setOnline(false);
  const {payloadId} = await sender.services.messaging.sendText(
    recipient.id,
    body,
  );
  await waitForMessage(sender, recipient.id, {body, status: 'sent'});
  const {envelope} = sender.services.outbox
    .listEntries(recipient.id)
    .find(({payload}) => payload.id === payloadId);
  return {...envelope, fromDeviceId: getCertificate(sender).deviceId};
};

export const waitForKeyChange = (phone, peer) =>
  waitUntil(() => getContact(phone, peer).keyChangePending);

/** Resolves with the client's state. */
export const waitForStatus = ({client}, status) =>
  waitUntil(() => client.getState().status === status && client.getState());
