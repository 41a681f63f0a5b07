import {captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';

test('onboarding and the empty tabs', async ({openPhone, backend}) => {
  const phone = await openPhone(null, {email: 'sam@example.com'});
  await captureScreen(phone, 'welcome', {isMain: true});
  await phone.press('Get started');
  await phone.press('Send code');
  await captureScreen(phone, 'sign-in-invalid');
  await phone.getField('Your name').fill('Sam Rivera');
  await phone.getField('Email').fill(phone.email);
  await captureScreen(phone, 'sign-in', {isMain: true});
  await phone.press('Send code');
  await phone.getField('6-digit code').fill('4817');
  await captureScreen(phone, 'sign-in-code', {isMain: true});
  const code = backend.mailSink.getLatestCode(phone.email);
  await phone
    .getField('6-digit code')
    .fill(code === '000000' ? '111111' : '000000');
  await phone.getText("That code isn't right").waitFor();
  await captureScreen(phone, 'sign-in-code-incorrect');
  await phone.getField('6-digit code').fill(code);
  await phone.getText('No chats yet').waitFor();
  await captureScreen(phone, 'chats-empty');
  await phone.openTab('Contacts');
  await captureScreen(phone, 'contacts-empty');
  await phone.getButton('Add Contact').first().click();
  await captureScreen(phone, 'add-contact', {isMain: true});
  await phone.press('Copy link');
  await captureScreen(phone, 'toast');
  await phone.getText('Copied').waitFor({state: 'hidden'});
  await phone.run(({client}) => client.deleteAccount());
  await phone.getText('Your account was deleted').waitFor();
  await captureScreen(phone, 'welcome-signed-out');
});
