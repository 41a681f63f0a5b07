import {StyleSheet, View} from 'react-native';

import AppText from '../components/AppText';
import Icon from '../components/Icon';

const LanPrivacyNote = ({style}) => (
  <View style={[styles.note, style]}>
    <Icon
      isInline
      name="lock"
      size={16}
      color="textSecondary"
      style={styles.icon}
    />
    <AppText variant="secondary" color="textSecondary" style={styles.text}>
      Others on the network can see that a phone uses Lanyard, but not your
      Lanyard name or your messages.
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  note: {flexDirection: 'row', gap: 8},
  icon: {marginTop: 2},
  text: {flex: 1},
});

export default LanPrivacyNote;
