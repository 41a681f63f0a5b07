import {MINUTE_MS} from '../../durations';
import {isSameDay} from '../format/time';

const MAX_GROUP_GAP_MS = 5 * MINUTE_MS;

/**
 * Returns chat-ui messages, newest first, each with its MessageRow's `rowProps`.
 * They have no `createdAt`, so chat-ui inserts no headers that would shift the indexes.
 */
export const createListItems = (messages, unreadDivider) => {
  const boundaries = messages.map((message, index) => {
    const previous = messages[index - 1];
    const startsDay = !previous || !isSameDay(previous.sentAt, message.sentAt);
    const unreadCount =
      unreadDivider?.messageId === message.id ? unreadDivider.count : 0;
    const startsGroup =
      startsDay ||
      unreadCount > 0 ||
      previous.senderId !== message.senderId ||
      message.sentAt - previous.sentAt > MAX_GROUP_GAP_MS;
    return {startsDay, startsGroup, unreadCount};
  });
  return messages
    .map((message, index) => ({
      id: message.id,
      type: 'custom',
      author: {id: message.senderId},
      rowProps: {
        message,
        ...boundaries[index],
        endsGroup: boundaries[index + 1]?.startsGroup ?? true,
      },
    }))
    .reverse();
};
