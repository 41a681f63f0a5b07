import fc from 'fast-check';

import {
  dequeueExpiry,
  enqueueExpiry,
  listEarliestExpiries,
} from '../../src/storage/expiryQueue';
import {createMemoryStore} from '../support/memoryStore';

const drainQueue = async transaction => {
  const [entry] = await listEarliestExpiries(transaction);
  if (!entry) {
    return [];
  }
  await dequeueExpiry(transaction, entry);
  return [entry.expiresAt, ...(await drainQueue(transaction))];
};

test('entries leave in order of expiresAt after any insertions and removals', async () => {
  const {store} = await createMemoryStore();
  const timeArbitrary = fc.integer({min: 1, max: 20});
  const property = fc.asyncProperty(
    fc.array(timeArbitrary, {minLength: 300, maxLength: 600}),
    timeArbitrary,
    (times, removedTime) =>
      store.transact(async transaction => {
        const isRemoved = time => Math.abs(time - removedTime) < 5;
        const entries = times.map((expiresAt, index) => ({
          id: `${index}`,
          expiresAt,
        }));
        for (const entry of entries) {
          await enqueueExpiry(transaction, entry);
        }
        for (const entry of entries.filter(({expiresAt}) =>
          isRemoved(expiresAt),
        )) {
          await dequeueExpiry(transaction, entry);
        }

        expect(await drainQueue(transaction)).toEqual(
          times
            .filter(time => !isRemoved(time))
            .sort((first, second) => first - second),
        );
      }),
  );

  await fc.assert(property, {seed: 7, numRuns: 10});
});
