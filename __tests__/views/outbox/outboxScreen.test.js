import {setUpViews} from '../../support/renderView';

import {screen, userEvent} from '@testing-library/react-native';

import {DAY_MS} from '../../../src/durations';
import OutboxScreen from '../../../src/views/outbox/OutboxScreen';
import {listTexts, waitForMessage} from '../../support/phones';
import {pressButton} from '../../support/pressButton';

const context = setUpViews();
let phone, contactId;

beforeEach(async () => {
  ({phone} = context);
  contactId = await phone.addContact('Jonas Berg');
  await phone.services.messaging.sendText(contactId, 'Which deck?');
});

test('a waiting message shows its chat, its text, the reason and the next attempt', async () => {
  await context.renderScreen(OutboxScreen);

  expect(await screen.findByText('Jonas Berg')).toBeOnTheScreen();
  expect(await screen.findByText('Which deck?')).toBeOnTheScreen();
  expect(
    await screen.findByText(/^No connection · next try in \d+/),
  ).toBeOnTheScreen();
});

test('Try now queues a failed message again', async () => {
  phone.platform.clock.advance(7 * DAY_MS);
  await waitForMessage(phone, contactId, {status: 'failed'});
  await context.renderScreen(OutboxScreen);
  await screen.findByText('No connection was found for 7 days.');

  await pressButton('Try now');

  expect(await screen.findByText('1 waiting')).toBeOnTheScreen();
});

test('Cancel removes the message after a confirmation', async () => {
  await context.renderScreen(OutboxScreen);

  await userEvent.press(screen.getByLabelText('Cancel'));
  await pressButton("Don't send");

  await screen.findByText('Nothing is waiting');
  expect(await listTexts(phone, contactId)).toEqual([]);
});

test('a long outbox renders only its first cards', async () => {
  for (let index = 1; index < 100; index += 1) {
    await phone.services.messaging.sendText(contactId, `message ${index}`);
  }

  await context.renderScreen(OutboxScreen);

  await screen.findByText('100 waiting');
  expect(screen.getAllByText('Jonas Berg').length).toBeLessThan(20);
});
