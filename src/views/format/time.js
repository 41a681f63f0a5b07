import moment from 'moment';

const TIME_FORMAT = 'H:mm';

const formatByAge = (
  time,
  now,
  {today, yesterday, thisWeek, thisYear, earlier},
) =>
  moment(Math.min(time, now)).calendar(now, {
    sameDay: today,
    lastDay: yesterday,
    lastWeek: thisWeek,
    sameElse: moment(time).isSame(now, 'year') ? thisYear : earlier,
  });

export const formatTime = time => moment(time).format(TIME_FORMAT);

/** "9:40", "Yesterday", "Tue" or "28 Dec". */
export const formatListTime = (time, now) =>
  formatByAge(time, now, {
    today: TIME_FORMAT,
    yesterday: '[Yesterday]',
    thisWeek: 'ddd',
    thisYear: 'D MMM',
    earlier: 'D MMM YYYY',
  });

/** "Today", "Tuesday" or "28 December". */
export const formatDay = (time, now) =>
  formatByAge(time, now, {
    today: '[Today]',
    yesterday: '[Yesterday]',
    thisWeek: 'dddd',
    thisYear: 'D MMMM',
    earlier: 'D MMMM YYYY',
  });

export const formatDayAndTime = (time, now) =>
  `${formatDay(time, now)} ${formatTime(time)}`;

export const isSameDay = (first, second) =>
  new Date(first).toDateString() === new Date(second).toDateString();
