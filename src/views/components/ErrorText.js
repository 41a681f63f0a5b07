import {useEffect} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';

import AppText from './AppText';
import Icon from './Icon';

/** `children` is a string. It is announced explicitly, because iOS has no live regions. */
const ErrorText = ({children}) => {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(children);
  }, [children]);
  return (
    <View role="alert" style={styles.row}>
      <Icon
        isInline
        name="alert-circle"
        size={16}
        color="error"
        style={styles.icon}
      />
      <AppText variant="secondary" color="error" style={styles.text}>
        {children}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexShrink: 1, gap: 6},
  icon: {marginTop: 2},
  text: {flexShrink: 1},
});

export default ErrorText;
