import {displayNameSchema, emailSchema} from '../../src/text/schemas';
import {extractCode} from '../../src/text/signInCode';

test.each([
  ['123 456', '123456'],
  ['012345', '012345'],
  [' 123-456\n', '123456'],
  ['１２３４５６', '123456'],
  ['١٢٣٤٥٦', '123456'],
  ['It works for 10 minutes. Your Lanyard code is 004217.', '004217'],
])('the code %j reads as %s', (text, expected) => {
  expect(extractCode(text)).toBe(expected);
});

test.each([
  ' Name@Example.COM ',
  'Sam Rivera <name@example.com>',
  'mailto:name@example.com',
  '\u200bname@example.com\u00a0',
])('the email %j reads as name@example.com', text => {
  expect(emailSchema.parse(text)).toBe('name@example.com');
});

test.each(['', 'name', 'name@', 'two words@example.com'])(
  'the email %j is refused',
  text => {
    expect(emailSchema.safeParse(text).success).toBe(false);
  },
);

test('a pasted name loses its line breaks and direction overrides', () => {
  expect(displayNameSchema.parse(' Sam\r\n\u202eRivera\u00a0')).toBe(
    'Sam Rivera',
  );
});

test('a name of 40 joined emoji is accepted', () => {
  expect(displayNameSchema.safeParse('👨‍👩‍👧‍👦'.repeat(40)).success).toBe(true);
});

test.each(['', '   ', 'x'.repeat(41)])('the name %j is refused', text => {
  expect(displayNameSchema.safeParse(text).success).toBe(false);
});
