import {once} from 'node:events';
import net from 'node:net';

/** @returns {import('../../src/native/tcp').TcpSocket} */
const wrapSocket = socket => {
  socket.setNoDelay(true);
  // A `close` event follows every error.
  socket.on('error', () => {});
  const closed = new Promise(resolve => socket.once('close', resolve));
  return {
    remoteHost: socket.remoteAddress,
    write: bytes =>
      new Promise((resolve, reject) =>
        socket.write(bytes, error => (error ? reject(error) : resolve())),
      ),
    onData: listener => socket.on('data', listener),
    onClose: listener => closed.then(() => listener()),
    close: () => socket.destroy(),
  };
};

/** The `tcp` capability on real sockets, listening on `bindHost` only. */
export const createNodeTcp = bindHost => ({
  listen: async ({port, onConnection}) => {
    const server = net.createServer(socket => onConnection(wrapSocket(socket)));
    await once(server.listen(port, bindHost), 'listening');
    return {port: server.address().port, close: () => server.close()};
  },

  connect: async ({host, port, timeoutMs}) => {
    const socket = net.connect({host, port});
    try {
      await once(socket, 'connect', {signal: AbortSignal.timeout(timeoutMs)});
    } catch (error) {
      socket.destroy();
      throw error;
    }
    return wrapSocket(socket);
  },
});

/** Resolves with both ends of a new TCP connection on loopback. */
export const createSocketPair = async () => {
  const server = net.createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const dialed = net.connect(server.address().port, '127.0.0.1');
  const [[accepted]] = await Promise.all([
    once(server, 'connection'),
    once(dialed, 'connect'),
  ]);
  server.close();
  return [wrapSocket(dialed), wrapSocket(accepted)];
};
