import {connectDirectly} from '../../__tests__/support/direct';
import {waitForGroup} from '../../__tests__/support/groups';
import {waitForMessage} from '../../__tests__/support/phones';
import {joinWifi, waitForLanLink} from '../../__tests__/support/wifi';
import {DAY_MS} from '../../src/durations';
import {captureScreen} from '../support/captureScreen';
import {openConnectionSheet, openMessageInfo} from '../support/connectionSteps';
import {test} from '../support/fixtures';
import {exchangeLinks} from '../support/phoneDriver';

const captureSheet = async (phone, name, options) => {
  await openConnectionSheet(phone);
  await captureScreen(phone, name, options);
  await phone.getButton('Close').click({position: {x: 10, y: 10}});
  await phone.page.getByRole('dialog').waitFor({state: 'detached'});
};

const captureMessageInfo = async (phone, text, name, options) => {
  await openMessageInfo(phone, text);
  await captureScreen(phone, name, options);
  await phone.press('Back');
};

const sendText = (phone, conversationId, text) =>
  phone.run(
    ({services}, args) => services.messaging.sendText(...args),
    [conversationId, text],
  );

test('routes in use, and diagnostics', async ({openPhone, createNodePhone}) => {
  const sam = await openPhone('Sam Rivera');
  const maya = await createNodePhone('Maya Okafor');
  await exchangeLinks(sam, maya);
  await sam.openTab('Settings');
  await sam.press('Route attempts');
  await captureScreen(sam, 'diagnostics-off');
  await sam.press('Turn on');
  await captureScreen(sam, 'diagnostics-empty');
  await sam.press('Back');

  await sam.openTab('Chats');
  await sam.openChat('Maya Okafor');
  await sam.sendText('Are you around this week?');
  await captureSheet(sam, 'connection-relay');
  await connectDirectly(sam, maya);
  await sam.sendText('Which deck are you on?');
  await captureSheet(sam, 'connection-direct');
  await captureMessageInfo(sam, 'Which deck', 'message-info', {isMain: true});
  await joinWifi(sam, maya);
  await waitForLanLink(sam, maya);
  await sendText(maya, sam.id, 'Found you. No signal here at all');
  await captureSheet(sam, 'connection-lan');
  await captureMessageInfo(sam, 'Found you', 'message-info-incoming');

  await sam.press('Back');
  await sam.openTab('Settings');
  await sam.press('Route attempts');
  await captureScreen(sam, 'diagnostics', {isMain: true});
});

test('no route, and the outbox', async ({openPhone, createNodePhone}) => {
  const sam = await openPhone('Sam Rivera');
  const jonas = await createNodePhone('Jonas Berg');
  const lena = await createNodePhone('Lena Alexandra Costa de Albuquerque');
  await exchangeLinks(sam, jonas);
  await exchangeLinks(sam, lena);
  await sam.openTab('Settings');
  await sam.press('Outbox');
  await captureScreen(sam, 'outbox-empty');

  await sam.setOnline(false);
  await sendText(sam, jonas.id, 'Are you around this week?');
  await sam.advanceClock(7 * DAY_MS);
  const {id} = await sendText(sam, jonas.id, 'Which deck are you on?');
  await sendText(
    sam,
    lena.id,
    'I can bring the stove, if you bring the gas and a pan',
  );
  await sam.getText('I can bring the stove').waitFor();
  await captureScreen(sam, 'outbox', {isMain: true});
  await sam.getButton('Cancel').last().click();
  await captureScreen(sam, 'outbox-cancel');
  await sam.pressInDialog("Don't send");
  await sam.press('Back');
  await sam.getButton(/^Outbox/).scrollIntoViewIfNeeded();
  await captureScreen(sam, 'settings-connection');

  await sam.openTab('Chats');
  await sam.openChat('Jonas Berg');
  await captureSheet(sam, 'connection-queued', {isMain: true});
  await captureMessageInfo(sam, 'Are you around', 'message-info-failed');
  await openMessageInfo(sam, 'Which deck');
  await captureScreen(sam, 'message-info-queued');
  await sam.run(
    ({services}, args) => services.messaging.deleteForMe(...args),
    [jonas.id, id],
  );
  await captureScreen(sam, 'message-info-deleted');
});

test('routes in a group', async ({openPhone, createNodePhone}) => {
  const sam = await openPhone('Sam Rivera');
  const members = [];
  for (const name of ['Maya Okafor', 'Jonas Berg', 'Priya Nair']) {
    members.push(await createNodePhone(name));
    await exchangeLinks(sam, members.at(-1));
  }
  const [maya, , priya] = members;
  const groupId = await sam.run(
    ({services}, ids) => services.groups.create('Ridge trip', ids),
    members.map(({id}) => id),
  );
  await waitForGroup(members, groupId);
  await priya.stop();
  await joinWifi(sam, maya);
  await waitForLanLink(sam, maya);

  await sam.openChat('Ridge trip');
  const {id} = await sendText(sam, groupId, 'Leaving the hut at seven');
  await waitForMessage(maya, groupId, {id});
  await maya.services.readReceipts.markAsRead(groupId);
  await captureSheet(sam, 'connection-group');
  await captureMessageInfo(sam, 'Leaving the hut', 'message-info-group', {
    isMain: true,
  });
});
