const LETTER = /\p{L}/u;
// The Unicode blocks of right-to-left scripts.
const RIGHT_TO_LEFT =
  /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc\u{10800}-\u{10fff}\u{1e800}-\u{1efff}]/u;

/** Returns `rtl` or `ltr`: the direction of the first letter. */
export const getTextDirection = text =>
  RIGHT_TO_LEFT.test(LETTER.exec(text)?.[0] ?? '') ? 'rtl' : 'ltr';

/** Wraps right-to-left `text` in a bidirectional isolate, so it cannot reorder the line around it. */
export const isolateDirection = text =>
  RIGHT_TO_LEFT.test(text) ? `\u2068${text}\u2069` : text;
