import {View} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {RADII, SCREEN_MARGIN, TRANSITION_MS} from '../../assets/spacing';
import {createThemedStyles} from '../theme/themeContext';
import AppText from './AppText';

const HEADER_CLEARANCE = 72;

/** Sits below the header, where the keyboard cannot cover it. */
const Toast = ({text}) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.frame, {top: insets.top + HEADER_CLEARANCE}]}>
      <Animated.View
        role="alert"
        entering={FadeIn.duration(TRANSITION_MS)}
        style={styles.toast}>
        <AppText variant="secondary" color="background" isCentered>
          {text}
        </AppText>
      </Animated.View>
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  frame: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: RADII.button,
    backgroundColor: colors.text,
  },
}));

export default Toast;
