import {StyleSheet} from 'react-native';

import {retryMessage} from '../../redux/messagesSlice';
import AppText from '../components/AppText';
import StatusIcon from '../components/StatusIcon';
import Touchable from '../components/Touchable';
import {useRunAction} from '../hooks/useRunAction';

const LABEL = 'Not sent. Tap to try again';

const RetryButton = ({message}) => {
  const runAction = useRunAction();
  return (
    <Touchable
      label={LABEL}
      hitSlop={8}
      style={styles.button}
      onPress={() => runAction(retryMessage(message))}>
      <StatusIcon status="failed" size={14} />
      <AppText variant="caption" color="error">
        {LABEL}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-end',
    gap: 4,
    paddingVertical: 6,
  },
});

export default RetryButton;
