import {View} from 'react-native';

import {RADII} from '../../assets/spacing';
import {TYPOGRAPHY} from '../../assets/typography';
import {createThemedStyles, useTheme} from '../theme/themeContext';
import AppText from './AppText';

const MAX_COUNT = 999;

/** `hasFixedSize` ignores the text size setting, for a badge that overlaps an icon. */
const CountBadge = ({count, hasFixedSize, style}) => {
  const styles = useStyles();
  const {typography} = useTheme();
  const textStyle = (hasFixedSize ? TYPOGRAPHY : typography).captionStrong;
  return (
    <View style={[styles.badge, {minWidth: textStyle.lineHeight + 4}, style]}>
      <AppText
        color="onAccent"
        maxFontSizeMultiplier={1.3}
        isCentered
        style={textStyle}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </AppText>
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  badge: {
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: RADII.round,
    backgroundColor: colors.accent,
  },
}));

export default CountBadge;
