import {View} from 'react-native';

import {RADII} from '../../assets/spacing';
import Touchable from '../components/Touchable';
import {createThemedStyles} from '../theme/themeContext';
import MessageContent from './MessageContent';
import Quote from './Quote';
import SenderName from './SenderName';

const MessageBubble = ({
  message,
  hasTail,
  hasSenderName,
  onLongPress,
  onQuotePress,
}) => {
  const styles = useStyles();
  const sideStyles = message.isOutgoing
    ? [styles.outgoing, hasTail && styles.outgoingTail]
    : [styles.incoming, hasTail && styles.incomingTail];
  const hasHeader = hasSenderName || Boolean(message.quote);
  return (
    <View style={[styles.bubble, sideStyles]}>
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
      <MessageContent message={message} onLongPress={onLongPress} />
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  bubble: {overflow: 'hidden', borderRadius: RADII.bubble},
  incoming: {backgroundColor: colors.surface},
  outgoing: {backgroundColor: colors.outgoingBubble},
  incomingTail: {borderBottomStartRadius: RADII.bubbleTail},
  outgoingTail: {borderBottomEndRadius: RADII.bubbleTail},
  header: {gap: 4, paddingHorizontal: 8, paddingTop: 8},
  aboveText: {marginBottom: -5},
}));

export default MessageBubble;
