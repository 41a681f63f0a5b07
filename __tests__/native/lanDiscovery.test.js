import {
  AppState,
  DeviceEventEmitter,
  NativeModules,
  PermissionsAndroid,
  Platform,
} from 'react-native';

import {
  DENIAL_DELAY_MS,
  createLanDiscovery,
} from '../../src/native/lanDiscovery';

const startBrowsing = () => {
  const listeners = {
    onFound: jest.fn(),
    onLost: jest.fn(),
    onPermission: jest.fn(),
    onError: jest.fn(),
  };
  return {...listeners, stop: createLanDiscovery().browse(listeners)};
};

beforeEach(() => {
  jest.useFakeTimers();
  AppState.currentState = 'active';
  NativeModules.LanDiscovery = {
    isPromptRequired: jest.fn(),
    startAdvertising: jest.fn(),
    stopAdvertising: jest.fn(),
    startBrowsing: jest.fn(),
    stopBrowsing: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  DeviceEventEmitter.removeAllListeners();
});

test('passes a record to the native module', () => {
  createLanDiscovery().advertise({name: 'a1', port: 5000, txt: {v: '1'}});

  expect(NativeModules.LanDiscovery.startAdvertising).toHaveBeenCalledWith(
    'a1',
    5000,
    {v: '1'},
  );
});

test('reports an advertising failure with its code', () => {
  const onError = jest.fn();
  createLanDiscovery().advertise({name: 'a1', port: 5000, txt: {}, onError});

  DeviceEventEmitter.emit('lanAdvertisingFailed', {code: 4});

  expect(onError).toHaveBeenCalledWith(
    new Error('mDNS advertising failed with code 4'),
  );
});

test('reports found and lost peers', () => {
  const {onFound, onLost} = startBrowsing();
  const peer = {name: 'a1', hosts: ['fe80::1%en0'], port: 5000, txt: {}};

  DeviceEventEmitter.emit('lanPeerFound', peer);
  DeviceEventEmitter.emit('lanPeerLost', {name: 'a1'});

  expect(onFound).toHaveBeenCalledWith(peer);
  expect(onLost).toHaveBeenCalledWith('a1');
});

test('reports a denial that persists', () => {
  const {onPermission} = startBrowsing();

  DeviceEventEmitter.emit('lanAccessDenied');
  jest.advanceTimersByTime(DENIAL_DELAY_MS);

  expect(onPermission.mock.calls).toEqual([['denied']]);
});

test('reports no denial while the system prompt is showing', () => {
  const {onPermission} = startBrowsing();

  DeviceEventEmitter.emit('lanAccessDenied');
  AppState.currentState = 'inactive';
  jest.advanceTimersByTime(DENIAL_DELAY_MS);

  expect(onPermission).not.toHaveBeenCalled();
});

test('a grant cancels the denial before it', () => {
  const {onPermission} = startBrowsing();

  DeviceEventEmitter.emit('lanAccessDenied');
  DeviceEventEmitter.emit('lanAccessGranted');
  jest.advanceTimersByTime(DENIAL_DELAY_MS);

  expect(onPermission.mock.calls).toEqual([['granted']]);
});

test('stopping releases the native browser and ends all events', () => {
  const {stop, onFound, onPermission} = startBrowsing();
  DeviceEventEmitter.emit('lanAccessDenied');

  stop();
  DeviceEventEmitter.emit('lanPeerFound', {});
  jest.advanceTimersByTime(DENIAL_DELAY_MS);

  expect(NativeModules.LanDiscovery.stopBrowsing).toHaveBeenCalled();
  expect(onFound).not.toHaveBeenCalled();
  expect(onPermission).not.toHaveBeenCalled();
});

test.each([
  ['android', true, [['android.permission.ACCESS_LOCAL_NETWORK']]],
  ['android', false, []],
  ['ios', true, []],
])(
  'on %s with isPromptRequired %s, requests %j',
  async (system, isPromptRequired, expectedCalls) => {
    jest.replaceProperty(Platform, 'OS', system);
    const request = jest
      .spyOn(PermissionsAndroid, 'request')
      .mockResolvedValue('granted');
    NativeModules.LanDiscovery.isPromptRequired.mockResolvedValue(
      isPromptRequired,
    );

    await createLanDiscovery().requestPermission();

    expect(request.mock.calls).toEqual(expectedCalls);
  },
);
