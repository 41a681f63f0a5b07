import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../durations';
import {formatCount} from '../../text/counts';
import {getErrorText} from '../format/errorText';
import {formatListTime} from '../format/time';

export const VISIBILITY_OPTIONS = [
  {value: 'private', label: 'Private', icon: 'lock'},
  {value: 'public', label: 'Public', icon: 'earth'},
];

export const POST_ERROR_TEXTS = {
  not_found: 'This post was deleted.',
};

const PUBLISH_ERROR_TEXTS = {
  quota_exceeded: "You're out of space for photos. Delete older posts first.",
  too_large: 'A photo is too large to post.',
};

/** "Just now", "12 min", "3 h", and then the day. */
export const formatPostAge = (createdAt, now) => {
  const ageMs = now - createdAt;
  if (ageMs < MINUTE_MS) {
    return 'Just now';
  }
  if (ageMs < HOUR_MS) {
    return `${Math.floor(ageMs / MINUTE_MS)} min`;
  }
  return ageMs < DAY_MS
    ? `${Math.floor(ageMs / HOUR_MS)} h`
    : formatListTime(createdAt, now);
};

/** Returns `{badge, text}` for a post that is not published yet. */
export const describeUnpublishedPost = ({status, failureReason}, isOnline) => {
  if (status === 'failed') {
    return {
      badge: {label: 'Not posted', icon: 'alert-circle-outline', tone: 'error'},
      text: getErrorText({code: failureReason}, PUBLISH_ERROR_TEXTS),
    };
  }
  const badge = {label: 'Queued', icon: 'clock-outline', tone: 'queued'};
  if (!isOnline) {
    return {badge, text: "Posts when you're back online"};
  }
  return {badge, text: failureReason ? 'Trying again soon' : 'Posting…'};
};

export const describeAudience = (visibility, contactCount) => {
  if (visibility === 'public') {
    return "Everyone on Lanyard will see this post and your name. It isn't end-to-end encrypted.";
  }
  return contactCount === 0
    ? "Only you will see this post, because you have no contacts yet. It's end-to-end encrypted."
    : `Only your ${formatCount(contactCount, 'contact')} will see this post. It's end-to-end encrypted.`;
};
