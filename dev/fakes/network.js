import axios from 'axios';

import {createObservableValue} from './observableValue';

const createRefusedSocket = () => {
  const socket = {send: () => {}, close: () => {}};
  setTimeout(() => socket.onclose?.());
  return socket;
};

/** Real HTTP and WebSockets behind an internet switch. */
export const createFakeNetwork = ({
  createWebSocket,
  httpAdapter,
  initialState,
}) => {
  const state = createObservableValue({
    isOnline: true,
    hasWifi: true,
    networkId: 'home',
    ...initialState,
  });
  let openSockets = [];
  let pendingRequestCount = 0;

  const assertOnline = config => {
    if (!state.get().isOnline) {
      throw new axios.AxiosError('Network Error', 'ERR_NETWORK', config);
    }
  };

  const dropSockets = () => {
    openSockets.forEach(socket => socket.close());
    openSockets = [];
  };

  return {
    getState: state.get,
    subscribe: state.subscribe,
    createWebSocket: url => {
      const socket = state.get().isOnline
        ? createWebSocket(url)
        : createRefusedSocket();
      openSockets.push(socket);
      return socket;
    },
    httpAdapter: async config => {
      assertOnline(config);
      pendingRequestCount += 1;
      const response = await httpAdapter(config).finally(() => {
        pendingRequestCount -= 1;
      });
      assertOnline(config);
      return response;
    },

    hasPendingRequests: () => pendingRequestCount > 0,
    dropSockets,
    setState: changes => {
      if (changes.isOnline === false) {
        dropSockets();
      }
      state.set({...state.get(), ...changes});
    },
  };
};
