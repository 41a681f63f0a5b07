import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {startCoturn} from '../../dev/services/coturn';
import {startTemporaryBackend} from '../../dev/services/temporaryBackend';
import {countRelayedEnvelopes} from '../support/direct';
import {forwardConnections} from '../support/forwardConnections';
import {startScript} from '../support/namespaceScript';
import {SERVER_HOST, createNatNetwork} from '../support/natNetwork';

const cleanups = [];
let network, backend, serverUrl;

const startPhone = async () => {
  const home = await network.addHome();
  const script = startScript(home, 'natPhoneProcess', [home.host, serverUrl]);
  cleanups.push(script.stop);
  const email = await script.receiveMessage();
  const identity = await script.sendRequest(
    backend.mailSink.getLatestCode(email),
  );
  return {
    home,
    identity,
    runCommand: (command, peer) =>
      script.sendRequest({command, peer: peer.identity}),
  };
};

const startContacts = async () => {
  const [alice, bob] = await Promise.all([startPhone(), startPhone()]);
  await alice.runCommand('addContact', bob);
  await bob.runCommand('addContact', alice);
  await alice.runCommand('waitForEmptyOutbox', bob);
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
  const forwarder = startScript(network.internet, 'forwarderProcess', [
    SERVER_HOST,
    socketPath,
  ]);
  cleanups.push(forwarder.stop);
  serverUrl = await forwarder.receiveMessage();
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
  const message = await alice.runCommand('deliverTextAfterTimeout', bob);

  expect(message.route).toBe('relay');
});
