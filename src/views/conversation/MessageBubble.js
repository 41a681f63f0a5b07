import {View} from 'react-native';

import {RADII} from '../../assets/spacing';
import AppText from '../components/AppText';
import {createThemedStyles} from '../theme/themeContext';
import MessageMeta from './MessageMeta';

const MessageBubble = ({message, hasTail}) => {
  const styles = useStyles();
  const sideStyles = message.isOutgoing
    ? [styles.outgoing, hasTail && styles.outgoingTail]
    : [styles.incoming, hasTail && styles.incomingTail];
  return (
    <View testID="message" style={[styles.bubble, sideStyles]}>
      <AppText style={styles.text}>{message.body}</AppText>
      <MessageMeta message={message} />
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  bubble: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: 10,
    maxWidth: '82%',
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADII.bubble,
  },
  incoming: {alignSelf: 'flex-start', backgroundColor: colors.surface},
  outgoing: {alignSelf: 'flex-end', backgroundColor: colors.outgoingBubble},
  incomingTail: {borderBottomStartRadius: RADII.bubbleTail},
  outgoingTail: {borderBottomEndRadius: RADII.bubbleTail},
  text: {flexShrink: 1, maxWidth: '100%'},
}));

export default MessageBubble;
