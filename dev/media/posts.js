import {PROFILE_PHOTO_OPTIONS} from '../../src/services/contacts/profilePhotoService';
import {POST_IMAGE_OPTIONS} from '../../src/services/feed/posts';
import {createPickedFile} from '../fakes/cacheFiles';
import {waitUntil} from '../waitUntil';

const prepareSample = async ({platform, media}, sample, options) =>
  media.prepareImage(
    await createPickedFile(platform.fileSystem, sample),
    options,
  );

/** Queues a post whose `photos` are `{name, mime, bytes}`, and resolves with the queued Post. */
export const queueSamplePost = async (
  services,
  {visibility = 'private', text = '', photos = []},
) => {
  const images = await Promise.all(
    photos.map(photo => prepareSample(services, photo, POST_IMAGE_OPTIONS)),
  );
  const post = await services.feed.publish({visibility, text, images});
  await Promise.all(images.map(services.media.discard));
  return post;
};

/** Like `queueSamplePost`, and waits until the server has the post. */
export const publishSamplePost = async (services, draft) => {
  const post = await queueSamplePost(services, draft);
  await waitUntil(() => !services.feed.queuedPosts.get(post.id));
  return post;
};

export const setSampleProfilePhoto = async (services, photo) =>
  services.profilePhotos.set(
    await prepareSample(services, photo, PROFILE_PHOTO_OPTIONS),
  );
