import {useNavigation} from '@react-navigation/native';

import {clearCallHistory, removeCallRecord} from '../../redux/callsSlice';
import ActionSheet from '../components/ActionSheet';
import {useFeedback} from '../hooks/useFeedback';
import {usePeople} from '../hooks/usePeople';
import {useRunAction} from '../hooks/useRunAction';
import {useCallActions} from './useStartCall';

const CallRecordMenu = ({record, ...sheetProps}) => {
  const {conversationId} = record;
  const navigation = useNavigation();
  const runAction = useRunAction();
  const {confirmAction} = useFeedback();
  const callActions = useCallActions(conversationId);

  const clearHistory = async () => {
    const isConfirmed = await confirmAction({
      title: 'Clear call history?',
      message: 'This empties the list on this phone. Chats keep their entries.',
      confirmLabel: 'Clear',
      isDestructive: true,
    });
    if (isConfirmed) {
      await runAction(clearCallHistory());
    }
  };

  return (
    <ActionSheet
      title={usePeople().getName(conversationId)}
      actions={[
        ...callActions.map(({label, ...action}) => ({...action, title: label})),
        {
          icon: 'chat-outline',
          title: 'Open chat',
          onPress: () => navigation.navigate('Conversation', {conversationId}),
        },
        {
          icon: 'delete-outline',
          title: 'Remove from history',
          isDestructive: true,
          onPress: () => runAction(removeCallRecord(record.id)),
        },
        {
          icon: 'delete-sweep-outline',
          title: 'Clear call history',
          isDestructive: true,
          onPress: clearHistory,
        },
      ]}
      {...sheetProps}
    />
  );
};

export default CallRecordMenu;
