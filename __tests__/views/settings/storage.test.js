import {screen, userEvent} from '@testing-library/react-native';

import {setUpViews} from '../../support/renderView';
import {createRandomFile, sendSample} from '../../../dev/media/samples';
import StorageScreen from '../../../src/views/settings/StorageScreen';

const context = setUpViews();

const sendKilobytes = async (contactName, kilobytes) =>
  sendSample(
    context.phone.services,
    await context.phone.addContact(contactName),
    createRandomFile('Map.pdf', kilobytes * 1024),
  );

test('a phone without files shows the empty state', async () => {
  await context.renderScreen(StorageScreen);

  expect(await screen.findByText('No files yet')).toBeOnTheScreen();
});

test('chats are listed by size, largest first', async () => {
  await sendKilobytes('Maya', 20);
  await sendKilobytes('Jonas', 50);

  await context.renderScreen(StorageScreen);

  const [first, second] = await screen.findAllByLabelText(/KB$/);
  expect(first).toHaveAccessibleName('Jonas, 50 KB');
  expect(second).toHaveAccessibleName('Maya, 20 KB');
});

test('Clear removes the decrypted copies and keeps the files', async () => {
  const {attachments, files} = context.phone.services;
  const {attachment} = await sendKilobytes('Maya', 20);
  await attachments.decrypt(attachment.id);
  await context.renderScreen(StorageScreen);

  await userEvent.press(await screen.findByLabelText('Clear'));

  await screen.findByText('0 B');
  expect(await files.measureDecryptedCopies()).toBe(0);
  await expect(attachments.decrypt(attachment.id)).resolves.toMatch(
    /Map\.pdf$/,
  );
});
