import {drawLandscape} from '../../../dev/media/landscape';
import {queueSamplePost} from '../../../dev/media/posts';
import {waitUntil} from '../../../dev/waitUntil';
import {AppError} from '../../../src/AppError';
import {setUpOfflinePhone} from '../../support/offlinePhone';

const context = setUpOfflinePhone();

test('a post that is deleted behind a running upload uploads no image', async () => {
  const {services} = context.phone;
  const {api, blobs, feed} = services;
  const draft = {visibility: 'public', photos: [await drawLandscape()]};
  const upload = jest
    .spyOn(blobs, 'uploadPlaintext')
    .mockRejectedValue(new AppError('unavailable', 'server is down'));
  await queueSamplePost(services, draft);
  const secondPost = await queueSamplePost(services, draft);
  jest.spyOn(api, 'call').mockResolvedValue();
  upload.mockImplementation(async () => {
    await feed.remove(secondPost);
    throw new AppError('quota_exceeded', 'quota is full');
  });

  await feed.start();
  await waitUntil(() => !feed.queuedPosts.get(secondPost.id));

  expect(upload).not.toHaveBeenCalledWith(
    secondPost.images[0],
    expect.anything(),
  );
});
