import fc from 'fast-check';

import {waitUntil} from '../../dev/waitUntil';
import {ACK_TIMEOUT_MS} from '../../src/transport/link/peerLink';
import {connectDirectly} from '../support/direct';
import {
  deliverText,
  listMessages,
  waitForEmptyOutboxes,
} from '../support/phones';
import {setUpPhones} from '../support/setUpPhones';
import {joinWifi, waitForLanLink} from '../support/wifi';

const ROUTES = ['direct', 'lan', 'relay'];
const SEED = 6;
const SWITCH_COUNT = 25;
const MESSAGES_PER_BURST = 20;

const context = setUpPhones();
let alice, bob, phones, wifi, enabledRoutes;

beforeEach(async () => {
  ({alice, bob} = await context.createContacts());
  phones = [alice, bob];
  await alice.client.updateSettings({lanMode: false});
  wifi = await joinWifi(alice, bob);
  enabledRoutes = new Set(['relay']);
});

const waitForEveryPhone = isReady =>
  waitUntil(() => phones.every(({services}) => isReady(services)));

const waitForClosedLinks = route =>
  waitForEveryPhone(({links}) =>
    links.list().every(link => link.route !== route),
  );

const ROUTE_SWITCHES = {
  lan: async isEnabled => {
    await Promise.all(
      phones.map(({client}) => client.updateSettings({lanMode: isEnabled})),
    );
    wifi.setIsolating(false);
    await (isEnabled ? waitForLanLink(alice, bob) : waitForClosedLinks('lan'));
  },

  direct: async isEnabled => {
    bob.platform.webrtc.setDirectEnabled(isEnabled);
    bob.platform.webrtc.setDroppingMessages(false);
    if (isEnabled) {
      // A Direct link is opened only from the relay route.
      await setRoute('relay', true);
      await setRoute('lan', false);
      await connectDirectly(alice, bob);
    } else {
      await waitForClosedLinks('direct');
    }
  },

  relay: async isEnabled => {
    const {backend} = context;
    await (isEnabled ? backend.startServer() : backend.stopServer());
    await waitForEveryPhone(({relay}) => {
      relay.checkConnection();
      return relay.isConnected() === isEnabled;
    });
  },
};

const setRoute = async (route, isEnabled) => {
  if (enabledRoutes.has(route) !== isEnabled) {
    enabledRoutes[isEnabled ? 'add' : 'delete'](route);
    await ROUTE_SWITCHES[route](isEnabled);
  }
};

/** Makes a peer link lose what is in flight, without closing it. */
const silenceRoute = route => {
  wifi.setIsolating(route === 'lan');
  bob.platform.webrtc.setDroppingMessages(route === 'direct');
};

test('each better route is taken when it appears, and left when it goes', async () => {
  const usedRoutes = [];
  for (const [route, isEnabled] of [
    ['direct', true],
    ['lan', true],
    ['lan', false],
    ['direct', false],
  ]) {
    await setRoute(route, isEnabled);
    usedRoutes.push((await deliverText(alice, bob, 'hi')).route);
  }

  expect(usedRoutes).toEqual(['direct', 'lan', 'direct', 'relay']);
});

test('each of 1,000 messages is shown once while routes switch on and off', async () => {
  const sentTexts = [];
  const sendBurst = async () => {
    for (let index = 0; index < MESSAGES_PER_BURST; index += 1) {
      const [sender, recipient] = index % 2 ? [bob, alice] : [alice, bob];
      const text = `message ${sentTexts.length}`;
      sentTexts.push(text);
      await sender.services.messaging.sendText(recipient.id, text);
    }
  };

  for (const route of fc.sample(fc.constantFrom(...ROUTES), {
    seed: SEED,
    numRuns: SWITCH_COUNT,
  })) {
    silenceRoute(route);
    await sendBurst();
    phones.forEach(({platform}) => platform.clock.advance(ACK_TIMEOUT_MS));
    await setRoute(route, !enabledRoutes.has(route));
    await sendBurst();
    await waitForEveryPhone(
      ({outbox, router}) =>
        !outbox.listWaitingRecipientIds().some(id => router.getTransport(id)),
    );
  }
  await setRoute('relay', true);
  await waitForEmptyOutboxes(alice, bob);

  expect(sentTexts).toHaveLength(1000);
  for (const [phone, peer] of [phones, [bob, alice]]) {
    const messages = await listMessages(phone, peer.id);
    expect(messages.map(({body}) => body).sort()).toEqual(sentTexts.sort());
    expect(new Set(messages.map(({route}) => route))).toEqual(new Set(ROUTES));
  }
});
