import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

import {CALL_COLORS} from '../../assets/callPalette';
import {usePlatform} from '../hooks/usePlatform';

const {gradientStart, gradientEnd} = CALL_COLORS;

const GRADIENT_STOPS = [
  {offset: 0, stopColor: gradientStart},
  {offset: 0.75, stopColor: gradientEnd},
];

// Keeps the header legible over a bright picture.
const SCRIM_STOPS = [
  {offset: 0.12, stopColor: gradientEnd, stopOpacity: 0.66},
  {offset: 0.3, stopColor: gradientEnd, stopOpacity: 0},
];

/** `video` holds CallVideo's props, or is null. */
const CallBackdrop = ({video}) => {
  const {CallVideo} = usePlatform().views;
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {video && <CallVideo {...video} style={StyleSheet.absoluteFill} />}
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id="callBackdrop" x1="0" y1="0" x2="0" y2="1">
            {(video ? SCRIM_STOPS : GRADIENT_STOPS).map(stop => (
              <Stop key={stop.offset} {...stop} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#callBackdrop)" />
      </Svg>
    </View>
  );
};

export default CallBackdrop;
