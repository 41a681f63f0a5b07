import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {TRANSITION_MS} from '../../assets/spacing';

/** Above the platforms' scroll thresholds, so that a list among the children keeps its gesture. */
const ACTIVATION_DISTANCE = 20;
const CLOSE_DISTANCE = 80;
const CLOSE_VELOCITY = 800;

/** Follows a downward drag, and calls `onClose` after a long or a fast one. */
const DragToClose = ({style, onClose, children}) => {
  const distance = useSharedValue(0);
  const gesture = usePanGesture({
    testID: 'drag-to-close',
    activeOffsetY: ACTIVATION_DISTANCE,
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
    <GestureDetector gesture={gesture}>
      <Animated.View style={[style, translation]}>{children}</Animated.View>
    </GestureDetector>
  );
};

export default DragToClose;
