// A data channel message: kind (u8) | sequence number (u8) | part of a frame
import {AppError} from '../../AppError';
import {concatBytes} from '../../crypto/encoding';
import {MAX_FRAME_BYTES} from '../link/frames';

const KINDS = {fragment: 0, lastFragment: 1, credit: 2};
const HEADER_BYTES = 2;
const SEQUENCE_MODULUS = 256;
export const MAX_MESSAGE_BYTES = 16 * 1024;
const FRAGMENT_BYTES = MAX_MESSAGE_BYTES - HEADER_BYTES;

// `bufferedAmount` is unreliable on phones, so the receiver grants credit.
// The window also bounds how much of a file can be ahead of a text message.
export const WINDOW_FRAGMENTS = 16;
const FRAGMENTS_PER_CREDIT = 4;

/**
 * Carries peer link frames over an ordered RTCDataChannel. It lives as long as
 * `scope`, and closes `scope` at an invalid or missing message.
 *
 * @returns {import('../link/peerLink').Channel}
 */
export const createFragmentChannel = ({scope, dataChannel}) => {
  // The peer's first frame can arrive before this side's `open` event.
  const earlyFrames = [];
  let deliverFrame = frame => earlyFrames.push(frame);
  let sentMessageCount = 0;
  let receivedMessageCount = 0;
  let receivedFragmentCount = 0;
  let creditCount = WINDOW_FRAGMENTS;
  let resumeSending = null;
  let partialFrame = {fragments: [], byteCount: 0};

  const sendMessage = (kind, fragment = []) => {
    if (scope.isClosed() || dataChannel.readyState !== 'open') {
      throw new AppError('offline', 'data channel is not open');
    }
    dataChannel.send(
      concatBytes([kind, sentMessageCount % SEQUENCE_MODULUS], fragment),
    );
    sentMessageCount += 1;
  };

  const receiveFragment = (fragment, isLast) => {
    partialFrame.fragments.push(fragment);
    partialFrame.byteCount += fragment.length;
    if (fragment.length === 0 || partialFrame.byteCount > MAX_FRAME_BYTES) {
      throw new AppError(
        'malformed',
        `fragment is empty, or its frame exceeds ${MAX_FRAME_BYTES} bytes`,
      );
    }
    receivedFragmentCount += 1;
    if (receivedFragmentCount % FRAGMENTS_PER_CREDIT === 0) {
      sendMessage(KINDS.credit);
    }
    if (isLast) {
      const frame = concatBytes(...partialFrame.fragments);
      partialFrame = {fragments: [], byteCount: 0};
      deliverFrame(frame);
    }
  };

  const receiveMessage = message => {
    const [kind, sequenceNumber] = message;
    // Android discards a message that it fails to send, and reports no error.
    const expectedNumber = receivedMessageCount % SEQUENCE_MODULUS;
    if (sequenceNumber !== expectedNumber || kind > KINDS.credit) {
      throw new AppError(
        'malformed',
        `message has kind ${kind} and number ${sequenceNumber}; expected number ${expectedNumber}`,
      );
    }
    receivedMessageCount += 1;
    if (kind === KINDS.credit) {
      creditCount += FRAGMENTS_PER_CREDIT;
      resumeSending?.();
    } else {
      receiveFragment(
        message.subarray(HEADER_BYTES),
        kind === KINDS.lastFragment,
      );
    }
  };

  dataChannel.binaryType = 'arraybuffer';
  dataChannel.addEventListener('close', scope.close);
  dataChannel.addEventListener('message', ({data}) => {
    try {
      receiveMessage(new Uint8Array(typeof data === 'string' ? 0 : data));
    } catch {
      scope.close();
    }
  });
  scope.addCleanup(() => resumeSending?.());

  return {
    send: async frame => {
      for (let offset = 0; offset < frame.length; offset += FRAGMENT_BYTES) {
        if (creditCount === 0 && !scope.isClosed()) {
          await new Promise(resolve => {
            resumeSending = resolve;
          });
        }
        const end = offset + FRAGMENT_BYTES;
        creditCount -= 1;
        sendMessage(
          end >= frame.length ? KINDS.lastFragment : KINDS.fragment,
          frame.subarray(offset, end),
        );
      }
    },
    onMessage: listener => {
      deliverFrame = listener;
      earlyFrames.splice(0).forEach(frame => listener(frame));
    },
    onClose: scope.addCleanup,
    close: scope.close,
  };
};
