import {createSelector} from '@reduxjs/toolkit';

import {createServiceThunk} from './createServiceThunk';
import {createSnapshotSlice} from './mirrorSlices';

export const outboxSlice = createSnapshotSlice({
  name: 'outbox',
  initialState: {messages: [], delays: {}},
  getSnapshot: ({unsentMessages}) => ({
    // Immer skips a frozen array, and would otherwise visit every message.
    messages: Object.freeze(unsentMessages.list()),
    delays: unsentMessages.getDelays(),
  }),
  subscribe: ({unsentMessages}, listener) => unsentMessages.subscribe(listener),
});

const selectMessages = state => state.outbox.messages;

/** Failed messages first, because they need the user. */
export const selectUnsentMessages = createSelector(selectMessages, messages => [
  ...messages.filter(message => message.failureReason),
  ...messages.filter(message => !message.failureReason),
]);

export const selectOutboxCounts = createSelector(selectMessages, messages => {
  const failedCount = messages.filter(message => message.failureReason).length;
  return {failedCount, waitingCount: messages.length - failedCount};
});

const selectWaitingCounts = createSelector(selectMessages, messages => {
  const counts = new Map();
  for (const {conversationId, waitingRecipientIds} of messages) {
    if (waitingRecipientIds.length > 0) {
      counts.set(conversationId, (counts.get(conversationId) ?? 0) + 1);
    }
  }
  return counts;
});

export const selectWaitingCount = (state, conversationId) =>
  selectWaitingCounts(state).get(conversationId) ?? 0;

/** Returns `{reason, nextAttemptAt?}` of the first of `recipientIds` whose copies are delayed, or null. */
export const selectDelay = ({outbox: {delays}}, recipientIds) =>
  delays[recipientIds.find(id => delays[id])] ?? null;

export const retryUnsentMessage = createServiceThunk(
  ({unsentMessages}, message) => unsentMessages.retry(message),
);
export const cancelUnsentMessage = createServiceThunk(
  ({unsentMessages}, message) => unsentMessages.cancel(message),
);
