import {z} from 'zod';

import {createEmitter} from '../../async/emitter';
import {SECOND_MS} from '../../durations';

const TYPING_TYPE = 'typing';
const PAUSE_TIMEOUT_MS = 4 * SECOND_MS;
const REFRESH_INTERVAL_MS = 10 * SECOND_MS;
/** Hides the indicator when the signal that ends it is lost. */
const INDICATOR_TIMEOUT_MS = 15 * SECOND_MS;
/** Each signal costs one encryption and one commit for each member. */
const MAX_TYPING_GROUP_SIZE = 16;

export const createTypingService = ({
  platform: {clock},
  scope,
  storage,
  selfId,
  signals,
  timeline,
}) => {
  const changed = createEmitter();
  /** `{conversationId, memberId, cancelTimeout}` for each member who is typing. */
  let indicators = [];
  /** `{conversationId, sentAt, cancelTimeout}` while the user is typing. */
  let ownActivity = null;

  const isEnabled = () => storage.settings.get().typingIndicators;

  const setIndicator = (conversationId, memberId, isTyping) => {
    const previous = indicators.find(
      other =>
        other.conversationId === conversationId && other.memberId === memberId,
    );
    previous?.cancelTimeout();
    indicators = indicators.filter(other => other !== previous);
    if (isTyping) {
      const cancelTimeout = scope.setTimeout(
        () => setIndicator(conversationId, memberId, false),
        INDICATOR_TIMEOUT_MS,
      );
      indicators.push({conversationId, memberId, cancelTimeout});
    }
    if (isTyping !== Boolean(previous)) {
      changed.emit();
    }
  };

  const sendSignals = (conversationId, isTyping) => {
    const conversation = storage.conversations.get(conversationId);
    const groupId = conversation?.type === 'group' ? conversationId : undefined;
    const memberIds = conversation?.memberIds ?? [selfId, conversationId];
    if (
      !memberIds.includes(selfId) ||
      memberIds.length > MAX_TYPING_GROUP_SIZE
    ) {
      return;
    }
    for (const memberId of memberIds.filter(id => id !== selfId)) {
      scope.runTask(() =>
        signals.send(memberId, {
          event: 'presence',
          type: TYPING_TYPE,
          body: {groupId, isTyping},
        }),
      );
    }
  };

  const clearOwnActivity = () => {
    ownActivity?.cancelTimeout();
    ownActivity = null;
  };

  const stopTyping = () => {
    if (ownActivity) {
      sendSignals(ownActivity.conversationId, false);
      clearOwnActivity();
    }
  };

  signals.register({
    type: TYPING_TYPE,
    schema: z.object({
      groupId: z.string().max(64).optional(),
      isTyping: z.boolean(),
    }),
    handle: ({sender, body: {groupId, isTyping}}) => {
      const isMember =
        groupId === undefined ||
        storage.conversations.get(groupId)?.memberIds.includes(sender.id);
      if (isMember && isEnabled()) {
        setIndicator(groupId ?? sender.id, sender.id, isTyping);
      }
    },
  });

  // A message ends its sender's indicator, with no further signal.
  timeline.onAdded((transaction, {conversationId, senderId, isOutgoing}) =>
    transaction.afterCommit(() =>
      isOutgoing
        ? clearOwnActivity()
        : setIndicator(conversationId, senderId, false),
    ),
  );

  return {
    subscribe: changed.subscribe,
    list: () =>
      indicators.map(({conversationId, memberId}) => ({
        conversationId,
        memberId,
      })),
    stopTyping,

    reportKeystroke: conversationId => {
      if (!isEnabled()) {
        return;
      }
      if (ownActivity?.conversationId !== conversationId) {
        stopTyping();
      }
      let sentAt = ownActivity?.sentAt ?? -Infinity;
      if (clock.now() - sentAt >= REFRESH_INTERVAL_MS) {
        sendSignals(conversationId, true);
        sentAt = clock.now();
      }
      clearOwnActivity();
      const cancelTimeout = scope.setTimeout(stopTyping, PAUSE_TIMEOUT_MS);
      ownActivity = {conversationId, sentAt, cancelTimeout};
    },
  };
};
