import {ignoreTransientError} from '../../api/createApi';
import {AppError} from '../../AppError';
import {splitIntoBatches} from '../../arrays';
import {SECOND_MS} from '../../durations';
import {
  MAX_ENVELOPES_PER_FRAME,
  MAX_FRAME_BYTES,
  RESPONSE_TYPES,
  decodeFrame,
  encodeFrame,
} from './frames';

/**
 * @typedef {object} Channel An authenticated, encrypted and ordered message
 *   stream to one contact: TCP on LAN, or a data channel.
 * @property {(bytes: Uint8Array) => Promise<void>} send Resolves when the channel can take more.
 * @property {(listener: (bytes: Uint8Array) => void) => void} onMessage
 * @property {(listener: () => void) => void} onClose
 * @property {() => void} close
 */

export const ACK_TIMEOUT_MS = 3 * SECOND_MS;
export const LATE_ACK_MS = 2 * SECOND_MS;
export const HEARTBEAT_INTERVAL_MS = 20 * SECOND_MS;
const SILENCE_TIMEOUT_MS = 2 * HEARTBEAT_INTERVAL_MS;
/** Bounds the memory that a peer can claim by requesting faster than it reads. */
export const MAX_UNANSWERED_REQUESTS = 64;

const isRequest = frame => frame.type in RESPONSE_TYPES;
const isResponse = frame => Object.values(RESPONSE_TYPES).includes(frame.type);

const splitIntoFrames = envelopes =>
  splitIntoBatches(envelopes, MAX_ENVELOPES_PER_FRAME).flatMap(batch =>
    splitIntoBatches(
      batch,
      MAX_FRAME_BYTES / 2,
      ({ciphertext}) => ciphertext.length,
    ),
  );

/**
 * Speaks peer link frames over `channel`, as a Transport that lives as long as
 * `scope`. `handleFrame(link, frame)` returns the fields of the response.
 * An unacknowledged envelope or signal calls `onAckLate`, and at its timeout `onAckMissed`.
 */
