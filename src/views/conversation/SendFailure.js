import {StyleSheet, View} from 'react-native';

import {retryMessage} from '../../redux/messagesSlice';
import AppText from '../components/AppText';
import StatusIcon from '../components/StatusIcon';
import Touchable from '../components/Touchable';
import {useRunAction} from '../hooks/useRunAction';
import {canRetry} from '../outbox/canRetry';
import {getFailureText} from '../outbox/outboxText';

const RETRY_LABEL = 'Not sent. Tap to try again';

/** Says why `message` failed, and retries it on a tap if that can succeed. */
const SendFailure = ({message}) => {
  const runAction = useRunAction();
  const reasonText = getFailureText(message.failureReason);
  const content = (
    <>
      <View style={styles.status}>
        <StatusIcon status="failed" size={14} />
        <AppText variant="caption" color="error" style={styles.text}>
          {canRetry(message) ? RETRY_LABEL : 'Not sent'}
        </AppText>
      </View>
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        {reasonText}
      </AppText>
    </>
  );
  return canRetry(message) ? (
    <Touchable
      label={RETRY_LABEL}
      accessibilityHint={reasonText}
      style={styles.failure}
      onPress={() => runAction(retryMessage(message))}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.failure}>{content}</View>
  );
};

const styles = StyleSheet.create({
  failure: {
    alignSelf: 'flex-end',
    alignItems: 'flex-end',
    gap: 2,
    maxWidth: '100%',
    paddingVertical: 5,
  },
  status: {flexDirection: 'row', alignItems: 'center', gap: 4},
  text: {flexShrink: 1, textAlign: 'right'},
});

export default SendFailure;
