import {Platform} from 'react-native';
import InCallManager from 'react-native-incall-manager';
import {PERMISSIONS, request} from 'react-native-permissions';

/**
 * @typedef {object} CallAudio
 * @property {() => Promise<void>} requestHeadsetAccess Prompts at most once in a run. After a
 *   denial, sessions ignore Bluetooth headsets.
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
const BLUETOOTH_CONNECT_API_LEVEL = 31;

/** @returns {CallAudio} */
export const createCallAudio = foregroundService => {
  const isAndroid = Platform.OS === 'android';
  let isHeadsetRequestDue =
    isAndroid && Platform.Version >= BLUETOOTH_CONNECT_API_LEVEL;
  let isSpeakerDefault = false;
  return {
    requestHeadsetAccess: async () => {
      if (isHeadsetRequestDue) {
        isHeadsetRequestDue = false;
        await request(PERMISSIONS.ANDROID.BLUETOOTH_CONNECT);
      }
    },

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

    // On iOS `_DTMF_` plays a ringtone, so the app bundles incallmanager_ringback.mp3.
    startRingback: () =>
      InCallManager.startRingback(isAndroid ? '_DTMF_' : '_BUNDLE_'),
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