export const createPeerLink = ({
  platform: {clock, sodium},
  scope,
  channel,
  route,
  contact,
  handleFrame,
  onChange,
  onAckLate,
  onAckMissed,
}) => {
  const pendingRequests = new Map();
  // Two queues, so that text never waits behind file chunks.
  const controlFrames = [];
  const chunkFrames = [];
  let isWriting = false;
  let lastRequestId = 0;
  let unansweredRequestCount = 0;
  let lastFrameAt = clock.now();
  let lastActivityAt = clock.now();
  // False before the first frame, and from a missed acknowledgement to the next frame.
  let isResponsive = false;

  const setResponsive = value => {
    if (isResponsive !== value) {
      isResponsive = value;
      onChange(link);
    }
  };

  const writeQueuedFrames = async () => {
    isWriting = true;
    while (controlFrames.length + chunkFrames.length > 0 && !scope.isClosed()) {
      const frame = controlFrames.shift() ?? chunkFrames.shift();
      await channel.send(encodeFrame(frame));
      if (isResponse(frame)) {
        unansweredRequestCount -= 1;
      }
    }
    isWriting = false;
  };

  const sendFrame = frame => {
    (frame.type === 'chunk' ? chunkFrames : controlFrames).push(frame);
    if (!isWriting) {
      writeQueuedFrames().catch(scope.close);
    }
  };

  const createClosedError = () =>
    new AppError('offline', `${route} link closed`);

  const sendRequest = async (frame, timeoutMs = ACK_TIMEOUT_MS) => {
    if (scope.isClosed()) {
      throw createClosedError();
    }
    lastRequestId += 1;
    const requestId = lastRequestId;
    const response = new Promise((resolve, reject) => {
      const responseType = RESPONSE_TYPES[frame.type];
      pendingRequests.set(requestId, {resolve, reject, responseType});
    });
    const cancelTimer = scope.setTimeout(() => {
      setResponsive(false);
      pendingRequests
        .get(requestId)
        .reject(
          new AppError(
            'timeout',
            `${frame.type} got no response in ${timeoutMs} ms`,
          ),
        );
    }, timeoutMs);
    sendFrame({...frame, requestId});
    try {
      return await response;
    } finally {
      cancelTimer();
      pendingRequests.delete(requestId);
    }
  };

  const sendAndWaitForAck = async frame => {
    const cancelTimer = scope.setTimeout(onAckLate, LATE_ACK_MS);
    try {
      await sendRequest(frame);
    } catch (error) {
      if (error.code === 'timeout') {
        onAckMissed();
      }
      throw error;
    } finally {
      cancelTimer();
    }
  };

  const link = {
    route,
    contactId: contact.id,
    certificate: contact.certificate,
    isResponsive: () => isResponsive,
    getLastFrameAt: () => lastFrameAt,
    /** The arrival of the last frame that was not a heartbeat. */
    getLastActivityAt: () => lastActivityAt,
    close: scope.close,
    requestHeartbeat: () =>
      sendFrame({type: 'heartbeat', isReplyRequested: true}),
    /** Without a frame in the last LATE_ACK_MS, the link is not used until it answers a heartbeat. */
    skipIfSilent: () => {
      if (isResponsive && clock.now() - lastFrameAt >= LATE_ACK_MS) {
        setResponsive(false);
        link.requestHeartbeat();
      }
    },
    sendRequest,
    sendEnvelopes: async envelopes => {
      for (const batch of splitIntoFrames(envelopes)) {
        await sendAndWaitForAck({
          type: 'envelope',
          envelopes: batch.map(({id, ciphertext}) => ({id, ciphertext})),
        });
      }
      return [];
    },
    /** A lost signal is not sent again, but its timeout moves the next one to another route. */
    sendSignal: ({ciphertext}) =>
      scope.runTask(() =>
        sendAndWaitForAck({type: 'signal', ciphertext}).catch(
          ignoreTransientError,
        ),
      ),
    claimBundles: async () => ({
      bundles: [(await sendRequest({type: 'prekeyRequest'})).bundle],
      refusals: [],
    }),
  };

  /** If the handler fails, no response is sent, and the peer takes its next route. */
  const answerRequest = async frame => {
    if (unansweredRequestCount === MAX_UNANSWERED_REQUESTS) {
      scope.close();
      return;
    }
    unansweredRequestCount += 1;
    try {
      sendFrame({
        ...(await handleFrame(link, frame)),
        type: RESPONSE_TYPES[frame.type],
        requestId: frame.requestId,
      });
    } catch (error) {
      unansweredRequestCount -= 1;
      throw error;
    }
  };

  const receiveFrame = async frame => {
    lastFrameAt = clock.now();
    setResponsive(true);
    if (frame.type === 'heartbeat') {
      // A frame that is being written serves as the reply.
      if (frame.isReplyRequested && !isWriting) {
        sendFrame({type: 'heartbeat'});
      }
      return;
    }
    lastActivityAt = lastFrameAt;
    const request = pendingRequests.get(frame.requestId);
    if (request?.responseType === frame.type) {
      request.resolve(frame);
      return;
    }
    await (isRequest(frame) ? answerRequest(frame) : handleFrame(link, frame));
  };

  const receiveBytes = bytes => {
    let frame;
    try {
      frame = decodeFrame(sodium, bytes);
    } catch {
      scope.close();
      return;
    }
    scope.runTask(() => receiveFrame(frame));
  };

  scope.addCleanup(() => channel.close());
  scope.addCleanup(() =>
    pendingRequests.forEach(({reject}) => reject(createClosedError())),
  );
  channel.onClose(scope.close);
  channel.onMessage(receiveBytes);
  scope.setInterval(() => {
    if (clock.now() - lastFrameAt >= SILENCE_TIMEOUT_MS) {
      scope.close();
    } else {
      sendFrame({type: 'heartbeat'});
    }
  }, HEARTBEAT_INTERVAL_MS);
  sendFrame({type: 'heartbeat'});
  return link;
};
