import ImageResizer from '@bam.tech/react-native-image-resizer';
import {createThumbnail} from 'react-native-create-thumbnail';

import {createMediaProcessor} from '../../src/native/mediaProcessor';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(),
}));
jest.mock('react-native-create-thumbnail', () => ({
  createThumbnail: jest.fn(),
}));

const IMAGE = {path: '/cache/image.jpg', width: 4, height: 3};

test('the resizer is told to drop metadata and never to enlarge', async () => {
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
