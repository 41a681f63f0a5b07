import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import AppText from '../components/AppText';
import {formatDay} from '../format/time';
import {usePlatform} from '../hooks/usePlatform';
import MessageBubble from './MessageBubble';
import RetryButton from './RetryButton';
import SystemMessage from './SystemMessage';

const MessageRow = ({message, startsDay, endsGroup}) => {
  const {clock} = usePlatform();
  return (
    <View style={endsGroup ? styles.lastInGroup : styles.inGroup}>
      {startsDay && (
        <AppText
          variant="captionStrong"
          color="textSecondary"
          isCentered
          style={styles.day}>
          {formatDay(message.sentAt, clock.now())}
        </AppText>
      )}
      {message.kind === 'system' ? (
        <SystemMessage message={message} />
      ) : (
        <MessageBubble message={message} hasTail={endsGroup} />
      )}
      {message.status === 'failed' && <RetryButton message={message} />}
    </View>
  );
};

const styles = StyleSheet.create({
  inGroup: {paddingBottom: 2},
  lastInGroup: {paddingBottom: 8},
  day: {paddingVertical: 10},
});

export default memo(MessageRow);
