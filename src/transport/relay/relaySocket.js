import {zServerEvent} from '../../api/generated/zod.gen';
import {AppError} from '../../AppError';
import {splitIntoBatches} from '../../arrays';
import {SECOND_MS} from '../../durations';
import {parseJson} from '../../text/json';

const CONNECT_TIMEOUT_MS = 15 * SECOND_MS;
const HEARTBEAT_INTERVAL_MS = 25 * SECOND_MS;
/** A slow uplink, 64 kbit/s, extends the timeout of a large frame. */
const MIN_BYTES_PER_MS = 8;
/** Also keeps a frame below the server's 512 envelopes, because each has over 300 characters. */
const MAX_FRAME_LENGTH = 128 * 1024;

/**
 * One WebSocket to the relay. It lives as long as `scope`, and closes `scope`
 * when the socket closes. It calls `onTimeout` when the server stops answering.
 */
export const openRelaySocket = ({
  platform,
  scope,
  token,
  getResponseTimeoutMs,
  onEvent,
  onTimeout,
}) => {
  const socket = platform.network.createWebSocket(
    `${platform.config.serverUrl.replace(/^http/, 'ws')}/ws`,
  );
  const pendingEnvelopes = new Map();
  let unacknowledgedLength = 0;
  let cancelWatchdog = scope.setTimeout(scope.close, CONNECT_TIMEOUT_MS);

  const sendEvent = event => {
    if (!scope.isClosed()) {
      socket.send(JSON.stringify(event));
    }
  };

  const expectResponse = () => {
    cancelWatchdog ??= scope.setTimeout(
      onTimeout,
      getResponseTimeoutMs() + unacknowledgedLength / MIN_BYTES_PER_MS,
    );
  };

  /** Resolves with the envelope's refusal, or with null when it is stored. */
  const waitForAck = ({id, ciphertext}) =>
    new Promise((resolve, reject) => {
      unacknowledgedLength += ciphertext.length;
      pendingEnvelopes.set(id, {resolve, reject, length: ciphertext.length});
    });

  const settleEnvelope = (id, refusal) => {
    const pending = pendingEnvelopes.get(id);
    if (pending) {
      pendingEnvelopes.delete(id);
      unacknowledgedLength -= pending.length;
      pending.resolve(refusal);
    }
  };

  socket.onopen = () => sendEvent({type: 'auth', token});
  socket.onclose = scope.close;
  socket.onerror = scope.close;
  socket.onmessage = ({data}) => {
    const event = parseJson(data, zServerEvent);
    if (!event || scope.isClosed()) {
      return;
    }
    cancelWatchdog?.();
    cancelWatchdog = null;
    if (event.type === 'ack') {
      event.ids.forEach(id => settleEnvelope(id, null));
      event.refusals.forEach(refusal => settleEnvelope(refusal.id, refusal));
    } else {
      onEvent(event);
    }
    if (pendingEnvelopes.size > 0) {
      expectResponse();
    }
  };

  const sendHeartbeat = () => {
    sendEvent({type: 'heartbeat'});
    expectResponse();
  };

  scope.setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
  scope.addCleanup(() => {
    socket.close();
    const error = new AppError('offline', 'relay socket closed before the ack');
    pendingEnvelopes.forEach(({reject}) => reject(error));
  });

  return {
    sendEvent,
    sendHeartbeat,
    sendEnvelopes: async envelopes => {
      const results = Promise.all(envelopes.map(waitForAck));
      for (const batch of splitIntoBatches(
        envelopes,
        MAX_FRAME_LENGTH,
        ({ciphertext}) => ciphertext.length,
      )) {
        sendEvent({type: 'envelope', envelopes: batch});
      }
      expectResponse();
      return (await results).filter(Boolean);
    },
  };
};
