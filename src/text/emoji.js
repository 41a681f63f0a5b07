import {splitGraphemes} from 'unicode-segmenter/grapheme';
import {z} from 'zod';

import {isWithinLength} from './schemas';

// A pictograph, a flag or a keycap.
const EMOJI_START =
  /^(\p{Extended_Pictographic}|[\u{1f1e6}-\u{1f1ff}]{2}|[#*\d]\ufe0f?\u20e3)/u;

/** True when `text` is 1 to `maxCount` emoji and nothing else. */
export const isOnlyEmoji = (text, maxCount) =>
  EMOJI_START.test(text) &&
  isWithinLength(text, maxCount) &&
  [...splitGraphemes(text)].every(grapheme => EMOJI_START.test(grapheme));

export const emojiSchema = z.string().refine(text => isOnlyEmoji(text, 1));
