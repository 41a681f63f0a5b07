import {createFakeClock} from '../../dev/fakes/clock';
import {AppError} from '../../src/AppError';
import {createIceServers} from '../../src/transport/iceServers';

const SERVERS = [{urls: ['stun:turn.example']}];
const TTL_SECONDS = 400;

const createCache = () => {
  const clock = createFakeClock();
  const call = jest.fn(async () => ({
    iceServers: SERVERS,
    ttlSeconds: TTL_SECONDS,
  }));
  return {clock, call, ...createIceServers({platform: {clock}, api: {call}})};
};

test('concurrent and later calls share one request', async () => {
  const {list, call} = createCache();

  await Promise.all([list(), list()]);

  expect(await list()).toEqual(SERVERS);
  expect(call).toHaveBeenCalledTimes(1);
});

test('the list is requested again after a quarter of its lifetime', async () => {
  const {list, call, clock} = createCache();
  await list();

  clock.advance((TTL_SECONDS / 4) * 1000);
  await list();

  expect(call).toHaveBeenCalledTimes(2);
});

test('an unreachable server gives an empty list, which is not cached', async () => {
  const {list, call} = createCache();
  call.mockRejectedValueOnce(new AppError('offline', 'Network Error'));

  expect(await list()).toEqual([]);
  expect(await list()).toEqual(SERVERS);
});
