import {View} from 'react-native';

import AttachmentContent from '../attachments/AttachmentContent';
import Touchable from '../components/Touchable';
import {createThemedStyles} from '../theme/themeContext';
import {getBubbleCorners} from './bubbleStyle';
import MessageText from './MessageText';
import Quote from './Quote';
import SenderName from './SenderName';

const MessageBubble = ({
  message,
  continuesGroup,
  hasSenderName,
  onLongPress,
  onQuotePress,
}) => {
  const styles = useStyles();
  const {isOutgoing} = message;
  const hasHeader = hasSenderName || Boolean(message.quote);
  return (
    <View
      style={[
        isOutgoing ? styles.outgoing : styles.incoming,
        getBubbleCorners({isOutgoing, continuesGroup}),
      ]}>
      {hasHeader && (
        <View
          style={[styles.header, message.kind === 'text' && styles.aboveText]}>
          {hasSenderName && <SenderName id={message.senderId} />}
          {message.quote && (
            <Touchable
              accessibilityHint="Shows the original message"
              onPress={onQuotePress}
              onLongPress={onLongPress}>
              <Quote quote={message.quote} />
            </Touchable>
          )}
        </View>
      )}
      {message.attachment ? (
        <AttachmentContent
          message={message}
          continuesGroup={continuesGroup && !hasHeader}
          onLongPress={onLongPress}
        />
      ) : (
        <MessageText message={message} onLongPress={onLongPress} />
      )}
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  incoming: {backgroundColor: colors.surface},
  outgoing: {backgroundColor: colors.outgoingBubble},
  header: {gap: 4, paddingHorizontal: 8, paddingTop: 8},
  aboveText: {marginBottom: -5},
}));

export default MessageBubble;
