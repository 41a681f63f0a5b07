import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {RADII} from '../../assets/spacing';
import {SECOND_MS} from '../../durations';
import {selectIsGroup} from '../../redux/conversationsSlice';
import {selectDelay} from '../../redux/outboxSlice';
import AppText from '../components/AppText';
import StatusIcon from '../components/StatusIcon';
import {useNow} from '../hooks/useNow';
import {useTheme} from '../theme/themeContext';
import {getUnsentReason} from './outboxText';

const UnsentReason = ({unsentMessage}) => {
  const {conversationId, failureReason, waitingRecipientIds} = unsentMessage;
  const {text, fill} = useTheme().tones[failureReason ? 'error' : 'queued'];
  const now = useNow(SECOND_MS);
  const delay = useSelector(state => selectDelay(state, waitingRecipientIds));
  const isGroup = useSelector(state => selectIsGroup(state, conversationId));
  return (
    <View style={[styles.reason, {backgroundColor: fill}]}>
      <StatusIcon
        status={failureReason ? 'failed' : 'sending'}
        size={18}
        color={text}
      />
      <AppText variant="secondary" color={text} style={styles.text}>
        {getUnsentReason({unsentMessage, delay, isGroup, now})}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  reason: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADII.tile,
  },
  text: {flex: 1},
});

export default UnsentReason;
