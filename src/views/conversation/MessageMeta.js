import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {selectLiveRoute} from '../../redux/connectionSlice';
import AppText from '../components/AppText';
import Icon from '../components/Icon';
import StatusIcon from '../components/StatusIcon';
import {ROUTE_STYLES} from '../format/routes';
import {STATUS_STYLES} from '../format/statuses';
import {formatTime} from '../format/time';
import {getDetailColor} from './bubbleStyle';

/** The route, the time and the status, in a bubble's corner. */
const MessageMeta = ({message}) => {
  const {conversationId, isOutgoing, status} = message;
  const route = useSelector(state =>
    status === 'sending'
      ? selectLiveRoute(state, conversationId)
      : message.route,
  );
  const color = getDetailColor(message);
  const time = formatTime(message.sentAt);
  const labelParts = [
    time,
    ROUTE_STYLES[route]?.label,
    isOutgoing && STATUS_STYLES[status].label,
    message.expiresInSeconds && 'Disappearing',
  ];
  return (
    <View
      accessible
      role="img"
      aria-label={labelParts.filter(Boolean).join(', ')}
      style={styles.meta}>
      {Boolean(message.expiresInSeconds) && (
        <Icon isInline name="timer-outline" size={13} color={color} />
      )}
      {route && route !== 'queued' && (
        <Icon
          isInline
          name={ROUTE_STYLES[route].icon}
          size={13}
          color={color}
        />
      )}
      <AppText variant="caption" color={color}>
        {time}
      </AppText>
      {isOutgoing && status !== 'failed' && (
        <StatusIcon status={status} size={14} color={color} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  meta: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    marginStart: 'auto',
  },
});

export default MessageMeta;
