import {useNavigation} from '@react-navigation/native';

import {deleteMessage} from '../../redux/messagesSlice';
import {useFeedback} from '../hooks/useFeedback';
import {usePlatform} from '../hooks/usePlatform';
import {useRunAction} from '../hooks/useRunAction';
import {useMessageActions} from './useMessageActions';

/** Returns the `{title, icon, isDestructive, onPress}` items of a message's menu. */
export const useMenuItems = message => {
  const navigation = useNavigation();
  const runAction = useRunAction();
  const {clipboard} = usePlatform();
  const {showToast, confirmAction} = useFeedback();
  const {canWrite, startReply} = useMessageActions();

  const copyText = () => {
    clipboard.setText(message.body);
    showToast('Copied');
  };

  const openInfo = () =>
    navigation.navigate('MessageInfo', {
      conversationId: message.conversationId,
      messageId: message.id,
    });

  const confirmDeletion = async () => {
    const isConfirmed = await confirmAction({
      title: 'Delete this message?',
      message:
        message.status === 'sending'
          ? "It will be removed from this phone, and won't be sent to anyone still waiting for it."
          : 'It will be removed from this phone only.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await runAction(deleteMessage(message));
    }
  };

  return [
    canWrite && {
      title: 'Reply',
      icon: 'reply-outline',
      onPress: () => startReply(message),
    },
    message.body && {title: 'Copy', icon: 'content-copy', onPress: copyText},
    {title: 'Info', icon: 'information-outline', onPress: openInfo},
    {
      title: 'Delete for me',
      icon: 'delete-outline',
      isDestructive: true,
      onPress: confirmDeletion,
    },
  ].filter(Boolean);
};
