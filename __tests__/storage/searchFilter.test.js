import fc from 'fast-check';

import {
  EMPTY_FILTER,
  getFilterBits,
  hasFilterBits,
  setFilterBits,
} from '../../src/storage/searchFilter';
import {containsAllTerms, getSearchWords} from '../../src/text/searchWords';

const createFilter = text =>
  setFilterBits(EMPTY_FILTER, getFilterBits(getSearchWords(text)));

test('a filter accepts every query that matches its text', () => {
  const unit = fc.oneof(
    fc.constantFrom('a', 'É', ' ', '東', '京', '🙌', 'س'),
    fc.string({unit: 'grapheme', maxLength: 1}),
  );
  const property = fc.property(
    fc.array(unit),
    fc.nat(4),
    fc.nat(10),
    (units, start, length) => {
      const text = units.join('');
      const terms = getSearchWords(units.slice(start, start + length).join(''));
      fc.pre(containsAllTerms(text, terms));

      expect(hasFilterBits(createFilter(text), getFilterBits(terms))).toBe(
        true,
      );
    },
  );

  fc.assert(property, {seed: 7, numRuns: 500});
});

test('a filter rejects a word that its text lacks', () => {
  expect(hasFilterBits(createFilter('ferry'), getFilterBits(['train']))).toBe(
    false,
  );
});
