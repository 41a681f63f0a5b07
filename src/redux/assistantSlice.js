import {createSelector} from '@reduxjs/toolkit';

import {createServiceThunk} from './createServiceThunk';
import {createCollectionSlice, createSnapshotSlice} from './mirrorSlices';

export const assistantTurnsSlice = createCollectionSlice({
  name: 'assistantTurns',
  getCollection: ({assistant}) => assistant.turns,
});

export const pendingAnswerSlice = createSnapshotSlice({
  name: 'pendingAnswer',
  initialState: null,
  getSnapshot: ({assistant}) => assistant.getPendingAnswer(),
  subscribe: ({assistant}, listener) => assistant.subscribe(listener),
});

export const selectIsAnswering = state => state.pendingAnswer !== null;
export const selectHasTurns = state =>
  assistantTurnsSlice.selectTotal(state) > 0;

/** Newest first. The answer in progress has its text so far and the status `pending`. */
export const selectTurns = createSelector(
  [assistantTurnsSlice.selectAll, pendingAnswerSlice.selectSnapshot],
  (turns, pending) =>
    turns
      .map(turn =>
        turn.id === pending?.id
          ? {...turn, ...pending, status: 'pending'}
          : turn,
      )
      .reverse(),
);

export const loadQuestionImageUri = createServiceThunk(({assistant}, turnId) =>
  assistant.getImageUri(turnId),
);
export const copyQuestionImage = createServiceThunk(({assistant}, turnId) =>
  assistant.copyImage(turnId),
);
export const submitQuestion = createServiceThunk(
  ({assistant}, question, onStored) =>
    assistant.submitQuestion(question, onStored),
);
export const retryAnswer = createServiceThunk(({assistant}) =>
  assistant.retryAnswer(),
);
export const stopAnswer = createServiceThunk(({assistant}) =>
  assistant.stopAnswer(),
);
export const clearAssistantHistory = createServiceThunk(({assistant}) =>
  assistant.clearHistory(),
);
