import {StyleSheet, View} from 'react-native';

import AppText from './AppText';
import Icon from './Icon';

const ErrorText = ({children}) => (
  <View role="alert" aria-live="polite" style={styles.row}>
    <Icon name="alert-circle" size={16} color="error" style={styles.icon} />
    <AppText variant="secondary" color="error" style={styles.text}>
      {children}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexShrink: 1, gap: 6},
  icon: {marginTop: 2},
  text: {flexShrink: 1},
});

export default ErrorText;
