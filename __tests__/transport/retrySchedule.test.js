import {SECOND_MS} from '../../src/durations';
import {createRetrySchedule} from '../../src/transport/outbox/retrySchedule';

test('the outbox retries at 5 s, 30 s, 2 min, then every 10 min', () => {
  const scope = {setTimeout: jest.fn()};
  const retries = createRetrySchedule({
    platform: {clock: {now: () => 0}},
    scope,
  });

  for (let count = 0; count < 5; count += 1) {
    retries.recordFailure('recipient', 'offline');
  }

  expect(
    scope.setTimeout.mock.calls.map(([, delayMs]) => delayMs / SECOND_MS),
  ).toEqual([5, 30, 120, 600, 600]);
});
