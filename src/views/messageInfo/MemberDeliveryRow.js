import {View} from 'react-native';

import {RADII} from '../../assets/spacing';
import IdentityAvatar from '../components/IdentityAvatar';
import RouteBadge from '../components/RouteBadge';
import Row from '../components/Row';
import StatusIcon from '../components/StatusIcon';
import {STATUS_STYLES} from '../format/statuses';
import {formatDayAndTime} from '../format/time';
import {usePeople} from '../hooks/usePeople';
import {getFailureText} from '../outbox/outboxText';
import {createThemedStyles} from '../theme/themeContext';

const describeDelivery = (delivery, now) => {
  const {status, failureReason, sentAt, deliveredAt, readAt} = delivery;
  if (status === 'failed') {
    return `Not sent. ${getFailureText(failureReason)}`;
  }
  return status === 'sending'
    ? 'Waiting to send'
    : `${STATUS_STYLES[status].label} · ${formatDayAndTime(readAt ?? deliveredAt ?? sentAt, now)}`;
};

const MemberDeliveryRow = ({delivery, now, isFirst, isLast}) => {
  const styles = useStyles();
  const {getName} = usePeople();
  return (
    <View
      style={[
        styles.row,
        isFirst ? styles.first : styles.divided,
        isLast && styles.last,
      ]}>
      <Row
        leading={<IdentityAvatar id={delivery.id} size={40} />}
        title={getName(delivery.id)}
        subtitle={describeDelivery(delivery, now)}
        trailing={
          <View style={styles.status}>
            <StatusIcon status={delivery.status} size={18} />
            {delivery.route && <RouteBadge route={delivery.route} />}
          </View>
        }
      />
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  row: {backgroundColor: colors.surface},
  divided: {borderTopWidth: 1, borderTopColor: colors.divider},
  first: {borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card},
  last: {
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  status: {alignItems: 'flex-end', gap: 4},
}));

export default MemberDeliveryRow;
