// Gives phones in a browser a station on a fake Wi-Fi. Each listener, record,
// browser and socket is one WebSocket, and ends when that closes. The bridge
// reaches only the stations of its own Wi-Fi, never a real address.
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import http from 'node:http';

import {WebSocketServer} from 'ws';

const sendJson = (webSocket, value) => webSocket.send(JSON.stringify(value));

const pipeSocket = (webSocket, socket) => {
  sendJson(webSocket, {remoteHost: socket.remoteHost});
  socket.onData(bytes => webSocket.send(bytes));
  socket.onClose(() => webSocket.close());
  webSocket.on('message', bytes => socket.write(bytes).catch(socket.close));
  return socket.close;
};

/** The bridge listens on loopback, and does not keep the process alive. */
export const startWifiBridge = async wifi => {
  const stations = new Map();
  const incomingSockets = new Map();

  /** Each resolves with the function that ends the operation. */
  const operations = {
    listen: async (webSocket, station, {port}) => {
      const server = await station.listen({
        port,
        onConnection: socket => {
          const socketId = randomUUID();
          incomingSockets.set(socketId, socket);
          socket.onClose(() => incomingSockets.delete(socketId));
          sendJson(webSocket, {socketId});
        },
      });
      sendJson(webSocket, {port: server.port});
      return server.close;
    },
    accept: async (webSocket, station, {socketId}) =>
      pipeSocket(webSocket, incomingSockets.get(socketId)),
    connect: async (webSocket, station, target) =>
      pipeSocket(webSocket, await station.connect(target)),
    advertise: async (webSocket, station, record) => station.advertise(record),
    browse: async (webSocket, station) =>
      station.browse({
        onFound: record => sendJson(webSocket, {record}),
        onLost: lostName => sendJson(webSocket, {lostName}),
      }),
  };

  const runOperation = async (webSocket, request) => {
    const closed = once(webSocket, 'close').catch(() => {});
    const query = new URL(request.url, 'ws://bridge').searchParams;
    const stop = await operations[query.get('operation')](
      webSocket,
      stations.get(query.get('station')),
      JSON.parse(query.get('options')),
    );
    await closed;
    stop();
  };

  const server = http.createServer();
  new WebSocketServer({server}).on('connection', (webSocket, request) =>
    runOperation(webSocket, request).catch(() => webSocket.close()),
  );
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');

  return {
    /** Returns the argument for `createBridgedStation` in the browser. */
    addStation: () => {
      const stationId = randomUUID();
      const station = wifi.createStation();
      stations.set(stationId, station);
      return {
        host: station.host,
        url: `ws://127.0.0.1:${server.address().port}/?station=${stationId}`,
      };
    },
  };
};
