// Each function takes a result of `useConnection`, and returns `{text, action}`:
// why the route is or is not available, and the name of the action that fixes it.
import {formatCount} from '../../text/counts';
import {formatNextAttempt} from '../outbox/outboxText';

const CONTACTS_ONLY = {text: 'Only for people in your contacts'};

const LAN_STATES = {
  disabled: {text: 'LAN mode is off', action: 'enableLan'},
  noNetwork: {text: 'Needs Wi-Fi'},
  permissionUndetermined: {
    text: 'Needs local network access',
    action: 'requestLanPermission',
  },
  permissionDenied: {
    text: 'Local network access is off',
    action: 'openSystemSettings',
  },
  searching: {text: 'Looking on this Wi-Fi…'},
};

const describeLan = ({canUseLinks, isGroup, lanCount, lanStatus}) => {
  if (!canUseLinks) {
    return CONTACTS_ONLY;
  }
  if (lanCount > 0) {
    return {
      text: isGroup
        ? `${formatCount(lanCount, 'member')} on this Wi-Fi`
        : 'On this Wi-Fi',
    };
  }
  return (
    LAN_STATES[lanStatus] ?? {
      text: isGroup ? 'No members on this Wi-Fi' : 'Not found on this Wi-Fi',
      action: 'searchLan',
    }
  );
};

const DIRECT_STATES = {
  connecting: {text: 'Connecting…'},
  unreachable: {text: 'A firewall may be in the way', action: 'retryDirect'},
};

const describeDirect = connection => {
  const {directState, directCount} = connection;
  if (!connection.canUseLinks) {
    return CONTACTS_ONLY;
  }
  if (directState === 'connected') {
    return {text: 'Connected'};
  }
  if (directCount > 0) {
    return {text: `Connected to ${formatCount(directCount, 'member')}`};
  }
  if (connection.isIpAddressHidden) {
    return {text: 'Off, to hide your IP address', action: 'enableDirect'};
  }
  if (!connection.isRelayConnected) {
    return {
      text: connection.isOnline
        ? 'Needs the server to start'
        : 'Needs internet',
    };
  }
  if (connection.holdReason) {
    return {text: 'Waits for their key'};
  }
  if (connection.route === 'lan') {
    return {text: 'Not needed on the same Wi-Fi'};
  }
  if (connection.isGroup) {
    return {text: 'Starts from a one-to-one chat'};
  }
  return (
    DIRECT_STATES[directState] ?? {
      text: 'They may be offline, or hiding their IP address',
      action: 'retryDirect',
    }
  );
};

const describeRelay = ({isOnline, isRelayConnected}) => {
  if (isRelayConnected) {
    return {text: "Works even when they're offline"};
  }
  return isOnline
    ? {text: "Can't reach the server", action: 'reconnectRelay'}
    : {text: 'Needs internet'};
};

const describeQueue = ({waitingCount, nextAttemptAt}, now) => {
  if (waitingCount === 0) {
    return {text: 'Nothing is waiting'};
  }
  const countText = formatCount(waitingCount, 'message');
  return nextAttemptAt
    ? {
        text: `${countText} · ${formatNextAttempt(nextAttemptAt, now)}`,
        action: 'sendNow',
      }
    : {text: `${countText} waiting`};
};

/** Returns `{route, text, action}` for each route, in the order in which they are tried. */
export const describeRoutes = (connection, now) => [
  {route: 'lan', ...describeLan(connection)},
  {route: 'direct', ...describeDirect(connection)},
  {route: 'relay', ...describeRelay(connection)},
  {route: 'queued', ...describeQueue(connection, now)},
];

/** A group can use several routes at once. */
export const isRouteInUse = (connection, route) =>
  !connection.holdReason &&
  {
    lan: connection.lanCount > 0,
    direct: connection.directCount > 0,
    relay: connection.route === 'relay',
    queued: false,
  }[route];
