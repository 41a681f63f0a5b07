import {once} from 'node:events';
import {createServer} from 'node:net';

// Below the ephemeral range, so the kernel never assigns one to another socket.
const FIRST_PORT = 12_000;
const PORT_COUNT = 1000;

/** Resolves with a listener on loopback, or with null if `port` is in use. */
const tryListen = port => {
  const listener = createServer().unref().listen(port, '127.0.0.1');
  return once(listener, 'listening').then(
    () => listener,
    () => null,
  );
};

/**
 * Resolves with `{port, release}` for a server that stops and starts at one address.
 * A listener at `port + PORT_COUNT` is the lock that other test processes respect.
 */
export const reservePort = async () => {
  for (let port = FIRST_PORT; port < FIRST_PORT + PORT_COUNT; port += 1) {
    const lock = await tryListen(port + PORT_COUNT);
    const probe = lock && (await tryListen(port));
    if (probe) {
      await once(probe.close(), 'close');
      return {port, release: () => lock.close()};
    }
    lock?.close();
  }
  throw new Error(`none of ${PORT_COUNT} ports from ${FIRST_PORT} is free`);
};
