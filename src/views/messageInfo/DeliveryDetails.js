import Row from '../components/Row';
import RowGroup from '../components/RowGroup';
import {ROUTE_STYLES} from '../format/routes';
import {STATUS_STYLES} from '../format/statuses';
import {formatDayAndTime} from '../format/time';
import {getFailureText} from '../outbox/outboxText';

const ROUTE_TEXTS = {
  lan: 'Phone to phone, on the same Wi-Fi',
  direct: 'Phone to phone, over the internet',
  relay: "Through the server, which can't read it",
  queued: 'Still on this phone',
};

/** Returns `{icon, label, time}` for each step. A step that is not reached has no `time`. */
const listSteps = (message, delivery) => {
  if (!message.isOutgoing) {
    return [
      {...STATUS_STYLES.sent, time: message.sentAt},
      {...STATUS_STYLES.delivered, label: 'Received', time: message.arrivedAt},
    ];
  }
  if (!delivery) {
    return [{icon: 'pencil-outline', label: 'Written', time: message.sentAt}];
  }
  return [
    {...STATUS_STYLES.sent, time: delivery.sentAt},
    {...STATUS_STYLES.delivered, time: delivery.deliveredAt},
    {...STATUS_STYLES.read, time: delivery.readAt},
  ];
};

/** A message's route and times. `delivery` is that of its only recipient, if it has one. */
const DeliveryDetails = ({message, delivery, now}) => {
  const route = message.route ?? 'queued';
  return (
    <>
      <RowGroup title="Route">
        {message.status === 'failed' ? (
          <Row
            icon={STATUS_STYLES.failed.icon}
            tone="error"
            title={STATUS_STYLES.failed.label}
            subtitle={getFailureText(message.failureReason)}
          />
        ) : (
          <Row
            icon={ROUTE_STYLES[route].icon}
            tone={route}
            title={ROUTE_STYLES[route].label}
            subtitle={ROUTE_TEXTS[route]}
          />
        )}
      </RowGroup>
      <RowGroup title="Delivery">
        {listSteps(message, delivery).map(({icon, label, time}) => (
          <Row
            key={label}
            icon={icon}
            tone={time ? 'accent' : 'neutral'}
            title={label}
            subtitle={time ? formatDayAndTime(time, now) : 'Not yet'}
          />
        ))}
      </RowGroup>
    </>
  );
};

export default DeliveryDetails;
