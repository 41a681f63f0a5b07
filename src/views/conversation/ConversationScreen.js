import {StyleSheet, View} from 'react-native';

import Screen from '../components/Screen';
import LanBanner from '../lan/LanBanner';
import ChatSearchFooter from './ChatSearchFooter';
import ChatSearchHeader from './ChatSearchHeader';
import ConversationFooter from './ConversationFooter';
import ConversationHeader from './ConversationHeader';
import MessageHistory from './MessageHistory';
import {useChatSearch} from './useChatSearch';
import {useHighlightTimeout} from './useHighlightTimeout';
import {useOpenConversation} from './useOpenConversation';

/** Takes `conversationId`, and optionally a `messageId` to jump to or `isSearching`. */
const ConversationScreen = ({route}) => {
  const {conversationId, messageId, isSearching} = route.params;
  const search = useChatSearch(conversationId, isSearching);
  useOpenConversation(conversationId, messageId);
  useHighlightTimeout(conversationId, search.results.length > 0);

  const header = isSearching ? (
    <ChatSearchHeader search={search} />
  ) : (
    <ConversationHeader conversationId={conversationId} />
  );
  return (
    <Screen key={conversationId} header={header}>
      <LanBanner />
      <MessageHistory conversationId={conversationId} />
      <View style={styles.footer}>
        {isSearching ? (
          <ChatSearchFooter search={search} />
        ) : (
          <ConversationFooter conversationId={conversationId} />
        )}
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  footer: {flexShrink: 1, gap: 8, paddingHorizontal: 10, paddingVertical: 8},
});

export default ConversationScreen;
