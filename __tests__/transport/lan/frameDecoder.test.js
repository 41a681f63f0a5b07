import fc from 'fast-check';

import {concatBytes, encodeUint32} from '../../../src/crypto/encoding';
import {createFrameDecoder} from '../../../src/transport/lan/frameDecoder';

const MAX_BYTES = 64;

const decodePieces = pieces => {
  const frames = [];
  pieces.forEach(
    createFrameDecoder({
      getMaxBytes: () => MAX_BYTES,
      onFrame: frame => frames.push(frame),
    }),
  );
  return frames;
};

test('frames survive any split of the stream', () => {
  fc.assert(
    fc.property(
      fc.array(fc.uint8Array({minLength: 1, maxLength: MAX_BYTES})),
      fc.array(fc.nat(100)),
      (frames, offsets) => {
        const stream = concatBytes(
          ...frames.flatMap(frame => [encodeUint32(frame.length), frame]),
        );
        const starts = [0, ...offsets].sort((first, second) => first - second);
        const pieces = starts.map((start, index) =>
          stream.subarray(start, starts[index + 1]),
        );

        expect(decodePieces(pieces)).toEqual(frames);
      },
    ),
    {seed: 1},
  );
});

test('a frame of exactly the limit is accepted', () => {
  const frame = new Uint8Array(MAX_BYTES);

  expect(decodePieces([encodeUint32(MAX_BYTES), frame])).toEqual([frame]);
});

test.each([0, MAX_BYTES + 1, 2 ** 32 - 1])(
  'a length of %i is refused before the frame arrives',
  length => {
    expect(() => decodePieces([encodeUint32(length)])).toThrow(
      `frame has ${length} bytes; expected 1 to 64`,
    );
  },
);

test('any length over the limit gives a typed error', () => {
  fc.assert(
    fc.property(
      fc.integer({min: MAX_BYTES + 1, max: 2 ** 32 - 1}),
      fc.uint8Array(),
      (length, bytes) => {
        expect(() => decodePieces([encodeUint32(length), bytes])).toThrow(
          expect.objectContaining({code: 'invalid_frame_length'}),
        );
      },
    ),
    {seed: 1},
  );
});
