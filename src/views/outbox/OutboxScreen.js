import {FlatList, StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';

import {LIST_WINDOW_SIZE, SCREEN_MARGIN} from '../../assets/spacing';
import {
  selectOutboxCounts,
  selectUnsentMessages,
} from '../../redux/outboxSlice';
import EmptyState from '../components/EmptyState';
import Screen from '../components/Screen';
import SectionTitle from '../components/SectionTitle';
import OutboxCard from './OutboxCard';
import {formatOutboxCounts} from './outboxText';

const getKey = ({payloadId}) => payloadId;
const renderCard = ({item}) => <OutboxCard unsentMessage={item} />;

const OutboxScreen = () => {
  const unsentMessages = useSelector(selectUnsentMessages);
  const counts = useSelector(selectOutboxCounts);
  return (
    <Screen title="Outbox">
      {unsentMessages.length > 0 ? (
        <FlatList
          data={unsentMessages}
          keyExtractor={getKey}
          renderItem={renderCard}
          initialNumToRender={6}
          windowSize={LIST_WINDOW_SIZE}
          contentContainerStyle={styles.list}
          ListHeaderComponent={
            <SectionTitle>{formatOutboxCounts(counts)}</SectionTitle>
          }
        />
      ) : (
        <EmptyState
          icon="tray-arrow-up"
          title="Nothing is waiting"
          message="Messages that can't be sent right away wait here, and send by themselves."
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  list: {padding: SCREEN_MARGIN},
});

export default OutboxScreen;
