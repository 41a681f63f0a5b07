import {MINUTE_MS} from '../durations';

const LAN_FRESHNESS_MS = MINUTE_MS;

/**
 * The route order. `lanSeenAt` is when the peer last answered on the local
 * network. `isDirectAvailable` includes an attempt that the send may wait for.
 *
 * @returns {'lan'|'direct'|'relay'|'queued'}
 */
export const selectRoute = ({
  now,
  lanSeenAt,
  isDirectAvailable,
  isRelayConnected,
}) => {
  if (lanSeenAt !== null && now - lanSeenAt <= LAN_FRESHNESS_MS) {
    return 'lan';
  }
  if (isDirectAvailable) {
    return 'direct';
  }
  return isRelayConnected ? 'relay' : 'queued';
};
