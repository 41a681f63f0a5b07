import {AppError} from '../../AppError';
import {createEmitter} from '../../async/emitter';
import {readDeliveries} from '../../storage/deliveryRepository';
import {getHoldReason} from '../../transport/outbox/holdReason';
import {deriveMessageId} from '../messaging/messageId';
import {createUnsentIndex} from './unsentIndex';

/** A draining backlog changes far more often than a screen needs to render. */
const CHANGE_THROTTLE_MS = 200;

/** The outbox as the user sees it: waiting and failed messages, and why. */
export const createUnsentMessageService = ({
  platform,
  scope,
  storage,
  selfId,
  outbox,
  dispatcher,
  router,
  timeline,
  messaging,
}) => {
  const index = createUnsentIndex();
  const changed = createEmitter();
  let isChangePending = false;

  const scheduleChange = () => {
    if (!isChangePending) {
      isChangePending = true;
      scope.setTimeout(() => {
        isChangePending = false;
        changed.emit();
      }, CHANGE_THROTTLE_MS);
    }
  };

  const getMessageId = payloadId =>
    deriveMessageId(platform.sodium, selfId, payloadId);

  const getDelay = recipientId => {
    const holdReason = getHoldReason(
      storage.contacts.get(recipientId),
      storage.settings.get(),
    );
    if (holdReason) {
      return {reason: holdReason};
    }
    return router.isDirectAttemptRunning(recipientId)
      ? {reason: 'direct_attempt'}
      : dispatcher.getRetry(recipientId);
  };

  index.applyChanges({records: storage.outboxEntries.list(), removedIds: []});
  [
    storage.outboxEntries.subscribe(index.applyChanges),
    storage.outboxEntries.subscribe(scheduleChange),
    storage.contacts.subscribe(scheduleChange),
    storage.settings.subscribe(scheduleChange),
    dispatcher.onRetryChanged(scheduleChange),
    router.subscribe(scheduleChange),
  ].forEach(scope.addCleanup);

  return {
    list: index.list,
    getMessageId,
    subscribe: changed.subscribe,

    /** Returns `{reason, nextAttemptAt?}` by recipient id, or null for a recipient whose copies are being sent. */
    getDelays: () =>
      Object.fromEntries(
        outbox.listWaitingRecipientIds().map(id => [id, getDelay(id)]),
      ),

    /** Drops the unsent copies. The message leaves the chat unless another member has it. */
    cancel: ({conversationId, payloadId}) =>
      storage.transact(async transaction => {
        const messageId = getMessageId(payloadId);
        const recipientIds = Object.keys(
          (await readDeliveries(transaction, messageId)) ?? {},
        );
        const unsentEntries = outbox
          .findEntries(transaction, payloadId, recipientIds)
          .filter(({state}) => state !== 'sent');
        if (unsentEntries.length === 0) {
          throw new AppError('already_sent', 'message has no unsent copy');
        }
        if (unsentEntries.length === recipientIds.length) {
          await timeline.removeMessage(transaction, conversationId, messageId);
          return;
        }
        await outbox.markFailed(transaction, unsentEntries, 'send_cancelled');
        outbox.remove(transaction, unsentEntries);
      }),

    retry: ({conversationId, payloadId}) =>
      messaging.retry(conversationId, getMessageId(payloadId)),
  };
};
