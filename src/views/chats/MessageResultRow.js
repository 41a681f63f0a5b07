import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {SCREEN_MARGIN} from '../../assets/spacing';
import {selectConversationTitle} from '../../redux/conversationsSlice';
import {getFirstName} from '../../text/names';
import {createSearchSnippet} from '../../text/searchSnippet';
import {getSearchableText} from '../../text/searchWords';
import AppText from '../components/AppText';
import IdentityAvatar from '../components/IdentityAvatar';
import Touchable from '../components/Touchable';
import {formatListTime} from '../format/time';
import {usePeople} from '../hooks/usePeople';

const MessageResultRow = ({message, query, now, onPress}) => {
  const {id, conversationId, senderId} = message;
  const {getName} = usePeople();
  const title = useSelector(state =>
    selectConversationTitle(state, conversationId),
  );
  const segments = createSearchSnippet(getSearchableText(message), query);
  const prefix =
    senderId === conversationId ? '' : `${getFirstName(getName(senderId))}: `;
  const snippet = prefix + segments.map(({text}) => text).join('');
  const time = formatListTime(message.sentAt, now);

  return (
    <Touchable
      feedback="highlight"
      label={`Message in ${title}, ${snippet}, ${time}`}
      style={styles.row}
      onPress={() => onPress(conversationId, id)}>
      <IdentityAvatar id={conversationId} />
      <View style={styles.fill}>
        <View style={styles.heading}>
          <AppText variant="bodyStrong" numberOfLines={1} style={styles.fill}>
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {time}
          </AppText>
        </View>
        <AppText variant="secondary" color="textSecondary" numberOfLines={2}>
          {prefix}
          {segments.map(({text, isMatch}, index) =>
            isMatch ? (
              <AppText key={index} variant="secondaryStrong" color="accent">
                {text}
              </AppText>
            ) : (
              text
            ),
          )}
        </AppText>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 8,
  },
  heading: {flexDirection: 'row', alignItems: 'center', gap: 8},
  fill: {flex: 1},
});

export default memo(MessageResultRow);
