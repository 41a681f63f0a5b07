import fc from 'fast-check';

import {
  addIndexedPage,
  findIndexedPages,
  listSegments,
  removeIndexedPage,
} from '../../src/storage/searchIndex';
import {containsAllTerms, getSearchWords} from '../../src/text/searchWords';
import {createMemoryStore} from '../support/memoryStore';

/** Indexes each text as a page whose number is its index in `texts`. Each line is a message. */
const createIndex = async texts => {
  const {store, keyValueStore} = await createMemoryStore();
  const slots = [];
  await store.transact(async transaction => {
    for (const [pageNumber, text] of texts.entries()) {
      slots.push(
        await addIndexedPage(transaction, {
          address: {pageNumber},
          texts: text.split('\n'),
        }),
      );
    }
  });
  return {store, keyValueStore, slots};
};

const findPageNumbers = ({store}, terms) =>
  store.transact(async transaction => {
    const addresses = [];
    for (const segment of await listSegments(transaction)) {
      addresses.push(...(await findIndexedPages(transaction, segment, terms)));
    }
    return addresses.map(({pageNumber}) => pageNumber);
  });

const MANY_WORDS = Array.from(
  {length: 5000},
  (_, index) => `word${index}`,
).join(' ');

test('a page is found by every query that matches its text', async () => {
  const unit = fc.oneof(
    fc.constantFrom('a', 'É', ' ', '東', '京', '🙌', 'س'),
    fc.string({unit: 'grapheme', maxLength: 1}),
  );
  const property = fc.asyncProperty(
    fc.array(unit),
    fc.nat(4),
    fc.nat(10),
    async (units, start, length) => {
      const text = units.join('');
      const terms = getSearchWords(units.slice(start, start + length).join(''));
      fc.pre(terms.length > 0 && containsAllTerms(text, terms));

      expect(await findPageNumbers(await createIndex([text]), terms)).toEqual([
        0,
      ]);
    },
  );

  await fc.assert(property, {seed: 7, numRuns: 200});
});

test('a page is found only if one message has all the terms', async () => {
  const index = await createIndex([
    'ferry',
    'ferry\ntrain',
    'bus\nferry train',
  ]);

  expect(await findPageNumbers(index, ['ferry', 'train'])).toEqual([2]);
});

test('pages are found in every segment', async () => {
  const index = await createIndex(Array(130).fill('ferry'));

  expect(await findPageNumbers(index, ['ferry'])).toEqual([
    ...Array(130).keys(),
  ]);
});

test('removing every page leaves no record', async () => {
  const {store, keyValueStore, slots} = await createIndex(
    Array(130).fill('ferry'),
  );

  await store.transact(async transaction => {
    for (const slot of slots) {
      await removeIndexedPage(transaction, slot);
    }
  });

  expect(keyValueStore.entries.size).toBe(0);
});

test('a page with too many words for its shard is still found', async () => {
  const index = await createIndex([MANY_WORDS]);

  expect(await findPageNumbers(index, ['word4999'])).toEqual([0]);
});

test('a page with too many words does not enlarge its shard', async () => {
  const {keyValueStore} = await createIndex([MANY_WORDS]);

  expect([...keyValueStore.entries.values()].join('').length).toBeLessThan(
    1000,
  );
});
