import {existsSync} from 'node:fs';

import {screen, userEvent, waitFor} from '@testing-library/react-native';

import {setUpViews} from '../../support/renderView';
import {createPickedFile} from '../../../dev/fakes/cacheFiles';
import SendPreviewScreen from '../../../src/views/attachments/SendPreviewScreen';
import Button from '../../../src/views/components/Button';
import {listMessages} from '../../support/phones';
import {createCameraPhoto} from '../../support/photos';
import {pressButton} from '../../support/pressButton';

const QUESTION_TITLE = 'Discard this message?';

const context = setUpViews();
let conversationId, item;

/** The test's stack has one screen, which is the chat until it is pushed with params. */
const ChatOrPreview = ({navigation, route}) =>
  route.params ? (
    <SendPreviewScreen navigation={navigation} route={route} />
  ) : (
    <Button
      label="Attach"
      onPress={() =>
        navigation.push(route.name, {conversationId, items: [item]})
      }
    />
  );

beforeEach(async () => {
  const {platform, services} = context.phone;
  conversationId = await context.phone.addContact('Maya Okafor');
  item = await services.media.prepare(
    await createPickedFile(platform.fileSystem, await createCameraPhoto(1)),
  );
  await context.renderScreen(ChatOrPreview);
  await pressButton('Attach');
  await userEvent.paste(screen.getByLabelText('Caption'), 'The summit');
});

test('Back asks before it discards the message', async () => {
  await pressButton('Back');

  expect(screen.getByText(QUESTION_TITLE)).toBeOnTheScreen();
});

test('Cancel keeps the preview and its caption', async () => {
  await pressButton('Back');

  await pressButton('Cancel');
  await waitFor(() =>
    expect(screen.queryByText(QUESTION_TITLE)).not.toBeOnTheScreen(),
  );

  expect(screen.getByLabelText('Caption')).toHaveDisplayValue('The summit');
});

test('Discard returns to the chat and removes the picked file', async () => {
  await pressButton('Back');

  await pressButton('Discard');

  expect(await screen.findByLabelText('Attach')).toBeOnTheScreen();
  await waitFor(() => expect(existsSync(item.path)).toBe(false));
});

test('Send returns to the chat without a question', async () => {
  await pressButton('Send');

  expect(await screen.findByLabelText('Attach')).toBeOnTheScreen();
  expect(await listMessages(context.phone, conversationId)).toMatchObject([
    {kind: 'image', body: 'The summit'},
  ]);
});
