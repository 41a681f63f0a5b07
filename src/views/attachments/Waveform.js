import {memo} from 'react';
import {I18nManager, View} from 'react-native';

import {RADII} from '../../assets/spacing';
import {MAX_LEVEL} from '../../services/attachments/waveform';
import {createThemedStyles} from '../theme/themeContext';

const BAR_WIDTH = 3;
const BAR_GAP = 2;
const MAX_BAR_HEIGHT = 26;

export const countBars = width => Math.floor(width / (BAR_WIDTH + BAR_GAP));

const getBarHeight = level =>
  Math.max(BAR_WIDTH, (level / MAX_LEVEL) * MAX_BAR_HEIGHT);

/** A bar for each level. The first `activeCount` have the accent colour. */
const Waveform = ({levels, activeCount}) => {
  const styles = useStyles();
  return (
    <View style={styles.bars}>
      {levels.map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            index < activeCount && styles.activeBar,
            {height: getBarHeight(level)},
          ]}
        />
      ))}
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  bars: {
    // Time runs left to right in every language.
    flexDirection: I18nManager.isRTL ? 'row-reverse' : 'row',
    alignItems: 'center',
    gap: BAR_GAP,
    overflow: 'hidden',
  },
  bar: {
    width: BAR_WIDTH,
    borderRadius: RADII.round,
    opacity: 0.7,
    backgroundColor: colors.outline,
  },
  activeBar: {opacity: 1, backgroundColor: colors.accent},
}));

export default memo(Waveform);
