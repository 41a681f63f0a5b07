import {
  act,
  fireEventAsync,
  screen,
  userEvent,
} from '@testing-library/react-native';

import {setUpViews} from '../../support/renderView';
import ConversationScreen from '../../../src/views/conversation/ConversationScreen';
import {pressButton} from '../../support/pressButton';

const TEXT = 'The map is at example.com/map';
const context = setUpViews();
let conversationId;

beforeEach(async () => {
  conversationId = await context.phone.addContact('Maya Okafor');
  await context.phone.receiveText(conversationId, TEXT);
  await context.renderScreen(ConversationScreen, {conversationId});
});

/** Acts on the oldest message, which the inverted list renders last. */
const openMenu = async () =>
  fireEventAsync((await screen.findAllByTestId('message')).at(-1), 'longPress');

const chooseFromMenu = async label => {
  await openMenu();
  await pressButton(label);
};

const sendReply = async text => {
  await chooseFromMenu('Reply');
  await screen.findByLabelText('Cancel reply');
  await userEvent.paste(screen.getByLabelText('Message'), text);
  await pressButton('Send');
  await screen.findByText(text);
};

test('Copy puts the text on the clipboard', async () => {
  await chooseFromMenu('Copy');

  await screen.findByText('Copied');
  expect(await context.phone.platform.clipboard.getText()).toBe(TEXT);
});

test('Reply moves the quote from the composer to the sent message', async () => {
  await sendReply('Thanks');

  expect(screen.getByTestId('quote')).toHaveTextContent(`Maya${TEXT}`);
  expect(screen.queryByLabelText('Cancel reply')).toBeNull();
});

test('Delete for me removes the message after a confirmation', async () => {
  await chooseFromMenu('Delete for me');
  await pressButton('Delete');

  expect(await screen.findByText('Say hello')).toBeOnTheScreen();
});

test('a quote of a deleted message says that it is gone', async () => {
  await sendReply('Thanks');
  await chooseFromMenu('Delete for me');
  await pressButton('Delete');
  await screen.findByTestId('message');

  await userEvent.press(screen.getByTestId('quote'));

  expect(
    await screen.findByText('That message is no longer on this phone.'),
  ).toBeOnTheScreen();
});

test('any emoji can be found and picked as a reaction', async () => {
  await chooseFromMenu('More emoji');

  await userEvent.paste(await screen.findByLabelText('Search emoji'), 'norway');
  await pressButton('flag: Norway');

  expect(await screen.findByLabelText('Reactions: 🇳🇴 1')).toBeOnTheScreen();
});

test('a tap on the reactions shows who reacted', async () => {
  await chooseFromMenu('React with 👍');

  await pressButton('Reactions: 👍 1');

  expect(await screen.findByLabelText('You, Tap to remove')).toBeOnTheScreen();
});

test("a blocked contact's message offers no reply or reaction", async () => {
  const {storage} = context.phone.services;
  await act(() =>
    storage.transact(transaction =>
      storage.contacts.update(transaction, conversationId, {blocked: true}),
    ),
  );

  await openMenu();

  expect(screen.getByLabelText('Copy')).toBeOnTheScreen();
  expect(screen.queryAllByLabelText(/^(Reply|React with)/)).toEqual([]);
});

test('a tap on a link opens it', async () => {
  await userEvent.press(await screen.findByRole('link'));

  expect(context.phone.platform.linking.openedUrls).toEqual([
    'https://example.com/map',
  ]);
});
