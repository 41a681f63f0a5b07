import {
  act,
  fireEventAsync,
  screen,
  userEvent,
} from '@testing-library/react-native';

import {setUpViews} from '../../support/renderView';
import * as rowModule from '../../../src/views/chats/ChatRowFrame';
import ChatsScreen from '../../../src/views/chats/ChatsScreen';
import {pressButton} from '../../support/pressButton';

const context = setUpViews();

const openChats = async (text = 'Boarding the ferry') => {
  const mayaId = await context.phone.addContact('Maya Okafor');
  const message = await context.phone.receiveText(mayaId, text);
  await context.phone.services.readReceipts.markAsRead(mayaId);
  await context.renderScreen(ChatsScreen);
  return message;
};

const chooseFromMenu = async label => {
  await fireEventAsync(screen.getByLabelText(/^Maya Okafor,/), 'longPress');
  await pressButton(label);
};

const enterQuery = query =>
  userEvent.paste(screen.getByLabelText('Search chats'), query);

test('a message result opens its chat at that message', async () => {
  const {id, conversationId} = await openChats();

  await enterQuery('ferry');
  await pressButton(/^Message in Maya Okafor, Boarding the ferry/);

  expect(context.navigations).toMatchObject([
    {name: 'Conversation', params: {conversationId, messageId: id}},
  ]);
});

test('a deleted message is removed from the results', async () => {
  const {id, conversationId} = await openChats();
  await enterQuery('ferry');
  await screen.findByText('Messages');

  await act(() =>
    context.phone.services.messaging.deleteForMe(conversationId, id),
  );

  expect(await screen.findByText('No results')).toBeOnTheScreen();
});

test('a failed search can be tried again', async () => {
  const {services, reportedErrors} = context.phone;
  await openChats();
  jest
    .spyOn(services.search, 'findMessages')
    .mockRejectedValueOnce(new Error('read failed'));
  await enterQuery('ferry');

  await pressButton('Try again');

  expect(await screen.findByText('Messages')).toBeOnTheScreen();
  expect(reportedErrors.splice(0)).toHaveLength(1);
});

test('a draft replaces the preview', async () => {
  const {conversationId} = await openChats();

  await act(() =>
    context.phone.services.drafts.saveText(conversationId, 'See\nyou'),
  );

  expect(screen.getByLabelText(/Draft: See you/)).toBeOnTheScreen();
});

test.each(['🇳🇴', '👨‍👩‍👧‍👦'])(
  'a shortened preview ends with a whole %s',
  async emoji => {
    await openChats(`a${emoji.repeat(200)}`);

    expect(screen.getByText(`a${emoji.repeat(119)}`)).toBeOnTheScreen();
  },
);

test("a new message renders only its chat's row", async () => {
  const renderRow = jest.spyOn(rowModule, 'default');
  const jonasId = await context.phone.addContact('Jonas Berg');
  await context.phone.receiveText(jonasId, 'First');
  await openChats();
  renderRow.mockClear();

  await act(() => context.phone.receiveText(jonasId, 'Second'));

  expect(new Set(renderRow.mock.calls.map(([{title}]) => title))).toEqual(
    new Set(['Jonas Berg']),
  );
});

test('Mute marks the chat as muted', async () => {
  await openChats();

  await chooseFromMenu('Mute');

  expect(
    await screen.findByLabelText(/^Maya Okafor,.*Muted$/),
  ).toBeOnTheScreen();
});

test('Delete chat removes the chat after a confirmation', async () => {
  await openChats();

  await chooseFromMenu('Delete chat');
  await pressButton('Delete');

  expect(await screen.findByText('No chats yet')).toBeOnTheScreen();
});
