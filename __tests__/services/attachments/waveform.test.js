import {
  convertToLevel,
  resampleLevels,
} from '../../../src/services/attachments/waveform';

test.each([
  [-Infinity, 0],
  [-160, 0],
  [-25, 50],
  [0, 100],
  [3, 100],
])('%d dBFS is level %d', (decibels, expected) => {
  expect(convertToLevel(decibels)).toBe(expected);
});

test('a long recording keeps the peak of each section', () => {
  expect(resampleLevels([1, 9, 2, 3, 0, 4], 2)).toEqual([9, 4]);
});

test('a short recording is stretched', () => {
  expect(resampleLevels([1, 9], 4)).toEqual([1, 1, 9, 9]);
});

test('a recording without levels is silent', () => {
  expect(resampleLevels([], 2)).toEqual([0, 0]);
});
