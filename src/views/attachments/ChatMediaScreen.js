import {useState} from 'react';
import {FlatList, StyleSheet} from 'react-native';

import {LIST_WINDOW_SIZE, SCREEN_MARGIN} from '../../assets/spacing';
import {openConversation} from '../../navigation/actions';
import {listAttachments} from '../../redux/attachmentsSlice';
import EmptyState from '../components/EmptyState';
import ListSkeleton from '../components/ListSkeleton';
import Screen from '../components/Screen';
import SegmentedControl from '../components/SegmentedControl';
import ReadErrorState from '../media/ReadErrorState';
import {useThunkResult} from '../media/useThunkResult';
import MediaCard from './MediaCard';
import MediaTile, {COLUMN_COUNT} from './MediaTile';

const TABS = [
  {
    label: 'Media',
    kinds: ['image', 'video'],
    noun: 'photos or videos',
    icon: 'image-multiple-outline',
    Item: MediaTile,
    columnCount: COLUMN_COUNT,
  },
  {
    label: 'Files',
    kinds: ['file'],
    noun: 'files',
    icon: 'file-document-outline',
    Item: MediaCard,
  },
  {
    label: 'Voice',
    kinds: ['voice'],
    noun: 'voice messages',
    icon: 'microphone-outline',
    Item: MediaCard,
  },
];

const ChatMediaScreen = ({navigation, route}) => {
  const {conversationId} = route.params;
  const [tabIndex, setTabIndex] = useState(0);
  const tab = TABS[tabIndex];
  const {value: entries, error} = useThunkResult(
    listAttachments,
    conversationId,
  );
  const messageIds = entries
    ?.filter(({kind}) => tab.kinds.includes(kind))
    .map(({messageId}) => messageId)
    .reverse();

  return (
    <Screen title="Media and Files">
      <SegmentedControl
        label="Kind"
        options={TABS.map(({label}, index) => ({label, value: index}))}
        value={tabIndex}
        style={styles.tabs}
        onChange={setTabIndex}
      />
      {!entries && !error && <ListSkeleton />}
      {error && <ReadErrorState />}
      {messageIds?.length === 0 && (
        <EmptyState
          icon={tab.icon}
          title={`No ${tab.noun} yet`}
          message="The ones you send and receive in this chat will appear here."
          action={{
            label: 'Go to chat',
            variant: 'tonal',
            onPress: () =>
              navigation.dispatch(openConversation(conversationId)),
          }}
        />
      )}
      {messageIds?.length > 0 && (
        <FlatList
          key={tab.label}
          data={messageIds}
          numColumns={tab.columnCount}
          initialNumToRender={6}
          maxToRenderPerBatch={3}
          windowSize={LIST_WINDOW_SIZE}
          keyExtractor={messageId => messageId}
          contentContainerStyle={styles.list}
          renderItem={({item}) => (
            <tab.Item conversationId={conversationId} messageId={item} />
          )}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  tabs: {margin: SCREEN_MARGIN, marginBottom: 12},
  list: {paddingHorizontal: SCREEN_MARGIN - 2, paddingBottom: SCREEN_MARGIN},
});

export default ChatMediaScreen;
