import {act, screen, userEvent} from '@testing-library/react-native';

import {setUpViews} from '../../support/renderView';
import ConversationScreen from '../../../src/views/conversation/ConversationScreen';
import {HIGHLIGHT_DURATION_MS} from '../../../src/views/conversation/useHighlightTimeout';
import {pressButton} from '../../support/pressButton';
import {seedMessages} from '../../support/seedMessages';

const context = setUpViews();

beforeEach(async () => {
  const conversationId = await context.phone.addContact('Maya Okafor');
  await seedMessages(context.phone, conversationId, [
    {body: 'Boarding the ferry'},
    {body: 'Which deck?'},
  ]);
  await context.renderScreen(ConversationScreen, {
    conversationId,
    isSearching: true,
  });
  await screen.findByTestId('message-list');
  await userEvent.paste(screen.getByLabelText('Search this chat'), 'ferry');
  await screen.findByTestId('highlighted-message');
});

const advancePastTimeout = () =>
  act(async () => context.phone.platform.clock.advance(HIGHLIGHT_DURATION_MS));

test('the selected result stays highlighted', async () => {
  await advancePastTimeout();

  expect(screen.getByTestId('highlighted-message')).toHaveTextContent(
    /Boarding the ferry/,
  );
});

test('the highlight times out once the search is closed', async () => {
  await pressButton('Close search');

  await advancePastTimeout();

  expect(screen.queryByTestId('highlighted-message')).toBeNull();
});
