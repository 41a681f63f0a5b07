import {isUnread, shortenBody} from '../conversations/timeline';
import {
  describeUnreadMessages,
  getChatNotificationId,
} from './notificationContent';

const MAX_LINE_COUNT = 6;

// A missed call has a notification of its own.
const isAlerting = message =>
  isUnread(message) && message.event?.type !== 'call';

/** Keeps one notification for each chat with unread messages. */
export const startMessageAlerts = (services, presenter) => {
  const {scope, storage, timeline, conversations, messaging} = services;
  const {appState} = services.platform;
  // An earlier run of the app may have displayed a notification for any unread chat.
  const alertedIds = new Set(
    storage.conversations
      .list()
      .filter(({unread}) => unread > 0)
      .map(({id}) => id),
  );

  const isSuppressed = id => {
    const conversation = storage.conversations.get(id);
    return (
      !conversation?.unread ||
      conversation.muted ||
      (conversations.getActiveId() === id && appState.isForeground())
    );
  };

  const describeChat = async (id, context) => {
    if (isSuppressed(id)) {
      return null;
    }
    const conversation = storage.conversations.get(id);
    const messages = (await messaging.listBefore(id, {count: MAX_LINE_COUNT}))
      .filter(isAlerting)
      .map(message => ({...message, body: shortenBody(message.body)}));
    return messages.length > 0
      ? describeUnreadMessages({...context, conversation, messages})
      : null;
  };

  const refreshChat = (id, options) => {
    if (!isSuppressed(id)) {
      alertedIds.add(id);
    } else if (!alertedIds.delete(id)) {
      return;
    }
    presenter.refresh(
      getChatNotificationId(id),
      context => describeChat(id, context),
      options,
    );
  };

  const createTimelineListener = options => (transaction, message) => {
    if (isAlerting(message)) {
      transaction.afterCommit(() =>
        refreshChat(message.conversationId, options),
      );
    }
  };

  timeline.onAdded(createTimelineListener({isNew: true}));
  timeline.onRemoved(createTimelineListener({isNew: false}));
  scope.addCleanup(
    storage.conversations.subscribe(({records, removedIds}) =>
      [...records.map(({id}) => id), ...removedIds]
        .filter(isSuppressed)
        .forEach(id => refreshChat(id)),
    ),
  );
  presenter.onSettingsChanged(() =>
    [...alertedIds].forEach(id => refreshChat(id)),
  );
};
