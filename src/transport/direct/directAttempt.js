import {SECOND_MS} from '../../durations';
import {startNegotiation} from './negotiation';

export const DIRECT_TIMEOUT_MS = 8 * SECOND_MS;

/**
 * One attempt to open a Direct link to `contact`. It calls `onEnded({outcome,
 * latencyMs})` once, where `outcome` is one of:
 * - `connected`: the link carried its first frame.
 * - `unreachable`: the peer sent addresses, and none of them connected.
 * - `unanswered`: the peer sent no address.
 * - `refused`: WebRTC refused a step.
 * - `aborted`: `abort` was called, or a signal could not be sent.
 */
export const startDirectAttempt = (
  {platform, scope, iceServers, signals, links, router},
  {contact, attemptId, offerSdp, onEnded},
) => {
  const startedAt = platform.clock.now();
  // After a success, the connection outlives the attempt.
  const connectionScope = scope.createChild();
  const attemptScope = connectionScope.createChild();
  let isAwaitingAnswer = offerSdp === undefined;
  let hasRemoteCandidate = false;
  let outcome = 'aborted';
  let link = null;

  const closeConnection = failureOutcome => {
    outcome = failureOutcome;
    connectionScope.close();
  };
  const failAttempt = () =>
    closeConnection(hasRemoteCandidate ? 'unreachable' : 'unanswered');

  const finishIfResponsive = () => {
    if (link?.isResponsive()) {
      outcome = 'connected';
      attemptScope.close();
    }
  };

  attemptScope.addCleanup(() => {
    onEnded({outcome, latencyMs: platform.clock.now() - startedAt});
    if (hasRemoteCandidate) {
      router.setDirectAttemptRunning(contact.id, false);
    }
  });
  attemptScope.addCleanup(links.onResponsive(finishIfResponsive));
  attemptScope.setTimeout(failAttempt, DIRECT_TIMEOUT_MS);

  const negotiation = startNegotiation({
    platform,
    scope: connectionScope,
    iceServers,
    offerSdp,
    sendSignal: ({event, type}, body) =>
      signals.send(contact.id, {event, type, body: {...body, attemptId}}),
    onOpen: channel => {
      link = links.add({channel, route: 'direct', contact});
      finishIfResponsive();
    },
    onFailed: failAttempt,
    onRefused: () => closeConnection('refused'),
  });

  return {
    id: attemptId,
    isAwaitingAnswer: () => isAwaitingAnswer,
    abort: connectionScope.close,
    repeatProbe: negotiation.repeatProbe,
    acceptAnswer: sdp => {
      if (isAwaitingAnswer) {
        isAwaitingAnswer = false;
        negotiation.acceptAnswer(sdp);
      }
    },
    /** The first candidate proves that the peer is online, so sends wait only from then on. */
    addCandidate: candidate => {
      if (!hasRemoteCandidate) {
        hasRemoteCandidate = true;
        router.setDirectAttemptRunning(contact.id, true);
      }
      negotiation.addCandidate(candidate);
    },
  };
};
