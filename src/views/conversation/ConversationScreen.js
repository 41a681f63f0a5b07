import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {selectMessageWindow} from '../../redux/messagesSlice';
import EmptyState from '../components/EmptyState';
import ListSkeleton from '../components/ListSkeleton';
import Screen from '../components/Screen';
import ConversationFooter from './ConversationFooter';
import ConversationHeader from './ConversationHeader';
import MessageList from './MessageList';
import {useOpenConversation} from './useOpenConversation';

const ConversationScreen = ({route}) => {
  const {conversationId} = route.params;
  const messageWindow = useSelector(state =>
    selectMessageWindow(state, conversationId),
  );
  useOpenConversation(conversationId);

  return (
    <Screen header={<ConversationHeader conversationId={conversationId} />}>
      {!messageWindow && <ListSkeleton />}
      {messageWindow?.messages.length === 0 && (
        <EmptyState
          icon="lock-outline"
          title="Say hello"
          message="Messages here are end-to-end encrypted. Nobody else can read them, not even Lanyard."
        />
      )}
      {messageWindow?.messages.length > 0 && (
        <MessageList conversationId={conversationId} {...messageWindow} />
      )}
      <View style={styles.footer}>
        <ConversationFooter conversationId={conversationId} />
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  footer: {paddingHorizontal: 10, paddingVertical: 8},
});

export default ConversationScreen;
