import {
  describeRoutes,
  isRouteInUse,
} from '../../../src/views/connection/routeAvailability';

const NOW = 1_000_000;
const ON_RELAY = {
  route: 'relay',
  isGroup: false,
  canUseLinks: true,
  holdReason: null,
  lanStatus: 'noContactsFound',
  lanCount: 0,
  directCount: 0,
  isIpAddressHidden: false,
  isOnline: true,
  isRelayConnected: true,
  waitingCount: 0,
};
const OFFLINE = {route: 'queued', isOnline: false, isRelayConnected: false};

test.each([
  ['lan', 'LAN mode is off', 'enableLan', {lanStatus: 'disabled'}],
  [
    'lan',
    'Local network access is off',
    'openSystemSettings',
    {lanStatus: 'permissionDenied'},
  ],
  ['lan', 'Not found on this Wi-Fi', 'searchLan', {lanStatus: 'connected'}],
  ['lan', '2 members on this Wi-Fi', undefined, {isGroup: true, lanCount: 2}],
  ['direct', 'Needs internet', undefined, OFFLINE],
  ['direct', 'Connected', undefined, {...OFFLINE, directState: 'connected'}],
  [
    'direct',
    'Only for people in your contacts',
    undefined,
    {canUseLinks: false},
  ],
  [
    'direct',
    'A firewall may be in the way',
    'retryDirect',
    {directState: 'unreachable'},
  ],
  ['relay', 'Needs internet', undefined, OFFLINE],
  [
    'relay',
    "Can't reach the server",
    'reconnectRelay',
    {isRelayConnected: false},
  ],
  [
    'queued',
    '1 message · next try in 28\u00A0s',
    'sendNow',
    {waitingCount: 1, nextAttemptAt: NOW + 27_500},
  ],
  [
    'queued',
    '1,200 messages · next try in 10\u00A0min',
    'sendNow',
    {waitingCount: 1200, nextAttemptAt: NOW + 600_000},
  ],
])('%s: "%s" has the action %s', (route, text, action, changes) => {
  expect(describeRoutes({...ON_RELAY, ...changes}, NOW)).toContainEqual({
    route,
    text,
    action,
  });
});

test('a group with one member on the Wi-Fi uses LAN and the relay', () => {
  const connection = {...ON_RELAY, isGroup: true, lanCount: 1};

  expect(
    ['lan', 'direct', 'relay', 'queued'].filter(route =>
      isRouteInUse(connection, route),
    ),
  ).toEqual(['lan', 'relay']);
});
