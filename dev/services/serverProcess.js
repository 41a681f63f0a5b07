import {spawn} from 'node:child_process';
import {once} from 'node:events';

import {waitUntil} from '../waitUntil';
import {buildServerBinary} from './serverBinary';

export const DEVELOPMENT_SECRETS = {
  TOKEN_SECRET: 'development-token-secret-not-for-production',
  EMAIL_HASH_SECRET: 'development-email-secret-not-for-production',
};

/** Starts the real server with the variables in `environment`, and waits until it listens. */
export const startServerProcess = async environment => {
  const child = spawn(buildServerBinary(), ['serve'], {
    env: {
      ...DEVELOPMENT_SECRETS,
      MAIL_FROM: 'Lanyard <hello@lanyard.example>',
      BIND_ADDRESS: '127.0.0.1:0',
      ...environment,
    },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const killChild = () => child.kill('SIGKILL');
  process.once('exit', killChild);
  const closed = once(child, 'close').then(() =>
    process.off('exit', killChild),
  );
  let log = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', chunk => {
      log += chunk;
    });
  }
  const [, address] = await waitUntil(async () => {
    if (child.exitCode !== null) {
      await closed;
      throw new Error(`server exited with status ${child.exitCode}: ${log}`);
    }
    return /listening on (\S+)\n/.exec(log);
  });
  return {
    child,
    address,
    url: `http://${address}`,
    getLog: () => log,
    stop: async (signal = 'SIGKILL') => {
      child.kill(signal);
      await closed;
    },
  };
};
