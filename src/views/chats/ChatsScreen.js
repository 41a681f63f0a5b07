import {useScrollToTop} from '@react-navigation/native';
import {useCallback, useDeferredValue, useRef, useState} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';

import {LIST_WINDOW_SIZE} from '../../assets/spacing';
import {selectChats} from '../../redux/conversationsSlice';
import EmptyState from '../components/EmptyState';
import FloatingButton, {
  FLOATING_BUTTON_CLEARANCE,
} from '../components/FloatingButton';
import Screen from '../components/Screen';
import SearchField from '../components/SearchField';
import ChatActionSheet from './ChatActionSheet';
import ChatRow from './ChatRow';
import ChatsBanner from './ChatsBanner';
import SearchResults from './SearchResults';

const ChatsScreen = ({navigation}) => {
  const chats = useSelector(selectChats);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  const [menu, setMenu] = useState({conversationId: null, isVisible: false});
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const openChat = useCallback(
    (conversationId, messageId) =>
      navigation.navigate('Conversation', {conversationId, messageId}),
    [navigation],
  );
  const openMenu = useCallback(
    conversationId => setMenu({conversationId, isVisible: true}),
    [],
  );
  const openAddContact = () => navigation.navigate('AddContact');

  return (
    <Screen
      isTab
      isPlain
      title="Chats"
      actions={[
        {
          icon: 'creation',
          label: 'Assistant',
          onPress: () => navigation.navigate('Assistant'),
        },
        {
          icon: 'qrcode-scan',
          label: 'Show or scan a code',
          onPress: openAddContact,
        },
      ]}>
      <ChatsBanner hasChats={chats.length > 0} />
      {chats.length === 0 ? (
        <EmptyState
          title="No chats yet"
          message="Scan a friend's QR code or send them your link to start talking."
          action={{
            label: 'Add Contact',
            icon: 'account-plus',
            onPress: openAddContact,
          }}
        />
      ) : (
        <>
          <SearchField
            label="Search chats"
            value={query}
            onChangeText={setQuery}
          />
          {deferredQuery ? (
            <SearchResults
              query={deferredQuery}
              chats={chats}
              onOpen={openChat}
              onOpenMenu={openMenu}
            />
          ) : (
            <FlatList
              ref={listRef}
              data={chats}
              windowSize={LIST_WINDOW_SIZE}
              keyboardShouldPersistTaps="handled"
              keyboardDismissMode="on-drag"
              contentContainerStyle={styles.list}
              renderItem={({item}) => (
                <ChatRow
                  conversation={item}
                  onPress={openChat}
                  onLongPress={openMenu}
                />
              )}
            />
          )}
          {!deferredQuery && (
            <FloatingButton
              icon="pencil"
              label="New chat"
              onPress={() => navigation.navigate('NewChat')}
            />
          )}
        </>
      )}
      <ChatActionSheet
        {...menu}
        onClose={() => setMenu({...menu, isVisible: false})}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  list: {paddingBottom: FLOATING_BUTTON_CLEARANCE},
});

export default ChatsScreen;
