// Runs regular expressions through the phone's Babel configuration, which the unit tests do not.
import {removeInvisibleCharacters} from '../../src/text/invisibleCharacters';
import {parseMarkdown} from '../../src/text/markdown';

test.each([
  ['a code span', 'Use `x` and *this*'],
  ['an emoji', '👍*this*👍'],
])('emphasis is parsed after %s', (_, text) => {
  const [{spans}] = parseMarkdown(text);

  expect(spans).toContainEqual({text: 'this', marks: ['em']});
});

test('removing a lone surrogate keeps the character before it', () => {
  expect(removeInvisibleCharacters('José\ude00')).toBe('José');
});
