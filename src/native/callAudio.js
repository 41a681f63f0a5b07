import InCallManager from 'react-native-incall-manager';

/**
 * @typedef {object} CallAudio
 * @property {() => void} startRingtone Also vibrates. It follows the phone's silent mode.
 * @property {() => void} stopRingtone
 * @property {(media: 'voice'|'video') => void} startSession Takes the audio focus and keeps
 *   the microphone working in the background. Without a headset, video starts on the speaker.
 * @property {(options: {isBusy: boolean}) => void} stopSession Plays the busy tone for `isBusy`.
 * @property {() => void} startRingback
 * @property {() => void} stopRingback
 * @property {(isSpeakerOn: boolean) => void} setSpeakerOn The proximity sensor is on while the speaker is off.
 */

// InCallManager plays a pattern once, so this one lasts a minute: 1 s on, 1 s off.
const VIBRATION_PATTERN_MS = [0, ...Array(59).fill(1000)];

/** @returns {CallAudio} */
export const createCallAudio = foregroundService => {
  let isSpeakerDefault = false;
  return {
    startRingtone: () =>
      InCallManager.startRingtone('_DEFAULT_', VIBRATION_PATTERN_MS),
    stopRingtone: () => InCallManager.stopRingtone(),

    startSession: media => {
      isSpeakerDefault = media === 'video';
      InCallManager.start({media: isSpeakerDefault ? 'video' : 'audio'});
      foregroundService.setRequired('call', true);
    },
    stopSession: ({isBusy}) => {
      InCallManager.stop({busytone: isBusy ? '_DTMF_' : ''});
      foregroundService.setRequired('call', false);
    },

    startRingback: () => InCallManager.startRingback('_DTMF_'),
    stopRingback: () => InCallManager.stopRingback(),

    setSpeakerOn: isSpeakerOn => {
      if (isSpeakerOn) {
        InCallManager.setForceSpeakerphoneOn(true);
        InCallManager.stopProximitySensor();
      } else {
        // null restores the default route, which prefers a headset; false forces the earpiece.
        InCallManager.setForceSpeakerphoneOn(isSpeakerDefault ? false : null);
        InCallManager.startProximitySensor();
      }
    },
  };
};
