import {I18nManager, StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {TRANSITION_MS} from '../../assets/spacing';
import Icon from '../components/Icon';

const DIRECTION = I18nManager.isRTL ? -1 : 1;
const ACTIVATION_DISTANCE = 16;
const REPLY_DISTANCE = 48;
const MAX_DISTANCE = 72;
/** Leaves the screen's edge to the back gesture. */
const EDGE_INSET = I18nManager.isRTL ? {right: -16} : {left: -16};

const SwipeToReply = ({isEnabled, onReply, children}) => {
  const distance = useSharedValue(0);
  const gesture = usePanGesture({
    enabled: isEnabled,
    activeOffsetX: DIRECTION * ACTIVATION_DISTANCE,
    failOffsetY: [-12, 12],
    hitSlop: EDGE_INSET,
    onUpdate: ({translationX}) => {
      distance.set(clamp(DIRECTION * translationX, 0, MAX_DISTANCE));
    },
    onDeactivate: ({canceled}) => {
      if (!canceled && distance.get() >= REPLY_DISTANCE) {
        scheduleOnRN(onReply);
      }
      distance.set(withTiming(0, {duration: TRANSITION_MS}));
    },
  });
  const slide = useAnimatedStyle(() => ({
    transform: [{translateX: DIRECTION * distance.get()}],
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View style={slide}>
        <View style={styles.icon}>
          <Icon name="reply" color="textSecondary" />
        </View>
        {children}
      </Animated.View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  // Off screen until the row slides.
  icon: {
    position: 'absolute',
    start: -40,
    top: 0,
    bottom: 0,
    justifyContent: 'center',
  },
});

export default SwipeToReply;
