import {selectRoute} from '../../src/transport/selectRoute';

const NOW = 1_000_000;
const EVERY_ROUTE = {
  now: NOW,
  lanSeenAt: NOW,
  isDirectAvailable: true,
  isRelayConnected: true,
};

test.each([
  ['lan', 'every route is available', {}],
  ['lan', 'the peer was seen 60 s ago', {lanSeenAt: NOW - 60_000}],
  ['direct', 'the peer was seen over 60 s ago', {lanSeenAt: NOW - 60_001}],
  ['direct', 'the relay is down', {lanSeenAt: null, isRelayConnected: false}],
  ['relay', 'no link is open', {lanSeenAt: null, isDirectAvailable: false}],
  [
    'queued',
    'no route is available',
    {lanSeenAt: null, isDirectAvailable: false, isRelayConnected: false},
  ],
])('selects %s when %s', (expectedRoute, _, changes) => {
  expect(selectRoute({...EVERY_ROUTE, ...changes})).toBe(expectedRoute);
});
