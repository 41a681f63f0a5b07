import {randomUUID} from 'node:crypto';

import {TIMEOUT_GRACE_PERIOD_MS} from '../../dev/fakes/clock';
import {createNodePlatform} from '../../dev/node/createNodePlatform';
import {generateLocalDevice} from '../../src/crypto/certificate';
import {activateDevice} from '../../src/services/account/activateDevice';
import {createClient} from '../../src/services/createClient';
import {deriveMessageId} from '../../src/services/messaging/messageId';
import {createPayloadDispatch} from '../../src/transport/inbox/payloadDispatch';
import {PAYLOAD_VERSION} from '../../src/transport/payloads';
import {disposePhones} from './phones';

/** Starts a whole signed-in client that has no server. Its peers are simulated at the payload level. */
export const createOfflinePhone = async (overrides = {}) => {
  const reportedErrors = [];
  const platform = await createNodePlatform({
    serverUrl: 'http://server.invalid',
    reportError: error => reportedErrors.push(error),
    ...overrides,
  });
  platform.network.setState({isOnline: false, hasWifi: false});
  const client = createClient(platform);
  let payloadOrder = 0;

  const phone = {
    id: randomUUID(),
    platform,
    client,
    reportedErrors,
    get services() {
      return client.services;
    },

    /** Resolves with the id of a new accepted contact. `changes` override its fields. */
    addContact: async (displayName, changes) => {
      const id = randomUUID();
      const {storage} = client.services;
      await storage.transact(transaction =>
        storage.contacts.upsert(transaction, id, {
          displayName,
          relation: 'accepted',
          certificate: generateLocalDevice(platform.sodium, id).certificate,
          pinSource: 'directory',
          ...changes,
        }),
      );
      return id;
    },

    /** Handles `{type, body}` as if just decrypted. Resolves with its receipt, or null if it was refused. */
    receivePayload: (senderId, fields) => {
      const {storage} = client.services;
      payloadOrder += 1;
      const plaintext = JSON.stringify({
        version: PAYLOAD_VERSION,
        id: randomUUID(),
        order: payloadOrder,
        sentAt: platform.clock.now(),
        ...fields,
      });
      return storage.transact(transaction =>
        createPayloadDispatch(client.services)(transaction, {
          sender: storage.contacts.get(senderId),
          route: 'relay',
          plaintext,
        }),
      );
    },

    /** Resolves with the stored message. `content` adds fields to the payload. */
    receiveText: async (senderId, text, content) => {
      const {payloadId} = await phone.receivePayload(senderId, {
        type: 'text',
        body: {content: {text, expiresInSeconds: null, ...content}},
      });
      return client.services.messaging.getMessage(
        senderId,
        deriveMessageId(platform.sodium, senderId, payloadId),
      );
    },

    run: async (task, argument) => task(phone, argument),
    restart: async () => {
      await client.stop();
      await client.start();
    },
    dispose: async () => {
      await client.stop();
      await platform.fileSystem.dispose();
    },
  };

  await client.start();
  await activateDevice({
    platform,
    api: {call: async () => ({token: 'offline-token'})},
    storage: client.getState().storage,
    verification: {identityId: phone.id, registrationToken: 'offline'},
    displayName: 'Sam Rivera',
  });
  await phone.restart();
  return phone;
};

/** Gives each test of a file a new `context.phone`, and fails the test if it reported an error. */
export const setUpOfflinePhone = (getOverrides = () => ({})) => {
  const context = {phone: null};
  beforeEach(async () => {
    context.phone = await createOfflinePhone(getOverrides());
    context.phone.platform.clock.setGracePeriod(TIMEOUT_GRACE_PERIOD_MS);
  });
  afterEach(() => disposePhones([context.phone]));
  return context;
};
