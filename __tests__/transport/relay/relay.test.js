import fc from 'fast-check';

import {createFakeAppState} from '../../../dev/fakes/appState';
import {createEmitter} from '../../../src/async/emitter';
import {createScope} from '../../../src/async/scope';
import {SECOND_MS} from '../../../src/durations';
import {createRelay} from '../../../src/transport/relay/relay';

const ID = '3f2b8c1e-5a4d-4c6e-9b7a-0d1e2f3a4b5c';
const ENVELOPE_EVENT = {
  type: 'envelope',
  envelopes: [
    {
      id: ID,
      fromDeviceId: ID,
      ciphertext: 'AAAA',
      createdAt: '2027-01-01T00:00:00Z',
    },
  ],
};

let relay, socket, networkChanged, commitEnvelopes;

beforeEach(() => {
  jest.useFakeTimers({now: 0});
  networkChanged = createEmitter();
  commitEnvelopes = jest.fn();
  const platform = {
    appState: createFakeAppState(),
    clock: {now: Date.now, setTimeout, clearTimeout},
    config: {serverUrl: 'http://server.invalid'},
    network: {
      subscribe: networkChanged.subscribe,
      createWebSocket: () => {
        socket = {send: jest.fn(), close: jest.fn()};
        return socket;
      },
    },
    reportError: jest.fn(),
  };
  relay = createRelay({
    platform,
    scope: createScope(platform),
    api: {getToken: () => 'token'},
  });
  relay.onEnvelopes(commitEnvelopes);
  relay.start();
});
afterEach(() => jest.useRealTimers());

const receiveEvent = async event => {
  socket.onmessage({data: JSON.stringify(event)});
  await jest.advanceTimersByTimeAsync(0);
};

const countSecondsUntil = isReached => {
  const startedAt = Date.now();
  while (!isReached()) {
    jest.advanceTimersToNextTimer();
  }
  return (Date.now() - startedAt) / SECOND_MS;
};

const countSecondsToReconnect = () => {
  const closedSocket = socket;
  return countSecondsUntil(() => socket !== closedSocket);
};

const countSecondsToTimeout = () => {
  relay.checkConnection();
  return countSecondsUntil(() => !relay.isConnected());
};

const collectFiveResults = async getResult => {
  const results = [];
  while (results.length < 5) {
    results.push(await getResult());
  }
  return results;
};

test('the relay reconnects at 1, 2, 5, then every 15 s', async () => {
  const delays = await collectFiveResults(() => {
    socket.onclose();
    return countSecondsToReconnect();
  });

  expect(delays).toEqual([1, 2, 5, 15, 15]);
});

test('a commit that keeps failing backs off although each connection succeeds', async () => {
  commitEnvelopes.mockRejectedValue(new Error('disk full'));

  const delays = await collectFiveResults(async () => {
    await receiveEvent({type: 'ready'});
    await receiveEvent(ENVELOPE_EVENT);
    return countSecondsToReconnect();
  });

  expect(delays).toEqual([1, 2, 5, 15, 15]);
});

describe('the response timeout', () => {
  const timeOutConnection = async () => {
    await receiveEvent({type: 'ready'});
    const timeoutSeconds = countSecondsToTimeout();
    countSecondsToReconnect();
    return timeoutSeconds;
  };

  test('grows from 5 s to 15 and 45 s', async () => {
    expect(await collectFiveResults(timeOutConnection)).toEqual([
      5, 15, 45, 45, 45,
    ]);
  });

  test.each([
    ['an answered heartbeat', () => receiveEvent({type: 'heartbeat'})],
    ['a network change', () => networkChanged.emit()],
  ])('is 5 s again after %s', async (_, resetTimeout) => {
    await timeOutConnection();

    await resetTimeout();

    expect(await timeOutConnection()).toBe(5);
  });
});

test('an arbitrary frame is dropped and the socket stays open', async () => {
  const onSignal = jest.fn();
  relay.onSignal(onSignal);
  await receiveEvent({type: 'ready'});
  const malformedEvents = fc
    .tuple(fc.constantFrom('ack', 'envelope', 'presence'), fc.object())
    .map(([type, fields]) => JSON.stringify({...fields, type}));

  fc.assert(
    fc.property(
      fc.oneof(fc.uint8Array(), fc.string(), fc.json(), malformedEvents),
      data => socket.onmessage({data}),
    ),
    {seed: 1},
  );

  expect(commitEnvelopes).not.toHaveBeenCalled();
  expect(onSignal).not.toHaveBeenCalled();
  expect(relay.isConnected()).toBe(true);
});
