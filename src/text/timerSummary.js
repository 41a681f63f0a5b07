import {DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS} from '../durations';
import {formatCount} from './counts';
import {getFirstName} from './names';

const UNITS = [
  {name: 'week', durationMs: 7 * DAY_MS},
  {name: 'day', durationMs: DAY_MS},
  {name: 'hour', durationMs: HOUR_MS},
  {name: 'minute', durationMs: MINUTE_MS},
  {name: 'second', durationMs: SECOND_MS},
];

/** "5 minutes" or "1 week": the largest unit that divides `seconds`. */
export const formatLifetime = seconds => {
  const lifetimeMs = seconds * SECOND_MS;
  const {name, durationMs} = UNITS.find(
    unit => lifetimeMs % unit.durationMs === 0,
  );
  return formatCount(lifetimeMs / durationMs, name);
};

export const describeTimerChange = ({actorId, expiresInSeconds}, {getName}) => {
  const actor = actorId && getFirstName(getName(actorId));
  if (!expiresInSeconds) {
    return {
      icon: 'timer-off-outline',
      text: actor
        ? `${actor} turned off disappearing messages`
        : 'Disappearing messages are off',
    };
  }
  const lifetime = formatLifetime(expiresInSeconds);
  return {
    icon: 'timer-outline',
    text: actor
      ? `${actor} set messages to disappear after ${lifetime}`
      : `Messages now disappear after ${lifetime}`,
  };
};
