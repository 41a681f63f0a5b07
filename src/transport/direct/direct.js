import {createEmitter} from '../../async/emitter';
import {generateId} from '../../crypto/encoding';
import {MINUTE_MS, SECOND_MS} from '../../durations';
import {isActiveContact} from '../../storage/contactRepository';
import {startDirectAttempt} from './directAttempt';
import {DIRECT_SIGNALS} from './directSignals';
import {startLinkLimits} from './linkLimits';

export const COOLDOWN_MS = 5 * MINUTE_MS;
/** Lets a LAN link reconnect first, and bounds the rate of attempts when links keep closing. */
export const REPROBE_DELAY_MS = 3 * SECOND_MS;
const MAX_CONCURRENT_ATTEMPTS = 8;
const RESULTS_BY_OUTCOME = {
  connected: 'ok',
  unreachable: 'timeout',
  refused: 'refused',
};

/** Decides when to open a Direct link, with at most one attempt or link for each contact. */
export const createDirect = services => {
  const {platform, scope, storage, selfId} = services;
  const {conversations, links, outbox, relay, router, signals} = services;
  const changed = createEmitter();
  const attempted = createEmitter();
  /** By contact id, oldest first. */
  const attempts = new Map();
  /** By contact id. It outlives the attempt, because a repeated probe can arrive after the link opens. */
  const newestAttemptIds = new Map();
  /** By contact id: the scope that stays open while Direct is skipped. */
  const cooldowns = new Map();
  let {networkId} = platform.network.getState();
  let cancelReprobe = null;

  const isIpAddressHidden = () => storage.settings.get().hideIpAddress;
  const listLinks = () => links.list().filter(link => link.route === 'direct');
  const abortAttempts = () => attempts.forEach(attempt => attempt.abort());
  const closeConnections = () => {
    abortAttempts();
    listLinks().forEach(link => link.close());
  };

  const startCooldown = contactId => {
    const cooldown = scope.createChild();
    cooldowns.set(contactId, cooldown);
    cooldown.addCleanup(() => {
      cooldowns.delete(contactId);
      changed.emit();
    });
    cooldown.setTimeout(() => {
      cooldown.close();
      scheduleReprobe(contactId);
    }, COOLDOWN_MS);
  };

  const recordOutcome = (peerId, {outcome, latencyMs}) => {
    attempts.delete(peerId);
    if (outcome === 'unreachable' || outcome === 'refused') {
      startCooldown(peerId);
    }
    const result = RESULTS_BY_OUTCOME[outcome];
    if (result) {
      attempted.emit([{peerId, route: 'direct', result, latencyMs}]);
    }
    changed.emit();
  };

  /** Replaces the contact's attempt, cooldown or link. */
  const startAttempt = (contact, {attemptId, sdp}) => {
    attempts.get(contact.id)?.abort();
    cooldowns.get(contact.id)?.close();
    listLinks()
      .find(link => link.contactId === contact.id)
      ?.close();
    if (attempts.size === MAX_CONCURRENT_ATTEMPTS) {
      const [oldestAttempt] = attempts.values();
      oldestAttempt.abort();
    }
    newestAttemptIds.set(contact.id, attemptId);
    attempts.set(
      contact.id,
      startDirectAttempt(services, {
        contact,
        attemptId,
        offerSdp: sdp,
        onEnded: ending => recordOutcome(contact.id, ending),
      }),
    );
    changed.emit();
  };

  const probeContact = contactId => {
    const contact = storage.contacts.get(contactId);
    if (
      isActiveContact(contact) &&
      router.getRoute(contactId) === 'relay' &&
      !attempts.has(contactId) &&
      !cooldowns.has(contactId) &&
      !isIpAddressHidden()
    ) {
      startAttempt(contact, {attemptId: generateId(platform.sodium)});
    }
  };
  const probeOpenChat = () => probeContact(conversations.getActiveId());

  const reprobeOpenChat = () => {
    const attempt = attempts.get(conversations.getActiveId());
    // When both phones lose a network, the first probe can precede the contact's reconnection.
    if (attempt?.isAwaitingAnswer()) {
      attempt.repeatProbe();
    } else {
      probeOpenChat();
    }
  };

  const scheduleReprobe = contactId => {
    if (contactId === conversations.getActiveId()) {
      cancelReprobe?.();
      cancelReprobe = scope.setTimeout(reprobeOpenChat, REPROBE_DELAY_MS);
    }
  };

  const findAttempt = ({sender, body}) => {
    const attempt = attempts.get(sender.id);
    return attempt?.id === body.attemptId ? attempt : null;
  };

  const handleProbe = ({sender, body}) => {
    if (
      isIpAddressHidden() ||
      newestAttemptIds.get(sender.id) === body.attemptId
    ) {
      return;
    }
    const ownAttempt = attempts.get(sender.id);
    // Of two crossed probes, that of the lower identity id wins. It is
    // repeated, because the peer may have been offline when it was first sent.
    if (ownAttempt?.isAwaitingAnswer() && selfId < sender.id) {
      ownAttempt.repeatProbe();
    } else {
      startAttempt(sender, body);
    }
  };

  const handleNetworkState = state => {
    if (state.networkId !== networkId) {
      networkId = state.networkId;
      closeConnections();
      cooldowns.forEach(cooldown => cooldown.close());
    }
  };

  signals.register({...DIRECT_SIGNALS.probe, handle: handleProbe});
  signals.register({
    ...DIRECT_SIGNALS.answer,
    handle: signal => findAttempt(signal)?.acceptAnswer(signal.body.sdp),
  });
  signals.register({
    ...DIRECT_SIGNALS.candidate,
    handle: signal => findAttempt(signal)?.addCandidate(signal.body),
  });

  return {
    /** Returns `connecting`, `connected` or `unreachable` by contact id. Other contacts are absent. */
    getStates: () =>
      Object.fromEntries([
        ...[...cooldowns.keys()].map(id => [id, 'unreachable']),
        ...[...attempts.keys()].map(id => [id, 'connecting']),
        ...listLinks()
          .filter(link => link.isResponsive())
          .map(link => [link.contactId, 'connected']),
      ]),
    /** Calls the listener when an attempt or a cooldown starts or ends. */
    subscribe: changed.subscribe,
    /** Calls the listener as `dispatcher.onAttempt` does, for each attempt that the peer answered. */
    onAttempt: attempted.subscribe,

    /** Probes the contact without waiting for its cooldown or an earlier probe. */
    tryNow: contactId => {
      attempts.get(contactId)?.abort();
      cooldowns.get(contactId)?.close();
      probeContact(contactId);
    },

    start: () => {
      startLinkLimits(services);
      [
        conversations.onActiveChanged(probeOpenChat),
        links.subscribe(scheduleReprobe),
        outbox.onEnqueued(entries =>
          entries
            .filter(entry => entry.canWaitForDirect)
            .forEach(entry => probeContact(entry.recipientId)),
        ),
        relay.subscribe(isConnected =>
          isConnected ? probeOpenChat() : abortAttempts(),
        ),
        platform.network.subscribe(handleNetworkState),
        storage.settings.subscribe(
          ({hideIpAddress}) => hideIpAddress && closeConnections(),
        ),
      ].forEach(scope.addCleanup);
    },
  };
};
