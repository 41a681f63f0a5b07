import {StyleSheet, View} from 'react-native';

import {retryMessage} from '../../redux/messagesSlice';
import AppText from '../components/AppText';
import StatusIcon from '../components/StatusIcon';
import Touchable from '../components/Touchable';
import {getErrorText} from '../format/errorText';
import {useRunAction} from '../hooks/useRunAction';

const LABEL = 'Not sent. Tap to try again';

const RetryButton = ({message}) => {
  const runAction = useRunAction();
  return (
    <View style={styles.failure}>
      <Touchable
        label={LABEL}
        hitSlop={12}
        style={styles.button}
        onPress={() => runAction(retryMessage(message))}>
        <StatusIcon status="failed" size={14} />
        <AppText variant="caption" color="error">
          {LABEL}
        </AppText>
      </Touchable>
      <AppText variant="caption" color="textSecondary">
        {getErrorText({code: message.failureReason})}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  failure: {alignItems: 'flex-end', paddingVertical: 4},
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingVertical: 2,
  },
});

export default RetryButton;
