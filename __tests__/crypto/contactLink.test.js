import fc from 'fast-check';

import {generateLocalDevice} from '../../src/crypto/certificate';
import {
  encodeContactLink,
  parseContactLink,
} from '../../src/crypto/contactLink';
import {generateId} from '../../src/crypto/encoding';
import {deriveBytes} from '../../src/crypto/primitives';
import {expectCryptoError} from '../support/cryptoAssertions';
import {setUpSeededSodium} from '../support/seededSodium';

const PREFIX = 'lanyard://contact#';

const sodium = setUpSeededSodium();
let contact;
let link;

beforeEach(() => {
  const {certificate} = generateLocalDevice(sodium, generateId(sodium));
  contact = {certificate, displayName: 'Maya Okafor'};
  link = encodeContactLink(sodium, contact);
});

const encodeWithChecksum = content => {
  const checksum = deriveBytes(sodium, {
    label: 'contact-link',
    parts: [content],
  }).subarray(0, 4);
  return PREFIX + Buffer.from([...content, ...checksum]).toString('base64url');
};

test.each([
  ['by itself', () => link],
  ['inside a sentence', () => `Add me: ${link}. See you!`],
  ['in angle brackets', () => `<${link}>`],
  ['without its prefix', () => link.slice(PREFIX.length)],
  ['between blank lines', () => `\n  ${link}\r\n\n`],
  ['above a signature', () => `${link}\nMaya`],
  ['with a capitalised scheme', () => link.replace('lanyard', 'Lanyard')],
  ['with a percent-encoded #', () => link.replace('#', '%23')],
  ['with a slash before the #', () => link.replace('#', '/#')],
  ['wrapped and quoted by email', () => link.replace(/.{72}/g, '$&\r\n> ')],
  ['wrapped with a lone CR', () => link.replace(/.{72}/g, '$&\r')],
  [
    'indented with a no-break space',
    () => link.replace(/.{72}/g, '$&\n\u00a0'),
  ],
  ['with zero-width spaces', () => link.replace(/.{12}/g, '$&\u200b')],
  ['with soft hyphens', () => link.replace(/.{12}/g, '$&\u00ad')],
])('a link %s gives the same contact', (_, getText) => {
  expect(parseContactLink(sodium, getText())).toEqual(contact);
});

test('any display name is restored', () => {
  fc.assert(
    fc.property(fc.string({unit: 'grapheme', maxLength: 40}), displayName => {
      const text = encodeContactLink(sodium, {...contact, displayName});

      expect(parseContactLink(sodium, text).displayName).toBe(displayName);
    }),
    {seed: 1},
  );
});

test('a link cut at any length is reported as truncated', () => {
  const truncatedLinks = [...link]
    .map((_, length) => link.slice(0, length))
    .slice(PREFIX.length);

  for (const text of truncatedLinks) {
    expectCryptoError(() => parseContactLink(sodium, text), 'link_truncated');
  }
});

test.each(['', 'hello', 'https://example.com/'])('%j holds no link', text => {
  expectCryptoError(() => parseContactLink(sodium, text), 'link_missing');
});

test('a link with a replaced identityId is invalid', () => {
  const certificate = {...contact.certificate, identityId: generateId(sodium)};
  const text = encodeContactLink(sodium, {...contact, certificate});

  expectCryptoError(() => parseContactLink(sodium, text), 'link_invalid');
});

test('a link of a later version is reported as unsupported', () => {
  expectCryptoError(
    () => parseContactLink(sodium, encodeWithChecksum([2, 0, 0])),
    'link_unsupported_version',
  );
});

test('arbitrary content with a correct checksum is invalid', () => {
  fc.assert(
    fc.property(fc.uint8Array({maxLength: 250, size: 'max'}), bytes =>
      expectCryptoError(
        () => parseContactLink(sodium, encodeWithChecksum([1, ...bytes])),
        'link_invalid',
      ),
    ),
    {seed: 1},
  );
});

test('arbitrary text gives a CryptoError', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('', PREFIX),
      fc.string({unit: 'binary'}),
      (prefix, text) =>
        expectCryptoError(() => parseContactLink(sodium, prefix + text)),
    ),
    {seed: 1},
  );
});
