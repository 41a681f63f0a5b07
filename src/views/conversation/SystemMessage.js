import {StyleSheet, View} from 'react-native';

import {summarizeMessage} from '../../text/messageSummary';
import AppText from '../components/AppText';
import Icon from '../components/Icon';
import {usePeople} from '../hooks/usePeople';

const SystemMessage = ({message}) => {
  const {icon, text, isAlert} = summarizeMessage(message, usePeople());
  const color = isAlert ? 'error' : 'textSecondary';
  return (
    <View style={styles.row}>
      <Icon name={icon} size={16} color={color} />
      <AppText variant="caption" color={color} isCentered style={styles.text}>
        {text}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 24,
    paddingVertical: 6,
  },
  text: {flexShrink: 1},
});

export default SystemMessage;
