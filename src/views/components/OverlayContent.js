import {useEffect} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import {TRANSITION_MS} from '../../assets/spacing';
import {createThemedStyles} from '../theme/themeContext';

const SLIDE_DISTANCES = {bottom: 160, center: 12};

/** An Overlay's scrim and transition. It ignores touches while it fades out, so the first choice is final. */
const OverlayContent = ({isVisible, position, style, onClose, children}) => {
  const styles = useStyles();
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(isVisible ? 1 : 0, {duration: TRANSITION_MS}));
  }, [isVisible, progress]);

  const slideDistance = SLIDE_DISTANCES[position];
  const fade = useAnimatedStyle(() => ({opacity: progress.get()}));
  const slide = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{translateY: (1 - progress.get()) * slideDistance}],
  }));

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.frame, styles[position], !isVisible && styles.closing]}>
      <Animated.View style={[styles.scrim, fade]}>
        <Pressable
          role="button"
          aria-label="Close"
          style={StyleSheet.absoluteFill}
          onPress={onClose}
        />
      </Animated.View>
      <Animated.View
        style={[styles.content, style, slide]}
        onAccessibilityEscape={onClose}>
        {children}
      </Animated.View>
    </KeyboardAvoidingView>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  scrim: {position: 'absolute', inset: 0, backgroundColor: colors.scrim},
  frame: {flex: 1},
  closing: {pointerEvents: 'none'},
  bottom: {justifyContent: 'flex-end'},
  center: {justifyContent: 'center'},
  content: {maxHeight: '88%'},
}));

export default OverlayContent;
