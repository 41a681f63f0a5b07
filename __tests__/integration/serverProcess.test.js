import {once} from 'node:events';
import http from 'node:http';

import {startServerProcess} from '../../dev/services/serverProcess';
import {startTemporaryBackend} from '../../dev/services/temporaryBackend';
import {waitUntil} from '../../dev/waitUntil';
import {connectDevice, registerDevice} from '../support/relaySockets';

let backend;

const startNode = overrides =>
  startServerProcess({...backend.environment, ...overrides});

beforeAll(async () => {
  backend = await startTemporaryBackend({
    RUST_LOG: 'warn,lanyard_server=trace',
  });
});
afterAll(() => backend.stop());

describe('on SIGTERM', () => {
  test('the server notifies its sockets and exits with status 0', async () => {
    const node = await startNode();
    const socket = await connectDevice(node, await registerDevice(backend));

    await node.stop('SIGTERM');

    expect(await socket.receiveEvent()).toMatchObject({code: 'unavailable'});
    expect(node.child.exitCode).toBe(0);
  });

  test('an open request is answered', async () => {
    const node = await startNode();
    const request = http.request(`${node.url}/auth/code`, {
      method: 'POST',
      headers: {'content-type': 'application/json', expect: '100-continue'},
    });
    await once(request, 'continue');

    const stopped = node.stop('SIGTERM');
    await waitUntil(() => node.getLog().includes('shutting down'));
    request.end(JSON.stringify({email: 'name@example.com'}));

    const [response] = await once(request, 'response');
    expect(response.resume().statusCode).toBe(200);
    await stopped;
  });
});

test('metrics are served on METRICS_ADDRESS', async () => {
  const node = await startNode({METRICS_ADDRESS: '127.0.0.1:0'});
  const [, address] = /serving metrics at (\S+)/.exec(node.getLog());

  const text = await fetch(`http://${address}/metrics`)
    .then(response => response.text())
    .finally(node.stop);

  expect(text).toContain('lanyard_connections 0');
});

test('a short secret stops the start without being printed', async () => {
  const error = await startNode({TOKEN_SECRET: 'hunter2'}).catch(
    cause => cause,
  );

  expect(error.message).toContain('TOKEN_SECRET has 7 bytes');
  expect(error.message).not.toContain('hunter2');
});

test('the log holds no address, token, id or content', async () => {
  const ciphertext = btoa('secret content');
  const alice = await registerDevice(backend);
  const bob = await registerDevice(backend);
  const socket = await connectDevice(backend, alice);
  await socket.sendEnvelope(bob.id, ciphertext);
  // The detail of a constraint violation quotes the whole row.
  await backend.query('ALTER TABLE envelopes ADD CHECK (false) NOT VALID');

  await socket.sendEnvelope(bob.id, ciphertext);

  await waitUntil(() => backend.getLog().includes('cannot commit'));
  for (const value of [ciphertext, ...[alice, bob].flatMap(Object.values)]) {
    expect(backend.getLog()).not.toContain(value);
  }
});
