import {MINUTE_MS, SECOND_MS} from '../../durations';
import {formatCount} from '../../text/counts';
import {getErrorText} from '../format/errorText';

export const OUTBOX_ERROR_TEXTS = {
  already_sent: 'That message has just been sent.',
  send_cancelled: 'You cancelled it.',
};

const DELAY_TEXTS = {
  offline: 'No connection',
  timeout: 'No answer',
  unavailable: 'The server is having trouble',
  rate_limited: 'Sending too fast',
  storage_failed: 'This phone is out of space',
  direct_attempt: 'Connecting directly…',
  key_changed: 'Waiting for you to accept their new key',
  missing_key: 'Needs internet once, to get their key',
};

/** "next try in 28 s" or "next try in 9 min". */
export const formatNextAttempt = (nextAttemptAt, now) => {
  const remainingMs = Math.max(nextAttemptAt - now, SECOND_MS);
  return remainingMs <= MINUTE_MS
    ? `next try in ${Math.ceil(remainingMs / SECOND_MS)}\u00A0s`
    : `next try in ${Math.round(remainingMs / MINUTE_MS)}\u00A0min`;
};

/** "3 waiting · 1 not sent", or an empty string. */
export const formatOutboxCounts = ({waitingCount, failedCount}) =>
  [
    waitingCount > 0 && `${waitingCount.toLocaleString('en')} waiting`,
    failedCount > 0 && `${failedCount.toLocaleString('en')} not sent`,
  ]
    .filter(Boolean)
    .join(' · ');

export const getFailureText = failureReason =>
  getErrorText({code: failureReason}, OUTBOX_ERROR_TEXTS);

/** Formats a result of `selectDelay`. */
const getDelayText = (delay, now) => {
  if (!delay) {
    return 'Sending…';
  }
  const reasonText = DELAY_TEXTS[delay.reason] ?? "Couldn't send yet";
  return delay.nextAttemptAt
    ? `${reasonText} · ${formatNextAttempt(delay.nextAttemptAt, now)}`
    : reasonText;
};

/** Says why an UnsentMessage is not sent, and for how many members of a group. */
export const getUnsentReason = ({unsentMessage, delay, isGroup, now}) => {
  const {failureReason, failedRecipientIds, waitingRecipientIds} =
    unsentMessage;
  const [text, {length}] = failureReason
    ? [getFailureText(failureReason), failedRecipientIds]
    : [getDelayText(delay, now), waitingRecipientIds];
  return isGroup ? `${formatCount(length, 'member')}: ${text}` : text;
};
