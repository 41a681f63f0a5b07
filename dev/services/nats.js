import {spawn} from 'node:child_process';
import {once} from 'node:events';

import {PrerequisiteError} from '../runScript';
import {waitUntil} from '../waitUntil';

const RANDOM_PORT = '-1';
const USER = 'lanyard';
const PASSWORD = 'development';
const OPTIONS = ['--addr', '127.0.0.1', '--user', USER, '--pass', PASSWORD];

const startNatsProcess = async port => {
  const child = spawn('nats-server', [...OPTIONS, '--port', port], {
    // Debian installs nats-server in /usr/sbin.
    env: {PATH: `${process.env.PATH}:/usr/sbin`},
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  await once(child, 'spawn').catch(() => {
    throw new PrerequisiteError('NATS is missing: install `nats-server`.');
  });
  const killChild = () => child.kill('SIGKILL');
  process.once('exit', killChild);
  const closed = once(child, 'close').then(() =>
    process.off('exit', killChild),
  );
  let log = '';
  child.stderr.on('data', chunk => {
    log += chunk;
  });
  await waitUntil(() => {
    if (child.exitCode !== null) {
      throw new Error(`nats-server exited with ${child.exitCode}: ${log}`);
    }
    return log.includes('Server is ready');
  });
  return {
    port: /client connections on 127\.0\.0\.1:(\d+)/.exec(log)[1],
    stop: async () => {
      killChild();
      await closed;
    },
  };
};

/** Starts `nats-server` on a free loopback port. */
export const startNats = async () => {
  let server = await startNatsProcess(RANDOM_PORT);
  return {
    url: `nats://${USER}:${PASSWORD}@127.0.0.1:${server.port}`,
    stop: () => server.stop(),
    /** Starts the stopped server again at the same address. */
    start: async () => {
      server = await startNatsProcess(server.port);
    },
  };
};
