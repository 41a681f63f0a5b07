import {createFakeClock} from '../../dev/fakes/clock';
import {createScope} from '../../src/async/scope';
import {HOUR_MS} from '../../src/durations';

let clock, reportError, scope;

beforeEach(() => {
  clock = createFakeClock();
  reportError = jest.fn();
  scope = createScope({clock, reportError});
});

test('closing cancels the timers of a child scope', () => {
  const task = jest.fn();
  scope.createChild().setInterval(task, HOUR_MS);

  scope.close();
  clock.advance(HOUR_MS);

  expect(task).not.toHaveBeenCalled();
});

test('a cleanup that is added after closing runs at once', () => {
  const cleanup = jest.fn();
  scope.close();

  scope.addCleanup(cleanup);

  expect(cleanup).toHaveBeenCalledTimes(1);
});

test('a cleanup that throws is reported, and the others still run', () => {
  const error = new Error('socket is already closed');
  const otherCleanup = jest.fn();
  scope.addCleanup(otherCleanup);
  scope.addCleanup(() => {
    throw error;
  });

  scope.close();

  expect(reportError).toHaveBeenCalledWith(error);
  expect(otherCleanup).toHaveBeenCalledTimes(1);
});
