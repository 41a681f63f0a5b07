import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {TOUCH_TARGET} from '../../assets/spacing';
import AppText from '../components/AppText';
import {useColor} from '../theme/themeContext';

const PendingIndicator = ({hasText}) => (
  <View style={[styles.row, hasText && styles.belowText]}>
    <ActivityIndicator aria-hidden size="small" color={useColor('accent')} />
    <AppText variant={hasText ? 'secondary' : 'body'} color="textSecondary">
      {hasText ? 'Writing…' : 'Thinking…'}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 8},
  // The height of the buttons that replace it, so that the text does not move.
  belowText: {minHeight: TOUCH_TARGET},
});

export default PendingIndicator;
