import {memo} from 'react';
import {shallowEqual, useSelector} from 'react-redux';

import {
  loadInitialMessages,
  selectMessageWindow,
} from '../../redux/messagesSlice';
import EmptyState from '../components/EmptyState';
import {useRunAction} from '../hooks/useRunAction';
import MessageActionsProvider from './MessageActionsProvider';
import MessageList from './MessageList';
import MessageSkeleton from './MessageSkeleton';

const MessageHistory = ({conversationId}) => {
  const runAction = useRunAction();
  const {status, revision, isEmpty} = useSelector(state => {
    const messageWindow = selectMessageWindow(state, conversationId);
    return {
      status: messageWindow.status,
      revision: messageWindow.revision,
      isEmpty: messageWindow.messages.length === 0,
    };
  }, shallowEqual);

  if (status === 'loading') {
    return <MessageSkeleton />;
  }
  if (status === 'failed') {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title="Couldn't open this chat"
        message="Its messages could not be read from this phone's storage."
        action={{
          label: 'Try again',
          onPress: () => runAction(loadInitialMessages(conversationId)),
        }}
      />
    );
  }
  return (
    <MessageActionsProvider conversationId={conversationId}>
      {isEmpty ? (
        <EmptyState
          icon="lock-outline"
          title="Say hello"
          message="Messages here are end-to-end encrypted. Not even Lanyard can read them."
        />
      ) : (
        <MessageList key={revision} conversationId={conversationId} />
      )}
    </MessageActionsProvider>
  );
};

export default memo(MessageHistory);
