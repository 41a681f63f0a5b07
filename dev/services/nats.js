import {reservePort} from './reservePort';
import {startProcess} from './startProcess';

const USER = 'lanyard';
const PASSWORD = 'development';

/** Starts `nats-server` on a loopback port that it keeps through `stopServer` and `startServer`. */
export const startNats = async () => {
  const {port, release} = await reservePort();
  const startOnPort = () =>
    startProcess({
      command: [
        'nats-server',
        '--addr=127.0.0.1',
        `--port=${port}`,
        `--user=${USER}`,
        `--pass=${PASSWORD}`,
      ],
      // Debian installs nats-server in /usr/sbin.
      environment: {PATH: `${process.env.PATH}:/usr/sbin`},
      readyPattern: /Server is ready/,
    });
  let server = await startOnPort();
  return {
    url: `nats://${USER}:${PASSWORD}@127.0.0.1:${port}`,
    stopServer: () => server.stop(),
    startServer: async () => {
      server = await startOnPort();
    },
    stop: async () => {
      await server.stop();
      release();
    },
  };
};
