import {act, screen, userEvent, waitFor} from '@testing-library/react-native';

import {setUpViews} from '../../support/renderView';
import {MAX_MESSAGE_LENGTH} from '../../../src/limits';
import ConversationScreen from '../../../src/views/conversation/ConversationScreen';
import {pressButton} from '../../support/pressButton';

const context = setUpViews();
let conversationId;

beforeEach(async () => {
  conversationId = await context.phone.addContact('Maya Okafor');
  await context.renderScreen(ConversationScreen, {conversationId});
});

const getField = () => screen.getByLabelText('Message');
const getStoredDraft = () =>
  context.phone.services.drafts.collection.get(conversationId);

test('sending shows the message', async () => {
  await userEvent.paste(getField(), 'See you there');

  await pressButton('Send');

  expect(await screen.findByTestId('message')).toHaveTextContent(
    /^See you there/,
  );
});

test('sending clears the field', async () => {
  await userEvent.paste(getField(), 'See you there');

  await pressButton('Send');

  await waitFor(() => expect(getField()).toHaveDisplayValue(''));
});

test('sending removes the stored draft', async () => {
  await userEvent.paste(getField(), 'See you there');
  await waitFor(() => expect(getStoredDraft()).not.toBeNull());

  await pressButton('Send');
  await screen.findByTestId('message');
  await screen.unmountAsync();

  expect(getStoredDraft()).toBeNull();
});

test('hiding the app stores the draft at once', async () => {
  await userEvent.paste(getField(), 'See you');

  await act(async () => context.phone.platform.appState.setForeground(false));

  expect(getStoredDraft().text).toBe('See you');
});

test('a failed save keeps the text and says why', async () => {
  await userEvent.paste(getField(), 'See you there');
  const setMany = jest
    .spyOn(context.phone.platform.keyValueStore, 'setMany')
    .mockRejectedValue(new Error('disk full'));

  await pressButton('Send');

  expect(await screen.findByText(/Couldn't save/)).toBeOnTheScreen();
  expect(getField()).toHaveDisplayValue('See you there');
  setMany.mockRestore();
});

test('a text over the limit cannot be sent', async () => {
  await userEvent.paste(getField(), '🇳🇴'.repeat(MAX_MESSAGE_LENGTH + 1));

  expect(screen.getByText('4,001 / 4,000')).toBeOnTheScreen();
  expect(screen.getByLabelText('Send')).toBeDisabled();
});
