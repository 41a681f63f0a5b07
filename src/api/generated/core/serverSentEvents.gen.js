// This file is written by scripts/generateApi.js.
export const createSseClient = () => {
  throw new Error('fetch cannot stream on a phone; use platform.textStream');
};
