// Signals for a phone of offlinePhone.js, whose peers have no session.
import {randomUUID} from 'node:crypto';

import {PAYLOAD_VERSION} from '../../src/transport/payloads';

/** A version byte and zeros: a message that parses. */
export const CIPHERTEXT = Buffer.from([1, ...Buffer.alloc(64)]).toString(
  'base64',
);

export const encodeSignal = (type, body) =>
  JSON.stringify({version: PAYLOAD_VERSION, signal: type, body});

/** Handles a signal from the contact `senderId` that decrypts to `plaintext`. */
export const receiveSignal = (phone, senderId, plaintext) => {
  const {storage, sessions, signals} = phone.services;
  jest.spyOn(sessions, 'decrypt').mockResolvedValue(plaintext);
  return signals.receive('relay', {
    fromDeviceId: storage.contacts.get(senderId).certificate.deviceId,
    ciphertext: CIPHERTEXT,
  });
};

/** Receives a voice call from a new contact. */
export const receiveInvitation = async phone =>
  receiveSignal(
    phone,
    await phone.addContact('Maya'),
    encodeSignal('callInvite', {callId: randomUUID(), media: 'voice'}),
  );
