import {createSlice} from '@reduxjs/toolkit';

import {createServiceThunk} from './createServiceThunk';

const PAGE_LENGTH = 50;

const applyChange = (messages, {type, message, beforeId}) => {
  const index = messages.findIndex(({id}) => id === (beforeId ?? message.id));
  if (type === 'added') {
    messages.splice(index < 0 ? messages.length : index, 0, message);
  } else if (index >= 0) {
    messages.splice(index, 1, ...(type === 'updated' ? [message] : []));
  }
};

// The state maps each open conversation's id to `{messages, hasOlder}`, oldest message first.
const slice = createSlice({
  name: 'messages',
  initialState: {},
  reducers: {
    olderPageLoaded: (state, {payload: {conversationId, beforeId, page}}) => {
      const messages = state[conversationId]?.messages ?? [];
      if (messages[0]?.id === beforeId) {
        state[conversationId] = {
          messages: [...page, ...messages],
          hasOlder: page.length === PAGE_LENGTH,
        };
      }
    },
    messagesChanged: (state, {payload: changes}) => {
      for (const change of changes) {
        const messageWindow = state[change.message.conversationId];
        if (messageWindow) {
          applyChange(messageWindow.messages, change);
        }
      }
    },
    windowClosed: (state, {payload: conversationId}) => {
      delete state[conversationId];
    },
  },
});

export const {windowClosed} = slice.actions;

export const messagesSlice = {
  ...slice,
  connect: ({scope, storage}, dispatch) =>
    scope.addCleanup(
      storage.messages.subscribe(changes =>
        dispatch(slice.actions.messagesChanged(changes)),
      ),
    ),
};

/** Undefined until the first page has loaded. */
export const selectMessageWindow = (state, conversationId) =>
  state.messages[conversationId];

export const loadOlderMessages =
  conversationId => async (dispatch, getState, client) => {
    const beforeId = selectMessageWindow(getState(), conversationId)
      ?.messages[0]?.id;
    const page = await client.services.messaging.listBefore(conversationId, {
      beforeId,
      count: PAGE_LENGTH,
    });
    dispatch(slice.actions.olderPageLoaded({conversationId, beforeId, page}));
  };

export const sendText = createServiceThunk(
  ({messaging}, conversationId, text, options) =>
    messaging.sendText(conversationId, text, options),
);
export const retryMessage = createServiceThunk(
  ({messaging}, {conversationId, id}) => messaging.retry(conversationId, id),
);
export const deleteMessage = createServiceThunk(
  ({messaging}, {conversationId, id}) =>
    messaging.deleteForMe(conversationId, id),
);
