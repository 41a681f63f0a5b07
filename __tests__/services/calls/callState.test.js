import fc from 'fast-check';

import {
  RING_TIMEOUT_MS,
  createCall,
  getDurationSeconds,
  isCallActive,
  reduceCall,
} from '../../../src/services/calls/callState';

const EVENT_TYPES = [
  'accept',
  'connect',
  'disconnect',
  'error',
  'hangUp',
  'remoteBusy',
  'remoteDecline',
  'remoteHangUp',
  'remoteRing',
  'timeout',
];

/** Applies one event each second to a call that started at time 0. */
const applyEvents = (direction, eventTypes) =>
  eventTypes.reduce(
    (call, type, index) => reduceCall(call, {type, now: (index + 1) * 1000}),
    createCall({id: 'call', contactId: 'bob', direction, media: 'voice'}, 0),
  );

test.each([
  ['out', [], 'calling'],
  ['out', ['remoteRing'], 'ringing'],
  ['out', ['remoteRing', 'timeout'], 'ended'],
  ['out', ['remoteRing', 'remoteDecline'], 'declined'],
  ['out', ['remoteBusy'], 'busy'],
  ['out', ['accept', 'remoteRing'], 'connecting'],
  ['out', ['accept', 'timeout'], 'failed'],
  ['out', ['hangUp', 'accept'], 'ended'],
  ['in', ['timeout'], 'missed'],
  ['in', ['remoteHangUp'], 'missed'],
  ['in', ['hangUp'], 'declined'],
  ['in', ['connect'], 'ringing'],
  ['in', ['accept', 'connect', 'disconnect'], 'reconnecting'],
  ['in', ['accept', 'connect', 'disconnect', 'connect'], 'connected'],
  ['in', ['accept', 'connect', 'disconnect', 'timeout'], 'failed'],
])('direction %s with events %j is %s', (direction, eventTypes, state) => {
  expect(applyEvents(direction, eventTypes).state).toBe(state);
});

test('the ring timeout counts from dialling, not from the ringing', () => {
  expect(applyEvents('out', ['remoteRing']).deadlineAt).toBe(RING_TIMEOUT_MS);
});

test('the duration runs from the first connection to the end', () => {
  const call = applyEvents('in', [
    'accept',
    'connect',
    'disconnect',
    'connect',
    'hangUp',
  ]);

  expect(getDurationSeconds(call, 60_000)).toBe(3);
});

test('every active state but connected has a deadline', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('in', 'out'),
      fc.array(fc.constantFrom(...EVENT_TYPES), {maxLength: 4}),
      (direction, eventTypes) => {
        const call = applyEvents(direction, eventTypes);
        fc.pre(isCallActive(call));

        expect(call.deadlineAt === null).toBe(call.state === 'connected');
      },
    ),
    {seed: 1, numRuns: 2000},
  );
});
