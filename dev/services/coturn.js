import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {createServer} from 'node:net';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {waitUntil} from '../waitUntil';

const TURN_SECRET = 'development-turn-secret-not-for-production';
// coturn logs this after it has opened its listeners.
const READY_LOG_TEXT = 'Total General servers';

const findFreePort = async () => {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const {port} = server.address();
  await once(server.close(), 'close');
  return port;
};

/**
 * Starts coturn on `address`. `commandPrefix` runs it in a network namespace.
 * Pass `serverEnvironment` to `startTemporaryBackend`.
 */
export const startCoturn = async ({
  address = '127.0.0.1',
  commandPrefix = [],
} = {}) => {
  const port = await findFreePort();
  const stateDirectory = await mkdtemp(path.join(tmpdir(), 'lanyard-coturn-'));
  const [program, ...args] = [
    ...commandPrefix,
    'turnserver',
    '-n',
    `--listening-ip=${address}`,
    `--relay-ip=${address}`,
    `--listening-port=${port}`,
    '--realm=lanyard.example',
    '--use-auth-secret',
    `--static-auth-secret=${TURN_SECRET}`,
    '--allow-loopback-peers',
    '--relay-threads=1',
    '--no-tls',
    '--no-dtls',
    '--no-cli',
    '--log-file=stdout',
    `--userdb=${path.join(stateDirectory, 'users.db')}`,
    `--pidfile=${path.join(stateDirectory, 'coturn.pid')}`,
  ];
  const child = spawn(program, args, {stdio: ['ignore', 'pipe', 'ignore']});
  await once(child, 'spawn');
  const killChild = () => child.kill('SIGKILL');
  process.once('exit', killChild);
  const closed = once(child, 'close');
  let log = '';
  child.stdout.on('data', chunk => {
    log += chunk;
  });
  await waitUntil(() => {
    if (child.exitCode !== null) {
      throw new Error(`coturn exited with status ${child.exitCode}: ${log}`);
    }
    return log.includes(READY_LOG_TEXT);
  });
  return {
    serverEnvironment: {
      ICE_SERVER_URLS: `stun:${address}:${port},turn:${address}:${port}`,
      TURN_SECRET,
    },
    stop: async () => {
      process.off('exit', killChild);
      killChild();
      await closed;
      await rm(stateDirectory, {recursive: true});
    },
  };
};
