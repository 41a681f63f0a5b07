import {DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS} from '../../durations';
import {formatLifetime} from '../../text/timerSummary';
import ActionSheet from '../components/ActionSheet';
import Icon from '../components/Icon';

const LIFETIMES_MS = [
  28 * DAY_MS,
  7 * DAY_MS,
  DAY_MS,
  HOUR_MS,
  5 * MINUTE_MS,
  30 * SECOND_MS,
];
const CHOICES = [null, ...LIFETIMES_MS.map(lifetime => lifetime / SECOND_MS)];

export const formatTimer = seconds =>
  seconds ? formatLifetime(seconds) : 'Off';

const TimerSheet = ({selectedSeconds, onSelect, ...sheetProps}) => (
  <ActionSheet
    title="Disappearing messages"
    message="New messages are removed from each phone this long after they are sent or read there."
    actions={CHOICES.map(seconds => ({
      title: formatTimer(seconds),
      role: 'radio',
      'aria-checked': seconds === selectedSeconds,
      trailing: seconds === selectedSeconds && (
        <Icon name="check" color="accent" />
      ),
      onPress: () => onSelect(seconds),
    }))}
    {...sheetProps}
  />
);

export default TimerSheet;
