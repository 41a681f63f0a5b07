import fc from 'fast-check';

import {toSafeFileName} from '../../src/text/fileNames';

test.each([
  ['Trail map (2).pdf', 'Trail map (2).pdf'],
  ['خريطة.pdf', 'خريطة.pdf'],
  ['..', 'File'],
  ['', 'File'],
  ['C:\\maps/ridge?.gpx', 'C_maps_ridge_.gpx'],
])('%j becomes %j', (name, expected) => {
  expect(toSafeFileName(name)).toBe(expected);
});

test('any name becomes one visible path component of at most 255 bytes', () => {
  const unit = fc.oneof(
    fc.constantFrom('/', '\\', '.', ':', '\0', '𐐀'),
    fc.string({unit: 'binary'}),
  );
  fc.assert(
    fc.property(fc.string({unit, size: 'medium'}), name => {
      const safeName = toSafeFileName(name);

      expect(safeName).toMatch(/^(?!\.)[^/\\:\0]+$/);
      expect(Buffer.byteLength(safeName)).toBeLessThanOrEqual(255);
    }),
    {seed: 1},
  );
});
