import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useSelector} from 'react-redux';

import {openConversation} from '../../navigation/actions';
import {
  selectConversation,
  setConversationMuted,
  setConversationTimer,
} from '../../redux/conversationsSlice';
import Row from '../components/Row';
import RowGroup from '../components/RowGroup';
import SwitchRow from '../components/SwitchRow';
import {useRunAction} from '../hooks/useRunAction';
import TimerSheet, {formatTimer} from './TimerSheet';

/** The rows that a contact's and a group's info screens share. */
const ChatSettings = ({conversationId, canSetTimer = true}) => {
  const navigation = useNavigation();
  const runAction = useRunAction();
  const [isChoosingTimer, setIsChoosingTimer] = useState(false);
  const conversation = useSelector(state =>
    selectConversation(state, conversationId),
  );
  const expiresInSeconds = conversation?.expiresInSeconds ?? null;

  const openSearch = () =>
    navigation.dispatch(openConversation(conversationId, {isSearching: true}));

  return (
    <>
      <RowGroup>
        <Row
          icon="image-multiple-outline"
          title="Media and files"
          onPress={() => navigation.navigate('ChatMedia', {conversationId})}
        />
        <Row icon="magnify" title="Search in chat" onPress={openSearch} />
        {conversation && (
          <SwitchRow
            icon="bell-off-outline"
            title="Mute"
            value={conversation.muted}
            onChange={isMuted =>
              runAction(setConversationMuted(conversationId, isMuted))
            }
          />
        )}
        <Row
          icon="timer-outline"
          title="Disappearing messages"
          subtitle={formatTimer(expiresInSeconds)}
          onPress={canSetTimer ? () => setIsChoosingTimer(true) : undefined}
        />
      </RowGroup>
      <TimerSheet
        isVisible={isChoosingTimer}
        selectedSeconds={expiresInSeconds}
        onSelect={seconds =>
          runAction(setConversationTimer(conversationId, seconds))
        }
        onClose={() => setIsChoosingTimer(false)}
      />
    </>
  );
};

export default ChatSettings;
