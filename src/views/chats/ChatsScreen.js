import {useCallback, useState} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';

import {MINUTE_MS} from '../../durations';
import {selectChats} from '../../redux/conversationsSlice';
import {matchesQuery} from '../../text/search';
import EmptyState from '../components/EmptyState';
import FloatingButton, {
  FLOATING_BUTTON_CLEARANCE,
} from '../components/FloatingButton';
import Screen from '../components/Screen';
import SearchField from '../components/SearchField';
import {useNow} from '../hooks/useNow';
import {usePeople} from '../hooks/usePeople';
import ChatRow from './ChatRow';

const ChatsScreen = ({navigation}) => {
  const chats = useSelector(selectChats);
  const {getName} = usePeople();
  const now = useNow(MINUTE_MS);
  const [query, setQuery] = useState('');
  const matches = query
    ? chats.filter(chat => matchesQuery(chat.title ?? getName(chat.id), query))
    : chats;
  const openChat = useCallback(
    conversationId => navigation.navigate('Conversation', {conversationId}),
    [navigation],
  );
  const openAddContact = () => navigation.navigate('AddContact');

  return (
    <Screen
      isTab
      isPlain
      title="Chats"
      actions={[
        {
          icon: 'qrcode-scan',
          label: 'Show or scan a code',
          onPress: openAddContact,
        },
      ]}>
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
          {matches.length === 0 ? (
            <EmptyState
              icon="magnify"
              title="No results"
              message="Check the spelling or try another word."
            />
          ) : (
            <FlatList
              data={matches}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.list}
              renderItem={({item}) => (
                <ChatRow conversation={item} now={now} onPress={openChat} />
              )}
            />
          )}
          <FloatingButton
            icon="pencil"
            label="New chat"
            onPress={() => navigation.navigate('NewChat')}
          />
        </>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  list: {paddingBottom: FLOATING_BUTTON_CLEARANCE},
});

export default ChatsScreen;
