// Runs marked as the phone's Babel configuration transforms it, which the unit tests do not.
import {parseMarkdown} from '../../src/text/markdown';

test.each([
  ['a code span', 'Use `x` and *this*'],
  ['an emoji', '👍*this*👍'],
])('emphasis is parsed after %s', (_, text) => {
  const [{spans}] = parseMarkdown(text);

  expect(spans).toContainEqual({text: 'this', marks: ['em']});
});
