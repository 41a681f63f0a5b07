import {readFile, truncate} from 'node:fs/promises';

import {createPickedFile} from '../../../dev/fakes/cacheFiles';
import {drawLandscape} from '../../../dev/media/landscape';
import {
  CLIP_LOCATION,
  createRandomFile,
  readSampleClip,
} from '../../../dev/media/samples';
import {createNodePlatform} from '../../../dev/node/createNodePlatform';
import {MAX_ATTACHMENT_BYTES} from '../../../src/limits';
import {createMediaService} from '../../../src/services/files/mediaService';
import {listPhoneFiles} from '../../support/attachments';
import {
  EXIF_ORIENTATIONS,
  UPRIGHT_PHOTO,
  createCameraPhoto,
  inspectPhoto,
} from '../../support/photos';

let platform;
let media;

beforeEach(async () => {
  platform = await createNodePlatform({});
  media = createMediaService({platform});
});
afterEach(() => platform.fileSystem.dispose());

const prepareSample = async sample =>
  media.prepare(await createPickedFile(platform.fileSystem, sample));
const readPrepared = async sample =>
  readFile((await prepareSample(sample)).path);

/** Returns the first MP4 box of `type`, with its header. */
const findBox = (bytes, type) => {
  const start = bytes.indexOf(type) - 4;
  return bytes.subarray(start, start + bytes.readUInt32BE(start));
};

test('a geotagged photo loses its metadata', async () => {
  const photo = await createCameraPhoto(1);

  const prepared = await readPrepared(photo);

  expect((await inspectPhoto(photo.bytes)).hasExif).toBe(true);
  expect((await inspectPhoto(prepared)).hasExif).toBe(false);
});

test.each(EXIF_ORIENTATIONS)(
  'a photo with EXIF orientation %d is upright',
  async orientation => {
    const prepared = await readPrepared(await createCameraPhoto(orientation));

    expect(await inspectPhoto(prepared)).toEqual(UPRIGHT_PHOTO);
  },
);

test('a large photo and its thumbnail keep the aspect ratio', async () => {
  const item = await prepareSample(
    await drawLandscape('lake', {width: 3000, height: 1500}),
  );

  expect(item).toMatchObject({width: 2560, height: 1280});
  expect(
    await inspectPhoto(Buffer.from(item.thumbnail, 'base64')),
  ).toMatchObject({width: 48, height: 24});
});

test('a geotagged video loses its location', async () => {
  const clip = readSampleClip();
  const findLocations = bytes =>
    [CLIP_LOCATION, 'loci'].filter(text => bytes.includes(text));

  const prepared = await readPrepared(clip);

  expect(findLocations(clip.bytes)).toHaveLength(2);
  expect(findLocations(prepared)).toEqual([]);
});

test.each(['tkhd', 'mdia', 'mdat'])(
  "a video's %s box keeps its offset and content",
  async type => {
    const clip = readSampleClip();

    const prepared = await readPrepared(clip);

    expect(prepared.indexOf(type)).toBe(clip.bytes.indexOf(type));
    expect(findBox(prepared, type)).toEqual(findBox(clip.bytes, type));
  },
);

test("a video's duration is read from the file", async () => {
  expect((await prepareSample(readSampleClip())).durationSeconds).toBe(3);
});

test("a video's poster is extracted from its file", async () => {
  const extractVideoFrame = jest.spyOn(
    platform.mediaProcessor,
    'extractVideoFrame',
  );

  const {path} = await prepareSample(readSampleClip());

  expect(extractVideoFrame).toHaveBeenCalledWith(path);
});

test('a raw photo from the library is encoded as a JPEG', async () => {
  const {bytes} = await createCameraPhoto(1);

  expect(
    await prepareSample({name: 'Photo.nef', mime: 'image/x-nikon-nef', bytes}),
  ).toMatchObject({kind: 'image', name: 'Photo.jpg'});
});

test.each(['image/jpeg', 'video/mp4'])(
  'a damaged %s file is refused and removed',
  async mime => {
    const result = prepareSample({
      name: 'damaged',
      mime,
      bytes: Buffer.from('neither photo nor video'),
    });

    await expect(result).rejects.toMatchObject({code: 'media_unreadable'});
    expect(await listPhoneFiles({platform})).toEqual([]);
  },
);

test('a file one byte over the limit is refused with the limit', async () => {
  const picked = await createPickedFile(
    platform.fileSystem,
    createRandomFile('Large.bin', 0),
  );
  await truncate(picked.path, MAX_ATTACHMENT_BYTES + 1);

  await expect(media.prepare(picked)).rejects.toMatchObject({
    code: 'file_too_large',
    message: expect.stringContaining(`the limit is ${MAX_ATTACHMENT_BYTES}`),
  });
});
