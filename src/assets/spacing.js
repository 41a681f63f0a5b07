// Other distances are multiples of 4.
export const SCREEN_MARGIN = 16;
export const TOUCH_TARGET = 44;

export const RADII = {
  sheet: 22,
  bubble: 18,
  bubbleTail: 6,
  card: 16,
  button: 14,
  tile: 10,
  round: 999,
};

export const TRANSITION_MS = 200;

/** The screen heights of a long list that stay mounted. React Native's default is 21. */
export const LIST_WINDOW_SIZE = 5;
