import {useNavigation} from '@react-navigation/native';

import {deleteMessage} from '../../redux/messagesSlice';
import {useConfirmAndRun} from '../hooks/useConfirmAndRun';
import {useCopyText} from '../hooks/useCopyText';
import {useMessageActions} from './useMessageActions';

/** Returns the `{title, icon, isDestructive, onPress}` items of a message's menu. */
export const useMenuItems = message => {
  const navigation = useNavigation();
  const confirmAndRun = useConfirmAndRun();
  const copyText = useCopyText();
  const {canWrite, startReply} = useMessageActions();

  const openInfo = () =>
    navigation.navigate('MessageInfo', {
      conversationId: message.conversationId,
      messageId: message.id,
    });

  const confirmDeletion = () =>
    confirmAndRun(
      {
        title: 'Delete this message?',
        message:
          message.status === 'sending'
            ? "It will be removed from this phone, and won't be sent to anyone still waiting for it."
            : 'It will be removed from this phone only.',
        confirmLabel: 'Delete',
        isDestructive: true,
      },
      deleteMessage(message),
    );

  return [
    canWrite && {
      title: 'Reply',
      icon: 'reply-outline',
      onPress: () => startReply(message),
    },
    message.body && {
      title: 'Copy',
      icon: 'content-copy',
      onPress: () => copyText(message.body),
    },
    {title: 'Info', icon: 'information-outline', onPress: openInfo},
    {
      title: 'Delete for me',
      icon: 'delete-outline',
      isDestructive: true,
      onPress: confirmDeletion,
    },
  ].filter(Boolean);
};
