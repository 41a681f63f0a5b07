import {startNats} from '../../dev/services/nats';
import {startRestartableServer} from '../../dev/services/serverProcess';
import {startTemporaryBackend} from '../../dev/services/temporaryBackend';
import {
  FAULT_TEST_TIMEOUT_MS,
  cutDatabaseConnections,
  killAndRestart,
  runFaultScenario,
} from '../support/faultScenario';
import {setUpPhones} from '../support/setUpPhones';

const startTwoNodes = async () => {
  const nats = await startNats();
  const backend = await startTemporaryBackend({NATS_URL: nats.url});
  const secondNode = await startRestartableServer(backend.environment);
  return {
    ...backend,
    secondUrl: secondNode.url,
    serverFaults: [
      () => killAndRestart(backend),
      () => cutDatabaseConnections(backend),
      () => killAndRestart(nats),
      () => killAndRestart(secondNode),
    ],
    stop: async () => {
      await secondNode.stop();
      await backend.stop();
      await nats.stop();
    },
  };
};

const context = setUpPhones(startTwoNodes);

test(
  'each of 10,000 messages shows once across two nodes, through every fault and NATS restarts',
  async () => {
    const {secondUrl, serverFaults} = context.backend;
    const phones = [
      await context.createPhone('Alice'),
      await context.createPhone('Bob', {serverUrl: secondUrl}),
      await context.createPhone('Carol'),
    ];

    const {sent, shown} = await runFaultScenario({
      phones,
      serverFaults,
      seed: 2,
    });

    expect(shown).toEqual(sent);
  },
  FAULT_TEST_TIMEOUT_MS,
);
