import {View} from 'react-native';

import {RADII, TOUCH_TARGET} from '../../assets/spacing';
import {createThemedStyles} from '../theme/themeContext';
import AppText from './AppText';
import Touchable from './Touchable';

/** Switches between the views of one screen. Each of `tabs` has a `label`. */
const SegmentedTabs = ({tabs, selectedTab, style, onSelect}) => {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.tabs, style]}>
      {tabs.map(tab => (
        <Touchable
          key={tab.label}
          role="tab"
          label={tab.label}
          aria-selected={tab === selectedTab}
          style={[styles.tab, tab === selectedTab && styles.selectedTab]}
          onPress={() => onSelect(tab)}>
          <AppText
            variant="secondaryStrong"
            color={tab === selectedTab ? 'onAccentContainer' : 'textSecondary'}
            numberOfLines={1}>
            {tab.label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  tabs: {
    flexDirection: 'row',
    borderRadius: RADII.round,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    borderWidth: 4,
    borderColor: colors.surface,
    borderRadius: RADII.round,
  },
  selectedTab: {backgroundColor: colors.accentContainer},
}));

export default SegmentedTabs;
