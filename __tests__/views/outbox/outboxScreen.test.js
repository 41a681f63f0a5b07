import {setUpViews} from '../../support/renderView';

import {fireEvent, screen} from '@testing-library/react-native';

import {DAY_MS} from '../../../src/durations';
import OutboxScreen from '../../../src/views/outbox/OutboxScreen';
import {listTexts, waitForMessage} from '../../support/phones';

const context = setUpViews();
const FIND_OPTIONS = {timeout: 10_000};
let phone, contactId;

beforeEach(async () => {
  ({phone} = context);
  contactId = await phone.addContact('Jonas Berg');
  await phone.services.messaging.sendText(contactId, 'Which deck?');
});

const findText = text => screen.findByText(text, {}, FIND_OPTIONS);
const pressButton = name => fireEvent.press(screen.getByRole('button', {name}));

test('a waiting message shows its chat, its text, the reason and the next attempt', async () => {
  await context.renderScreen(OutboxScreen);

  expect(await findText('Jonas Berg')).toBeOnTheScreen();
  expect(await findText('Which deck?')).toBeOnTheScreen();
  expect(await findText(/^No connection · next try in \d+/)).toBeOnTheScreen();
});

test('Try now queues a failed message again', async () => {
  phone.platform.clock.advance(7 * DAY_MS);
  await waitForMessage(phone, contactId, {status: 'failed'});
  await context.renderScreen(OutboxScreen);
  await findText('No connection was found for 7 days.');

  pressButton('Try now');

  expect(await findText('1 waiting')).toBeOnTheScreen();
});

test('Cancel removes the message after a confirmation', async () => {
  await context.renderScreen(OutboxScreen);

  pressButton('Cancel');
  fireEvent.press(await findText("Don't send"));

  await findText('Nothing is waiting');
  expect(await listTexts(phone, contactId)).toEqual([]);
});

test('a long outbox renders only its first cards', async () => {
  for (let index = 1; index < 100; index += 1) {
    await phone.services.messaging.sendText(contactId, `message ${index}`);
  }

  await context.renderScreen(OutboxScreen);

  await findText('100 waiting');
  expect(screen.getAllByText('Jonas Berg').length).toBeLessThan(20);
});
