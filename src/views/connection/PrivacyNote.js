import {StyleSheet} from 'react-native';

import AppText from '../components/AppText';
import Icon from '../components/Icon';

const PrivacyNote = ({children}) => (
  <AppText
    variant="caption"
    color="textSecondary"
    isCentered
    style={styles.note}>
    <Icon isInline name="lock" size={13} color="textSecondary" /> {children}
  </AppText>
);

const styles = StyleSheet.create({
  note: {padding: 4},
});

export default PrivacyNote;
