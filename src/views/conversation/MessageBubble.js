import {View} from 'react-native';

import {RADII} from '../../assets/spacing';
import {createThemedStyles} from '../theme/themeContext';
import MessageContent from './MessageContent';

const MessageBubble = ({message, hasTail}) => {
  const styles = useStyles();
  const sideStyles = message.isOutgoing
    ? [styles.outgoing, hasTail && styles.outgoingTail]
    : [styles.incoming, hasTail && styles.incomingTail];
  return (
    <View testID="message" style={[styles.bubble, sideStyles]}>
      <MessageContent message={message} />
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  bubble: {maxWidth: '82%', overflow: 'hidden', borderRadius: RADII.bubble},
  incoming: {alignSelf: 'flex-start', backgroundColor: colors.surface},
  outgoing: {alignSelf: 'flex-end', backgroundColor: colors.outgoingBubble},
  incomingTail: {borderBottomStartRadius: RADII.bubbleTail},
  outgoingTail: {borderBottomEndRadius: RADII.bubbleTail},
}));

export default MessageBubble;
