import {truncate} from 'node:fs/promises';

import {screen} from '@testing-library/react-native';

import {setUpViews} from '../../support/renderView';
import {sendSample} from '../../../dev/media/samples';
import {StorageError} from '../../../src/storage/StorageError';
import AttachmentViewerScreen from '../../../src/views/attachments/AttachmentViewerScreen';
import {createCameraPhoto} from '../../support/photos';

const ERROR_TITLE = "Can't show this photo";

const context = setUpViews();
let phone, message;

beforeEach(async () => {
  ({phone} = context);
  message = await sendSample(
    phone.services,
    await phone.addContact('Maya Okafor'),
    await createCameraPhoto(1),
  );
});

const openViewer = () =>
  context.renderScreen(AttachmentViewerScreen, {
    conversationId: message.conversationId,
    messageId: message.id,
  });

test('a stored photo is shown', async () => {
  await openViewer();

  expect(await screen.findByLabelText('Photo')).toBeOnTheScreen();
});

test('a message that cannot be read from storage shows an error', async () => {
  jest
    .spyOn(phone.services.messaging, 'getMessage')
    .mockRejectedValue(new StorageError('cannot read 1 records'));

  await openViewer();

  expect(await screen.findByText(ERROR_TITLE)).toBeOnTheScreen();
});

test('a photo whose encrypted file is truncated shows an error', async () => {
  const {fileSystem} = phone.platform;
  const [path] = await fileSystem.listFiles(fileSystem.dataDirectory);
  await truncate(path, 100);

  await openViewer();

  expect(await screen.findByText(ERROR_TITLE)).toBeOnTheScreen();
});
