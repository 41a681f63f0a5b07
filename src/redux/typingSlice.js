import {createServiceThunk} from './createServiceThunk';
import {createSnapshotSlice} from './mirrorSlices';

export const typingSlice = createSnapshotSlice({
  name: 'typing',
  initialState: [],
  getSnapshot: ({typing}) => typing.list(),
  subscribe: ({typing}, listener) => typing.subscribe(listener),
});

export const selectTypingMemberIds = (state, conversationId) =>
  typingSlice
    .selectSnapshot(state)
    .filter(indicator => indicator.conversationId === conversationId)
    .map(({memberId}) => memberId);

export const reportKeystroke = createServiceThunk(({typing}, conversationId) =>
  typing.reportKeystroke(conversationId),
);
export const stopTyping = createServiceThunk(({typing}) => typing.stopTyping());
