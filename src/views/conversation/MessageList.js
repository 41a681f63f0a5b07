import {Chat, defaultTheme} from '@flyerhq/react-native-chat-ui';
import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {shallowEqual, useSelector} from 'react-redux';

import {selectSelfId} from '../../redux/accountSlice';
import {selectMessageWindow} from '../../redux/messagesSlice';
import {useTheme} from '../theme/themeContext';
import {createListItems} from './listItems';
import MessageRow from './MessageRow';
import ScrollToBottomButton from './ScrollToBottomButton';
import {useScrollTarget} from './useScrollTarget';
import {useViewport} from './useViewport';

const ROWS_PER_SCREEN = 20;

const renderItem = ({item}) => <MessageRow {...item.rowProps} />;
const renderNothing = () => null;

const selectListState = (state, conversationId) => {
  const {messages, unreadDivider, scrollTarget, hasNewer, isAtBottom} =
    selectMessageWindow(state, conversationId);
  return {messages, unreadDivider, scrollTarget, hasNewer, isAtBottom};
};

const MessageList = ({conversationId}) => {
  const {colors} = useTheme();
  const selfId = useSelector(selectSelfId);
  const listState = useSelector(
    state => selectListState(state, conversationId),
    shallowEqual,
  );
  const {messages, unreadDivider, scrollTarget, isAtBottom} = listState;
  const items = useMemo(
    () => createListItems(messages, unreadDivider),
    [messages, unreadDivider],
  );
  const scroll = useScrollTarget(conversationId, scrollTarget, items);
  const viewportProps = useViewport(conversationId, listState);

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
          onScrollToIndexFailed: scroll.scrollToEstimate,
          ...viewportProps,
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
