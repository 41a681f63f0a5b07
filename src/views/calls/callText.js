import {getDurationSeconds} from '../../services/calls/callState';
import {formatDuration} from '../../text/duration';

export const CALL_ERROR_TEXTS = {
  call_in_progress: 'End your current call first.',
  call_unreachable: 'To call, connect to the internet or join the same Wi-Fi.',
  call_relay_unavailable:
    '"Hide my IP address" is on, and no relay is available for calls.',
  microphone_denied: 'Allow microphone access so that they can hear you.',
  microphone_unavailable:
    "Couldn't start the microphone. Another app may be using it.",
  camera_denied: 'Allow camera access so that they can see you.',
  camera_unavailable: "Couldn't start the camera. Another app may be using it.",
};

export const CALL_MEDIA_STYLES = {
  video: {label: 'Video call', icon: 'video-outline'},
  voice: {label: 'Voice call', icon: 'phone-outline'},
};

const STATE_TEXTS = {
  calling: 'Calling…',
  ringing: 'Ringing…',
  connecting: 'Connecting…',
  reconnecting: 'Reconnecting…',
  ended: 'Call ended',
  missed: 'Missed call',
  declined: 'Call declined',
  busy: 'On another call',
  failed: 'Call failed',
};

export const getCallStatusText = (call, now) => {
  const {state, direction, media} = call;
  if (state === 'connected') {
    return formatDuration(getDurationSeconds(call, now));
  }
  if (state === 'ringing' && direction === 'in') {
    return `Incoming ${media} call`;
  }
  if (state === 'ended' && call.deadlineAt === null) {
    return 'Call ended · No answer';
  }
  return STATE_TEXTS[state];
};
