import {randomUUID} from 'node:crypto';

import {createNodePlatform} from '../../dev/node/createNodePlatform';
import {signInWithEmailedCode} from '../../dev/signIn';
import {waitUntil} from '../../dev/waitUntil';
import {createClient} from '../../src/services/createClient';

/** Starts a whole client on a new Node platform, and signs it in at `backend`. */
export const createPhone = async (
  backend,
  displayName,
  {email = `${randomUUID()}@example.com`, ...overrides} = {},
) => {
  const reportedErrors = [];
  const platform = await createNodePlatform({
    serverUrl: backend.url,
    connection: backend.connection,
    reportError: error => reportedErrors.push(error),
    ...overrides,
  });
  const phone = {
    email,
    platform,
    reportedErrors,
    client: createClient(platform),
    get services() {
      return phone.client.services;
    },
    signIn: async () => {
      await signInWithEmailedCode({
        client: phone.client,
        mailSink: backend.mailSink,
        email,
        displayName,
      });
      phone.id = phone.services.selfId;
    },
    /** Mirrors the method of a phone in Chromium. */
    run: async (task, argument) => task(phone, argument),
    stop: () => phone.client.stop(),
    /** Starts a new client on the same storage. */
    restart: async () => {
      await phone.stop();
      phone.client = createClient(platform);
      await phone.client.start();
    },
    setOnline: isOnline => platform.network.setState({isOnline}),
    dispose: async () => {
      await phone.stop();
      await platform.fileSystem.dispose();
    },
  };
  await phone.client.start();
  await phone.signIn();
  return phone;
};

/** Stops `phones`, and throws the first error that one of them reported. */
export const disposePhones = async phones => {
  await Promise.all(phones.map(phone => phone.dispose()));
  const [error] = phones.flatMap(phone => phone.reportedErrors);
  if (error) {
    throw error;
  }
};

export const waitForEmptyOutboxes = (...phones) =>
  waitUntil(() =>
    phones.every(
      phone => phone.services.outbox.listRecipientIds().length === 0,
    ),
  );

/** Each network change reconnects the relay, and a signal to or from a phone that is connecting is lost. */
export const waitForRelay = (...phones) =>
  Promise.all(
    phones.map(phone =>
      waitUntil(() => phone.run(({services}) => services.relay.isConnected())),
    ),
  );

/** Waits until `phones` are connected, with no outbox entry and no HTTP request in flight. */
export const waitUntilIdle = (...phones) =>
  waitUntil(() =>
    phones.every(
      ({services, platform}) =>
        services.relay.isConnected() &&
        services.outbox.listRecipientIds().length === 0 &&
        !platform.network.hasPendingRequests(),
    ),
  );

/** `phone` scans the code of `peer`, which needs no server. */
export const scanCode = (phone, peer) =>
  phone.services.contacts.addFromLink(peer.services.contacts.getOwnLink());

/** `first` adds `second` by link, and `second` accepts the request. */
export const connectPhones = async (first, second) => {
  await scanCode(first, second);
  await waitUntil(() => getContact(second, first)?.relation === 'request');
  await second.services.contacts.acceptRequest(first.id);
  await waitUntil(() => getContact(first, second).pinSource === 'directory');
  await waitUntilIdle(first, second);
};

export const getContact = (phone, peer) =>
  phone.services.storage.contacts.get(peer.id);

export const listMessages = (phone, conversationId) =>
  phone.services.messaging.listBefore(conversationId, {count: Infinity});

export const listTexts = async (phone, conversationId) =>
  (await listMessages(phone, conversationId))
    .filter(({kind}) => kind === 'text')
    .map(({body}) => body);

/** Resolves with the first message that has every field of `expectedFields`. */
export const waitForMessage = (phone, conversationId, expectedFields) =>
  waitUntil(async () =>
    (await listMessages(phone, conversationId)).find(message =>
      Object.entries(expectedFields).every(
        ([name, value]) => message[name] === value,
      ),
    ),
  );

/** Sends a text, and resolves with the sender's message once it has the delivery receipt. */
export const deliverText = async (sender, recipient, text = 'hi') => {
  const {id} = await sender.services.messaging.sendText(recipient.id, text);
  return waitForMessage(sender, recipient.id, {id, status: 'delivered'});
};
