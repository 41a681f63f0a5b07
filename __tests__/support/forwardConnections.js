import {once} from 'node:events';
import {connect, createServer} from 'node:net';
import {pipeline} from 'node:stream';

/** Forwards each connection at `source` to `target`. Both are `{host, port}` or `{path}`. Resolves with the listener. */
export const forwardConnections = async (source, target) => {
  const server = createServer(socket =>
    // An error destroys both sockets, which is how the other side learns of it.
    pipeline(socket, connect(target), socket, () => {}),
  );
  await once(server.listen(source), 'listening');
  return server;
};
