import {HOUR_MS, SECOND_MS} from '../../durations';
import {listEarliestExpiries} from '../../storage/expiryQueue';
import {createChatTimers, getChatTimer, timerSchema} from './chatTimer';

const TIMER_TYPE = 'timer';
/** A system timer overflows after 24 days, and does not follow a clock change. */
const MAX_SWEEP_DELAY_MS = HOUR_MS;
const SWEEP_RETRY_DELAY_MS = 30 * SECOND_MS;

/** Sets a chat's timer, and removes messages at their `expiresAt`. */
export const createDisappearingService = services => {
  const {platform, scope, storage, selfId, timeline, conversations} = services;
  const {clock, appState} = platform;
  const {applyTimer} = createChatTimers(services);
  let nextSweep = null;

  /** Returns the time of the next sweep, or undefined if no message expires. */
  const removeExpiredBatch = async transaction => {
    for (const entry of await listEarliestExpiries(transaction)) {
      if (entry.expiresAt <= clock.now()) {
        await timeline.removeMessage(
          transaction,
          entry.conversationId,
          entry.id,
        );
      }
    }
    return (await listEarliestExpiries(transaction))[0]?.expiresAt;
  };

  const removeExpiredMessages = async () => {
    nextSweep?.cancel();
    nextSweep = null;
    try {
      scheduleSweep(await storage.transact(removeExpiredBatch));
    } catch (error) {
      scheduleSweep(clock.now() + SWEEP_RETRY_DELAY_MS);
      throw error;
    }
  };

  const scheduleSweep = dueAt => {
    if (dueAt && dueAt < (nextSweep?.dueAt ?? Infinity)) {
      nextSweep?.cancel();
      const delayMs = Math.min(dueAt - clock.now(), MAX_SWEEP_DELAY_MS);
      nextSweep = {
        dueAt,
        cancel: scope.setTimeout(removeExpiredMessages, Math.max(0, delayMs)),
      };
    }
  };

  conversations.registerPayloadType({
    type: TIMER_TYPE,
    schema: timerSchema,
    createsConversation: true,
    handle: (transaction, {conversation, sender, body}) =>
      applyTimer(transaction, conversation.id, body, sender.id),
  });

  return {
    start: () => {
      scope.addCleanup(
        storage.messages.subscribe(changes =>
          changes
            .filter(({type}) => type !== 'removed')
            .forEach(({message}) => scheduleSweep(message.expiresAt)),
        ),
      );
      scope.addCleanup(
        appState.subscribe(
          isForeground => isForeground && scope.runTask(removeExpiredMessages),
        ),
      );
      scope.runTask(removeExpiredMessages);
    },

    /** Sets the lifetime of every member's new messages. Null turns the timer off. */
    setTimer: (conversationId, expiresInSeconds) =>
      storage.transact(async transaction => {
        const current = getChatTimer(storage.conversations.get(conversationId));
        if (expiresInSeconds === current.expiresInSeconds) {
          return;
        }
        // Starting from the clock keeps the version increasing after the chat is deleted.
        const timer = timerSchema.parse({
          expiresInSeconds,
          timerVersion: Math.max(current.timerVersion + 1, clock.now()),
        });
        conversations.enqueue(transaction, conversationId, {
          type: TIMER_TYPE,
          body: timer,
        });
        await applyTimer(transaction, conversationId, timer, selfId);
      }),
  };
};
