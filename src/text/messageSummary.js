// One-line descriptions of messages, for Chats, quotes and notifications.
import {formatDuration} from './duration';
import {GROUP_EVENT_DESCRIBERS} from './groupEvents';
import {describeCallEvent} from './callSummary';
import {getFirstName} from './names';
import {describeTimerChange} from './timerSummary';

// Each takes the event and `{getName(identityId), selfId}`, and returns `{icon, text, isAlert}`.
const EVENT_DESCRIBERS = {
  ...GROUP_EVENT_DESCRIBERS,
  call: describeCallEvent,
  keyChanged: ({contactId}, {getName}) => ({
    icon: 'key-alert-outline',
    text: `Your safety number with ${getFirstName(getName(contactId))} changed`,
  }),
  timerChanged: describeTimerChange,
  unsupportedPayload: () => ({
    icon: 'update',
    text: 'This message needs a newer version of Lanyard',
  }),
};

const KIND_SUMMARIES = {
  text: {},
  image: {icon: 'image', label: 'Photo'},
  video: {icon: 'video', label: 'Video'},
  file: {icon: 'file-document', label: 'File', describe: ({name}) => name},
  voice: {
    icon: 'microphone',
    label: 'Voice message',
    describe: ({durationSeconds = 0}) =>
      `Voice message · ${formatDuration(durationSeconds)}`,
  },
};

/** Returns `{icon, text, isAlert}` for a message or a quote. */
export const summarizeMessage = (message, people) => {
  if (message.kind === 'system') {
    return EVENT_DESCRIBERS[message.event.type](message.event, people);
  }
  const {icon, label, describe} = KIND_SUMMARIES[message.kind];
  const description = message.attachment && describe?.(message.attachment);
  return {icon, text: message.body ?? description ?? label};
};
