import {z} from 'zod';

import {ignoreTransientError} from '../api/createApi';
import {createSerialQueue} from '../async/serialQueue';
import {ignoreCryptoError} from '../crypto/CryptoError';
import {parseMessage} from '../crypto/messageFormat';
import {isActiveContact} from '../storage/contactRepository';
import {parseJson} from '../text/json';
import {getHoldReason} from './outbox/holdReason';
import {PAYLOAD_VERSION} from './payloads';

const signalSchema = z.object({
  version: z.literal(PAYLOAD_VERSION),
  signal: z.string(),
  body: z.unknown(),
});

/**
 * Presence, typing and call signalling: encrypted in the session, but never
 * stored or retried. Only accepted, unblocked contacts exchange signals.
 */
export const createSignals = ({platform, storage, sessions, router, inbox}) => {
  const definitions = new Map();
  const queuesByContactId = new Map();

  const canExchangeSignals = contact =>
    isActiveContact(contact) && !getHoldReason(contact, storage.settings.get());

  const transmitSignal = async (contactId, {event, type, body}) => {
    const contact = storage.contacts.get(contactId);
    const transport = router.getTransport(contactId);
    if (!transport || !canExchangeSignals(contact)) {
      return false;
    }
    const {certificate} = contact;
    const plaintext = JSON.stringify({
      version: PAYLOAD_VERSION,
      signal: type,
      body,
    });
    const encryptSignal = () =>
      storage.transact(transaction =>
        sessions.encrypt(transaction, certificate, plaintext),
      );
    let ciphertext = await encryptSignal();
    if (!ciphertext) {
      await sessions
        .establish(transport, [certificate])
        .catch(ignoreTransientError);
      ciphertext = await encryptSignal();
    }
    if (ciphertext) {
      transport.sendSignal({
        event,
        toDeviceId: certificate.deviceId,
        ciphertext,
      });
    }
    return ciphertext !== null;
  };

  return {
    /** `handle` receives `{sender, route, body}`, outside any transaction. */
    register: ({type, schema, handle}) => {
      definitions.set(type, {schema, handle});
    },

    /**
     * Sends `{event, type, body}` in call order. `event` is the relay's event:
     * `presence` or `call.*`. Resolves with false when nothing left the phone.
     */
    send: (contactId, signal) => {
      if (!queuesByContactId.has(contactId)) {
        queuesByContactId.set(contactId, createSerialQueue());
      }
      return queuesByContactId.get(contactId)(() =>
        transmitSignal(contactId, signal),
      );
    },

    receive: async (route, {fromDeviceId, ciphertext}) => {
      const sender = storage.contacts.findDevice(fromDeviceId)?.contact;
      if (
        !canExchangeSignals(sender) ||
        sender.certificate.deviceId !== fromDeviceId
      ) {
        return;
      }
      const plaintext = await storage
        .transact(transaction =>
          sessions.decrypt(
            transaction,
            sender.certificate,
            parseMessage(platform.sodium, ciphertext),
          ),
        )
        .catch(ignoreCryptoError);
      if (plaintext === null) {
        await inbox.repairSession(sender.id);
        return;
      }
      const signal = parseJson(plaintext, signalSchema);
      const definition = definitions.get(signal?.signal);
      const body = definition?.schema.safeParse(signal.body);
      if (body?.success) {
        await definition.handle({sender, route, body: body.data});
      }
    },
  };
};
