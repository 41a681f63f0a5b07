import ImageResizer from '@bam.tech/react-native-image-resizer';
import {Platform} from 'react-native';
import {createThumbnail} from 'react-native-create-thumbnail';

import {createMediaProcessor} from '../../src/native/mediaProcessor';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(),
}));
jest.mock('react-native-create-thumbnail', () => ({
  createThumbnail: jest.fn(),
}));

const IMAGE = {path: '/cache/image.jpg', width: 4, height: 3};

afterEach(() => jest.restoreAllMocks());

test('resizeImage disables metadata and upscaling', async () => {
  ImageResizer.createResizedImage.mockResolvedValue(IMAGE);

  await createMediaProcessor().resizeImage('/cache/a.heic', {
    maxSide: 100,
    quality: 80,
    format: 'jpeg',
  });

  const [keepMetadata, options] =
    ImageResizer.createResizedImage.mock.lastCall.slice(7);
  expect(keepMetadata).toBe(false);
  expect(options).toEqual({mode: 'contain', onlyScaleDown: true});
});

test.each([
  ['iOS', IMAGE.path],
  ['Android', `file://${IMAGE.path}`],
])('a video frame has a plain path on %s', async (_, path) => {
  createThumbnail.mockResolvedValue({...IMAGE, path});

  expect(
    await createMediaProcessor().extractVideoFrame('/cache/a.mp4'),
  ).toEqual(IMAGE);
});

test.each([
  ['ios', '/cache/My clip.mov'],
  ['android', 'file:///cache/My%20clip.mov'],
])('on %s, the thumbnail library receives %s', async (os, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', os);
  createThumbnail.mockResolvedValue(IMAGE);

  await createMediaProcessor().extractVideoFrame('/cache/My clip.mov');

  expect(createThumbnail).toHaveBeenLastCalledWith({url: expectedUrl});
});
