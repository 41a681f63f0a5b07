import {I18nManager, StyleSheet, View} from 'react-native';

import AppText from '../components/AppText';
import IconButton from '../components/IconButton';

/** "2 of 5" between buttons that call `onStep` with -1 or 1. */
const Pager = ({index, count, onStep}) => (
  <View style={styles.pager}>
    <IconButton
      icon={I18nManager.isRTL ? 'chevron-right' : 'chevron-left'}
      label="Previous"
      color="text"
      disabled={index === 0}
      onPress={() => onStep(-1)}
    />
    <AppText
      variant="secondary"
      color="textSecondary">{`${index + 1} of ${count}`}</AppText>
    <IconButton
      icon={I18nManager.isRTL ? 'chevron-left' : 'chevron-right'}
      label="Next"
      color="text"
      disabled={index === count - 1}
      onPress={() => onStep(1)}
    />
  </View>
);

const styles = StyleSheet.create({
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 16,
    paddingVertical: 4,
  },
});

export default Pager;
