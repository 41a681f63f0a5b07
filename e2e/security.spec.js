import {waitForMessage} from '../__tests__/support/phones';
import {expect, test} from './support/fixtures';
import {exchangeLinks} from './support/phoneDriver';
import {openContactDetail, openSafetyNumber} from './support/securitySteps';

test('acceptance 6: after B reinstalls, the key-change banner blocks sending until Accept', async ({
  openPhone,
  createNodePhone,
}) => {
  const sam = await openPhone('Sam Rivera');
  const oldPriya = await createNodePhone('Priya Nair');
  await exchangeLinks(sam, oldPriya);
  const priya = await createNodePhone('Priya Nair', {email: oldPriya.email});

  await sam.openChat('Priya Nair');

  await expect(sam.getText("Priya's encryption key changed")).toBeVisible();
  await expect(sam.getField('Message')).toBeHidden();
  await sam.press('Accept');
  await sam.sendText('Welcome back');
  await waitForMessage(priya, sam.id, {body: 'Welcome back'});
});

for (const isOnline of [true, false]) {
  test(`acceptance 10: signing in on C erases A, which is ${isOnline ? 'online' : 'offline'} at the time`, async ({
    openPhone,
    createNodePhone,
  }) => {
    const sam = await openPhone('Sam Rivera');
    const maya = await createNodePhone('Maya Okafor');
    await exchangeLinks(sam, maya);
    await maya.services.messaging.sendText(sam.id, 'An old message');
    await expect(sam.getText('An old message')).toBeVisible();
    await maya.stop();
    await sam.openTab('Settings');
    await sam.toggleSwitch('Erase when I sign in elsewhere');
    await expect(
      sam.page.getByRole('switch', {name: 'Erase when'}),
    ).toBeChecked();

    await sam.setOnline(isOnline);
    await createNodePhone('Sam Rivera', {email: sam.email});
    if (!isOnline) {
      await sam.launch();
    }

    await expect(sam.getText('so your chats here were erased')).toBeVisible();
    await expect(sam.getButton('Get started')).toBeVisible();
    await sam.signIn('Sam Rivera');
    await expect(sam.getText('No chats yet')).toBeVisible();
  });
}

test("scanning a contact's safety number verifies them, and scanning one's own does not", async ({
  openPhone,
}) => {
  const sam = await openPhone('Sam Rivera', {deviceScaleFactor: 2});
  const maya = await openPhone('Maya Okafor', {deviceScaleFactor: 2});
  await exchangeLinks(sam, maya);
  await openSafetyNumber(sam, 'Maya Okafor');
  await openSafetyNumber(maya, 'Sam Rivera');
  const ownCode = await sam.readQrCode('Safety number code');
  await sam.press('Scan their code');
  await sam.press('Continue');

  await sam.showCodeToCamera(ownCode);
  await expect(sam.getText("The codes don't match")).toBeVisible();
  await sam.press('Scan again');
  await sam.showCodeToCamera(await maya.readQrCode('Safety number code'));
  await sam.press('Done');

  await expect(sam.getButton('Clear verification')).toBeVisible();
});

test('a contact blocked in Contact Info can be unblocked in Settings', async ({
  openPhone,
  createNodePhone,
}) => {
  const sam = await openPhone('Sam Rivera');
  await exchangeLinks(sam, await createNodePhone('Maya Okafor'));
  await openContactDetail(sam, 'Maya Okafor');
  await sam.press('Block');
  await sam.pressInDialog('Block');
  await expect(sam.getText('You blocked Maya')).toBeVisible();

  await sam.press('Back');
  await sam.openTab('Settings');
  await sam.press('Blocked');
  await sam.press('Unblock Maya Okafor');
  await sam.pressInDialog('Unblock');

  await expect(sam.getText('Nobody is blocked')).toBeVisible();
});

test('Delete account says when it is offline, and succeeds once online', async ({
  openPhone,
}) => {
  const sam = await openPhone('Sam Rivera');
  await sam.setOnline(false);
  await sam.openTab('Settings');
  await sam.press('Delete account');

  await sam.pressInDialog('Delete');
  await expect(sam.getText('Nothing was deleted')).toBeVisible();
  await sam.setOnline(true);
  await sam.pressInDialog('Delete');

  await expect(sam.getText('Your account was deleted.')).toBeVisible();
});
