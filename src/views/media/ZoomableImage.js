import {useState} from 'react';
import {I18nManager, Image, StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 80;
const FORWARD_DIRECTION = I18nManager.isRTL ? 1 : -1;

/** Keeps the zoomed content covering a frame of `length` points. */
const limitOffset = (offset, length, scale) => {
  'worklet';
  const limit = (length * (scale - 1)) / 2;
  return clamp(offset, -limit, limit);
};

/**
 * Pinch or double-tap to zoom. At normal size, a horizontal drag calls `onSwipe`
 * with 1 (next) or -1, and a vertical drag calls `onDismiss`.
 */
const ZoomableImage = ({uri, label, onSwipe, onDismiss, onError}) => {
  const [{width, height}, setFrame] = useState({width: 0, height: 0});
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinch = usePinchGesture({
    onUpdate: ({scaleChange, focalX, focalY}) => {
      const nextScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
      const ratio = nextScale / scale.get();
      // The point between the fingers stays where it is.
      const nextX = offsetX.get() * ratio + (focalX - width / 2) * (1 - ratio);
      const nextY = offsetY.get() * ratio + (focalY - height / 2) * (1 - ratio);
      offsetX.set(limitOffset(nextX, width, nextScale));
      offsetY.set(limitOffset(nextY, height, nextScale));
      scale.set(nextScale);
    },
  });

  const handleSwipe = (distanceX, distanceY) => {
    if (Math.hypot(distanceX, distanceY) < SWIPE_DISTANCE) {
      return;
    }
    if (Math.abs(distanceY) > Math.abs(distanceX)) {
      onDismiss();
    } else {
      onSwipe?.(FORWARD_DIRECTION * Math.sign(distanceX));
    }
  };

  const pan = usePanGesture({
    maxPointers: 1,
    onUpdate: ({changeX, changeY, translationX, translationY}) => {
      const isVertical = Math.abs(translationY) > Math.abs(translationX);
      if (scale.get() > 1 || !isVertical) {
        offsetX.set(offsetX.get() + changeX);
      }
      if (scale.get() > 1 || isVertical) {
        offsetY.set(offsetY.get() + changeY);
      }
    },
    onDeactivate: ({translationX, translationY, canceled}) => {
      offsetX.set(withTiming(limitOffset(offsetX.get(), width, scale.get())));
      offsetY.set(withTiming(limitOffset(offsetY.get(), height, scale.get())));
      if (!canceled && scale.get() === 1) {
        scheduleOnRN(handleSwipe, translationX, translationY);
      }
    },
  });

  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 24,
    onActivate: ({x, y}) => {
      const nextScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      offsetX.set(withTiming((x - width / 2) * (1 - nextScale)));
      offsetY.set(withTiming((y - height / 2) * (1 - nextScale)));
      scale.set(withTiming(nextScale));
    },
  });

  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);
  const zoom = useAnimatedStyle(() => ({
    transform: [
      {translateX: offsetX.get()},
      {translateY: offsetY.get()},
      {scale: scale.get()},
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        style={styles.frame}
        onLayout={({nativeEvent}) => setFrame(nativeEvent.layout)}>
        <Animated.View style={[styles.fill, zoom]}>
          <Image
            accessible
            aria-label={label}
            source={{uri}}
            resizeMode="contain"
            resizeMethod="scale"
            style={styles.fill}
            onError={onError}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  frame: {flex: 1, overflow: 'hidden'},
  fill: {flex: 1},
});

export default ZoomableImage;
