import {createFakeLan} from '../fakes/lan';

/** Resolves with the bridge's first message, which confirms the operation. */
const readConfirmation = webSocket =>
  new Promise((resolve, reject) => {
    webSocket.onmessage = ({data}) => {
      webSocket.onmessage = null;
      resolve(JSON.parse(data));
    };
    webSocket.onclose = () =>
      reject(new Error('the Wi-Fi bridge refused the operation'));
  });

const waitForClose = webSocket =>
  new Promise(resolve => webSocket.addEventListener('close', resolve));

// Chromium logs a warning when a WebSocket is closed before it opens.
const closeWebSocket = webSocket => {
  webSocket.onmessage = null;
  if (webSocket.readyState === WebSocket.CONNECTING) {
    webSocket.onopen = () => webSocket.close();
  } else {
    webSocket.close();
  }
};

const openSocket = async webSocket => {
  const closed = waitForClose(webSocket);
  const {remoteHost} = await readConfirmation(webSocket);
  return {
    remoteHost,
    write: async bytes => {
      if (webSocket.readyState !== WebSocket.OPEN) {
        throw new Error('socket is closed');
      }
      webSocket.send(bytes);
    },
    onData: listener => {
      webSocket.onmessage = ({data}) => listener(new Uint8Array(data));
    },
    onClose: listener => closed.then(() => listener()),
    close: () => closeWebSocket(webSocket),
  };
};

/** @returns {import('../node/wifi').Station} A station behind dev/services/wifiBridge.js. */
const createBridgedStation = ({host, url}) => {
  const startOperation = (operation, options = {}) => {
    const query = new URLSearchParams({
      operation,
      options: JSON.stringify(options),
    });
    const webSocket = new WebSocket(`${url}&${query}`);
    webSocket.binaryType = 'arraybuffer';
    return webSocket;
  };
  let listenerClosed = Promise.resolve();

  return {
    host,
    listen: async ({port: requestedPort, onConnection}) => {
      await listenerClosed;
      const webSocket = startOperation('listen', {port: requestedPort});
      listenerClosed = waitForClose(webSocket);
      const {port} = await readConfirmation(webSocket);
      webSocket.onmessage = ({data}) =>
        openSocket(startOperation('accept', JSON.parse(data))).then(
          onConnection,
          // The dialer closed the connection first.
          () => {},
        );
      return {port, close: () => closeWebSocket(webSocket)};
    },
    connect: target => openSocket(startOperation('connect', target)),
    advertise: record => {
      const webSocket = startOperation('advertise', record);
      return () => closeWebSocket(webSocket);
    },
    browse: ({onFound, onLost}) => {
      const webSocket = startOperation('browse');
      webSocket.onmessage = ({data}) => {
        const {record, lostName} = JSON.parse(data);
        return record ? onFound(record) : onLost(lostName);
      };
      return () => closeWebSocket(webSocket);
    },
  };
};

/** The fake LAN of a phone in a browser. It stays on its Wi-Fi across a reload. */
export const createBrowserLan = ({phoneId, network, permissions}) => {
  const lan = createFakeLan({network, permissions});
  const storageKey = `${phoneId}-wifi`;

  const joinBridge = access => {
    sessionStorage.setItem(storageKey, JSON.stringify(access));
    lan.wifi.join(createBridgedStation(access));
  };

  const leaveBridge = () => {
    sessionStorage.removeItem(storageKey);
    lan.wifi.leave();
  };

  if (sessionStorage.getItem(storageKey)) {
    joinBridge(JSON.parse(sessionStorage.getItem(storageKey)));
  }
  return {...lan, wifi: {...lan.wifi, join: joinBridge, leave: leaveBridge}};
};
