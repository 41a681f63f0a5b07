import {createEmitter} from '../async/emitter';
import {selectRoute} from './selectRoute';

/**
 * @typedef {object} Transport The relay and every peer link. A method that gets
 *   no answer rejects with an AppError that `isTransientError` accepts.
 * @property {'lan'|'direct'|'relay'} route
 * @property {(envelopes: {id, toDeviceId, ciphertext}[]) => Promise<{id, code}[]>} sendEnvelopes
 *   Resolves with the refusals, once the other side has committed the rest.
 * @property {(signal: {event, toDeviceId, ciphertext}) => void} sendSignal Best effort.
 * @property {(deviceIds: string[]) => Promise<{bundles, refusals}>} claimBundles
 */

/** Knows which transport reaches each contact right now. */
export const createRouter = ({platform, scope, relay, links}) => {
  const changed = createEmitter();
  const directAttemptIds = new Set();

  const getRoute = (contactId, {canWaitForDirect = false} = {}) =>
    selectRoute({
      now: platform.clock.now(),
      lanSeenAt: links.find(contactId, 'lan')?.getLastFrameAt() ?? null,
      isDirectAvailable:
        links.find(contactId, 'direct') !== null ||
        (canWaitForDirect && directAttemptIds.has(contactId)),
      isRelayConnected: relay.isConnected(),
    });

  // A peer that takes the relay no longer uses its links, and neither should the reply.
  const skipSenderLinks = ({fromDeviceId}) => links.skipSilent(fromDeviceId);

  scope.addCleanup(links.subscribe(changed.emit));
  scope.addCleanup(relay.subscribe(() => changed.emit(null)));
  scope.addCleanup(
    relay.onEnvelopes(envelopes => envelopes.forEach(skipSenderLinks)),
  );
  scope.addCleanup(relay.onSignal(skipSenderLinks));

  return {
    getRoute,

    /** Returns null when no route exists. */
    getTransport: contactId => {
      const route = getRoute(contactId);
      return route === 'relay' ? relay : links.find(contactId, route);
    },

    isDirectAttemptRunning: contactId => directAttemptIds.has(contactId),

    /** While an attempt runs, direct-chat messages wait for it instead of taking the relay. */
    setDirectAttemptRunning: (contactId, isRunning) => {
      if (isRunning) {
        directAttemptIds.add(contactId);
      } else {
        directAttemptIds.delete(contactId);
      }
      changed.emit(contactId);
    },

    /** Calls the listener with the id of the contact whose routes changed, or null for all. */
    subscribe: changed.subscribe,
  };
};
