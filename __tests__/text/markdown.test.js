import fc from 'fast-check';

import {parseMarkdown} from '../../src/text/markdown';
import {createTextArbitrary} from '../support/arbitraries';

const createParagraph = text => ({
  type: 'paragraph',
  spans: [{text, marks: []}],
});

const getVisibleText = source =>
  parseMarkdown(source)
    .flatMap(({spans}) => spans)
    .map(({text}) => text)
    .join('');

test('nested emphasis gives a span both marks', () => {
  const [{spans}] = parseMarkdown('**bold *both*** `code`');

  expect(spans).toEqual([
    {text: 'bold ', marks: ['strong']},
    {text: 'both', marks: ['strong', 'em']},
    {text: ' ', marks: []},
    {text: 'code', marks: ['code']},
  ]);
});

test('an ordered list counts from its first number', () => {
  const [{items}] = parseMarkdown('3. Boil\n4. Serve');

  expect(items).toEqual([
    {marker: '3.', blocks: [createParagraph('Boil')]},
    {marker: '4.', blocks: [createParagraph('Serve')]},
  ]);
});

test('a task list has checkbox markers', () => {
  const [{items}] = parseMarkdown('- [x] Rope\n- [ ] Map');

  expect(items).toEqual([
    {marker: '☑', blocks: [createParagraph('Rope')]},
    {marker: '☐', blocks: [createParagraph('Map')]},
  ]);
});

test('an unclosed code fence is already a code block', () => {
  expect(parseMarkdown('```js\nif (a < b')).toEqual([
    {type: 'code', text: 'if (a < b'},
  ]);
});

test('an image becomes its description', () => {
  expect(parseMarkdown('![A cat](https://example.com/cat.png)')).toEqual([
    createParagraph('A cat'),
  ]);
});

test.each([
  '<img src="https://example.com/cat.png">',
  'Use <b>bold</b> & "quotes" if 1 < 2',
])('HTML stays literal text: %s', source => {
  expect(getVisibleText(source)).toBe(source);
});

test.each([
  ['[Your bank](https://example.com)', 'Your bank (https://example.com)'],
  ['www.example.com', 'www.example.com'],
  ['<https://example.com>', 'https://example.com'],
])('the link %s shows its address once', (source, expectedText) => {
  expect(getVisibleText(source)).toBe(expectedText);
});

test.each([20, 10_000])('text inside %i nested quotes is kept', depth => {
  const blocks = parseMarkdown(`${'>'.repeat(depth)} deep`);

  expect(JSON.stringify(blocks)).toContain('deep');
});

test('any text gives only blocks that the screen can draw', () => {
  const texts = createTextArbitrary([
    '\n',
    '# ',
    '> ',
    '- ',
    '```',
    '**',
    '|',
    '---',
    '[a](',
    ')',
    '<a>',
  ]);

  fc.assert(
    fc.property(texts, text => {
      for (const {type} of parseMarkdown(text)) {
        expect(type).toMatch(
          /^(paragraph|heading|code|quote|list|table|rule)$/,
        );
      }
    }),
    {seed: 1},
  );
});
