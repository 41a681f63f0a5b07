import {MAX_MESSAGES_PER_FRAME} from './callSignals';

/**
 * Delivers messages once and in order over frames that can be lost, repeated or
 * reordered. Each frame acknowledges the number of messages received so far.
 */
export const createCallChannel = ({sendFrame, onMessage}) => {
  const unacknowledged = [];
  let acknowledgedCount = 0;
  let transmittedCount = 0;
  let receivedCount = 0;
  let isFlushing = false;
  let isFrameDue = false;

  // Messages that are added while a frame is being encrypted share the next frame.
  const flushFrames = async () => {
    isFrameDue = true;
    if (isFlushing) {
      return;
    }
    isFlushing = true;
    while (isFrameDue) {
      const firstIndex = Math.max(transmittedCount, acknowledgedCount);
      const pending = unacknowledged.slice(firstIndex - acknowledgedCount);
      const messages = pending.slice(0, MAX_MESSAGES_PER_FRAME);
      transmittedCount = firstIndex + messages.length;
      isFrameDue = pending.length > messages.length;
      await sendFrame({firstIndex, messages, receivedCount});
    }
    isFlushing = false;
  };

  return {
    send: message => {
      unacknowledged.push(message);
      flushFrames();
    },

    retransmit: () => {
      if (unacknowledged.length > 0) {
        transmittedCount = acknowledgedCount;
        flushFrames();
      }
    },

    receiveFrame: frame => {
      acknowledgedCount += unacknowledged.splice(
        0,
        frame.receivedCount - acknowledgedCount,
      ).length;
      const hasGap = frame.firstIndex > receivedCount;
      if (hasGap || frame.messages.length === 0) {
        return;
      }
      const newMessages = frame.messages.slice(
        receivedCount - frame.firstIndex,
      );
      receivedCount += newMessages.length;
      newMessages.forEach(message => onMessage(message));
      // Each frame costs both phones a storage commit, so an acknowledgement
      // gets a frame of its own only once the peer retransmits.
      if (newMessages.length < frame.messages.length) {
        flushFrames();
      }
    },
  };
};
