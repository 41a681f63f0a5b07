// Formats a result of `useConnection` for display.
import {formatCount} from '../../text/counts';
import {getErrorText} from '../format/errorText';

/** Returns the text beside the header's badge, or null. */
export const getStatusText = ({route, isGroup, memberCount, waitingCount}) => {
  if (route === 'queued' && waitingCount > 0) {
    return `${waitingCount.toLocaleString('en')} waiting`;
  }
  if (isGroup) {
    return formatCount(memberCount, 'member');
  }
  return route === 'lan' ? 'On this Wi-Fi' : null;
};

const getQueuedMessage = waitingCount => {
  if (waitingCount === 0) {
    return 'You can still write. Messages will send by themselves.';
  }
  return waitingCount === 1
    ? 'Your message is saved and will send by itself.'
    : 'Your messages are saved and will send by themselves.';
};

/** Returns the `{title, message}` of the connection sheet. */
export const describeConnection = ({
  route,
  name,
  isGroup,
  holdReason,
  waitingCount,
}) => {
  if (holdReason) {
    return {
      title: `Sending to ${name} is paused`,
      message: getErrorText({code: holdReason}),
    };
  }
  if (route === 'queued') {
    return {
      title: `Can't reach ${name} right now`,
      message: getQueuedMessage(waitingCount),
    };
  }
  if (isGroup) {
    return {
      title: 'Each member gets their own copy',
      message: 'Every copy takes the best route to that member.',
    };
  }
  return {
    lan: {
      title: `${name} is on this Wi-Fi`,
      message: 'Messages reach them even without internet.',
    },
    direct: {
      title: `Connected directly to ${name}`,
      message: 'Messages go from phone to phone and skip the server.',
    },
    relay: {
      title: `Reaching ${name} by relay`,
      message: "The server passes messages on and can't read them.",
    },
  }[route];
};
