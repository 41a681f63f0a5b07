import {Platform} from 'react-native';
import TcpSockets from 'react-native-tcp-socket';

import {createEmitter} from '../async/emitter';
import {fromBase64, toBase64} from '../crypto/encoding';

/**
 * @typedef {object} TcpSocket
 * @property {string} remoteHost
 * @property {(bytes: Uint8Array) => Promise<void>} write Resolves once the system has the
 *   bytes, and rejects when the socket closes first.
 * @property {(listener: (bytes: Uint8Array) => void) => void} onData
 * @property {(listener: () => void) => void} onClose Fires once, also for a socket that is already closed.
 * @property {() => void} close Discards unsent bytes.
 *
 * @typedef {object} Tcp
 * @property {(options: {port, onConnection, onError}) => Promise<{port: number, close: () => void}>} listen
 *   Listens on every interface. Port 0 lets the system choose. `close` leaves accepted sockets open.
 * @property {(target: {host, port, timeoutMs}) => Promise<TcpSocket>} connect
 */

const wrapSocket = (sodium, socket) => {
  const closed = createEmitter();
  const closedPromise = new Promise(closed.subscribe);
  let isClosed = false;

  // On Android a write after any of these events throws in native code, which ends the app.
  const markClosed = () => {
    isClosed = true;
    closed.emit();
  };
  ['end', 'error', 'close'].forEach(name => socket.on(name, markClosed));
  socket.setNoDelay(true);
  // Bytes cross to native code as base64, which libsodium converts far faster than JavaScript.
  socket.setEncoding('base64');

  return {
    remoteHost: socket.remoteAddress,
    write: bytes =>
      new Promise((resolve, reject) => {
        const rejectWrite = () => reject(new Error('socket is closed'));
        if (isClosed) {
          rejectWrite();
          return;
        }
        const unsubscribe = closed.subscribe(rejectWrite);
        socket.write(toBase64(sodium, bytes), 'base64', error => {
          unsubscribe();
          return error ? reject(error) : resolve();
        });
      }),
    onData: listener =>
      socket.on('data', text => listener(fromBase64(sodium, text))),
    onClose: listener => closedPromise.then(listener),
    close: () => {
      if (!isClosed) {
        markClosed();
        socket.destroy();
      }
    },
  };
};

/** @returns {Tcp} */
export const createTcp = sodium => {
  const openSocket = options =>
    new Promise((resolve, reject) => {
      const socket = TcpSockets.createConnection(options, () =>
        resolve(wrapSocket(sodium, socket)),
      );
      socket.on('error', reject);
    });

  return {
    listen: ({port, onConnection, onError}) =>
      new Promise((resolve, reject) => {
        const server = TcpSockets.createServer(socket =>
          onConnection(wrapSocket(sodium, socket)),
        );
        server.on('error', reject);
        // On both platforms this host accepts IPv4 and IPv6.
        server.listen({port, host: '0.0.0.0'}, () => {
          server.once('error', onError);
          resolve({
            port: server.address().port,
            close: () => {
              server.off('error', onError);
              // The library closes a failed server itself, and a second close throws on Android.
              if (server.listening) {
                server.close();
              }
            },
          });
        });
      }),

    connect: ({host, port, timeoutMs}) => {
      const options = {host, port, connectTimeout: timeoutMs};
      // Android routes an unbound socket over mobile data when the Wi-Fi has no
      // internet. Binding fails under a VPN and on the host of a hotspot.
      return Platform.OS === 'android'
        ? openSocket({...options, interface: 'wifi'}).catch(() =>
            openSocket(options),
          )
        : openSocket(options);
    },
  };
};
