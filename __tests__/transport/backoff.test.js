import {createFakeAppState} from '../../dev/fakes/appState';
import {createScope} from '../../src/async/scope';
import {SECOND_MS} from '../../src/durations';
import {createRetrySchedule} from '../../src/transport/outbox/retrySchedule';
import {createRelay} from '../../src/transport/relay/relay';

const createDependencies = () => {
  jest.useFakeTimers({now: 0});
  const platform = {
    clock: {now: Date.now, setTimeout, clearTimeout},
    appState: createFakeAppState(),
  };
  return {platform, scope: createScope(platform)};
};

/** Calls `failAttempt` five times, and returns the seconds until the timer after each. */
const measureDelays = failAttempt =>
  Array.from({length: 5}, () => {
    const failedAt = Date.now();
    failAttempt();
    jest.advanceTimersToNextTimer();
    return (Date.now() - failedAt) / SECOND_MS;
  });

afterEach(() => jest.useRealTimers());

test('the outbox retries at 5 s, 30 s, 2 min, then every 10 min', () => {
  const retries = createRetrySchedule({
    ...createDependencies(),
    onDue: () => {},
  });

  expect(
    measureDelays(() => retries.recordFailure('recipient', 'offline')),
  ).toEqual([5, 30, 120, 600, 600]);
});

test('the relay reconnects at 1, 2, 5, then every 15 s', () => {
  const {platform, scope} = createDependencies();
  const socket = {close: () => {}};
  const network = {subscribe: () => () => {}, createWebSocket: () => socket};
  createRelay({
    platform: {
      ...platform,
      network,
      config: {serverUrl: 'http://backend.invalid'},
    },
    scope,
    api: {getToken: () => 'token'},
  }).start();

  expect(measureDelays(() => socket.onclose())).toEqual([1, 2, 5, 15, 15]);
});
