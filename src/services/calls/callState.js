// The pure state machine of one call.
import {SECOND_MS} from '../../durations';

/**
 * @typedef {object} Call
 * @property {string} id The same on both phones.
 * @property {string} contactId
 * @property {'in'|'out'} direction
 * @property {'voice'|'video'} media How it started; either side can toggle its camera later.
 * @property {'calling'|'ringing'|'connecting'|'connected'|'reconnecting'|'ended'|'missed'|'declined'|'busy'|'failed'} state
 * @property {?('lan'|'direct'|'relay')} route From the selected candidate pair.
 * @property {boolean} isAnswered
 * @property {?number} deadlineAt When the `timeout` event is due.
 * @property {?string} errorCode Why the microphone, the camera or the connection is unavailable.
 */

export const RING_TIMEOUT_MS = 45 * SECOND_MS;
export const CONNECT_TIMEOUT_MS = 30 * SECOND_MS;
const RESULT_DISPLAY_MS = 1.5 * SECOND_MS;

const ENDINGS = {hangUp: 'ended', remoteHangUp: 'ended', error: 'failed'};

const UNANSWERED = {
  ...ENDINGS,
  accept: 'connecting',
  remoteDecline: 'declined',
  remoteBusy: 'busy',
  timeout: 'ended',
};

const ANSWERED_STATES = {
  connecting: {...ENDINGS, connect: 'connected', timeout: 'failed'},
  connected: {...ENDINGS, disconnect: 'reconnecting'},
  reconnecting: {...ENDINGS, connect: 'connected', timeout: 'failed'},
};

/** By direction, state and event type. A state with no entry is final. */
const TRANSITIONS = {
  out: {
    calling: {...UNANSWERED, remoteRing: 'ringing'},
    ringing: UNANSWERED,
    ...ANSWERED_STATES,
  },
  in: {
    ringing: {
      accept: 'connecting',
      hangUp: 'declined',
      remoteHangUp: 'missed',
      timeout: 'missed',
      error: 'missed',
    },
    ...ANSWERED_STATES,
  },
};

export const isCallActive = call =>
  Boolean(call && TRANSITIONS[call.direction][call.state]);

export const isAwaitingAnswer = (call, direction) =>
  isCallActive(call) && !call.isAnswered && call.direction === direction;

/** The microphone is in use: from dialling for the caller, from Accept for the callee. */
export const isCapturing = call =>
  isCallActive(call) && !isAwaitingAnswer(call, 'in');

export const isCallScreenVisible = call => call?.isMinimized === false;

/** Returns undefined when the call's state ignores `eventType`. */
export const getNextState = ({direction, state}, eventType) =>
  TRANSITIONS[direction][state]?.[eventType];

export const getDurationSeconds = ({connectedAt, endedAt}, now) =>
  connectedAt === null
    ? 0
    : Math.max(0, Math.floor(((endedAt ?? now) - connectedAt) / SECOND_MS));

/** @returns {Call} */
export const createCall = ({id, contactId, direction, media}, now) => ({
  id,
  contactId,
  direction,
  media,
  state: direction === 'out' ? 'calling' : 'ringing',
  route: null,
  isAnswered: false,
  startedAt: now,
  connectedAt: null,
  endedAt: null,
  deadlineAt: now + RING_TIMEOUT_MS,
  errorCode: null,
  isMinimized: false,
  isMuted: false,
  isSpeakerOn: media === 'video',
  isCameraOn: false,
  isFrontCamera: true,
  isRemoteMuted: false,
  isRemoteCameraOn: false,
  localVideoUrl: null,
  remoteVideoUrl: null,
});

/** A failure, or an outgoing call that got no answer, stays until the user dismisses it. */
const requiresDismissal = (call, eventType) =>
  !call.isMinimized &&
  eventType !== 'hangUp' &&
  (call.state === 'failed' || (call.direction === 'out' && !call.isAnswered));

const getEntryFields = (call, {type, now}) => {
  switch (call.state) {
    case 'ringing':
      return {};
    case 'connecting':
    case 'reconnecting':
      return {isAnswered: true, deadlineAt: now + CONNECT_TIMEOUT_MS};
    case 'connected':
      return {connectedAt: call.connectedAt ?? now, deadlineAt: null};
    default:
      return {
        endedAt: now,
        deadlineAt: requiresDismissal(call, type)
          ? null
          : now + RESULT_DISPLAY_MS,
      };
  }
};

/**
 * `event` is `{type, now, changes}`; the type `update` only merges `changes`.
 * Returns `call` itself for an ignored event, and null once a finished call is dismissed.
 */
export const reduceCall = (call, event) => {
  if (!isCallActive(call)) {
    return ['dismiss', 'timeout'].includes(event.type) ? null : call;
  }
  if (event.type === 'update') {
    return {...call, ...event.changes};
  }
  const state = getNextState(call, event.type);
  if (!state) {
    return call;
  }
  const nextCall = {...call, ...event.changes, state};
  return {...nextCall, ...getEntryFields(nextCall, event)};
};
