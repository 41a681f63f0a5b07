import {splitGraphemes} from 'unicode-segmenter/grapheme';

/** Returns the first `maxCount` graphemes of `text`. */
export const truncateGraphemes = (text, maxCount) => {
  if (text.length <= maxCount) {
    return text;
  }
  let count = 0;
  let end = 0;
  for (const grapheme of splitGraphemes(text)) {
    if (count === maxCount) {
      break;
    }
    count += 1;
    end += grapheme.length;
  }
  return text.slice(0, end);
};

/** Reads no further than the limit, so a huge paste is refused quickly. */
export const exceedsGraphemes = (text, maxCount) =>
  truncateGraphemes(text, maxCount).length < text.length;
