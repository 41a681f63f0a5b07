import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {startCoturn} from '../../dev/services/coturn';
import {startTemporaryBackend} from '../../dev/services/temporaryBackend';
import {countRelayedEnvelopes} from '../support/direct';
import {forwardConnections} from '../support/forwardConnections';
import {SERVER_HOST, createNatNetwork} from '../support/natNetwork';

const cleanups = [];
let network, backend, serverUrl;

/** Returns a function that sends the script a message, if one is given, and resolves with its next one. */
const startScript = (namespace, name, scriptArguments) => {
  const child = namespace.spawnNode([
    '--require',
    require.resolve('../../dev/register'),
    require.resolve(`../support/${name}`),
    ...scriptArguments,
  ]);
  const exited = once(child, 'exit');
  cleanups.push(() => {
    if (child.connected) {
      child.disconnect();
    }
    return exited;
  });
  return async message => {
    if (message) {
      child.send(message);
    }
    const [reply] = await Promise.race([once(child, 'message'), exited]);
    if (child.exitCode !== null) {
      throw new Error(`${name} exited with status ${child.exitCode}`);
    }
    return reply;
  };
};

const startPhone = async () => {
  const home = await network.addHome();
  const callPhone = startScript(home, 'natPhoneProcess', [
    home.host,
    serverUrl,
  ]);
  const email = await callPhone();
  const identity = await callPhone(await backend.mailSink.getLatestCode(email));
  return {
    home,
    identity,
    runCommand: (command, peer) => callPhone({command, peer: peer.identity}),
  };
};

const startContacts = async () => {
  const [alice, bob] = await Promise.all([startPhone(), startPhone()]);
  await alice.runCommand('addContact', bob);
  await bob.runCommand('addContact', alice);
  return {alice, bob};
};

beforeAll(async () => {
  network = await createNatNetwork();
  cleanups.push(network.close);
  const coturn = await startCoturn({
    address: SERVER_HOST,
    commandPrefix: network.internet.commandPrefix,
  });
  cleanups.push(coturn.stop);
  backend = await startTemporaryBackend(coturn.serverEnvironment);
  cleanups.push(backend.stop);

  // The server stays on loopback, beside PostgreSQL. A Unix socket crosses into the namespace.
  const socketDirectory = await mkdtemp(path.join(tmpdir(), 'lanyard-nat-'));
  cleanups.push(() => rm(socketDirectory, {recursive: true}));
  const socketPath = path.join(socketDirectory, 'server.sock');
  const {hostname: host, port} = new URL(backend.url);
  const listener = await forwardConnections({path: socketPath}, {host, port});
  cleanups.push(() => listener.close());
  const readServerUrl = startScript(network.internet, 'forwarderProcess', [
    SERVER_HOST,
    socketPath,
  ]);
  serverUrl = await readServerUrl();
});

afterAll(async () => {
  for (const runCleanup of cleanups.reverse()) {
    await runCleanup();
  }
});

test('two clients behind separate NATs connect directly', async () => {
  const {alice, bob} = await startContacts();
  const countBefore = await countRelayedEnvelopes(backend);

  await alice.runCommand('openChat', bob);
  const message = await alice.runCommand('deliverText', bob);

  expect(message.route).toBe('direct');
  expect(await countRelayedEnvelopes(backend)).toBe(countBefore);
});

test('with UDP blocked, the message arrives by relay', async () => {
  const {alice, bob} = await startContacts();
  alice.home.blockUdp();

  await alice.runCommand('openChat', bob);
  const message = await alice.runCommand('deliverText', bob);

  expect(message.route).toBe('relay');
});
