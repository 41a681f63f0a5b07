import {memo} from 'react';
import {SectionList, StyleSheet} from 'react-native';

import {LIST_WINDOW_SIZE, SCREEN_MARGIN} from '../../assets/spacing';
import {matchesQuery} from '../../text/search';
import EmptyState from '../components/EmptyState';
import ListSkeleton from '../components/ListSkeleton';
import SectionTitle from '../components/SectionTitle';
import {useMessageSearch} from '../hooks/useMessageSearch';
import {usePeople} from '../hooks/usePeople';
import ChatRow from './ChatRow';
import MessageResultRow from './MessageResultRow';

/** The `chats` whose name matches `query`, then their matching messages. */
const SearchResults = ({query, chats, onOpen, onOpenMenu}) => {
  const {getName} = usePeople();
  const {status, results, loadMore, retrySearch} = useMessageSearch(query);
  const chatIds = new Set(chats.map(({id}) => id));
  const sections = [
    {
      key: 'Chats',
      data: chats.filter(chat =>
        matchesQuery(chat.title ?? getName(chat.id), query),
      ),
      renderItem: ({item}) => (
        <ChatRow
          conversation={item}
          onPress={onOpen}
          onLongPress={onOpenMenu}
        />
      ),
    },
    {
      key: 'Messages',
      data: results.filter(({conversationId}) => chatIds.has(conversationId)),
      renderItem: ({item}) => (
        <MessageResultRow message={item} query={query} onPress={onOpen} />
      ),
    },
  ].filter(({data}) => data.length > 0);

  if (status === 'failed') {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title="Couldn't search"
        message="Your messages could not be read from this phone's storage."
        action={{label: 'Try again', onPress: retrySearch}}
      />
    );
  }
  if (sections.length === 0) {
    return status === 'pending' ? (
      <ListSkeleton />
    ) : (
      <EmptyState
        icon="magnify"
        title="No results"
        message="Check the spelling or try another word."
      />
    );
  }
  return (
    <SectionList
      sections={sections}
      windowSize={LIST_WINDOW_SIZE}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      renderSectionHeader={({section}) => (
        <SectionTitle style={styles.title}>{section.key}</SectionTitle>
      )}
      onEndReached={loadMore}
    />
  );
};

const styles = StyleSheet.create({
  title: {paddingHorizontal: SCREEN_MARGIN, paddingTop: 12, paddingBottom: 4},
});

export default memo(SearchResults);
