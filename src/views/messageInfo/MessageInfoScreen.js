import {FlatList, StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {LIST_WINDOW_SIZE, SCREEN_MARGIN} from '../../assets/spacing';
import {MINUTE_MS} from '../../durations';
import {selectIsGroup} from '../../redux/conversationsSlice';
import {retryMessage} from '../../redux/messagesSlice';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import ListSkeleton from '../components/ListSkeleton';
import Screen from '../components/Screen';
import SectionTitle from '../components/SectionTitle';
import MessageBubble from '../conversation/MessageBubble';
import {useNow} from '../hooks/useNow';
import {useRunAction} from '../hooks/useRunAction';
import {useStoredMessage} from '../hooks/useStoredMessage';
import {canRetry} from '../outbox/canRetry';
import DeliveryDetails from './DeliveryDetails';
import MemberDeliveryRow from './MemberDeliveryRow';

const STATUS_ORDER = ['failed', 'read', 'delivered', 'sent', 'sending'];

const listCopies = deliveries =>
  Object.entries(deliveries ?? {})
    .map(([id, delivery]) => ({id, ...delivery}))
    .sort(
      (first, second) =>
        STATUS_ORDER.indexOf(first.status) -
        STATUS_ORDER.indexOf(second.status),
    );

const MessageInfoScreen = ({navigation, route: {params}}) => {
  const runAction = useRunAction();
  const now = useNow(MINUTE_MS);
  const {isLoading, error, message, deliveries} = useStoredMessage(params);
  const isGroup = useSelector(state =>
    selectIsGroup(state, params.conversationId),
  );

  if (!message) {
    return (
      <Screen title="Message Info">
        {isLoading ? (
          <ListSkeleton />
        ) : (
          <EmptyState
            icon="message-off-outline"
            title={
              error ? "Couldn't open this message" : 'This message is gone'
            }
            message={
              error
                ? 'Go back and try again.'
                : 'It was deleted, or it disappeared.'
            }
            action={{label: 'Back to chat', onPress: () => navigation.goBack()}}
          />
        )}
      </Screen>
    );
  }

  const copies = listCopies(deliveries);
  const members = isGroup ? copies : [];
  return (
    <Screen
      title="Message Info"
      footer={
        copies.some(canRetry) && (
          <Button
            label="Try again"
            onPress={() => runAction(retryMessage(message))}
          />
        )
      }>
      <FlatList
        data={members}
        windowSize={LIST_WINDOW_SIZE}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.header}>
            <View
              style={[styles.bubble, message.isOutgoing && styles.outgoing]}>
              <MessageBubble message={message} />
            </View>
            <DeliveryDetails
              message={message}
              delivery={isGroup ? null : copies[0]}
              now={now}
            />
            {members.length > 0 && <SectionTitle>Members</SectionTitle>}
          </View>
        }
        renderItem={({item, index}) => (
          <MemberDeliveryRow
            delivery={item}
            now={now}
            isFirst={index === 0}
            isLast={index === members.length - 1}
          />
        )}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  list: {padding: SCREEN_MARGIN},
  header: {gap: 12},
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '82%',
    paddingVertical: 8,
    pointerEvents: 'none',
  },
  outgoing: {alignSelf: 'flex-end'},
});

export default MessageInfoScreen;
