import {AUTHENTICATION_ERROR_CODES} from '../../api/createApi';
import {claimPrekeys} from '../../api/generated/sdk.gen';
import {AppError} from '../../AppError';
import {createEmitter} from '../../async/emitter';
import {SECOND_MS} from '../../durations';
import {getBackoffDelay} from '../backoff';
import {openRelaySocket} from './relaySocket';

const RECONNECT_DELAYS_MS = [1, 2, 5, 15].map(seconds => seconds * SECOND_MS);
/**
 * The first detects a half-open socket in time to deliver within 10 s. The later
 * ones let a slow downlink finish the large envelope that precedes the response.
 */
const RESPONSE_TIMEOUTS_MS = [5, 15, 45].map(seconds => seconds * SECOND_MS);
/** One transaction decrypts this many, which keeps the screen responsive during a backlog. */
const RECEIVE_BATCH_LENGTH = 32;

/** The relay as a Transport that reconnects by itself. */
export const createRelay = ({platform, scope, api, onAuthenticationError}) => {
  const changed = createEmitter();
  const envelopesReceived = createEmitter();
  const signalReceived = createEmitter();
  let socketScope = null;
  let readySocket = null;
  let connectFailureCount = 0;
  let commitFailureCount = 0;
  let timeoutCount = 0;
  let cancelReconnect = null;

  const setReadySocket = socket => {
    if (readySocket !== socket) {
      readySocket = socket;
      changed.emit(socket !== null);
    }
  };

  /** Returns a function that commits envelopes in batches, and acknowledges each batch. */
  const createReceiver = (connectionScope, sendEvent) => {
    const queue = [];
    const drainQueue = async () => {
      try {
        while (queue.length > 0 && !connectionScope.isClosed()) {
          const batch = queue.slice(0, RECEIVE_BATCH_LENGTH);
          await envelopesReceived.emitAndWait(batch);
          commitFailureCount = 0;
          sendEvent({type: 'ack', ids: batch.map(({id}) => id)});
          queue.splice(0, batch.length);
        }
      } catch (error) {
        // The next connection gets the unacknowledged envelopes again.
        connectionScope.close();
        commitFailureCount += 1;
        throw error;
      }
    };
    return envelopes => {
      const isIdle = queue.length === 0;
      queue.push(...envelopes);
      if (isIdle) {
        scope.runTask(drainQueue);
      }
    };
  };

  const openSocket = () => {
    cancelReconnect?.();
    if (socketScope || scope.isClosed()) {
      return;
    }
    socketScope = scope.createChild();
    socketScope.addCleanup(() => {
      socketScope = null;
      cancelReconnect = scope.setTimeout(
        openSocket,
        getBackoffDelay(
          RECONNECT_DELAYS_MS,
          connectFailureCount + commitFailureCount,
        ),
      );
      connectFailureCount += 1;
      setReadySocket(null);
    });
    const receiveEnvelopes = createReceiver(socketScope, event =>
      socket.sendEvent(event),
    );
    const socket = openRelaySocket({
      platform,
      scope: socketScope,
      token: api.getToken(),
      getResponseTimeoutMs: () =>
        getBackoffDelay(RESPONSE_TIMEOUTS_MS, timeoutCount),
      onTimeout: () => {
        timeoutCount += 1;
        socketScope.close();
      },
      onEvent: event => {
        if (event.type === 'ready') {
          connectFailureCount = 0;
          setReadySocket(socket);
        } else if (event.type === 'heartbeat') {
          timeoutCount = 0;
        } else if (event.type === 'envelope') {
          receiveEnvelopes(event.envelopes);
        } else if (event.type === 'revoked') {
          onAuthenticationError('device_revoked');
        } else if (AUTHENTICATION_ERROR_CODES.includes(event.code)) {
          onAuthenticationError(event.code);
        } else if (event.fromDeviceId) {
          signalReceived.emit(event);
        }
      },
    });
  };

  /** Connects without waiting for the backoff, or probes the open socket. */
  const checkConnection = () =>
    readySocket ? readySocket.sendHeartbeat() : openSocket();

  return {
    route: 'relay',
    isConnected: () => readySocket !== null,
    checkConnection,
    /** Calls the listener with `isConnected`. */
    subscribe: changed.subscribe,
    /** Runs `task` in the background after each successful connection. */
    onConnected: task =>
      changed.subscribe(isConnected => isConnected && scope.runTask(task)),
    onEnvelopes: envelopesReceived.subscribe,
    onSignal: signalReceived.subscribe,

    start: () => {
      scope.addCleanup(
        // A socket of the previous network is half open at best.
        platform.network.subscribe(() => {
          socketScope?.close();
          connectFailureCount = 0;
          timeoutCount = 0;
          openSocket();
        }),
      );
      scope.addCleanup(
        platform.appState.subscribe(
          isForeground => isForeground && checkConnection(),
        ),
      );
      openSocket();
    },

    sendEnvelopes: async envelopes => {
      if (!readySocket) {
        throw new AppError('offline', 'relay is not connected');
      }
      return readySocket.sendEnvelopes(envelopes);
    },
    sendSignal: ({event, toDeviceId, ciphertext}) =>
      readySocket?.sendEvent({type: event, toDeviceId, ciphertext}),
    claimBundles: deviceIds => api.call(claimPrekeys, {body: {deviceIds}}),
  };
};
