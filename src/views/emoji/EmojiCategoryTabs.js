import {View} from 'react-native';

import IconButton from '../components/IconButton';
import {createThemedStyles} from '../theme/themeContext';
import {EMOJI_CATEGORIES} from './emojiCatalog';

const EmojiCategoryTabs = ({selectedCategory, onSelect}) => {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.tabs}>
      {EMOJI_CATEGORIES.map(category => {
        const isSelected = category === selectedCategory;
        return (
          <IconButton
            key={category.group}
            role="tab"
            aria-selected={isSelected}
            icon={category.icon}
            size={22}
            label={category.label}
            color={isSelected ? 'onAccentContainer' : 'textSecondary'}
            style={[styles.tab, isSelected && styles.selectedTab]}
            onPress={() => onSelect(category)}
          />
        );
      })}
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  tabs: {
    flexDirection: 'row',
    paddingTop: 8,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  tab: {flex: 1},
  selectedTab: {backgroundColor: colors.accentContainer},
}));

export default EmojiCategoryTabs;
