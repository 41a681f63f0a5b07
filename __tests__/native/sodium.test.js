import {createSodium} from '../../src/native/sodium';

// The library's own text decoding, without the native module that its entry point installs.
jest.mock('react-native-libsodium', () =>
  jest.requireActual('react-native-libsodium/src/libsodium-js-utils'),
);

const sodium = createSodium();

beforeAll(() => {
  // As on Hermes.
  delete global.TextDecoder;
});

test.each([
  ['no bytes', ''],
  ['60 kB of three-byte characters', '你'.repeat(20_000)],
  ['60 kB of unaligned four-byte characters', `a${'👍'.repeat(15_000)}`],
  ['exactly 16 KiB', `a${'é'.repeat(8191)}z`],
])('to_string decodes %s', (_, text) => {
  expect(sodium.to_string(new TextEncoder().encode(text))).toBe(text);
});

test.each([
  ['a truncated sequence', [0xe4, 0xbd]],
  ['an overlong sequence', [0xc0, 0xaf]],
  ['an encoded surrogate', [0xed, 0xa0, 0x80]],
])('to_string throws on %s', (_, bytes) => {
  expect(() => sodium.to_string(Uint8Array.from(bytes))).toThrow();
});

test('to_string leaves percent-encoded text unchanged', () => {
  expect(sodium.to_string(new TextEncoder().encode('%41%'))).toBe('%41%');
});

test("the library's other exports are kept", () => {
  expect(sodium.base64_variants.ORIGINAL).toBe(1);
});
