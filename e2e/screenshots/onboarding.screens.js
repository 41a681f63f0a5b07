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
  await captureScreen(phone, 'sign-in');
  await phone.press('Send code');
  await phone.getField('6-digit code').fill('4817');
  await captureScreen(phone, 'sign-in-code');
  await phone
    .getField('6-digit code')
    .fill(backend.mailSink.getLatestCode(phone.email));
  await phone.getText('No chats yet').waitFor();
  await captureScreen(phone, 'chats-empty');
  await phone.openTab('Contacts');
  await captureScreen(phone, 'contacts-empty');
  await phone.getButton('Add Contact').first().click();
  await captureScreen(phone, 'add-contact', {isMain: true});
});
