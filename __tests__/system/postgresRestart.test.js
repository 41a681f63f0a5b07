import {startTemporaryBackend} from '../../dev/services/temporaryBackend';
import {startPostgresCluster} from '../support/postgresCluster';
import {connectDevice, registerDevice} from '../support/relaySockets';

const CIPHERTEXT = 'AAAA';

let postgres;
let backend;
let bob;
let aliceSocket;

const runDuringOutage = async task => {
  await postgres.crash();
  return task().finally(postgres.start);
};

const getReadinessStatus = async () =>
  (await fetch(`${backend.url}/ready`)).status;

beforeAll(async () => {
  postgres = await startPostgresCluster();
  backend = await startTemporaryBackend({DATABASE_URL: postgres.url});
});

beforeEach(async () => {
  bob = await registerDevice(backend);
  aliceSocket = await connectDevice(backend, await registerDevice(backend));
});

afterAll(async () => {
  await backend.stop();
  await postgres.dispose();
});

test('an acknowledged envelope survives a crash of PostgreSQL', async () => {
  await aliceSocket.sendEnvelope(bob.id, CIPHERTEXT);

  await postgres.crash();
  await postgres.start();

  const bobSocket = await connectDevice(backend, bob);
  expect(await bobSocket.receiveEvent()).toMatchObject({
    envelopes: [{ciphertext: CIPHERTEXT}],
  });
});

test('an open socket is refused during an outage and stores afterwards', async () => {
  const sendEnvelope = () => aliceSocket.sendEnvelope(bob.id, CIPHERTEXT);
  await sendEnvelope();

  expect(await runDuringOutage(sendEnvelope)).toBe('unavailable');
  expect(await sendEnvelope()).toBe('stored');
});

test('readiness follows the database', async () => {
  expect(await runDuringOutage(getReadinessStatus)).toBe(503);
  expect(await getReadinessStatus()).toBe(204);
});
