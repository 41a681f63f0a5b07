import sharp from 'sharp';

import {createCameraPhoto, renderPixels} from '../../support/photos';
import {
  LOCATION,
  TIFF_TYPES,
  encodeTiff,
  setUpOriginals,
} from '../../support/photosAndVideos';

const {byte, long} = TIFF_TYPES;
const DNG_VERSION_ENTRY = [0xc612, byte, 4, 0x01040000];

const {prepareOriginal, readPrepared} = setUpOriginals();

const readPreparedDng = (data, entries) =>
  readPrepared({
    name: 'Photo.dng',
    bytes: encodeTiff(data, [...entries, DNG_VERSION_ENTRY]),
  });

test.each([
  ['GPS directory', [0x8825, long, 1]],
  ['EXIF directory, with its maker notes', [0x8769, long, 1]],
  ['private data', [0xc634, byte, LOCATION.length]],
  ['embedded original file', [0xc68c, byte, LOCATION.length]],
  ['description', [0x010e, byte, LOCATION.length]],
  ['GeoTIFF coordinates', [0x8482, byte, LOCATION.length]],
  ['unknown tags', [0xfde8, byte, LOCATION.length]],
])('a DNG loses its %s', async (_, entry) => {
  const prepared = await readPreparedDng(LOCATION, [entry]);

  expect(prepared.includes(LOCATION)).toBe(false);
});

test('a DNG keeps its colour matrix', async () => {
  const prepared = await readPreparedDng('matrix', [[0xc621, byte, 6]]);

  expect(prepared.includes('matrix')).toBe(true);
});

describe("a DNG's JPEG preview", () => {
  let preview, preparedPreview;

  beforeEach(async () => {
    preview = (await createCameraPhoto(1)).bytes;
    const prepared = await readPreparedDng(preview, [
      [0x0103, long, 1, 7], // JPEG compression.
      [0x0111, long, 1], // Strip offset.
      [0x0117, long, 1, preview.length],
    ]);
    preparedPreview = prepared.subarray(8, 8 + preview.length);
  });

  test('loses its EXIF data', async () => {
    expect(await sharp(preparedPreview).metadata()).not.toHaveProperty('exif');
  });

  test('displays the same pixels', async () => {
    expect(await renderPixels(preparedPreview)).toBe(
      await renderPixels(preview),
    );
  });
});

test.each([
  ['its extension', 'Photo.CR3', []],
  ['its subdirectories', 'Photo.tif', [[0x014a, long, 1]]],
])("a camera maker's raw format is refused by %s", async (_, name, entries) => {
  const bytes = encodeTiff(Buffer.alloc(6), entries);

  await expect(prepareOriginal({name, bytes})).rejects.toMatchObject({
    code: 'media_unsupported',
  });
});
