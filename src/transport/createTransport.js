import {createIceServers} from './iceServers';
import {createInbox} from './inbox/inbox';
import {createLinks} from './link/links';
import {createDispatcher} from './outbox/dispatcher';
import {createOutbox} from './outbox/outbox';
import {startOutboxExpiry} from './outbox/outboxExpiry';
import {createPayloadTypes} from './payloads';
import {createPins} from './pins';
import {createRelay} from './relay/relay';
import {createRouter} from './router';
import {createSessions} from './sessions';
import {createSignals} from './signals';

/** Builds the delivery layer. `base` holds platform, scope, storage, api and localDevice. */
export const createTransport = base => {
  const payloadTypes = createPayloadTypes();
  const sessions = createSessions(base);
  const relay = createRelay(base);
  const links = createLinks(base);
  const iceServers = createIceServers(base);
  const router = createRouter({...base, relay, links});
  const outbox = createOutbox({...base, payloadTypes});
  const parts = {payloadTypes, sessions, relay, links, router, outbox};
  const pins = createPins({...base, ...parts});
  const inbox = createInbox({...base, ...parts, pins});
  const signals = createSignals({...base, ...parts, inbox});
  const dispatcher = createDispatcher({
    ...base,
    ...parts,
    refreshPins: pins.refresh,
  });

  relay.onEnvelopes(async envelopes => {
    await inbox.receive('relay', envelopes);
    await inbox.resolveHeldEnvelopes();
  });
  relay.onSignal(signal =>
    base.scope.runTask(() => signals.receive('relay', signal)),
  );
  links.setFrameHandler('envelope', ({route, certificate}, {envelopes}) =>
    inbox.receive(
      route,
      envelopes.map(envelope => ({
        ...envelope,
        fromDeviceId: certificate.deviceId,
      })),
    ),
  );
  links.setFrameHandler('signal', ({route, certificate}, {ciphertext}) =>
    signals.receive(route, {fromDeviceId: certificate.deviceId, ciphertext}),
  );
  links.setFrameHandler('prekeyRequest', async ({contactId}) => ({
    bundle: await sessions.createBundle(contactId),
  }));

  return {...parts, pins, signals, inbox, dispatcher, iceServers};
};

/** Call it once every payload type is registered. */
export const startTransport = services => {
  startOutboxExpiry(services);
  services.dispatcher.start();
  services.relay.start();
};
