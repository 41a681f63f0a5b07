import {setUpViews} from '../../support/renderView';

import {waitFor} from '@testing-library/react-native';

import {createPickedFile, readWholeFile} from '../../../dev/fakes/cacheFiles';
import NewPostScreen from '../../../src/views/feed/NewPostScreen';
import {
  UPRIGHT_PHOTO,
  createCameraPhoto,
  inspectPhoto,
} from '../../support/photos';
import {pressButton} from '../../support/pressButton';

const pickFromLibrary = jest.fn();
const context = setUpViews(() => ({mediaPicker: {pickFromLibrary}}));

test('a picked geotagged photo is queued without its location', async () => {
  const {feed, files} = context.phone.services;
  const {fileSystem} = context.phone.platform;
  pickFromLibrary.mockResolvedValue([
    await createPickedFile(fileSystem, await createCameraPhoto(6)),
  ]);
  await context.renderScreen(NewPostScreen);

  await pressButton('Add photos');
  await pressButton('Post');
  await waitFor(() => expect(context.navigations).toHaveLength(1));

  const [post] = feed.queuedPosts.list();
  const path = await files.decrypt(post.images[0], 'Photo.jpg');
  expect(await inspectPhoto(await readWholeFile(fileSystem, path))).toEqual(
    UPRIGHT_PHOTO,
  );
});
