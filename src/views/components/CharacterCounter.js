import {countGraphemes} from 'unicode-segmenter/grapheme';

import {truncateGraphemes} from '../../text/graphemes';
import AppText from './AppText';

const VISIBLE_FROM_RATIO = 0.8;
/** Counting stops here, so a huge paste does not slow down typing. */
const MAX_COUNT_RATIO = 10;

/** Appears only near the limit. */
const CharacterCounter = ({text, maxLength, style}) => {
  const threshold = maxLength * VISIBLE_FROM_RATIO;
  const maxCount = maxLength * MAX_COUNT_RATIO;
  const count =
    text.length < threshold
      ? 0
      : countGraphemes(truncateGraphemes(text.trim(), maxCount));
  if (count < threshold) {
    return null;
  }
  return (
    <AppText
      variant="caption"
      color={count > maxLength ? 'error' : 'textSecondary'}
      style={style}>
      {`${count.toLocaleString()}${count === maxCount ? '+' : ''} / ${maxLength.toLocaleString()}`}
    </AppText>
  );
};

export default CharacterCounter;
