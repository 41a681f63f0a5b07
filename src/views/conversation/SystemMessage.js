import {StyleSheet} from 'react-native';

import {summarizeMessage} from '../../text/messageSummary';
import AppText from '../components/AppText';
import Icon from '../components/Icon';
import {usePeople} from '../hooks/usePeople';

const SystemMessage = ({message}) => {
  const {icon, text, isAlert} = summarizeMessage(message, usePeople());
  const color = isAlert ? 'error' : 'textSecondary';
  return (
    <AppText variant="caption" isCentered style={styles.line}>
      <Icon isInline name={icon} size={14} color={color} />{' '}
      <AppText variant="caption" color={color}>
        {text}
      </AppText>
    </AppText>
  );
};

const styles = StyleSheet.create({
  line: {paddingHorizontal: 24, paddingVertical: 6},
});

export default SystemMessage;
