import {startNats} from '../../dev/services/nats';
import {startServerProcess} from '../../dev/services/serverProcess';
import {startTemporaryBackend} from '../../dev/services/temporaryBackend';
import {waitUntil} from '../../dev/waitUntil';
import {connectDevice, registerDevice} from '../support/relaySockets';

const CIPHERTEXT = 'AAAA';

let nats;
let firstNode;
let secondNode;
let alice;
let bob;
let aliceSocket;
let bobSocket;

const waitForNatsState = expectedState =>
  waitUntil(() =>
    [firstNode, secondNode].every(
      node =>
        node
          .getLog()
          .match(/(?<=NATS: )(dis)?connected/g)
          ?.at(-1) === expectedState,
    ),
  );

const runDuringNatsOutage = async task => {
  await nats.stopServer();
  try {
    await waitForNatsState('disconnected');
    await task();
  } finally {
    await nats.startServer();
    await waitForNatsState('connected');
  }
};

const expectEnvelopeToArrive = async () => {
  expect(await aliceSocket.sendEnvelope(bob.id, CIPHERTEXT)).toBe('stored');
  expect(await bobSocket.receiveEvent()).toMatchObject({
    envelopes: [{fromDeviceId: alice.id, ciphertext: CIPHERTEXT}],
  });
};

const sendSignal = type =>
  aliceSocket.sendEvent({type, toDeviceId: bob.id, ciphertext: CIPHERTEXT});

beforeAll(async () => {
  nats = await startNats();
  firstNode = await startTemporaryBackend({NATS_URL: nats.url});
  secondNode = await startServerProcess(firstNode.environment);
  await waitForNatsState('connected');
});

beforeEach(async () => {
  alice = await registerDevice(firstNode);
  bob = await registerDevice(firstNode);
  aliceSocket = await connectDevice(firstNode, alice);
  bobSocket = await connectDevice(secondNode, bob);
});

afterAll(async () => {
  await secondNode.stop();
  await firstNode.stop();
  await nats.stop();
});

// Without notifications each would wait 10 s for the reconciliation job.
test('successive envelopes reach a device on another node', async () => {
  for (let index = 0; index < 20; index++) {
    await expectEnvelopeToArrive();
  }
});

test('a signal reaches a device on another node', async () => {
  sendSignal('call.offer');

  expect(await bobSocket.receiveEvent()).toEqual({
    type: 'call.offer',
    fromDeviceId: alice.id,
    ciphertext: CIPHERTEXT,
  });
});

test('a connection replaces one on another node', async () => {
  await connectDevice(firstNode, bob);

  expect(await bobSocket.receiveEvent()).toMatchObject({
    code: 'connection_replaced',
  });
});

test('a revocation closes the connection on another node', async () => {
  await registerDevice(firstNode, {email: bob.email});

  expect(await bobSocket.receiveEvent()).toEqual({type: 'revoked'});
});

describe('during a NATS outage', () => {
  test('an envelope still reaches another node', () =>
    runDuringNatsOutage(expectEnvelopeToArrive));

  test('a node starts and is ready', () =>
    runDuringNatsOutage(async () => {
      const node = await startServerProcess(firstNode.environment);
      const {status} = await fetch(`${node.url}/ready`).finally(node.stop);

      expect(status).toBe(204);
    }));

  test('a signal is dropped, and signals resume afterwards', async () => {
    await runDuringNatsOutage(async () => {
      sendSignal('call.offer');
      aliceSocket.sendEvent({type: 'heartbeat'});
      await aliceSocket.receiveEvent();
    });

    // A node logs its reconnection just before it subscribes again.
    const interval = setInterval(() => sendSignal('call.end'), 100);
    const event = await bobSocket
      .receiveEvent()
      .finally(() => clearInterval(interval));

    expect(event.type).toBe('call.end');
  });
});
