import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';

import {TOUCH_TARGET} from '../../assets/spacing';
import {resampleLevels} from '../../services/attachments/waveform';
import Waveform, {countBars} from './Waveform';

const ACCESSIBILITY_STEPS = {increment: 0.1, decrement: -0.1};

const clampFraction = fraction => Math.min(1, Math.max(0, fraction));

/** A waveform that can be tapped or dragged. `position` and the argument of `onSeek` are fractions. */
const SeekBar = ({waveform, position, onSeek}) => {
  const [width, setWidth] = useState(0);
  const [dragPosition, setDragPosition] = useState(null);
  const levels = useMemo(
    () => resampleLevels(waveform ?? [], countBars(width)),
    [waveform, width],
  );
  const seekTo = fraction => onSeek(clampFraction(fraction));

  const drag = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-4, 4],
    onUpdate: ({x}) => setDragPosition(x / width),
    onDeactivate: ({x, canceled}) => {
      if (!canceled) {
        seekTo(x / width);
      }
      setDragPosition(null);
    },
  });
  const tap = useTapGesture({
    runOnJS: true,
    onActivate: ({x}) => seekTo(x / width),
  });

  return (
    <GestureDetector gesture={useCompetingGestures(drag, tap)}>
      <View
        accessible
        role="slider"
        aria-label="Playback position"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(clampFraction(position) * 100)}
        accessibilityActions={Object.keys(ACCESSIBILITY_STEPS).map(name => ({
          name,
        }))}
        style={styles.frame}
        onAccessibilityAction={({nativeEvent}) =>
          seekTo(position + ACCESSIBILITY_STEPS[nativeEvent.actionName])
        }
        onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}>
        <Waveform
          levels={levels}
          activeCount={Math.round((dragPosition ?? position) * levels.length)}
        />
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  frame: {flex: 1, justifyContent: 'center', height: TOUCH_TARGET},
});

export default SeekBar;
