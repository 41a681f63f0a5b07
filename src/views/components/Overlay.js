import {useEffect, useEffectEvent, useState} from 'react';
import {Modal, Platform, Pressable, StyleSheet} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import {TRANSITION_MS} from '../../assets/spacing';
import LockGate from '../security/LockGate';
import {createThemedStyles} from '../theme/themeContext';

const SLIDE_DISTANCES = {bottom: 160, center: 12};

/**
 * A modal layer over a scrim. iOS presents one modal at a time, so anything that
 * opens another (a dialog, a picker) belongs in `onHidden`.
 */
const Overlay = ({
  isVisible,
  label,
  position,
  style,
  onClose,
  onHidden,
  children,
}) => {
  const styles = useStyles();
  const progress = useSharedValue(0);
  const [isPresented, setIsPresented] = useState(isVisible);
  if (isVisible && !isPresented) {
    setIsPresented(true);
  }

  const finishHiding = useEffectEvent(() => {
    setIsPresented(false);
    // Android's Modal has no onDismiss.
    if (Platform.OS === 'android') {
      onHidden?.();
    }
  });

  useEffect(() => {
    progress.set(withTiming(isVisible ? 1 : 0, {duration: TRANSITION_MS}));
    const timer =
      !isVisible && isPresented
        ? setTimeout(finishHiding, TRANSITION_MS)
        : null;
    return () => clearTimeout(timer);
  }, [isVisible, isPresented, progress]);

  const slideDistance = SLIDE_DISTANCES[position];
  const fade = useAnimatedStyle(() => ({opacity: progress.get()}));
  const slide = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{translateY: (1 - progress.get()) * slideDistance}],
  }));

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      visible={isPresented}
      onRequestClose={onClose}
      onDismiss={onHidden}>
      <LockGate>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.frame, styles[position]]}>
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
      </LockGate>
    </Modal>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  scrim: {position: 'absolute', inset: 0, backgroundColor: colors.scrim},
  frame: {flex: 1},
  bottom: {justifyContent: 'flex-end'},
  center: {justifyContent: 'center'},
  content: {maxHeight: '88%'},
}));

export default Overlay;
