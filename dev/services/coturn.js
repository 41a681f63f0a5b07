import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {reservePort} from './reservePort';
import {startProcess} from './startProcess';

const TURN_SECRET = 'development-turn-secret-not-for-production';

/**
 * Starts coturn on `address`. `commandPrefix` runs it in a network namespace.
 * Pass `serverEnvironment` to `startTemporaryBackend`.
 */
export const startCoturn = async ({
  address = '127.0.0.1',
  commandPrefix = [],
} = {}) => {
  const {port, release} = await reservePort();
  const stateDirectory = await mkdtemp(path.join(tmpdir(), 'lanyard-coturn-'));
  const server = await startProcess({
    command: [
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
    ],
    // coturn logs this after it has opened its listeners.
    readyPattern: /Total General servers/,
  });
  return {
    serverEnvironment: {
      ICE_SERVER_URLS: `stun:${address}:${port},turn:${address}:${port}`,
      TURN_SECRET,
    },
    stop: async () => {
      await server.stop();
      release();
      await rm(stateDirectory, {recursive: true});
    },
  };
};
