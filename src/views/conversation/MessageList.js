import {Chat, defaultTheme} from '@flyerhq/react-native-chat-ui';
import {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';

import {selectSelfId} from '../../redux/accountSlice';
import {loadOlderMessages} from '../../redux/messagesSlice';
import {isSameDay} from '../format/time';
import {useRunAction} from '../hooks/useRunAction';
import {useTheme} from '../theme/themeContext';
import MessageRow from './MessageRow';

const toChatItem = (message, index, messages) => ({
  id: message.id,
  type: 'custom',
  author: {id: message.senderId},
  createdAt: message.sentAt,
  message,
  startsDay:
    index === 0 || !isSameDay(messages[index - 1].sentAt, message.sentAt),
});

// chat-ui also inserts a header after each 15-minute pause; the rows draw day separators only.
const renderItem = ({item}) =>
  item.type === 'custom' && (
    <MessageRow
      message={item.message}
      startsDay={item.startsDay}
      endsGroup={!item.nextMessageInGroup}
    />
  );

const renderNothing = () => null;

const MessageList = ({conversationId, messages, hasOlder}) => {
  const {colors} = useTheme();
  const runAction = useRunAction();
  const selfId = useSelector(selectSelfId);
  const items = useMemo(() => messages.map(toChatItem).reverse(), [messages]);

  return (
    <Chat
      messages={items}
      user={{id: selfId}}
      theme={{
        ...defaultTheme,
        colors: {
          ...defaultTheme.colors,
          background: colors.background,
          primary: colors.accent,
        },
      }}
      // The header's text is also its list key.
      customDateHeaderText={String}
      customBottomComponent={renderNothing}
      flatListProps={{
        renderItem,
        contentContainerStyle: styles.content,
        keyboardShouldPersistTaps: 'handled',
      }}
      isLastPage={!hasOlder}
      onEndReached={() => runAction(loadOlderMessages(conversationId))}
    />
  );
};

const styles = StyleSheet.create({
  content: {paddingHorizontal: 12},
});

export default MessageList;
