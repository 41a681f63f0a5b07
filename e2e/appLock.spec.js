import {initiateCall, waitUntilConnected} from '../__tests__/support/calls';
import {waitForMessage} from '../__tests__/support/phones';
import {expect, test} from './support/fixtures';
import {exchangeLinks} from './support/phoneDriver';
import {
  lockApp,
  openContactDetail,
  setKeychainUser,
} from './support/securitySteps';

test('the lock covers an open dialog, and unlocking restores it with its text', async ({
  openPhone,
  createNodePhone,
}) => {
  const sam = await openPhone('Sam Rivera');
  await exchangeLinks(sam, await createNodePhone('Maya Okafor'));
  await openContactDetail(sam, 'Maya Okafor');
  await sam.press('Nickname');
  await sam.getField('Nickname').fill('May');

  await lockApp(sam);
  await expect(sam.getField('Nickname')).toBeHidden();
  await expect(sam.page.getByRole('heading', {name: 'Maya'})).toBeHidden();
  await setKeychainUser(sam, {passesPrompt: true});
  await sam.pressInDialog('Unlock');
  await sam.pressInDialog('Save');

  await expect(sam.getButton('Nickname, May')).toBeVisible();
});

test('a chat behind the lock is not marked as read', async ({
  openPhone,
  createNodePhone,
}) => {
  const sam = await openPhone('Sam Rivera');
  const maya = await createNodePhone('Maya Okafor');
  await exchangeLinks(sam, maya);
  await sam.openChat('Maya Okafor');
  await lockApp(sam);
  await sam.getButton('Unlock').waitFor();

  await maya.services.messaging.sendText(sam.id, 'Are you there?');
  await waitForMessage(maya, sam.id, {status: 'delivered'});

  expect(
    await sam.run(
      ({services}, id) => services.storage.conversations.get(id).unread,
      maya.id,
    ),
  ).toBe(1);
});

test('a call can be answered while the app stays locked', async ({
  openPhone,
}) => {
  const sam = await openPhone('Sam Rivera');
  const maya = await openPhone('Maya Okafor');
  await exchangeLinks(sam, maya);
  await lockApp(sam);

  await initiateCall(maya, sam);
  await sam.press('Accept');
  await waitUntilConnected(sam, maya);
  await sam.press('End call');

  await expect(sam.getButton('Unlock')).toBeVisible();
});
