import {MAX_ASSISTANT_QUESTIONS} from '../../limits';
import {clearAssistantHistory} from '../../redux/assistantSlice';
import ActionSheet from '../components/ActionSheet';
import {useConfirmAndRun} from '../hooks/useConfirmAndRun';

const AssistantMenu = ({isVisible, onClose}) => {
  const confirmAndRun = useConfirmAndRun();

  const clearHistory = () =>
    confirmAndRun(
      {
        title: 'Clear history?',
        message:
          'Your questions, photos and answers will be deleted from this phone.',
        confirmLabel: 'Clear',
        isDestructive: true,
      },
      clearAssistantHistory(),
    );

  return (
    <ActionSheet
      isVisible={isVisible}
      title="Assistant"
      message={`Your last ${MAX_ASSISTANT_QUESTIONS} questions and their answers are kept encrypted on this phone. Recent ones are sent along with each new question. Answers can be wrong.`}
      actions={[
        {
          icon: 'trash-can-outline',
          title: 'Clear history',
          isDestructive: true,
          onPress: clearHistory,
        },
      ]}
      onClose={onClose}
    />
  );
};

export default AssistantMenu;
