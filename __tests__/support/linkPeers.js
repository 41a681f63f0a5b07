import {randomUUID} from 'node:crypto';
import {setImmediate as flushPromises} from 'node:timers/promises';

import {TIMEOUT_GRACE_PERIOD_MS, createFakeClock} from '../../dev/fakes/clock';
import {createObservableValue} from '../../dev/fakes/observableValue';
import {loadSodium} from '../../dev/node/sodium';
import {createEmitter} from '../../src/async/emitter';
import {createScope} from '../../src/async/scope';
import {decodeFrame, encodeFrame} from '../../src/transport/link/frames';
import {createLinks} from '../../src/transport/link/links';

const CONTACT = {
  id: 'bob',
  relation: 'accepted',
  blocked: false,
  certificate: {identityId: 'bob', deviceId: 'first-device'},
};

export const createEnvelope = (ciphertext = 'AAAA') => ({
  id: randomUUID(),
  ciphertext,
});

/** Gives each test a new `context.links` with one contact, and its `clock` and `reportError`. */
export const setUpLinks = () => {
  const context = {};
  let sodium, scope, storedContact;

  beforeEach(async () => {
    const clock = createFakeClock();
    clock.setGracePeriod(TIMEOUT_GRACE_PERIOD_MS);
    const reportError = jest.fn();
    sodium = await loadSodium();
    scope = createScope({clock, reportError});
    storedContact = createObservableValue(CONTACT);
    const links = createLinks({
      platform: {clock, sodium},
      scope,
      storage: {contacts: storedContact},
    });
    Object.assign(context, {clock, links, reportError});
  });
  afterEach(() => scope.close());

  /** Adds a link whose peer the test plays. */
  context.addLink = () => {
    const received = createEmitter();
    const closed = createEmitter();
    const channel = {
      send: jest.fn(async () => {}),
      onMessage: received.subscribe,
      onClose: closed.subscribe,
      close: jest.fn(),
    };
    return {
      link: context.links.add({channel, route: 'direct', contact: CONTACT}),
      channel,
      closeChannel: closed.emit,
      receiveBytes: received.emit,
      receiveFrame: frame => {
        received.emit(encodeFrame(frame));
        return flushPromises();
      },
      listSentFrames: () =>
        channel.send.mock.calls.map(([bytes]) => decodeFrame(sodium, bytes)),
    };
  };

  context.addResponsiveLink = async () => {
    const peer = context.addLink();
    await peer.receiveFrame({type: 'heartbeat'});
    peer.channel.send.mockClear();
    return peer;
  };

  context.findLink = () => context.links.find(CONTACT.id, 'direct');
  context.updateContact = changes =>
    storedContact.set({...CONTACT, ...changes});
  return context;
};
