import {useState} from 'react';
import {useSelector} from 'react-redux';

import {selectHasTurns} from '../../redux/assistantSlice';
import {selectConnection} from '../../redux/connectionSlice';
import Banner from '../components/Banner';
import Screen from '../components/Screen';
import AssistantMenu from './AssistantMenu';
import QuestionComposer from './QuestionComposer';
import Suggestions from './Suggestions';
import TurnList from './TurnList';
import {useQuestionDraft} from './useQuestionDraft';

const AssistantScreen = () => {
  const hasTurns = useSelector(selectHasTurns);
  const isOnline = useSelector(state => selectConnection(state).isOnline);
  const draft = useQuestionDraft();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const menuAction = {
    icon: 'dots-vertical',
    label: 'More options',
    onPress: () => setIsMenuVisible(true),
  };

  const applySuggestion = ({text, needsImage}) => {
    draft.prependText(text);
    if (needsImage && !draft.image) {
      draft.pickImage();
    }
  };

  return (
    <Screen title="Assistant" actions={hasTurns ? [menuAction] : []}>
      <Banner
        tone="notice"
        icon="lock-open-variant-outline"
        message="Text and images you send here go to the AI service, which is not end-to-end encrypted."
      />
      {!isOnline && <Banner icon="wifi-off" message="Needs internet" />}
      {hasTurns ? (
        <TurnList onEditQuestion={draft.restoreQuestion} />
      ) : (
        <Suggestions
          hasTypedText={draft.text !== ''}
          onSelect={applySuggestion}
        />
      )}
      <QuestionComposer draft={draft} />
      <AssistantMenu
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
      />
    </Screen>
  );
};

export default AssistantScreen;
