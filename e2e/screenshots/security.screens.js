import {getContact} from '../../__tests__/support/phones';
import {captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {exchangeLinks} from '../support/phoneDriver';
import {
  lockApp,
  openContactDetail,
  setForeground,
  setKeychainUser,
} from '../support/securitySteps';

test('contact info, verification and a key change', async ({
  openPhone,
  createNodePhone,
}) => {
  const sam = await openPhone('Sam Rivera');
  const priya = await createNodePhone('Priya Nair');
  await exchangeLinks(sam, priya);
  await priya.services.messaging.sendText(sam.id, 'New phone arrives tomorrow');
  await openContactDetail(sam, 'Priya Nair');
  await captureScreen(sam, 'contact-detail', {isMain: true});
  await sam.press('Nickname');
  await sam
    .getField('Nickname')
    .fill('Priya from the climbing wall on Tuesday nights');
  await captureScreen(sam, 'nickname-too-long');
  await sam.pressInDialog('Cancel');

  await sam.press(/^Safety number,/);
  await captureScreen(sam, 'safety-number', {isMain: true});
  await sam.press('Scan their code');
  await sam.press('Continue');
  await sam.showCodeToCamera(priya.services.contacts.getOwnLink());
  await captureScreen(sam, 'safety-scan-other-code');
  const {localCode, remoteCode} = priya.services.contacts.getSafetyNumber(
    getContact(priya, sam).certificate,
  );
  await sam.showCodeToCamera(remoteCode);
  await captureScreen(sam, 'safety-scan-mismatch');
  await sam.press('Scan again');
  await sam.showCodeToCamera(localCode);
  await captureScreen(sam, 'safety-scan-match');
  await sam.press('Done');
  await captureScreen(sam, 'safety-number-verified');

  await createNodePhone('Priya Nair', {email: priya.email});
  await sam.run(({services}, id) => services.pins.refresh([id]), priya.id);
  await captureScreen(sam, 'safety-number-changed');
  await sam.press('Back');
  await captureScreen(sam, 'contact-detail-key-changed');
  await sam.press('Message');
  await captureScreen(sam, 'conversation-key-changed', {isMain: true});
});

test('blocking', async ({openPhone, createNodePhone}) => {
  const sam = await openPhone('Sam Rivera');
  await exchangeLinks(sam, await createNodePhone('Jonas Berg'));
  await openContactDetail(sam, 'Jonas Berg');
  await sam.press('Block');
  await sam.pressInDialog('Block');
  await sam.getText('You blocked Jonas').scrollIntoViewIfNeeded();
  await captureScreen(sam, 'contact-detail-blocked');
  await sam.press('Back');
  await sam.openTab('Settings');
  await sam.press('Blocked');
  await captureScreen(sam, 'blocked-list');
  await sam.press('Unblock Jonas Berg');
  await sam.pressInDialog('Unblock');
  await sam.getText('Nobody is blocked').waitFor();
  await captureScreen(sam, 'blocked-list-empty');
});

test('account deletion and the app lock', async ({openPhone}) => {
  const sam = await openPhone('Sam Rivera');
  await sam.openTab('Settings');
  await sam.press('Delete account');
  await sam.setOnline(false);
  await sam.pressInDialog('Delete');
  await captureScreen(sam, 'delete-account-offline');
  await sam.pressInDialog('Cancel');

  await sam.press('App lock, Off');
  await setKeychainUser(sam, {hasPasscode: false});
  await sam.toggleSwitch('Lock Lanyard');
  await captureScreen(sam, 'app-lock-no-passcode');
  await sam.getText('Set a passcode').waitFor({state: 'hidden'});
  await setKeychainUser(sam, {hasPasscode: true});
  await sam.toggleSwitch('Lock Lanyard');
  await captureScreen(sam, 'app-lock-settings');
  await setForeground(sam, false);
  await captureScreen(sam, 'app-switcher-cover');
  await lockApp(sam);
  await captureScreen(sam, 'app-locked', {isMain: true});
});
