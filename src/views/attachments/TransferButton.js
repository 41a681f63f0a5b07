import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';

import {TOUCH_TARGET} from '../../assets/spacing';
import IconButton from '../components/IconButton';
import {useColor} from '../theme/themeContext';

const CENTER = TOUCH_TARGET / 2;
const RADIUS = CENTER - 4;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

/** A Transfer's action, inside a ring that shows its progress. */
const TransferButton = ({transfer: {action, percentage}, color, fill}) => {
  const ringColor = useColor(color);
  const backgroundColor = useColor(fill);
  return (
    <View>
      <IconButton
        size={22}
        color={color}
        style={{backgroundColor}}
        {...action}
      />
      {percentage !== undefined && (
        <View
          role="progressbar"
          aria-label="Transfer"
          aria-valuenow={percentage}
          style={styles.ring}>
          <Svg width={TOUCH_TARGET} height={TOUCH_TARGET}>
            <Circle
              cx={CENTER}
              cy={CENTER}
              r={RADIUS}
              fill="none"
              stroke={ringColor}
              strokeWidth={2.5}
              strokeLinecap="round"
              strokeDasharray={[
                (CIRCUMFERENCE * percentage) / 100,
                CIRCUMFERENCE,
              ]}
            />
          </Svg>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    transform: [{rotate: '-90deg'}],
    pointerEvents: 'none',
  },
});

export default TransferButton;
