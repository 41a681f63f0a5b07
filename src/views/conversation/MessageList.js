import {Chat, defaultTheme} from '@flyerhq/react-native-chat-ui';
import {useCallback, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {shallowEqual, useDispatch, useSelector} from 'react-redux';

import {selectSelfId} from '../../redux/accountSlice';
import {
  loadNewerMessages,
  loadOlderMessages,
  selectMessageWindow,
  windowUpdated,
} from '../../redux/messagesSlice';
import {useRunAction} from '../hooks/useRunAction';
import {useTheme} from '../theme/themeContext';
import {createListItems} from './listItems';
import MessageRow from './MessageRow';
import ScrollToBottomButton from './ScrollToBottomButton';
import {useScrollTarget} from './useScrollTarget';

/** Within this scroll offset the list follows new messages. */
const BOTTOM_OFFSET = 80;
const ROWS_PER_SCREEN = 20;
const VIEWABILITY_CONFIG = {viewAreaCoveragePercentThreshold: 10};

const renderItem = ({item}) => <MessageRow {...item.rowProps} />;
const renderNothing = () => null;

const selectListState = (state, conversationId) => {
  const {messages, unreadDivider, scrollTarget, hasNewer, isAtBottom} =
    selectMessageWindow(state, conversationId);
  return {messages, unreadDivider, scrollTarget, hasNewer, isAtBottom};
};

const MessageList = ({conversationId}) => {
  const {colors} = useTheme();
  const dispatch = useDispatch();
  const runAction = useRunAction();
  const selfId = useSelector(selectSelfId);
  const {messages, unreadDivider, scrollTarget, hasNewer, isAtBottom} =
    useSelector(state => selectListState(state, conversationId), shallowEqual);
  const items = useMemo(
    () => createListItems(messages, unreadDivider),
    [messages, unreadDivider],
  );
  const scroll = useScrollTarget(conversationId, scrollTarget, items);

  const handleScroll = ({nativeEvent}) => {
    const isNowAtBottom =
      !hasNewer && nativeEvent.contentOffset.y < BOTTOM_OFFSET;
    if (isNowAtBottom !== isAtBottom) {
      dispatch(windowUpdated(conversationId, {isAtBottom: isNowAtBottom}));
    }
  };

  const handleViewableItems = useCallback(
    ({viewableItems: [newest]}) =>
      newest &&
      dispatch(windowUpdated(conversationId, {newestVisibleId: newest.key})),
    [conversationId, dispatch],
  );

  return (
    <View style={[styles.frame, !scroll.isPositioned && styles.hidden]}>
      <Chat
        messages={items}
        user={{id: selfId}}
        theme={{
          ...defaultTheme,
          colors: {...defaultTheme.colors, background: colors.background},
        }}
        customBottomComponent={renderNothing}
        flatListProps={{
          ref: scroll.listRef,
          testID: 'message-list',
          renderItem,
          contentContainerStyle: styles.content,
          keyboardShouldPersistTaps: 'handled',
          initialNumToRender: scroll.initialIndex + ROWS_PER_SCREEN,
          windowSize: 9,
          maintainVisibleContentPosition: {
            minIndexForVisible: 0,
            autoscrollToTopThreshold: isAtBottom ? BOTTOM_OFFSET : undefined,
          },
          viewabilityConfig: VIEWABILITY_CONFIG,
          scrollEventThrottle: 16,
          onScroll: handleScroll,
          onViewableItemsChanged: handleViewableItems,
          onScrollToIndexFailed: scroll.scrollToEstimate,
          onStartReachedThreshold: 0.25,
          onStartReached: () => runAction(loadNewerMessages(conversationId)),
          onEndReached: () => runAction(loadOlderMessages(conversationId)),
        }}
      />
      {!isAtBottom && <ScrollToBottomButton conversationId={conversationId} />}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {flex: 1},
  hidden: {opacity: 0},
  content: {flexGrow: 1},
});

export default MessageList;
