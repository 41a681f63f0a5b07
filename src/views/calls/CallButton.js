import {StyleSheet, View} from 'react-native';

import {CALL_COLORS} from '../../assets/callPalette';
import {RADII} from '../../assets/spacing';
import AppText from '../components/AppText';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';

/** A large round button with its label below. `fill` names one of CALL_COLORS. */
const CallButton = ({icon, label, fill = 'control', onPress}) => (
  <Touchable label={label} style={styles.button} onPress={onPress}>
    <View style={[styles.circle, {backgroundColor: CALL_COLORS[fill]}]}>
      <Icon name={icon} size={32} color="white" />
    </View>
    <AppText variant="secondary" isCentered>
      {label}
    </AppText>
  </Touchable>
);

const styles = StyleSheet.create({
  button: {flexShrink: 1, alignItems: 'center', gap: 8, width: 112},
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 72,
    height: 72,
    borderRadius: RADII.round,
  },
});

export default CallButton;
