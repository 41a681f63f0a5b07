const SECONDS_PER_MINUTE = 60;
const MINUTES_PER_HOUR = 60;

const OUTCOME_TEXTS = {
  missed: 'Missed',
  declined: 'Declined',
  busy: 'Busy',
  failed: 'Failed',
};

/** "42 sec", "3 min" or "1 h 5 min". */
const formatCallLength = seconds => {
  const minutes = Math.floor(seconds / SECONDS_PER_MINUTE);
  const hours = Math.floor(minutes / MINUTES_PER_HOUR);
  if (hours > 0) {
    return `${hours} h ${minutes % MINUTES_PER_HOUR} min`;
  }
  return minutes > 0 ? `${minutes} min` : `${seconds} sec`;
};

/** The length of a finished call, or why it has none. */
export const describeCallOutcome = ({state, isAnswered, durationSec}) =>
  durationSec > 0 || (isAnswered && state === 'ended')
    ? formatCallLength(durationSec)
    : (OUTCOME_TEXTS[state] ?? 'No answer');

/** Describes a call's system message as `{icon, text, isAlert}`. */
export const describeCallEvent = event => {
  const {direction, media, state} = event;
  const isVideo = media === 'video';
  if (state === 'missed') {
    return {
      icon: isVideo ? 'video-off' : 'phone-missed',
      text: `Missed ${media} call`,
      isAlert: true,
    };
  }
  const [voiceIcon, directionText] =
    direction === 'in'
      ? ['phone-incoming', 'Incoming']
      : ['phone-outgoing', 'Outgoing'];
  return {
    icon: isVideo ? 'video' : voiceIcon,
    text: `${directionText} ${media} call · ${describeCallOutcome(event)}`,
  };
};
