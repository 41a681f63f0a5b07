import {KeyboardStickyView} from 'react-native-keyboard-controller';
import Animated, {FadeIn} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {RADII, SCREEN_MARGIN, TRANSITION_MS} from '../../assets/spacing';
import {createThemedStyles} from '../theme/themeContext';
import AppText from './AppText';

/** Clears the tab bar with its floating button, or a footer of two buttons. */
const BOTTOM_CLEARANCE = 144;

/** Unless `isAtTop`, it sits above the controls at the bottom of a screen, and rises with the keyboard. */
const Toast = ({text, isAtTop}) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const position = isAtTop
    ? {top: insets.top + 8}
    : {bottom: insets.bottom + BOTTOM_CLEARANCE};
  return (
    <KeyboardStickyView
      enabled={!isAtTop}
      offset={{opened: insets.bottom + BOTTOM_CLEARANCE / 2}}
      style={[styles.frame, position]}>
      <Animated.View
        role="alert"
        entering={FadeIn.duration(TRANSITION_MS)}
        style={styles.toast}>
        <AppText variant="secondary" color="background" isCentered>
          {text}
        </AppText>
      </Animated.View>
    </KeyboardStickyView>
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
