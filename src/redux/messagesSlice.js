import {createSlice} from '@reduxjs/toolkit';

import {AppError} from '../AppError';
import {groupItems} from '../arrays';
import {createServiceThunk} from './createServiceThunk';
import {
  EMPTY_WINDOW,
  appendPage,
  applyChange,
  prependPage,
} from './messageWindow';

/** A reducer of one open window, whose action creator takes `(conversationId, payload)`. */
const createWindowReducer = reduceWindow => ({
  prepare: (conversationId, payload) => ({payload, meta: {conversationId}}),
  reducer: (state, {payload, meta: {conversationId}}) => {
    if (state[conversationId]) {
      reduceWindow(state[conversationId], payload);
    }
  },
});

// The state maps each open conversation's id to its MessageWindow.
const slice = createSlice({
  name: 'messages',
  initialState: {},
  reducers: {
    windowOpened: (state, {payload: conversationId}) => {
      state[conversationId] ??= {...EMPTY_WINDOW};
      state[conversationId].screenCount += 1;
    },
    windowClosed: (state, {payload: conversationId}) => {
      if (state[conversationId]?.screenCount > 1) {
        state[conversationId].screenCount -= 1;
      } else {
        delete state[conversationId];
      }
    },
    windowUpdated: createWindowReducer(Object.assign),
    windowReplaced: createWindowReducer((messageWindow, fields) =>
      Object.assign(messageWindow, {
        status: 'ready',
        revision: messageWindow.revision + 1,
        scrollTarget: null,
        isAtBottom: !fields.hasNewer,
        newestVisibleId: null,
        ...fields,
      }),
    ),
    olderPageLoaded: createWindowReducer(prependPage),
    newerPageLoaded: createWindowReducer(appendPage),
    messagesChanged: (state, {payload: changes}) => {
      for (const change of changes) {
        const messageWindow = state[change.message.conversationId];
        if (messageWindow?.status === 'ready') {
          applyChange(messageWindow, change);
        }
      }
    },
  },
});

export const {windowOpened, windowClosed, windowUpdated} = slice.actions;
const {windowReplaced, olderPageLoaded, newerPageLoaded, messagesChanged} =
  slice.actions;

export const selectMessageWindow = (state, conversationId) =>
  state.messages[conversationId] ?? EMPTY_WINDOW;

export const selectWindowMessage = (state, conversationId, messageId) =>
  messageId &&
  selectMessageWindow(state, conversationId).messages.findLast(
    ({id}) => id === messageId,
  );

/** Like `createServiceThunk`, with `dispatch` and the conversation's `messageWindow` beside the services. */
const createWindowThunk =
  operation =>
  (conversationId, ...args) =>
  (dispatch, getState, {services}) =>
    services &&
    operation(
      {
        ...services,
        dispatch,
        messageWindow: selectMessageWindow(getState(), conversationId),
      },
      conversationId,
      ...args,
    );

/** A failure shows as the window's `status`, so this never rejects. */
export const loadInitialMessages = createWindowThunk(
  async ({platform, history, dispatch}, conversationId) => {
    try {
      const fields = await history.loadInitial(conversationId);
      const messageId = fields.unreadDivider?.messageId;
      const scrollTarget = messageId ? {messageId, align: 'top'} : null;
      dispatch(windowReplaced(conversationId, {...fields, scrollTarget}));
    } catch (error) {
      dispatch(windowUpdated(conversationId, {status: 'failed'}));
      platform.reportError(error);
    }
  },
);

export const loadOlderMessages = createWindowThunk(
  async ({history, dispatch, messageWindow}, conversationId) => {
    if (messageWindow.hasOlder && !messageWindow.scrollTarget) {
      const beforeId = messageWindow.messages[0]?.id;
      const older = await history.loadOlder(conversationId, beforeId);
      dispatch(olderPageLoaded(conversationId, {beforeId, ...older}));
    }
  },
);

export const loadNewerMessages = createWindowThunk(
  async ({history, dispatch, messageWindow}, conversationId) => {
    if (messageWindow.hasNewer && !messageWindow.scrollTarget) {
      const afterId = messageWindow.messages.at(-1)?.id;
      const newer = await history.loadNewer(conversationId, afterId);
      dispatch(newerPageLoaded(conversationId, {afterId, ...newer}));
    }
  },
);

export const jumpToLatest = createWindowThunk(
  async ({history, dispatch, messageWindow}, conversationId) =>
    dispatch(
      messageWindow.hasNewer || messageWindow.messages.length === 0
        ? windowReplaced(
            conversationId,
            await history.loadLatest(conversationId),
          )
        : windowUpdated(conversationId, {
            scrollTarget: {messageId: null, align: 'bottom'},
          }),
    ),
);

export const jumpToMessage = createWindowThunk(
  async ({history, dispatch, messageWindow}, conversationId, messageId) => {
    const focus = {
      scrollTarget: {messageId, align: 'center'},
      highlightedId: messageId,
    };
    if (messageWindow.messages.some(({id}) => id === messageId)) {
      dispatch(windowUpdated(conversationId, focus));
      return;
    }
    const fields = await history.loadAround(conversationId, messageId);
    if (!fields) {
      throw new AppError(
        'message_deleted',
        `messageId ${messageId} is not stored`,
      );
    }
    dispatch(windowReplaced(conversationId, {...fields, ...focus}));
  },
);

/** Shows the user's own new message, and refills a window whose messages were all removed. */
const followChanges = createWindowThunk(
  ({dispatch, messageWindow}, conversationId, changes) => {
    const {status, messages, hasOlder, hasNewer} = messageWindow;
    const hasOwnAddition = changes.some(
      ({type, message}) => type === 'added' && message.isOutgoing,
    );
    const isDepleted = messages.length === 0 && (hasOlder || hasNewer);
    return (
      status === 'ready' &&
      (hasOwnAddition || isDepleted) &&
      dispatch(jumpToLatest(conversationId))
    );
  },
);

export const messagesSlice = {
  ...slice,
  connect: ({scope, storage}, dispatch) =>
    scope.addCleanup(
      storage.messages.subscribe(changes => {
        dispatch(messagesChanged(changes));
        groupItems(changes, ({message}) => message.conversationId).forEach(
          (group, id) =>
            scope.runTask(() => dispatch(followChanges(id, group))),
        );
      }),
    ),
};

export const retryMessage = createServiceThunk(
  ({messaging}, {conversationId, id}) => messaging.retry(conversationId, id),
);
export const deleteMessage = createServiceThunk(
  ({messaging}, {conversationId, id}) =>
    messaging.deleteForMe(conversationId, id),
);
export const toggleReaction = createServiceThunk(
  ({reactions}, {conversationId, id}, emoji) =>
    reactions.toggleReaction(conversationId, id, emoji),
);
export const findMessages = createServiceThunk(({search}, query, options) =>
  search.findMessages(query, options),
);

/** Calls `listener` with a Set of ids after each commit that removes messages. Returns the unsubscribe function. */
export const subscribeToRemovals = createServiceThunk(({storage}, listener) =>
  storage.messages.subscribe(changes => {
    const removals = changes.filter(({type}) => type === 'removed');
    if (removals.length > 0) {
      listener(new Set(removals.map(({message}) => message.id)));
    }
  }),
);
