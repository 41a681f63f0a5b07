import {useEffect} from 'react';
import {StyleSheet, View, useWindowDimensions} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import {CALL_COLORS} from '../../assets/callPalette';
import {RADII} from '../../assets/spacing';
import {SECOND_MS} from '../../durations';
import IdentityAvatar from '../components/IdentityAvatar';

const WINDOW_HEIGHT_FRACTION = 0.156;
const SMALL_SIZE = 64;
const HALO_WIDTH_FRACTION = 0.12;
const PULSE_SCALE = 1.08;

const CallAvatar = ({contactId, isPulsing, isSmall}) => {
  const {height} = useWindowDimensions();
  const size = isSmall
    ? SMALL_SIZE
    : Math.round(height * WINDOW_HEIGHT_FRACTION);
  const haloWidth = {padding: Math.round(size * HALO_WIDTH_FRACTION)};
  const scale = useSharedValue(1);
  useEffect(() => {
    scale.set(
      isPulsing
        ? withRepeat(withTiming(PULSE_SCALE, {duration: SECOND_MS}), -1, true)
        : withTiming(1),
    );
  }, [isPulsing, scale]);
  const pulse = useAnimatedStyle(() => ({transform: [{scale: scale.get()}]}));

  return (
    <View style={[styles.frame, haloWidth]}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.halo, pulse]} />
      <View style={[styles.halo, haloWidth]}>
        <IdentityAvatar id={contactId} size={size} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {marginTop: 12, marginBottom: 20},
  halo: {
    borderRadius: RADII.round,
    backgroundColor: CALL_COLORS.halo,
  },
});

export default CallAvatar;
