import {memo} from 'react';
import {useSelector} from 'react-redux';

import {MINUTE_MS} from '../../durations';
import {selectConversationTitle} from '../../redux/conversationsSlice';
import {getFirstName} from '../../text/names';
import {createSearchSnippet} from '../../text/searchSnippet';
import {getSearchableText} from '../../text/searchWords';
import AppText from '../components/AppText';
import {formatListTime} from '../format/time';
import {useNow} from '../hooks/useNow';
import {usePeople} from '../hooks/usePeople';
import ChatRowFrame from './ChatRowFrame';

const MessageResultRow = ({message, query, onPress}) => {
  const {id, conversationId, senderId} = message;
  const {getName} = usePeople();
  const title = useSelector(state =>
    selectConversationTitle(state, conversationId),
  );
  const segments = createSearchSnippet(getSearchableText(message), query);
  const prefix =
    senderId === conversationId ? '' : `${getFirstName(getName(senderId))}: `;
  const snippet = prefix + segments.map(({text}) => text).join('');
  const time = formatListTime(message.sentAt, useNow(MINUTE_MS));

  return (
    <ChatRowFrame
      conversationId={conversationId}
      title={title}
      time={time}
      label={`Message in ${title}, ${snippet}, ${time}`}
      onPress={() => onPress(conversationId, id)}>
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
    </ChatRowFrame>
  );
};

export default memo(MessageResultRow);
