import {createHash} from 'node:crypto';
import {stat} from 'node:fs/promises';
import sharp from 'sharp';

import {CLIP_LOCATION, readSampleClip} from '../../../dev/media/samples';
import {
  EXIF_ORIENTATIONS,
  createCameraPhoto,
  renderPixels,
} from '../../support/photos';
import {setUpOriginals} from '../../support/photosAndVideos';

const FORMATS = ['jpeg', 'png', 'webp', 'avif', 'tiff'];
const EXIF_LOCATION = 'Lauterbrunnen';
const XMP_LOCATION = 'Grindelwald';
const XMP = `<x:xmpmeta xmlns:x="adobe:ns:meta/">${XMP_LOCATION}</x:xmpmeta>`;

const {prepareOriginal, readPrepared, listCacheFiles} = setUpOriginals();

const findLocations = bytes =>
  [EXIF_LOCATION, XMP_LOCATION, CLIP_LOCATION].filter(text =>
    bytes.includes(text),
  );

/** Returns bytes that do not compress, and are the same in every run. */
const createNoise = byteCount =>
  createHash('shake256', {outputLength: byteCount}).digest();

const createGeotaggedPhoto = async (
  format,
  {width = 48, height = 32, ...options} = {},
) => ({
  name: `Photo.${format}`,
  mime: `image/${format}`,
  bytes: await sharp(createNoise(width * height * 3), {
    raw: {width, height, channels: 3},
  })
    .withExif({IFD3: {GPSMapDatum: EXIF_LOCATION}})
    .withXmp(XMP)
    .withMetadata({orientation: 6})
    .withIccProfile('p3')
    .toFormat(format, options)
    .toBuffer(),
});

// libvips writes no EXIF data into a TIFF.
test.each(FORMATS.filter(format => format !== 'tiff'))(
  'a %s file loses its EXIF location',
  async format => {
    const photo = await createGeotaggedPhoto(format);

    const prepared = await readPrepared(photo);

    expect(findLocations(photo.bytes)).toContain(EXIF_LOCATION);
    expect(findLocations(prepared)).toEqual([]);
  },
);

test.each(FORMATS)('a %s file loses its XMP location', async format => {
  const readXmp = async bytes => String((await sharp(bytes).metadata()).xmp);
  const photo = await createGeotaggedPhoto(format);

  const prepared = await readPrepared(photo);

  expect(await readXmp(photo.bytes)).toContain(XMP_LOCATION);
  expect(await readXmp(prepared)).not.toContain(XMP_LOCATION);
  expect(findLocations(prepared)).toEqual([]);
});

test.each(FORMATS)('a %s file displays the same pixels', async format => {
  const photo = await createGeotaggedPhoto(format);

  const prepared = await readPrepared(photo);

  expect(await renderPixels(prepared)).toBe(await renderPixels(photo.bytes));
});

test.each(EXIF_ORIENTATIONS)(
  'a JPEG keeps EXIF orientation %d',
  async orientation => {
    const prepared = await readPrepared(await createCameraPhoto(orientation));

    expect(await sharp(prepared).metadata()).toMatchObject({orientation});
  },
);

test('a large progressive JPEG displays the same pixels', async () => {
  const photo = await createGeotaggedPhoto('jpeg', {
    width: 3000,
    height: 200,
    quality: 100,
    progressive: true,
  });

  const prepared = await readPrepared(photo);

  expect(await renderPixels(prepared)).toBe(await renderPixels(photo.bytes));
});

test('a photo stays a file with its name and its new size', async () => {
  const item = await prepareOriginal(await createGeotaggedPhoto('jpeg'));

  expect(item).toMatchObject({
    kind: 'file',
    name: 'Photo.jpeg',
    sizeBytes: (await stat(item.path)).size,
  });
});

test("a motion photo loses its video's location", async () => {
  const photo = await createGeotaggedPhoto('jpeg');
  const bytes = Buffer.concat([photo.bytes, readSampleClip().bytes]);

  expect(findLocations(await readPrepared({...photo, bytes}))).toEqual([]);
});

test('an animated GIF loses its comment and nothing else', async () => {
  const raw = {width: 32, height: 64, channels: 3, pageHeight: 32};
  const gif = await sharp(createNoise(32 * 64 * 3), {raw})
    .gif({loop: 3})
    .toBuffer();
  const comment = Buffer.from([
    0x21,
    0xfe,
    XMP_LOCATION.length,
    ...Buffer.from(XMP_LOCATION),
    0,
  ]);
  const bytes = Buffer.concat([gif.subarray(0, -1), comment, gif.subarray(-1)]);

  expect(await readPrepared({name: 'Wave.gif', bytes})).toEqual(gif);
});

test.each([
  ['the wrong type', {name: 'Photo.png', mime: 'image/png'}],
  ['no type', {name: 'PHOTO.JPG', mime: 'application/octet-stream'}],
])('a photo with %s loses its location', async (_, description) => {
  const photo = {...(await createGeotaggedPhoto('jpeg')), ...description};

  expect(findLocations(await readPrepared(photo))).toEqual([]);
});

test('a photo of an unknown format is refused', async () => {
  const photo = {name: 'Photo', mime: 'image/jxl', bytes: Buffer.from(XMP)};

  await expect(prepareOriginal(photo)).rejects.toMatchObject({
    code: 'media_unsupported',
  });
});

test.each([
  ['Route.gpx', 'application/gpx+xml'],
  ['Map.svg', 'image/svg+xml'],
])('the document %s is unchanged', async (name, mime) => {
  const bytes = Buffer.from(XMP);

  expect(await readPrepared({name, mime, bytes})).toEqual(bytes);
});

test.each(['jpeg', 'png', 'avif', 'tiff'])(
  'a truncated %s file is refused and removed',
  async format => {
    const photo = await createGeotaggedPhoto(format);

    const result = prepareOriginal({
      ...photo,
      bytes: photo.bytes.subarray(0, 100),
    });

    await expect(result).rejects.toMatchObject({code: 'media_unreadable'});
    expect(await listCacheFiles()).toEqual([]);
  },
);
