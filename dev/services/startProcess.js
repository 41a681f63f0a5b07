import {spawn} from 'node:child_process';
import {once} from 'node:events';

import {PrerequisiteError} from '../runScript';
import {waitUntil} from '../waitUntil';

/** Starts a program that ends with this process, and waits until its output matches `readyPattern`. */
export const startProcess = async ({
  command: [program, ...programArguments],
  environment,
  readyPattern,
}) => {
  const child = spawn(program, programArguments, {
    env: environment,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  await once(child, 'spawn').catch(error => {
    throw new PrerequisiteError(`${program} cannot start (${error.code}).`);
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
  const readyMatch = await waitUntil(async () => {
    if (child.exitCode !== null) {
      await closed;
      throw new Error(
        `${program} exited with status ${child.exitCode}: ${log}`,
      );
    }
    return readyPattern.exec(log);
  });
  return {
    child,
    readyMatch,
    getLog: () => log,
    stop: async (signal = 'SIGKILL') => {
      child.kill(signal);
      await closed;
    },
  };
};
