import {memo} from 'react';
import {View} from 'react-native';
import {useSelector} from 'react-redux';

import {MINUTE_MS} from '../../durations';
import {selectContact} from '../../redux/contactsSlice';
import {
  selectConversationTitle,
  selectIsRequest,
  selectUsedRoute,
} from '../../redux/conversationsSlice';
import {selectDraft} from '../../redux/draftsSlice';
import AppText from '../components/AppText';
import Badge from '../components/Badge';
import CountBadge from '../components/CountBadge';
import Icon from '../components/Icon';
import RouteBadge from '../components/RouteBadge';
import StatusIcon from '../components/StatusIcon';
import {useTypingText} from '../conversation/useTypingText';
import {ROUTE_STYLES} from '../format/routes';
import {formatListTime} from '../format/time';
import {useNow} from '../hooks/useNow';
import {usePeople} from '../hooks/usePeople';
import {createThemedStyles} from '../theme/themeContext';
import {getChatPreview} from './chatPreview';
import ChatRowFrame from './ChatRowFrame';

const ChatRow = ({conversation, onPress, onLongPress}) => {
  const {id, lastMessageAt, unread, muted} = conversation;
  const styles = useStyles();
  const title = useSelector(state => selectConversationTitle(state, id));
  const route = useSelector(state => selectUsedRoute(state, id));
  const isRequest = useSelector(state => selectIsRequest(state, id));
  const hasNewKey = useSelector(
    state => selectContact(state, id)?.keyChangePending,
  );
  const draft = useSelector(state => selectDraft(state, id));
  const typingText = useTypingText(id);
  const people = usePeople();
  const time = formatListTime(lastMessageAt, useNow(MINUTE_MS));
  const preview = getChatPreview(conversation, {
    typingText,
    draft,
    isRequest,
    people,
  });
  const previewColor = preview.color ?? 'textSecondary';
  const labelParts = [
    title,
    isRequest ? 'Request' : ROUTE_STYLES[route]?.label,
    [preview.prefix, preview.text].filter(Boolean).join(' '),
    time,
    unread > 0 && `${unread} unread`,
    hasNewKey && 'Key changed',
    muted && 'Muted',
  ];

  return (
    <ChatRowFrame
      conversationId={id}
      title={title}
      badge={
        isRequest ? (
          <Badge label="Request" />
        ) : (
          route && <RouteBadge route={route} />
        )
      }
      time={time}
      label={labelParts.filter(Boolean).join(', ')}
      accessibilityActions={[{name: 'longpress', label: 'Chat options'}]}
      onAccessibilityAction={() => onLongPress(id)}
      onPress={() => onPress(id)}
      onLongPress={() => onLongPress(id)}>
      <View style={styles.line}>
        {preview.prefix && (
          <AppText variant="secondaryStrong" color="accent">
            {preview.prefix}
          </AppText>
        )}
        {preview.status && <StatusIcon status={preview.status} size={16} />}
        {preview.icon && (
          <Icon isInline name={preview.icon} size={16} color={previewColor} />
        )}
        <AppText
          variant="secondary"
          color={previewColor}
          numberOfLines={1}
          style={styles.preview}>
          {preview.text}
        </AppText>
        {hasNewKey && (
          <Icon isInline name="key-alert" size={20} color="error" />
        )}
        {muted && (
          <Icon
            isInline
            name="bell-off-outline"
            size={18}
            color="textSecondary"
          />
        )}
        {unread > 0 && (
          <CountBadge count={unread} style={muted && styles.mutedCount} />
        )}
      </View>
    </ChatRowFrame>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  line: {flexDirection: 'row', alignItems: 'center', gap: 4},
  preview: {flex: 1, marginEnd: 4},
  mutedCount: {backgroundColor: colors.textSecondary},
}));

export default memo(ChatRow);
