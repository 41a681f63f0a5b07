import {View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {TRANSITION_MS} from '../../assets/spacing';

const CLOSE_DISTANCE = 80;
const CLOSE_VELOCITY = 800;

/** Follows a downward drag of `grip`, and calls `onClose` after a long or a fast one. */
const DragToClose = ({grip, style, onClose, children}) => {
  const distance = useSharedValue(0);
  const gesture = usePanGesture({
    testID: 'drag-to-close',
    onUpdate: ({translationY}) => {
      'worklet';
      distance.set(Math.max(translationY, 0));
    },
    onDeactivate: ({canceled, translationY, velocityY}) => {
      'worklet';
      if (
        !canceled &&
        (translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY)
      ) {
        scheduleOnRN(onClose);
      } else {
        distance.set(withTiming(0, {duration: TRANSITION_MS}));
      }
    },
  });
  const translation = useAnimatedStyle(() => ({
    transform: [{translateY: distance.get()}],
  }));

  return (
    <Animated.View style={[style, translation]}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false}>{grip}</View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
};

export default DragToClose;
