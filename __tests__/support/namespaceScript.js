import {spawn} from 'node:child_process';
import {once} from 'node:events';

/** Runs the script `name` of this directory in `namespace`. The script must exit when its IPC channel closes. */
export const startScript = (namespace, name, scriptArguments) => {
  const [program, ...programArguments] = [
    ...namespace.commandPrefix,
    process.execPath,
    '--require',
    require.resolve('../../dev/register'),
    require.resolve(`./${name}`),
    ...scriptArguments,
  ];
  const child = spawn(program, programArguments, {
    stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
  });
  const exited = once(child, 'exit');

  const receiveMessage = async () => {
    const [message] = await Promise.race([once(child, 'message'), exited]);
    if (child.exitCode !== null) {
      throw new Error(`${name} exited with status ${child.exitCode}`);
    }
    return message;
  };

  return {
    receiveMessage,
    /** Resolves with the script's reply. */
    sendRequest: message => {
      child.send(message);
      return receiveMessage();
    },
    stop: () => {
      if (child.connected) {
        child.disconnect();
      }
      return exited;
    },
  };
};
