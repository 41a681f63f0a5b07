// What each notification says. Without previews, none names a person or quotes a message.
import {summarizeMessage} from '../../text/messageSummary';

const APP_NAME = 'Lanyard';

export const INCOMING_CALL_ID = 'incoming-call';
export const getChatNotificationId = conversationId => `chat/${conversationId}`;
export const getMissedCallNotificationId = contactId => `missed/${contactId}`;

export const arePreviewsEnabled = settings =>
  settings.notificationPreviews && !settings.appLock;

/** `messages` are the conversation's newest unread ones, oldest first. */
export const describeUnreadMessages = ({
  conversation,
  messages,
  people,
  hasPreview,
}) => {
  const notification = {
    id: getChatNotificationId(conversation.id),
    channel: 'messages',
    data: {conversationId: conversation.id},
  };
  if (!hasPreview) {
    const body = messages.length === 1 ? 'New message' : 'New messages';
    return {...notification, title: APP_NAME, body};
  }
  const lines = messages.map(message => {
    const {text} = summarizeMessage(message, people);
    return conversation.type === 'group' && message.senderId
      ? `${people.getName(message.senderId)}: ${text}`
      : text;
  });
  return {
    ...notification,
    title: conversation.title ?? people.getName(conversation.id),
    body: lines.at(-1),
    lines,
  };
};

/** `records` are one contact's unseen missed calls. */
export const describeMissedCalls = ({records, people, hasPreview}) => {
  const [{conversationId, media}] = records;
  return {
    id: getMissedCallNotificationId(conversationId),
    channel: 'missedCalls',
    title: hasPreview ? people.getName(conversationId) : APP_NAME,
    body:
      records.length === 1
        ? `Missed ${media} call`
        : `${records.length} missed calls`,
    data: {tab: 'Calls'},
  };
};

export const describeIncomingCall = ({call, people, hasPreview}) => ({
  id: INCOMING_CALL_ID,
  channel: 'incomingCalls',
  title: hasPreview ? people.getName(call.contactId) : APP_NAME,
  body: `Incoming ${call.media} call`,
  data: {callId: call.id},
});
