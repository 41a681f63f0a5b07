import {getSpeechDecibels, synthesizeSpeech} from '../media/speech';

const LEVEL_INTERVAL_SECONDS = 0.1;

/** A microphone that hears synthesized speech for as long as `clock` runs, and a silent speaker. */
export const createNodeAudio = ({clock, fileSystem}) => {
  const players = new Set();
  return {
    recordingFormat: {mime: 'audio/wav', extension: '.wav'},

    startRecording: async (path, onLevel) => {
      const startedAt = clock.now();
      return {
        stop: async () => {
          const durationSeconds = (clock.now() - startedAt) / 1000;
          for (
            let seconds = 0;
            seconds < durationSeconds;
            seconds += LEVEL_INTERVAL_SECONDS
          ) {
            onLevel(getSpeechDecibels(seconds));
          }
          await fileSystem.write(path, 0, synthesizeSpeech(durationSeconds));
        },
      };
    },

    startPlayback: async (path, {onPosition, onEnd}) => {
      const player = {path, speed: 1, positionSeconds: 0, finish: onEnd};
      players.add(player);
      return {
        stop: async () => players.delete(player),
        seek: async seconds => {
          player.positionSeconds = seconds;
          onPosition(seconds);
        },
        setSpeed: async speed => {
          player.speed = speed;
        },
      };
    },

    listPlayers: () => [...players],
  };
};
