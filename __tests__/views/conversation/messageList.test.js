import {act, screen} from '@testing-library/react-native';

import {setUpViews} from '../../support/renderView';
import {DAY_MS, MINUTE_MS} from '../../../src/durations';
import {StorageError} from '../../../src/storage/StorageError';
import ConversationScreen from '../../../src/views/conversation/ConversationScreen';
import {createListItems} from '../../../src/views/conversation/listItems';
import * as bubbleModule from '../../../src/views/conversation/MessageBubble';
import {pressButton} from '../../support/pressButton';
import {createNumberedMessages, seedMessages} from '../../support/seedMessages';

const context = setUpViews();

const openChat = async messages => {
  const conversationId = await context.phone.addContact('Maya Okafor');
  await seedMessages(context.phone, conversationId, messages);
  await context.renderScreen(ConversationScreen, {conversationId});
  await screen.findByTestId('message-list');
  return conversationId;
};

test('a new message renders only its own bubble', async () => {
  const renderBubble = jest.spyOn(bubbleModule, 'default');
  const conversationId = await openChat(
    createNumberedMessages(10, () => ({isOutgoing: true})),
  );
  renderBubble.mockClear();

  await act(() => context.phone.receiveText(conversationId, 'New'));

  expect(
    new Set(renderBubble.mock.calls.map(([{message}]) => message.body)),
  ).toEqual(new Set(['New']));
});

test('the unread divider counts the unread messages', async () => {
  await openChat(
    createNumberedMessages(3, number => number > 1 && {status: 'delivered'}),
  );

  expect(screen.getByText('2 unread messages')).toBeOnTheScreen();
});

test('messages that arrive in the background get an unread divider', async () => {
  const {appState} = context.phone.platform;
  const conversationId = await openChat(createNumberedMessages(1));
  await act(async () => appState.setForeground(false));
  await act(() => context.phone.receiveText(conversationId, 'First'));
  await act(() => context.phone.receiveText(conversationId, 'Second'));

  await act(async () => appState.setForeground(true));

  expect(await screen.findByText('2 unread messages')).toBeOnTheScreen();
});

describe('a chat that cannot be read from storage', () => {
  beforeEach(async () => {
    const {phone} = context;
    const conversationId = await phone.addContact('Maya Okafor');
    await seedMessages(phone, conversationId, createNumberedMessages(1));
    jest
      .spyOn(phone.services.history, 'loadInitial')
      .mockRejectedValueOnce(new StorageError('cannot read 1 records'));
    await context.renderScreen(ConversationScreen, {conversationId});
    await screen.findByText("Couldn't open this chat");
    expect(phone.reportedErrors.splice(0)).toHaveLength(1);
  });

  test('does not report a failed save', () => {
    expect(screen.queryByText(/Couldn't save/)).toBeNull();
  });

  test('opens on a retry', async () => {
    await pressButton('Try again');

    expect(await screen.findByText('Message 1')).toBeOnTheScreen();
  });
});

describe('a failed message', () => {
  const openFailedMessage = failureReason =>
    openChat([{body: 'hi', isOutgoing: true, status: 'failed', failureReason}]);

  test.each([
    ['unknown_recipient', 'This account no longer exists.'],
    ['send_cancelled', 'You cancelled it.'],
  ])('explains %s', async (failureReason, expectedText) => {
    await openFailedMessage(failureReason);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('offers no retry once its copies have left the outbox', async () => {
    await openFailedMessage('membership_ended');

    expect(screen.getByText('Not sent')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/try again/)).toBeNull();
  });
});

test.each([
  [
    'the same sender a minute later',
    'maya',
    MINUTE_MS,
    {startsGroup: false, startsDay: false},
  ],
  [
    'the same sender after a pause',
    'maya',
    6 * MINUTE_MS,
    {startsGroup: true, startsDay: false},
  ],
  ['another sender', 'jonas', MINUTE_MS, {startsGroup: true, startsDay: false}],
  ['the next day', 'maya', DAY_MS, {startsGroup: true, startsDay: true}],
])('the row of a message from %s', (_, senderId, delayMs, expectedProps) => {
  const noon = new Date(2027, 0, 9, 12).getTime();

  const [newest] = createListItems([
    {id: 'first', senderId: 'maya', sentAt: noon},
    {id: 'second', senderId, sentAt: noon + delayMs},
  ]);

  expect(newest.rowProps).toMatchObject(expectedProps);
});
