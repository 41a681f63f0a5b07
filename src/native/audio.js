import {createSound} from 'react-native-nitro-sound';

/**
 * @typedef {object} Player
 * @property {() => Promise<*>} stop Releases the player.
 * @property {(seconds: number) => Promise<*>} seek
 * @property {(speed: number) => Promise<*>} setSpeed
 *
 * @typedef {object} Audio
 * @property {{mime: string, extension: string}} recordingFormat
 * @property {(path: string, onLevel: (decibels: number) => void) => Promise<{stop: () => Promise<*>}>} startRecording
 *   Reports the level, in dBFS, ten times a second. Needs the microphone permission.
 * @property {(path: string, listeners: {onPosition: (seconds: number) => void, onEnd: () => void}) => Promise<Player>} startPlayback
 */

const REPORT_INTERVAL_SECONDS = 0.1;
// AAC is the default on both platforms. Ten minutes take 3.6 MB.
const SPEECH_SETTINGS = {
  AudioChannels: 1,
  AudioSamplingRate: 44100,
  AudioEncodingBitRate: 48000,
};

const createReportingSound = () => {
  const sound = createSound();
  sound.setSubscriptionDuration(REPORT_INTERVAL_SECONDS);
  return sound;
};

/** @returns {Audio} */
export const createAudio = () => ({
  recordingFormat: {mime: 'audio/mp4', extension: '.m4a'},

  startRecording: async (path, onLevel) => {
    const sound = createReportingSound();
    const isMeteringEnabled = true;
    sound.addRecordBackListener(({currentMetering}) =>
      onLevel(currentMetering),
    );
    await sound.startRecorder(path, SPEECH_SETTINGS, isMeteringEnabled);
    return {
      stop: () => {
        sound.removeRecordBackListener();
        return sound.stopRecorder();
      },
    };
  },

  startPlayback: async (path, {onPosition, onEnd}) => {
    const sound = createReportingSound();
    sound.addPlayBackListener(({currentPosition}) =>
      onPosition(currentPosition / 1000),
    );
    sound.addPlaybackEndListener(() => onEnd());
    await sound.startPlayer(path);
    return {
      stop: () => {
        sound.removePlayBackListener();
        sound.removePlaybackEndListener();
        return sound.stopPlayer();
      },
      seek: seconds => sound.seekToPlayer(seconds * 1000),
      setSpeed: speed => sound.setPlaybackSpeed(speed),
    };
  },
});
