/** Expects `task` to throw a CryptoError, with `code` if it is given. */
export const expectCryptoError = (task, code = expect.any(String)) =>
  expect(task).toThrow(expect.objectContaining({name: 'CryptoError', code}));

/** Inverts one bit of base64 data. `bitIndex` wraps around at the end. */
export const flipBit = (base64, bitIndex) => {
  const bytes = Buffer.from(base64, 'base64');
  // eslint-disable-next-line no-bitwise
  bytes[Math.floor(bitIndex / 8) % bytes.length] ^= 2 ** (bitIndex % 8);
  return bytes.toString('base64');
};
