import {useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';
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

/** Keeps the zoomed content covering a frame of `length` points. */
const limitOffset = (offset, length, scale) => {
  'worklet';
  const limit = (length * (scale - 1)) / 2;
  return clamp(offset, -limit, limit);
};

/** Pinch or double-tap to zoom. At normal size, a horizontal drag calls `onSwipe` with 1 (leftwards) or -1. */
const ZoomableImage = ({uri, label, onSwipe, onError}) => {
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

  const pan = usePanGesture({
    maxPointers: 1,
    onUpdate: ({changeX, changeY}) => {
      offsetX.set(offsetX.get() + changeX);
      offsetY.set(limitOffset(offsetY.get() + changeY, height, scale.get()));
    },
    onDeactivate: ({translationX}) => {
      offsetX.set(withTiming(limitOffset(offsetX.get(), width, scale.get())));
      if (
        onSwipe &&
        scale.get() === 1 &&
        Math.abs(translationX) > SWIPE_DISTANCE
      ) {
        scheduleOnRN(onSwipe, -Math.sign(translationX));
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
