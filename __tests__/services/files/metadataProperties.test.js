import {rm} from 'node:fs/promises';

import fc from 'fast-check';
import sharp from 'sharp';

import {AppError} from '../../../src/AppError';
import {
  LOCATION,
  encodeMp4,
  encodeWebm,
  setUpOriginals,
} from '../../support/photosAndVideos';

const SIGNATURE_BYTES = 12;

const {prepareOriginal, listCacheFiles} = setUpOriginals();

const encodePhoto = format =>
  sharp({create: {width: 8, height: 8, channels: 3, background: 'teal'}})
    .withExif({IFD3: {GPSMapDatum: LOCATION}})
    .toFormat(format)
    .toBuffer();

/** Generates `valid` with overwritten bytes, or a prefix of it followed by arbitrary bytes. */
const createCorruptionArbitrary = valid =>
  fc.oneof(
    fc
      .array(fc.tuple(fc.nat(valid.length - 1), fc.nat(255)), {minLength: 1})
      .map(edits =>
        Object.assign(Buffer.from(valid), Object.fromEntries(edits)),
      ),
    fc
      .tuple(
        fc.integer({min: SIGNATURE_BYTES, max: valid.length}),
        fc.uint8Array(),
      )
      .map(([length, suffix]) =>
        Buffer.concat([valid.subarray(0, length), suffix]),
      ),
  );

test.each([
  ...['jpeg', 'png', 'gif', 'webp', 'avif', 'tiff'].map(format => [
    format,
    encodePhoto,
  ]),
  [
    'mp4',
    () => encodeMp4(`frame${LOCATION}`, {vide: ['frame'], meta: [LOCATION]}),
  ],
  ['webm', () => encodeWebm(1)],
])(
  'a corrupted %s file is accepted, or gives an AppError and leaves no file',
  async (format, encodeFile) => {
    const files = createCorruptionArbitrary(await encodeFile(format));

    await fc.assert(
      fc.asyncProperty(files, async bytes => {
        await prepareOriginal({name: `Sample.${format}`, bytes}).then(
          ({path}) => rm(path),
          error => expect(error).toBeInstanceOf(AppError),
        );

        expect(await listCacheFiles()).toEqual([]);
      }),
      {seed: 1, numRuns: 50},
    );
  },
);
