export const WAVEFORM_LENGTH = 48;
export const MAX_LEVEL = 100;

/** About the noise of a quiet room. */
const SILENCE_DECIBELS = -50;

/** Maps dBFS to an integer from 0 to MAX_LEVEL. */
export const convertToLevel = decibels =>
  Math.round(
    MAX_LEVEL * Math.min(1, Math.max(0, 1 - decibels / SILENCE_DECIBELS)),
  );

/** Returns `length` levels, each the peak of its share of `levels`. */
export const resampleLevels = (levels, length) =>
  Array.from({length}, (_, index) => {
    const start = Math.floor((index * levels.length) / length);
    const end = Math.floor(((index + 1) * levels.length) / length);
    return Math.max(0, ...levels.slice(start, Math.max(end, start + 1)));
  });
