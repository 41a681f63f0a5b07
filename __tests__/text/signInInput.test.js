import fc from 'fast-check';

import {
  displayNameSchema,
  normalizeName,
  emailSchema,
} from '../../src/text/schemas';
import {extractCode} from '../../src/text/signInCode';
import {createTextArbitrary} from '../support/arbitraries';

test.each([
  ['123 456', '123456'],
  ['012345', '012345'],
  [' 123-456\n', '123456'],
  ['１２３４５６', '123456'],
  ['١٢٣٤٥٦', '123456'],
  ['१२३४५६', '123456'],
  ['Valid for 10 minutes: 123\u00a0456', '123456'],
  ['Sent 09:41\r\n12\u200b3456', '123456'],
  ['It works for 10 minutes. Your Lanyard code is 004217.', '004217'],
])('the code %j reads as %s', (text, expected) => {
  expect(extractCode(text)).toBe(expected);
});

test.each([
  ' Name@Example.COM ',
  'Sam Rivera <name@example.com>',
  'mailto:name@example.com?subject=Hi',
  'Email: “name@example.com”.\r\n',
  '(name@example.com),',
  'ｎａｍｅ＠ｅｘａｍｐｌｅ．ｃｏｍ',
  '\u200bname@example.com\u00a0',
])('the email %j reads as name@example.com', text => {
  expect(emailSchema.parse(text)).toBe('name@example.com');
});

test.each([
  '',
  'name',
  'name@',
  'two words@example.com',
  'a@example.com, b@example.com',
])('the email %j is refused', text => {
  expect(emailSchema.safeParse(text).success).toBe(false);
});

test('a pasted name loses its line breaks and direction overrides', () => {
  expect(displayNameSchema.parse(' Sam\r\n\u202eRivera\u00a0')).toBe(
    'Sam Rivera',
  );
});

test('a pasted name loses its invisible characters', () => {
  expect(displayNameSchema.parse('\u200eSam Ri\u00advera\u200b')).toBe(
    'Sam Rivera',
  );
});

test('a name of 40 joined emoji is accepted', () => {
  expect(displayNameSchema.safeParse('👨‍👩‍👧‍👦'.repeat(40)).success).toBe(true);
});

test.each(['', '   ', '\u200b', '\u200d \u3164', 'x'.repeat(41)])(
  'the name %j is refused',
  text => {
    expect(displayNameSchema.safeParse(text).success).toBe(false);
  },
);

describe('any text', () => {
  const texts = createTextArbitrary([
    ' ',
    '\n',
    '\u200b',
    '\u200d',
    '\ud83d',
    '\ude00',
    '1',
    '٢',
  ]);

  // A recipient normalizes a group's signed title again.
  test('is unchanged by a second normalization as a name', () => {
    fc.assert(
      fc.property(texts.map(normalizeName), name => {
        expect(normalizeName(name)).toBe(name);
      }),
      {seed: 1},
    );
  });

  test('gives a code of at most six ASCII digits', () => {
    fc.assert(
      fc.property(texts, text => {
        expect(extractCode(text)).toMatch(/^[0-9]{0,6}$/);
      }),
      {seed: 1},
    );
  });
});
