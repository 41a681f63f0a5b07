import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {
  markConversationAsRead,
  selectConversation,
  setActiveConversation,
} from '../../redux/conversationsSlice';
import {loadOlderMessages, windowClosed} from '../../redux/messagesSlice';
import {useIsForeground} from '../hooks/useIsForeground';
import {useRunAction} from '../hooks/useRunAction';

/** Loads the newest messages, and marks them as read while the user can see them. */
export const useOpenConversation = conversationId => {
  const dispatch = useDispatch();
  const runAction = useRunAction();
  const isFocused = useIsFocused();
  const isVisible = useIsForeground() && isFocused;
  const conversation = useSelector(state =>
    selectConversation(state, conversationId),
  );

  useEffect(() => {
    runAction(loadOlderMessages(conversationId));
    return () => dispatch(windowClosed(conversationId));
  }, [conversationId, dispatch, runAction]);

  useEffect(() => {
    if (isVisible) {
      dispatch(setActiveConversation(conversationId));
      return () => dispatch(setActiveConversation(null));
    }
  }, [conversationId, isVisible, dispatch]);

  useEffect(() => {
    if (isVisible && conversation?.unread > 0) {
      runAction(markConversationAsRead(conversation.id));
    }
  }, [conversation, isVisible, runAction]);
};
