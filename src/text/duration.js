import moment from 'moment';

/** "0:42" or "1:02:05". */
export const formatDuration = seconds =>
  moment
    .utc(Math.round(seconds) * 1000)
    .format(seconds < 3600 ? 'm:ss' : 'H:mm:ss');
