import {StyleSheet} from 'react-native';

import {SECOND_MS} from '../../durations';
import AppText from '../components/AppText';
import {useNow} from '../hooks/useNow';
import {getCallStatusText} from './callText';

/** The call's state, or its running duration, which a screen reader does not announce. */
const CallStatus = ({call, ...textProps}) => {
  const now = useNow(SECOND_MS / 2);
  return (
    <AppText
      aria-live={call.state === 'connected' ? 'off' : 'polite'}
      style={styles.text}
      {...textProps}>
      {getCallStatusText(call, now)}
    </AppText>
  );
};

const styles = StyleSheet.create({
  text: {fontVariant: ['tabular-nums']},
});

export default CallStatus;
