import {View} from 'react-native';
import {useSelector} from 'react-redux';

import {RADII} from '../assets/spacing';
import {TYPOGRAPHY} from '../assets/typography';
import AppText from '../views/components/AppText';
import CountBadge from '../views/components/CountBadge';
import Icon from '../views/components/Icon';
import Touchable from '../views/components/Touchable';
import {createThemedStyles} from '../views/theme/themeContext';

const TabButton = ({tab, isSelected, onPress}) => {
  const styles = useStyles();
  const count = useSelector(state => tab.selectCount?.(state) ?? 0);
  const color = isSelected ? 'onAccentContainer' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      label={count > 0 ? `${tab.name}, ${count} new` : tab.name}
      style={styles.tab}
      onPress={onPress}>
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        <Icon
          name={isSelected ? tab.icon : `${tab.icon}-outline`}
          color={color}
        />
        {count > 0 && (
          <CountBadge hasFixedSize count={count} style={styles.count} />
        )}
      </View>
      {/* Five labels share the width, so they keep their size. */}
      <AppText
        color={color}
        maxFontSizeMultiplier={1.2}
        numberOfLines={1}
        style={isSelected ? TYPOGRAPHY.captionStrong : TYPOGRAPHY.caption}>
        {tab.name}
      </AppText>
    </Touchable>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  tab: {flex: 1, alignItems: 'center', gap: 4, paddingTop: 8, paddingBottom: 6},
  pill: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 56,
    height: 30,
    borderRadius: RADII.round,
  },
  selectedPill: {backgroundColor: colors.accentContainer},
  count: {position: 'absolute', top: -5, start: 32},
}));

export default TabButton;
