import {AppError} from '../../AppError';
import {SECOND_MS} from '../../durations';
import {MAX_VOICE_SECONDS} from '../../limits';
import {isCallActive} from '../calls/callState';
import {assertNoCall} from './callGuard';
import {WAVEFORM_LENGTH, convertToLevel, resampleLevels} from './waveform';

/**
 * @typedef {object} Recording
 * @property {() => number} getDurationSeconds
 * @property {() => number[]} getLevels Ten for each second so far.
 * @property {() => boolean} isStopped
 * @property {() => Promise<import('../files/mediaService').PreparedMedia>} finish
 */

export const createVoiceRecorder = ({
  platform,
  scope,
  files,
  calls,
  voicePlayer,
}) => {
  const {appState, audio, clock, fileSystem} = platform;

  return {
    /**
     * The microphone stops by itself at the time limit, at a call and when the app
     * leaves the foreground. What it recorded is kept for `finish`.
     *
     * @returns {Promise<Recording>}
     */
    startRecording: async () => {
      const {mime, extension} = audio.recordingFormat;
      const path = files.createTemporaryPath(extension);
      const levels = [];
      assertNoCall(calls);
      await voicePlayer.pause();
      const recorder = await audio
        .startRecording(path, decibels => levels.push(convertToLevel(decibels)))
        .catch(cause => {
          throw new AppError(
            'microphone_unavailable',
            'cannot start the recorder',
            {cause},
          );
        });
      const startedAt = clock.now();
      let stoppedAt = null;
      let stopResult = null;

      const recordingScope = scope.createChild();
      recordingScope.addCleanup(() => {
        stoppedAt = clock.now();
        stopResult = recorder.stop().catch(platform.reportError);
      });
      recordingScope.setTimeout(
        recordingScope.close,
        MAX_VOICE_SECONDS * SECOND_MS,
      );
      const stopIfInterrupted = () => {
        if (isCallActive(calls.getCall()) || !appState.isForeground()) {
          recordingScope.close();
        }
      };
      recordingScope.addCleanup(calls.subscribe(stopIfInterrupted));
      recordingScope.addCleanup(appState.subscribe(stopIfInterrupted));
      stopIfInterrupted();

      const getDurationSeconds = () =>
        Math.min(
          MAX_VOICE_SECONDS,
          ((stoppedAt ?? clock.now()) - startedAt) / SECOND_MS,
        );

      return {
        getDurationSeconds,
        getLevels: () => levels,
        isStopped: recordingScope.isClosed,
        finish: async () => {
          recordingScope.close();
          await stopResult;
          return {
            kind: 'voice',
            path,
            name: `Voice message${extension}`,
            mime,
            sizeBytes: await fileSystem.getSize(path),
            durationSeconds: getDurationSeconds(),
            waveform: resampleLevels(levels, WAVEFORM_LENGTH),
          };
        },
      };
    },
  };
};
