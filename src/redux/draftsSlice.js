import {createServiceThunk} from './createServiceThunk';
import {createCollectionSlice} from './mirrorSlices';

export const draftsSlice = createCollectionSlice({
  name: 'drafts',
  getCollection: ({drafts}) => drafts.collection,
});

export const selectDraft = draftsSlice.selectById;

export const saveDraftText = createServiceThunk(
  ({drafts}, conversationId, text) => drafts.saveText(conversationId, text),
);
export const setReplyTarget = createServiceThunk(
  ({drafts}, conversationId, messageId) =>
    drafts.setReplyTarget(conversationId, messageId),
);
export const sendDraft = createServiceThunk(({drafts}, conversationId, text) =>
  drafts.send(conversationId, text),
);
