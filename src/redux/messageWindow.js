// Operations on the part of a conversation that is in memory. They mutate an Immer draft.

/**
 * @typedef {object} MessageWindow
 * @property {'loading'|'ready'|'failed'} status
 * @property {number} screenCount The mounted screens that show this window.
 * @property {number} revision Increases when the window moves to an unrelated position.
 * @property {import('../storage/messageRepository').Message[]} messages Oldest first.
 * @property {boolean} hasOlder
 * @property {boolean} hasNewer
 * @property {?{messageId: string, count: number}} unreadDivider
 * @property {?{messageId: ?string, align: 'top'|'center'|'bottom'}} scrollTarget Null once reached.
 * @property {?string} highlightedId
 * @property {boolean} isAtBottom True while the conversation's newest message is on screen.
 * @property {?string} newestVisibleId
 */

/** chat-ui's work for each render is quadratic in this length. */
const MAX_WINDOW_LENGTH = 200;

/** @type {MessageWindow} */
export const EMPTY_WINDOW = {
  status: 'loading',
  screenCount: 0,
  revision: 0,
  messages: [],
  hasOlder: false,
  hasNewer: false,
  unreadDivider: null,
  scrollTarget: null,
  highlightedId: null,
  isAtBottom: false,
  newestVisibleId: null,
};

const trimOldest = messageWindow => {
  if (messageWindow.messages.length > MAX_WINDOW_LENGTH) {
    messageWindow.messages = messageWindow.messages.slice(-MAX_WINDOW_LENGTH);
    messageWindow.hasOlder = true;
  }
};

const trimNewest = messageWindow => {
  if (messageWindow.messages.length > MAX_WINDOW_LENGTH) {
    messageWindow.messages = messageWindow.messages.slice(0, MAX_WINDOW_LENGTH);
    messageWindow.hasNewer = true;
    messageWindow.isAtBottom = false;
  }
};

/** Ignores a page that no longer adjoins the window. */
export const prependPage = (messageWindow, {beforeId, page, hasOlder}) => {
  if (messageWindow.messages[0]?.id === beforeId) {
    messageWindow.messages.unshift(...page);
    messageWindow.hasOlder = hasOlder;
    trimNewest(messageWindow);
  }
};

/** Ignores a page that no longer adjoins the window. */
export const appendPage = (messageWindow, {afterId, page, hasNewer}) => {
  if (messageWindow.messages.at(-1)?.id === afterId) {
    messageWindow.messages.push(...page);
    messageWindow.hasNewer = hasNewer;
    trimOldest(messageWindow);
  }
};

const insertMessage = (messageWindow, {message, beforeId}) => {
  const {messages, hasNewer, isAtBottom} = messageWindow;
  if (beforeId) {
    const index = messages.findIndex(({id}) => id === beforeId);
    if (index >= 0) {
      messages.splice(index, 0, message);
    }
  } else if (!hasNewer) {
    messages.push(message);
  }
  if (message.isOutgoing) {
    messageWindow.unreadDivider = null;
  }
  // The end that the user is reading stays.
  (isAtBottom ? trimOldest : trimNewest)(messageWindow);
};

export const applyChange = (messageWindow, change) => {
  const {type, message} = change;
  if (type === 'added') {
    insertMessage(messageWindow, change);
    return;
  }
  const {messages} = messageWindow;
  const index = messages.findLastIndex(({id}) => id === message.id);
  if (index >= 0) {
    messages.splice(index, 1, ...(type === 'updated' ? [message] : []));
  }
};
