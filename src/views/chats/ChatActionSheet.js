import {useSelector} from 'react-redux';

import {selectSelfId} from '../../redux/accountSlice';
import {
  markConversationAsRead,
  removeConversation,
  selectConversation,
  selectConversationTitle,
  setConversationMuted,
} from '../../redux/conversationsSlice';
import {removeGroup} from '../../redux/groups';
import {isMember} from '../../services/groups/roster';
import ActionSheet from '../components/ActionSheet';
import {useConfirmAndRun} from '../hooks/useConfirmAndRun';
import {useRunAction} from '../hooks/useRunAction';

const ChatActionSheet = ({conversationId, ...sheetProps}) => {
  const runAction = useRunAction();
  const confirmAndRun = useConfirmAndRun();
  const selfId = useSelector(selectSelfId);
  const conversation = useSelector(state =>
    selectConversation(state, conversationId),
  );
  const title = useSelector(state =>
    selectConversationTitle(state, conversationId),
  );
  if (!conversation) {
    return null;
  }
  const {id, type, unread, muted} = conversation;
  const isGroup = type === 'group';

  const confirmDeletion = () =>
    confirmAndRun(
      {
        title: 'Delete this chat?',
        message:
          isGroup && isMember(conversation, selfId)
            ? 'You leave the group, and its messages and files are deleted from this phone.'
            : 'Its messages and files are deleted from this phone.',
        confirmLabel: 'Delete',
        isDestructive: true,
      },
      isGroup ? removeGroup(id) : removeConversation(id),
    );

  return (
    <ActionSheet
      title={title}
      actions={[
        unread > 0 && {
          icon: 'check-all',
          title: 'Mark as read',
          onPress: () => runAction(markConversationAsRead(id)),
        },
        {
          icon: muted ? 'bell-outline' : 'bell-off-outline',
          title: muted ? 'Unmute' : 'Mute',
          onPress: () => runAction(setConversationMuted(id, !muted)),
        },
        {
          icon: 'delete-outline',
          title: 'Delete chat',
          isDestructive: true,
          onPress: confirmDeletion,
        },
      ]}
      {...sheetProps}
    />
  );
};

export default ChatActionSheet;
