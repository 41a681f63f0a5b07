import NetInfo from '@react-native-community/netinfo';

import {createNetwork} from '../../src/native/network';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));
// The test environment has no XMLHttpRequest.
jest.mock('axios', () => ({getAdapter: jest.fn()}));

const WIFI_STATE = {
  type: 'wifi',
  isConnected: true,
  details: {ipAddress: '192.0.2.7', strength: 80},
};
let network;

const emitState = state => NetInfo.addEventListener.mock.lastCall[0](state);

beforeEach(() => {
  network = createNetwork('https://lanyard.example');
});

test("the reachability probe goes to the app's own server", () => {
  expect(NetInfo.configure).toHaveBeenLastCalledWith({
    reachabilityUrl: 'https://lanyard.example/health',
  });
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])(
  'with isInternetReachable %s, isOnline is %s',
  (isInternetReachable, expected) => {
    emitState({...WIFI_STATE, isInternetReachable});

    expect(network.getState().isOnline).toBe(expected);
  },
);

test('enabled Wi-Fi counts while the default network is cellular', () => {
  emitState({type: 'cellular', isConnected: true, isWifiEnabled: true});

  expect(network.getState().hasWifi).toBe(true);
});

test.each([
  [{ipAddress: '192.0.2.8'}, 1],
  [{strength: 40}, 0],
])('the change %j emits %i events', (changes, expectedCount) => {
  emitState(WIFI_STATE);
  const listener = jest.fn();
  network.subscribe(listener);

  emitState({...WIFI_STATE, details: {...WIFI_STATE.details, ...changes}});

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});
