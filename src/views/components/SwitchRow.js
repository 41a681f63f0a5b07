import {I18nManager, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';

import {RADII, TRANSITION_MS} from '../../assets/spacing';
import {createThemedStyles} from '../theme/themeContext';
import Row from './Row';

const THUMB_TRAVEL = I18nManager.isRTL ? -18 : 18;

/** The whole row is the switch, so the touch target is large. */
const SwitchRow = ({value, onChange, ...rowProps}) => {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(value ? THUMB_TRAVEL : 0, {
          duration: TRANSITION_MS,
        }),
      },
    ],
  }));
  return (
    <Row
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.activeTrack]}>
          <Animated.View
            style={[styles.thumb, value && styles.activeThumb, thumbPosition]}
          />
        </View>
      }
      {...rowProps}
    />
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  track: {
    width: 46,
    padding: 3,
    borderRadius: RADII.round,
    backgroundColor: colors.outline,
  },
  activeTrack: {backgroundColor: colors.accent},
  thumb: {
    width: 22,
    height: 22,
    borderRadius: RADII.round,
    backgroundColor: colors.white,
  },
  activeThumb: {backgroundColor: colors.onAccent},
}));

export default SwitchRow;
