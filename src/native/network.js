import NetInfo from '@react-native-community/netinfo';
import axios from 'axios';

import {createEmitter} from '../async/emitter';

/**
 * @typedef {object} NetworkState A hint for wording and for reconnecting; no route is gated on it.
 * @property {boolean} isOnline
 * @property {boolean} hasWifi
 * @property {string} networkId Changes with the network or the phone's address on it.
 *
 * @typedef {object} Network
 * @property {() => NetworkState} getState
 * @property {(listener: (state: NetworkState) => void) => () => void} subscribe Fires only on a change.
 * @property {(url: string) => WebSocket} createWebSocket
 * @property {Function} httpAdapter An axios adapter.
 */

const toNetworkState = ({
  type,
  isConnected,
  isInternetReachable,
  isWifiEnabled,
  details,
}) => ({
  isOnline: isConnected !== false && isInternetReachable !== false,
  // Android reports only the default network, which is cellular when the Wi-Fi has no internet.
  hasWifi: type === 'wifi' || type === 'ethernet' || isWifiEnabled === true,
  networkId: `${type}/${details?.ipAddress ?? ''}`,
});

/** @returns {Network} */
export const createNetwork = serverUrl => {
  const changed = createEmitter();
  let state = {isOnline: true, hasWifi: false, networkId: ''};
  // Without this, NetInfo probes a third party's host.
  NetInfo.configure({reachabilityUrl: `${serverUrl}/health`});
  NetInfo.addEventListener(netInfoState => {
    const nextState = toNetworkState(netInfoState);
    if (JSON.stringify(nextState) !== JSON.stringify(state)) {
      state = nextState;
      changed.emit(state);
    }
  });
  return {
    getState: () => state,
    subscribe: changed.subscribe,
    createWebSocket: url => new WebSocket(url),
    httpAdapter: axios.getAdapter('xhr'),
  };
};
