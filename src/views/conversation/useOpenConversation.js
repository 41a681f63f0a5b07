import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {shallowEqual, useDispatch, useSelector} from 'react-redux';

import {
  markConversationAsRead,
  selectConversation,
  setActiveConversation,
} from '../../redux/conversationsSlice';
import {
  jumpToMessage,
  loadInitialMessages,
  selectMessageWindow,
  windowClosed,
  windowOpened,
} from '../../redux/messagesSlice';
import {useIsForeground} from '../hooks/useIsForeground';
import {useRunAction} from '../hooks/useRunAction';

/** Returns null unless unread messages may be on screen. `throughId` is undefined at the bottom. */
const selectReadPosition = (state, conversationId) => {
  const conversation = selectConversation(state, conversationId);
  const {scrollTarget, isAtBottom, newestVisibleId} = selectMessageWindow(
    state,
    conversationId,
  );
  const isPositioned = !scrollTarget && (isAtBottom || newestVisibleId);
  return conversation?.unread > 0 && isPositioned
    ? {conversation, throughId: isAtBottom ? undefined : newestVisibleId}
    : null;
};

/** Loads the messages, and marks them as read as far as the user has seen them. */
export const useOpenConversation = (conversationId, messageId) => {
  const dispatch = useDispatch();
  const runAction = useRunAction();
  const isFocused = useIsFocused();
  const isVisible = useIsForeground() && isFocused;
  const wasVisible = useRef(isVisible);
  const readPosition = useSelector(
    state => selectReadPosition(state, conversationId),
    shallowEqual,
  );

  useEffect(() => {
    const loadMessages = async () => {
      const hasJumped =
        messageId &&
        (await runAction(jumpToMessage(conversationId, messageId)));
      if (!hasJumped) {
        await runAction(loadInitialMessages(conversationId));
      }
    };
    dispatch(windowOpened(conversationId));
    loadMessages();
    return () => dispatch(windowClosed(conversationId));
  }, [conversationId, messageId, dispatch, runAction]);

  useEffect(() => {
    if (isVisible) {
      dispatch(setActiveConversation(conversationId));
      return () => dispatch(setActiveConversation(null));
    }
  }, [conversationId, isVisible, dispatch]);

  useEffect(() => {
    if (isVisible && readPosition) {
      const {conversation, throughId} = readPosition;
      // Messages that arrived while the chat was hidden may fill more than the
      // screen, so it reopens at the first of them.
      const isResuming = !wasVisible.current && !throughId;
      runAction(
        isResuming
          ? loadInitialMessages(conversation.id)
          : markConversationAsRead(conversation.id, {throughId}),
      );
    }
    wasVisible.current = isVisible;
  }, [readPosition, isVisible, runAction]);
};
