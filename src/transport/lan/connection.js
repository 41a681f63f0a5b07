import {createEmitter} from '../../async/emitter';
import {concatBytes, encodeUint32} from '../../crypto/encoding';
import {createLanCipher} from '../../crypto/lanCipher';
import {TAG_BYTES} from '../../crypto/primitives';
import {AppError} from '../../AppError';
import {SECOND_MS} from '../../durations';
import {MAX_FRAME_BYTES} from '../link/frames';
import {createFrameDecoder} from './frameDecoder';

export const MAX_HANDSHAKE_FRAME_BYTES = 1024;
export const HANDSHAKE_TIMEOUT_MS = 5 * SECOND_MS;

/**
 * One TCP connection: a handshake frame each way, then encrypted frames. The
 * peer is authenticated by its first encrypted frame; until then the connection
 * has a deadline and a small frame limit. Any invalid input closes it.
 *
 * `onHandshake(frame)` receives the peer's first frame, and may throw an AppError.
 */
export const createConnection = ({
  sodium,
  parentScope,
  socket,
  onHandshake,
}) => {
  const scope = parentScope.createChild();
  const handshakeScope = scope.createChild();
  const received = createEmitter();
  let hasReceivedHandshake = false;
  let isAuthenticated = false;
  let cipher = null;

  const receiveFrame = frame => {
    if (scope.isClosed()) {
      return;
    }
    if (cipher) {
      const plaintext = cipher.decrypt(frame);
      isAuthenticated = true;
      handshakeScope.close();
      received.emit(plaintext);
    } else if (hasReceivedHandshake) {
      scope.close();
    } else {
      hasReceivedHandshake = true;
      onHandshake(frame);
    }
  };

  const decodeBytes = createFrameDecoder({
    getMaxBytes: () =>
      isAuthenticated ? MAX_FRAME_BYTES + TAG_BYTES : MAX_HANDSHAKE_FRAME_BYTES,
    onFrame: receiveFrame,
  });

  const receiveBytes = bytes => {
    try {
      decodeBytes(bytes);
    } catch (error) {
      scope.close();
      if (!(error instanceof AppError)) {
        throw error;
      }
    }
  };

  const sendFrame = frame =>
    socket
      .write(concatBytes(encodeUint32(frame.length), frame))
      .catch(scope.close);

  scope.addCleanup(socket.close);
  socket.onClose(scope.close);
  socket.onData(
    bytes =>
      !scope.isClosed() && parentScope.runTask(() => receiveBytes(bytes)),
  );
  handshakeScope.setTimeout(scope.close, HANDSHAKE_TIMEOUT_MS);

  return {
    remoteHost: socket.remoteHost,
    isClosed: scope.isClosed,
    close: scope.close,
    sendHandshake: sendFrame,

    /** Resolves with true at the peer's first encrypted frame, or false when the connection closes before it. */
    waitForAuthentication: () =>
      new Promise(resolve =>
        handshakeScope.addCleanup(() => resolve(isAuthenticated)),
      ),

    /** @returns {import('../link/peerLink').Channel} */
    createChannel: keys => {
      cipher = createLanCipher(sodium, keys);
      return {
        send: bytes => sendFrame(cipher.encrypt(bytes)),
        onMessage: received.subscribe,
        onClose: scope.addCleanup,
        close: scope.close,
      };
    },
  };
};
