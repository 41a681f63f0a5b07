import {View} from 'react-native';

import {RADII, TOUCH_TARGET} from '../../assets/spacing';
import AppText from '../components/AppText';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import {createThemedStyles} from '../theme/themeContext';

const MenuCard = ({items, onSelect}) => {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {items.map((item, index) => {
        const color = item.isDestructive ? 'error' : 'text';
        return (
          <Touchable
            key={item.title}
            feedback="highlight"
            label={item.title}
            style={[styles.item, index > 0 && styles.divided]}
            onPress={() => onSelect(item)}>
            <Icon name={item.icon} size={22} color={color} />
            <AppText color={color}>{item.title}</AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  card: {
    minWidth: 228,
    overflow: 'hidden',
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: TOUCH_TARGET + 2,
    paddingHorizontal: 16,
  },
  divided: {borderTopWidth: 1, borderTopColor: colors.divider},
}));

export default MenuCard;
