import fc from 'fast-check';

import {getTextDirection, isolateDirection} from '../../src/text/direction';
import {isOnlyEmoji} from '../../src/text/emoji';
import {splitLinks} from '../../src/text/links';
import {getInitials} from '../../src/text/names';
import {isWithinLength} from '../../src/text/schemas';
import {createSearchSnippet} from '../../src/text/searchSnippet';
import {createTextArbitrary} from '../support/arbitraries';

const listUrls = text => splitLinks(text).flatMap(({url}) => url ?? []);

describe.each(['🇳🇴', '👨‍👩‍👧‍👦', '👍🏽', '1️⃣'])('%s', emoji => {
  test('stays whole in initials', () => {
    expect(getInitials(`${emoji}${emoji} Berg`)).toBe(`${emoji}B`);
  });

  test('counts as one character at a limit', () => {
    expect(isWithinLength(emoji.repeat(40), 40)).toBe(true);
    expect(isWithinLength(emoji.repeat(41), 40)).toBe(false);
  });

  test('is one emoji', () => {
    expect(isOnlyEmoji(emoji, 1)).toBe(true);
  });
});

test.each([
  ['مرحبا Sam', 'rtl'],
  ['Hello سام', 'ltr'],
  ['🙂 12:30 שלום', 'rtl'],
  ['12:30', 'ltr'],
])('%j runs %s', (text, expectedDirection) => {
  expect(getTextDirection(text)).toBe(expectedDirection);
});

test('right-to-left text is isolated from its line', () => {
  expect(isolateDirection('سام')).toBe('\u2068سام\u2069');
});

test.each([
  ['See example.com/map.', 'https://example.com/map'],
  ['(http://example.com/a_(b))', 'http://example.com/a_(b)'],
  ['Write to sam@example.com', 'mailto:sam@example.com'],
])('%j links to %s', (text, expectedUrl) => {
  expect(listUrls(text)).toEqual([expectedUrl]);
});

test.each([
  'file:///etc/hosts',
  'ftp://example.com',
  '\u202eexample.com/moc.knab',
])('%j is not a link', text => {
  expect(splitLinks(text)).toEqual([{text}]);
});

test('a snippet starts three words before the first match', () => {
  expect(
    createSearchSnippet('One two three\nfour five José six', 'jos'),
  ).toEqual([
    {text: '…', isMatch: false},
    {text: 'three four five ', isMatch: false},
    {text: 'José', isMatch: true},
    {text: ' six', isMatch: false},
  ]);
});

describe('any text', () => {
  const texts = createTextArbitrary([
    ' ',
    'https://',
    'ftp://',
    'file://',
    'example.com',
    '@',
    '/',
  ]);

  test('is split into links without loss', () => {
    fc.assert(
      fc.property(texts, text => {
        const segments = splitLinks(text);

        expect(segments.map(segment => segment.text).join('')).toBe(text);
      }),
      {seed: 1},
    );
  });

  test('links only to web and email addresses', () => {
    fc.assert(
      fc.property(texts, text => {
        for (const url of listUrls(text)) {
          expect(url).toMatch(/^(https?:\/\/|mailto:)/);
        }
      }),
      {seed: 1},
    );
  });
});
