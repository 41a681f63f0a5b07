import {I18nManager, StyleSheet, View} from 'react-native';

import {getTextDirection} from '../../text/direction';
import {isOnlyEmoji} from '../../text/emoji';
import LinkedText from '../components/LinkedText';
import MessageMeta from './MessageMeta';

const MAX_LARGE_EMOJI_COUNT = 3;

// React Native mirrors `left` and `right` in a right-to-left layout.
const getDirectionStyle = text => {
  const writingDirection = getTextDirection(text);
  const layoutDirection = I18nManager.isRTL ? 'rtl' : 'ltr';
  return {
    writingDirection,
    textAlign: writingDirection === layoutDirection ? 'left' : 'right',
  };
};

/** A message's text or caption. The time follows it, or wraps below it, so they never overlap. */
const MessageText = ({message, onLongPress}) => {
  const text = message.body ?? '';
  return (
    <View style={styles.content}>
      <LinkedText
        text={text}
        variant={isOnlyEmoji(text, MAX_LARGE_EMOJI_COUNT) ? 'display' : 'body'}
        style={[styles.text, getDirectionStyle(text)]}
        onLinkLongPress={onLongPress}
      />
      <MessageMeta message={message} />
    </View>
  );
};

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: 10,
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
  // No flexGrow: on a phone, Yoga would then narrow the text instead of wrapping the time.
  text: {flexShrink: 1, maxWidth: '100%'},
});

export default MessageText;
