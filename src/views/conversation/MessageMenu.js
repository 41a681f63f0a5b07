import {useRef} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';

import {toggleReaction} from '../../redux/messagesSlice';
import Overlay from '../components/Overlay';
import ReactionBar from '../emoji/ReactionBar';
import {usePeople} from '../hooks/usePeople';
import {useRunAction} from '../hooks/useRunAction';
import MenuCard from './MenuCard';
import MessageBubble from './MessageBubble';
import {useAnchoredPosition} from './useAnchoredPosition';
import {useMenuItems} from './useMenuItems';
import {useMessageActions} from './useMessageActions';

/** The long-press menu: reactions above a copy of the bubble, and actions below it. */
const MessageMenu = ({message, anchorRef, isVisible, onClose, onPickEmoji}) => {
  const runAction = useRunAction();
  const {selfId} = usePeople();
  const {canWrite} = useMessageActions();
  const items = useMenuItems(message);
  const position = useAnchoredPosition(anchorRef, isVisible);
  const pendingAction = useRef(null);

  const closeThenRun = action => {
    pendingAction.current = action;
    onClose();
  };

  const runPendingAction = () => {
    pendingAction.current?.();
    pendingAction.current = null;
  };

  const pickReaction = emoji => {
    onClose();
    runAction(toggleReaction(message, emoji));
  };

  return (
    <Overlay
      position="center"
      label="Message options"
      isVisible={isVisible}
      style={[styles.frame, position.style]}
      onClose={onClose}
      onHidden={runPendingAction}>
      <Pressable
        accessible={false}
        style={[styles.column, message.isOutgoing && styles.outgoing]}
        onLayout={position.measureFrame}
        onPress={onClose}>
        {canWrite && (
          <ReactionBar
            selectedEmoji={message.reactions?.[selfId]}
            onPick={pickReaction}
            onMore={() => closeThenRun(onPickEmoji)}
          />
        )}
        <View style={styles.bubble} onLayout={position.measureCopy}>
          <MessageBubble message={message} />
        </View>
        <MenuCard items={items} onSelect={item => closeThenRun(item.onPress)} />
      </Pressable>
    </Overlay>
  );
};

const styles = StyleSheet.create({
  frame: {position: 'absolute', left: 12, right: 12},
  column: {flexShrink: 1, alignItems: 'flex-start', gap: 8},
  outgoing: {alignItems: 'flex-end'},
  // A long message is clipped, so that the actions stay on screen.
  bubble: {
    flexShrink: 1,
    maxWidth: '82%',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});

export default MessageMenu;
