import {View} from 'react-native';

import {RADII} from '../../assets/spacing';
import {createThemedStyles} from '../theme/themeContext';
import AppText from './AppText';

const MAX_COUNT = 999;

const CountBadge = ({count, style}) => (
  <View style={[useStyles().badge, style]}>
    <AppText
      variant="captionStrong"
      color="onAccent"
      maxFontSizeMultiplier={1.3}
      isCentered>
      {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
    </AppText>
  </View>
);

const useStyles = createThemedStyles(({colors, typography}) => ({
  badge: {
    minWidth: typography.caption.lineHeight + 4,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: RADII.round,
    backgroundColor: colors.accent,
  },
}));

export default CountBadge;
