// Runs the patched library's JavaScript over a mock of its native module.
import {DeviceEventEmitter, NativeModules, Platform} from 'react-native';

import {loadSodium} from '../../dev/node/sodium';
import {createTcp} from '../../src/native/tcp';

jest.mock('react-native-tcp-socket', () => {
  require('react-native').NativeModules.TcpSockets = Object.fromEntries(
    [
      'connect',
      'listen',
      'write',
      'end',
      'destroy',
      'close',
      'setNoDelay',
      'addListener',
      'removeListeners',
    ].map(name => [name, jest.fn()]),
  );
  return jest.requireActual('react-native-tcp-socket');
});

const {TcpSockets} = NativeModules;
const TARGET = {host: 'fe80::1%wlan0', port: 5000, timeoutMs: 3000};
let tcp;

beforeEach(async () => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
  tcp = createTcp(await loadSodium());
});

const emitSocketEvent = (name, fields) =>
  DeviceEventEmitter.emit(name, {
    id: TcpSockets.connect.mock.lastCall[0],
    ...fields,
  });

const emitServerEvent = (name, fields) =>
  DeviceEventEmitter.emit(name, {
    id: TcpSockets.listen.mock.lastCall[0],
    ...fields,
  });

const connectSocket = () => {
  const connected = tcp.connect(TARGET);
  emitSocketEvent('connect', {connection: {}});
  return connected;
};

const startServer = listeners => {
  const listening = tcp.listen({port: 0, onError: jest.fn(), ...listeners});
  emitServerEvent('listening', {
    connection: {localAddress: '::', localPort: 50123},
  });
  return listening;
};

test('the scope of a link-local address and the timeout reach the socket', async () => {
  await connectSocket();

  expect(TcpSockets.connect).toHaveBeenCalledWith(
    expect.any(Number),
    'fe80::1%wlan0',
    5000,
    expect.objectContaining({connectTimeout: 3000}),
  );
});

test('Android binds to Wi-Fi first, then retries unbound', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  const connected = tcp.connect(TARGET);
  emitSocketEvent('error', {error: 'Interface wifi unreachable'});
  await new Promise(setImmediate);
  emitSocketEvent('connect', {connection: {}});
  await connected;

  expect(TcpSockets.connect.mock.calls.map(call => call[3].interface)).toEqual([
    'wifi',
    undefined,
  ]);
});

test('a write resolves once native code has written its base64', async () => {
  const socket = await connectSocket();

  const written = socket.write(Uint8Array.of(251, 255));
  const [, text, msgId] = TcpSockets.write.mock.lastCall;
  emitSocketEvent('written', {msgId});

  await expect(written).resolves.toBeUndefined();
  expect(text).toBe('+/8=');
});

test('received base64 becomes bytes', async () => {
  const socket = await connectSocket();
  const onData = jest.fn();
  socket.onData(onData);

  emitSocketEvent('data', {data: '+/8='});

  expect([...onData.mock.lastCall[0]]).toEqual([251, 255]);
});

test.each(['end', 'error', 'close'])(
  'no write reaches native code after %s',
  async eventName => {
    const socket = await connectSocket();

    emitSocketEvent(eventName);

    await expect(socket.write(Uint8Array.of(1))).rejects.toThrow('closed');
    expect(TcpSockets.write).not.toHaveBeenCalled();
  },
);

test('a pending write rejects when the socket closes', async () => {
  const socket = await connectSocket();
  const written = socket.write(Uint8Array.of(1));

  emitSocketEvent('close');

  await expect(written).rejects.toThrow('closed');
});

test('listen resolves with the port that the system chose', async () => {
  expect((await startServer()).port).toBe(50123);
});

test('listen rejects when the port is in use', async () => {
  const listening = tcp.listen({port: 5000});

  emitServerEvent('error', {error: 'EADDRINUSE'});

  await expect(listening).rejects.toThrow('EADDRINUSE');
});

test('an accepted socket names its remote host', async () => {
  const onConnection = jest.fn();
  await startServer({onConnection});

  emitServerEvent('connection', {
    info: {id: -1, connection: {remoteAddress: '192.0.2.7'}},
  });

  expect(onConnection.mock.lastCall[0].remoteHost).toBe('192.0.2.7');
});

test('a server that failed is not closed twice', async () => {
  const server = await startServer();
  emitServerEvent('error', {error: 'Socket closed'});

  server.close();

  expect(TcpSockets.close).toHaveBeenCalledTimes(1);
});

test('a closed server removes its native event listeners', async () => {
  const countListeners = () =>
    ['listening', 'connection', 'error', 'close'].map(name =>
      DeviceEventEmitter.listenerCount(name),
    );
  const expectedCounts = countListeners();
  const server = await startServer();

  server.close();
  emitServerEvent('close');

  expect(countListeners()).toEqual(expectedCounts);
});
