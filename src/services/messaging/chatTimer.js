// A chat's disappearing-message timer is `{expiresInSeconds, timerVersion}`.
// Every message repeats it, so a new member or a new phone learns it too.
import {z} from 'zod';

import {DAY_MS, SECOND_MS} from '../../durations';

const YEAR_MS = 365 * DAY_MS;

export const timerSchema = z.object({
  expiresInSeconds: z
    .int()
    .positive()
    .max(YEAR_MS / SECOND_MS)
    .nullable(),
  timerVersion: z.int().nonnegative().default(0),
});

export const getChatTimer = conversation => ({
  expiresInSeconds: conversation?.expiresInSeconds ?? null,
  timerVersion: conversation?.timerVersion ?? 0,
});

/** Between equal versions the shorter lifetime wins, so that all members converge. */
const isNewerTimer = (timer, current) =>
  timer.timerVersion === current.timerVersion
    ? (timer.expiresInSeconds ?? Infinity) <
      (current.expiresInSeconds ?? Infinity)
    : timer.timerVersion > current.timerVersion;

export const createChatTimers = ({platform: {clock}, storage, timeline}) => ({
  /** Adopts `timer` if it is newer. `actorId` is null when its author is unknown. */
  applyTimer: async (transaction, conversationId, timer, actorId) => {
    const current = getChatTimer(
      storage.conversations.get(conversationId, transaction),
    );
    // A version near the integer limit would leave no valid successor.
    const isPlausible = timer.timerVersion < clock.now() + YEAR_MS;
    if (!isPlausible || !isNewerTimer(timer, current)) {
      return;
    }
    storage.conversations.update(transaction, conversationId, timer);
    if (timer.expiresInSeconds !== current.expiresInSeconds) {
      await timeline.addSystemMessage(transaction, conversationId, {
        type: 'timerChanged',
        actorId,
        expiresInSeconds: timer.expiresInSeconds,
      });
    }
  },

  /** Sets `expiresAt` once the message has been sent or read, so none disappears unseen. */
  startCountdown: async (transaction, message) => {
    const {id, conversationId, status, expiresInSeconds} = message;
    const canStart = message.isOutgoing
      ? status !== 'sending' && status !== 'failed'
      : status === 'read';
    if (canStart && expiresInSeconds && !message.expiresAt) {
      await timeline.updateMessage(transaction, conversationId, id, {
        expiresAt: clock.now() + expiresInSeconds * SECOND_MS,
      });
    }
  },
});
