import {useNavigation} from '@react-navigation/native';

import {clearCallHistory, removeCallRecord} from '../../redux/callsSlice';
import ActionSheet from '../components/ActionSheet';
import {useConfirmAndRun} from '../hooks/useConfirmAndRun';
import {usePeople} from '../hooks/usePeople';
import {useRunAction} from '../hooks/useRunAction';
import {useCallActions} from './useStartCall';

const CallRecordMenu = ({record, ...sheetProps}) => {
  const {conversationId} = record;
  const navigation = useNavigation();
  const runAction = useRunAction();
  const confirmAndRun = useConfirmAndRun();
  const callActions = useCallActions(conversationId);

  const clearHistory = () =>
    confirmAndRun(
      {
        title: 'Clear call history?',
        message:
          'This empties the list on this phone. Chats keep their entries.',
        confirmLabel: 'Clear',
        isDestructive: true,
      },
      clearCallHistory(),
    );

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
          icon: 'trash-can-outline',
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
