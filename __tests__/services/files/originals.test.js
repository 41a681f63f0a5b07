import {randomBytes} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import sharp from 'sharp';

import {createPickedFile} from '../../../dev/fakes/cacheFiles';
import {CLIP_LOCATION, readSampleClip} from '../../../dev/media/samples';
import {createNodeFileSystem} from '../../../dev/node/fileSystem';
import {createMediaService} from '../../../src/services/files/mediaService';
import {
  EXIF_ORIENTATIONS,
  createCameraPhoto,
  renderPixels,
} from '../../support/photos';

const FORMATS = ['jpeg', 'png', 'webp', 'avif', 'tiff'];
const EXIF_LOCATION = 'Lauterbrunnen';
const XMP_LOCATION = 'Grindelwald';
const XMP = `<x:xmpmeta xmlns:x="adobe:ns:meta/">${XMP_LOCATION}</x:xmpmeta>`;

let fileSystem;

beforeEach(async () => {
  fileSystem = await createNodeFileSystem();
});
afterEach(() => fileSystem.dispose());

const prepareOriginal = async sample =>
  createMediaService({platform: {fileSystem}}).prepareOriginal(
    await createPickedFile(fileSystem, sample),
  );
const readPrepared = async sample =>
  readFile((await prepareOriginal(sample)).path);

const findLocations = bytes =>
  [EXIF_LOCATION, XMP_LOCATION, CLIP_LOCATION].filter(text =>
    bytes.includes(text),
  );

const createGeotaggedPhoto = async (
  format,
  {width = 48, height = 32, ...options} = {},
) => ({
  name: `Photo.${format}`,
  mime: `image/${format}`,
  bytes: await sharp(randomBytes(width * height * 3), {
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
    sizeBytes: await fileSystem.getSize(item.path),
  });
});

test("a motion photo loses its video's location", async () => {
  const photo = await createGeotaggedPhoto('jpeg');
  const bytes = Buffer.concat([photo.bytes, readSampleClip().bytes]);

  expect(findLocations(await readPrepared({...photo, bytes}))).toEqual([]);
});

test('a raw photo loses its GPS directory', async () => {
  const header = '4d4d002a00000008';
  const firstDirectory = '0001 8825 0004 00000001 0000001a 00000000';
  const gpsDirectory = '0001 0012 0002 0000000d 0000002c 00000000';
  const structure = header + firstDirectory + gpsDirectory;
  const bytes = Buffer.concat([
    Buffer.from(structure.replaceAll(' ', ''), 'hex'),
    Buffer.from(EXIF_LOCATION),
  ]);

  const prepared = await readPrepared({
    name: 'Photo.dng',
    mime: 'image/x-adobe-dng',
    bytes,
  });

  expect(prepared.toString('hex')).toBe(header.padEnd(bytes.length * 2, '0'));
});

test.each([
  ['the wrong type', {name: 'Photo.png', mime: 'image/png'}],
  ['no type', {name: 'PHOTO.JPG', mime: 'application/octet-stream'}],
])('a photo with %s loses its location', async (_, description) => {
  const photo = {...(await createGeotaggedPhoto('jpeg')), ...description};

  expect(findLocations(await readPrepared(photo))).toEqual([]);
});

test('a video loses its location', async () => {
  expect(findLocations(await readPrepared(readSampleClip()))).toEqual([]);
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
    expect(await fileSystem.listFiles(fileSystem.cacheDirectory)).toEqual([]);
  },
);
