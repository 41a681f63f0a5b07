import {reservePort} from './reservePort';
import {buildServerBinary} from './serverBinary';
import {startProcess} from './startProcess';

const DEFAULT_ENVIRONMENT = {
  TOKEN_SECRET: 'development-token-secret-not-for-production',
  EMAIL_HASH_SECRET: 'development-email-secret-not-for-production',
  MAIL_FROM: 'Lanyard <hello@lanyard.example>',
  BIND_ADDRESS: '127.0.0.1:0',
};

/** Starts the real server with the variables in `environment`, and waits until it listens. */
export const startServerProcess = async environment => {
  const server = await startProcess({
    command: [buildServerBinary(), 'serve'],
    environment: {...DEFAULT_ENVIRONMENT, ...environment},
    readyPattern: /listening on (\S+)\n/,
  });
  return {...server, url: `http://${server.readyMatch[1]}`};
};

/** Starts a server that keeps its address and its log through `stopServer` and `startServer`. */
export const startRestartableServer = async environment => {
  const {port, release} = await reservePort();
  const startOnPort = () =>
    startServerProcess({BIND_ADDRESS: `127.0.0.1:${port}`, ...environment});
  let server = await startOnPort();
  let earlierLogs = '';
  return {
    url: server.url,
    getLog: () => earlierLogs + server.getLog(),
    stopServer: signal => server.stop(signal),
    startServer: async () => {
      earlierLogs += server.getLog();
      server = await startOnPort();
    },
    stop: async () => {
      await server.stop();
      release();
    },
  };
};
