import {memo} from 'react';
import {View} from 'react-native';
import {useSelector} from 'react-redux';

import {selectMessageWindow} from '../../redux/messagesSlice';
import {createThemedStyles} from '../theme/themeContext';
import DaySeparator from './DaySeparator';
import MemberMessage from './MemberMessage';
import SystemMessage from './SystemMessage';
import UnreadDivider from './UnreadDivider';

const MessageRow = ({
  message,
  startsDay,
  startsGroup,
  endsGroup,
  unreadCount,
}) => {
  const styles = useStyles();
  const isHighlighted = useSelector(
    state =>
      selectMessageWindow(state, message.conversationId).highlightedId ===
      message.id,
  );
  return (
    <View style={endsGroup && styles.lastInGroup}>
      {startsDay && <DaySeparator time={message.sentAt} />}
      {unreadCount > 0 && <UnreadDivider count={unreadCount} />}
      <View
        testID={isHighlighted ? 'highlighted-message' : undefined}
        style={[styles.message, isHighlighted && styles.highlighted]}>
        {message.kind === 'system' ? (
          <SystemMessage message={message} />
        ) : (
          <MemberMessage
            message={message}
            startsGroup={startsGroup}
            endsGroup={endsGroup}
          />
        )}
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(({tones}) => ({
  lastInGroup: {paddingBottom: 6},
  message: {paddingHorizontal: 12, paddingVertical: 1},
  highlighted: {backgroundColor: tones.warning.fill},
}));

export default memo(MessageRow);
