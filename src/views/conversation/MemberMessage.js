import {useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {selectIsGroup} from '../../redux/conversationsSlice';
import IdentityAvatar from '../components/IdentityAvatar';
import Touchable from '../components/Touchable';
import MessageBubble from './MessageBubble';
import Reactions from './Reactions';
import SendFailure from './SendFailure';
import SwipeToReply from './SwipeToReply';
import {useMessageActions} from './useMessageActions';

const AVATAR_SIZE = 30;
/** A touch that becomes a scroll within this time does not dim the bubble. */
const PRESS_DELAY_MS = 100;
const LONG_PRESS_DELAY_MS = 300;

/** A bubble with its gestures, reactions and, in a group, its sender. */
const MemberMessage = ({message, startsGroup, endsGroup}) => {
  const {conversationId, isOutgoing, senderId} = message;
  const actions = useMessageActions();
  const bubbleRef = useRef(null);
  const showsSender = useSelector(
    state => !isOutgoing && selectIsGroup(state, conversationId),
  );
  const hasReactions = Object.keys(message.reactions ?? {}).length > 0;
  const lineStyle = [styles.line, isOutgoing && styles.outgoing];
  const openMenu = () => actions.openMenu(message, bubbleRef);

  return (
    <SwipeToReply
      isEnabled={actions.canWrite}
      onReply={() => actions.startReply(message)}>
      <View style={lineStyle}>
        {showsSender && (
          <View style={styles.avatar}>
            {endsGroup && <IdentityAvatar id={senderId} size={AVATAR_SIZE} />}
          </View>
        )}
        <Touchable
          ref={bubbleRef}
          testID="message"
          role="group"
          // A screen reader reaches the controls inside only if the bubble is not one element.
          accessible={message.kind === 'text' && !message.quote}
          accessibilityActions={[{name: 'longpress', label: 'Message options'}]}
          unstable_pressDelay={PRESS_DELAY_MS}
          delayLongPress={LONG_PRESS_DELAY_MS}
          style={styles.bubble}
          onAccessibilityAction={openMenu}
          onLongPress={openMenu}>
          <MessageBubble
            message={message}
            continuesGroup={!startsGroup}
            hasSenderName={showsSender && startsGroup}
            onLongPress={openMenu}
            onQuotePress={() => actions.jumpToQuote(message)}
          />
        </Touchable>
      </View>
      {hasReactions && (
        <View style={lineStyle}>
          {showsSender && <View style={styles.avatar} />}
          <Reactions
            reactions={message.reactions}
            onPress={() => actions.openReactions(message)}
          />
        </View>
      )}
      {message.status === 'failed' && <SendFailure message={message} />}
    </SwipeToReply>
  );
};

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'flex-end', gap: 6},
  outgoing: {justifyContent: 'flex-end'},
  avatar: {width: AVATAR_SIZE},
  bubble: {maxWidth: '82%'},
});

export default MemberMessage;
