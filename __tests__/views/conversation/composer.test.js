import {screen, userEvent, within} from '@testing-library/react-native';

import {setUpViews} from '../../support/renderView';
import ConversationScreen from '../../../src/views/conversation/ConversationScreen';

const context = setUpViews();

const openChat = async () => {
  const conversationId = await context.phone.addContact('Maya Okafor');
  await context.renderScreen(ConversationScreen, {conversationId});
  return conversationId;
};

test('sending shows the message and clears the field', async () => {
  await openChat();

  await userEvent.paste(screen.getByLabelText('Message'), 'See you there');
  await userEvent.press(screen.getByLabelText('Send'));

  const bubble = await screen.findByTestId('message');
  expect(within(bubble).getByText('See you there')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});
