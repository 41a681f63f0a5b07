// Arguments: host, server URL. A whole client that the parent controls over IPC.
import {once} from 'node:events';

import {TIMEOUT_GRACE_PERIOD_MS} from '../../dev/fakes/clock';
import {createFakeNetwork} from '../../dev/fakes/network';
import {createNodeWebrtc} from '../../dev/node/webrtc';
import {waitUntil} from '../../dev/waitUntil';
import {DIRECT_TIMEOUT_MS} from '../../src/transport/direct/directAttempt';
import {
  createPhone,
  deliverText,
  waitForEmptyOutboxes,
  waitForMessage,
} from './phones';

const [bindAddress, url] = process.argv.slice(2);

const mailSink = {
  getLatestCode: async email => {
    process.send(email);
    const [code] = await once(process, 'message');
    return code;
  },
};

const COMMANDS = {
  addContact: async (phone, peer) => {
    await phone.services.contacts.addFromLink(peer.link);
    return waitForEmptyOutboxes(phone);
  },
  waitForEmptyOutbox: phone => waitForEmptyOutboxes(phone),
  /** Resolves once the peer has answered the probe. */
  openChat: ({services: {conversations, router}}, peer) => {
    conversations.setActiveId(peer.id);
    return waitUntil(
      () => router.getRoute(peer.id, {canWaitForDirect: true}) === 'direct',
    );
  },
  deliverText,
  /** The message is already waiting for the Direct attempt when that times out. */
  deliverTextAfterTimeout: async (phone, peer) => {
    const {id} = await phone.services.messaging.sendText(peer.id, 'hi');
    phone.platform.clock.advance(DIRECT_TIMEOUT_MS);
    return waitForMessage(phone, peer.id, {id, status: 'delivered'});
  },
};

const startPhone = async () => {
  const phone = await createPhone({url, mailSink}, 'Sam', {
    webrtc: createNodeWebrtc({
      bindAddress,
      network: createFakeNetwork({}),
      isDirectEnabled: true,
    }),
  });
  phone.platform.clock.setGracePeriod(TIMEOUT_GRACE_PERIOD_MS);
  process.once('disconnect', () => phone.dispose().then(process.exit));
  process.on('message', async ({command, peer}) =>
    process.send(await COMMANDS[command](phone, peer)),
  );
  process.send({id: phone.id, link: phone.services.contacts.getOwnLink()});
};

startPhone();
