import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {SCREEN_MARGIN} from '../../assets/spacing';
import {selectContact} from '../../redux/contactsSlice';
import {
  selectConversationTitle,
  selectUsedRoute,
} from '../../redux/conversationsSlice';
import {selectDraft} from '../../redux/draftsSlice';
import AppText from '../components/AppText';
import Badge from '../components/Badge';
import CountBadge from '../components/CountBadge';
import Icon from '../components/Icon';
import IdentityAvatar from '../components/IdentityAvatar';
import RouteBadge from '../components/RouteBadge';
import StatusIcon from '../components/StatusIcon';
import Touchable from '../components/Touchable';
import {useTypingText} from '../conversation/useTypingText';
import {ROUTE_STYLES} from '../format/routes';
import {formatListTime} from '../format/time';
import {usePeople} from '../hooks/usePeople';
import {getChatPreview} from './chatPreview';

const ChatRow = ({conversation, now, onPress, onLongPress}) => {
  const {id, lastMessageAt, unread, muted} = conversation;
  const title = useSelector(state => selectConversationTitle(state, id));
  const contact = useSelector(state => selectContact(state, id));
  const route = useSelector(state => selectUsedRoute(state, id));
  const isRequest = contact?.relation === 'request' || conversation.isRequest;
  const draft = useSelector(state => selectDraft(state, id));
  const typingText = useTypingText(id);
  const people = usePeople();
  const preview = getChatPreview(conversation, {
    typingText,
    draft,
    isRequest,
    people,
  });
  const previewColor = preview.color ?? 'textSecondary';
  const time = formatListTime(lastMessageAt, now);
  const labelParts = [
    title,
    isRequest ? 'Request' : ROUTE_STYLES[route]?.label,
    [preview.prefix, preview.text].filter(Boolean).join(' '),
    time,
    unread > 0 && `${unread} unread`,
    contact?.keyChangePending && 'Key changed',
    muted && 'Muted',
  ];

  return (
    <Touchable
      feedback="highlight"
      label={labelParts.filter(Boolean).join(', ')}
      style={styles.row}
      onPress={() => onPress(id)}
      onLongPress={() => onLongPress?.(id)}>
      <IdentityAvatar id={id} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <View style={styles.title}>
            <AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
              {title}
            </AppText>
            {isRequest ? (
              <Badge label="Request" />
            ) : (
              route && <RouteBadge route={route} />
            )}
          </View>
          <AppText variant="caption" color="textSecondary">
            {time}
          </AppText>
        </View>
        <View style={styles.line}>
          {preview.prefix && (
            <AppText variant="secondaryStrong" color="accent">
              {preview.prefix}
            </AppText>
          )}
          {preview.status && <StatusIcon status={preview.status} size={16} />}
          {preview.icon && (
            <Icon name={preview.icon} size={16} color={previewColor} />
          )}
          <AppText
            variant="secondary"
            color={previewColor}
            numberOfLines={1}
            style={styles.preview}>
            {preview.text}
          </AppText>
          {contact?.keyChangePending && (
            <Icon name="key-alert" size={20} color="error" />
          )}
          {muted && (
            <Icon name="bell-off-outline" size={18} color="textSecondary" />
          )}
          {unread > 0 && <CountBadge count={unread} />}
        </View>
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
    paddingVertical: 11,
  },
  lines: {flex: 1, gap: 2},
  line: {flexDirection: 'row', alignItems: 'center', gap: 4},
  title: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6},
  name: {flexShrink: 1},
  preview: {flex: 1},
});

export default memo(ChatRow);
