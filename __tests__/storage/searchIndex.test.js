import fc from 'fast-check';

import {
  findCandidatePages,
  listSegments,
  rebuildPageFilter,
} from '../../src/storage/searchIndex';
import {containsAllTerms, getSearchWords} from '../../src/text/searchWords';
import {createMemoryStore} from '../support/memoryStore';

const isCandidate = async (body, terms) => {
  const {store} = await createMemoryStore();
  const candidates = await store.transact(async transaction => {
    await rebuildPageFilter(
      transaction,
      {conversationId: 'chat', pageNumber: 1},
      [{body}],
    );
    return findCandidatePages(transaction, listSegments('chat', 1), terms);
  });
  return candidates.length === 1;
};

test('a page is a candidate for every query that matches its text', async () => {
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

      expect(await isCandidate(text, terms)).toBe(true);
    },
  );

  await fc.assert(property, {seed: 7, numRuns: 200});
});

test('a page that lacks one of the terms is not a candidate', async () => {
  expect(await isCandidate('ferry', ['ferry', 'train'])).toBe(false);
});
