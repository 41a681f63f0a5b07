import {useWindowDimensions} from 'react-native';

import {useTheme} from '../theme/themeContext';

const REGULAR_HEIGHT = 740;

/** True on a short screen or at a large text size, where illustrations shrink. */
export const useIsCompact = () => {
  const {height, fontScale} = useWindowDimensions();
  return height < REGULAR_HEIGHT * fontScale * useTheme().textScale;
};
