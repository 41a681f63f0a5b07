import {View} from 'react-native';

import {RADII, TOUCH_TARGET} from '../../assets/spacing';
import {createThemedStyles} from '../theme/themeContext';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const TRACK_PADDING = 3;

/** One choice among `options` of `{value, label, icon}`. */
const SegmentedControl = ({label, options, value, style, onChange}) => {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'text' : 'textSecondary';
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            hitSlop={TRACK_PADDING}
            style={[styles.segment, isSelected && styles.selected]}
            onPress={() => onChange(option.value)}>
            {option.icon && <Icon name={option.icon} size={16} color={color} />}
            <AppText
              variant="secondaryStrong"
              color={color}
              numberOfLines={1}
              style={styles.label}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createThemedStyles(({colors, isDark}) => ({
  track: {
    flexDirection: 'row',
    padding: TRACK_PADDING,
    borderRadius: RADII.button,
    backgroundColor: isDark ? colors.surface : colors.divider,
  },
  segment: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    minHeight: TOUCH_TARGET - 2 * TRACK_PADDING,
    borderRadius: RADII.button - TRACK_PADDING,
  },
  selected: {backgroundColor: isDark ? colors.divider : colors.surface},
  label: {flexShrink: 1},
}));

export default SegmentedControl;
