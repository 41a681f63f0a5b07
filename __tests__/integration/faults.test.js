import {
  FAULT_TEST_TIMEOUT_MS,
  cutDatabaseConnections,
  killAndRestart,
  runFaultScenario,
} from '../support/faultScenario';
import {setUpPhones} from '../support/setUpPhones';

const context = setUpPhones();

test(
  'each of 10,000 messages shows once through server kills, database cuts, socket drops and client crashes',
  async () => {
    const {backend} = context;
    const phones = await Promise.all(
      ['Alice', 'Bob', 'Carol'].map(name => context.createPhone(name)),
    );

    const {sent, shown} = await runFaultScenario({
      phones,
      serverFaults: [
        () => killAndRestart(backend),
        () => cutDatabaseConnections(backend),
      ],
      seed: 1,
    });

    expect(shown).toEqual(sent);
  },
  FAULT_TEST_TIMEOUT_MS,
);
