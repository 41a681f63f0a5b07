import {createSelector} from '@reduxjs/toolkit';

import {createServiceThunk} from './createServiceThunk';
import {createSnapshotSlice} from './mirrorSlices';

const NO_IDS = [];

export const typingSlice = createSnapshotSlice({
  name: 'typing',
  initialState: [],
  getSnapshot: ({typing}) => typing.list(),
  subscribe: ({typing}, listener) => typing.subscribe(listener),
});

export const selectTypingMemberIds = createSelector(
  typingSlice.selectSnapshot,
  (state, conversationId) => conversationId,
  (indicators, conversationId) => {
    const memberIds = indicators
      .filter(indicator => indicator.conversationId === conversationId)
      .map(({memberId}) => memberId);
    return memberIds.length > 0 ? memberIds : NO_IDS;
  },
);

export const reportKeystroke = createServiceThunk(({typing}, conversationId) =>
  typing.reportKeystroke(conversationId),
);
export const stopTyping = createServiceThunk(({typing}) => typing.stopTyping());
