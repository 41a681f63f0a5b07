import {expect, test} from './support/fixtures';

const submitSignInForm = async phone => {
  await phone.press('Get started');
  await phone.getField('Your name').fill('Sam Rivera');
  await phone.getField('Email').fill(phone.email);
  await phone.press('Send code');
};

test('acceptance 1: onboarding with a name and an email, and no phone number, leads to empty Chats', async ({
  openPhone,
  backend,
}) => {
  const phone = await openPhone();

  await submitSignInForm(phone);
  await phone.getField('6-digit code').waitFor();
  const fieldLabels = await phone.page
    .locator('input')
    .evaluateAll(inputs => inputs.map(input => input.ariaLabel));
  const code = backend.mailSink.getLatestCode(phone.email);
  await phone
    .getField('6-digit code')
    .fill(`${code.slice(0, 3)} ${code.slice(3)}`);

  await expect(phone.getText('No chats yet')).toBeVisible();
  expect(fieldLabels).toEqual(['Your name', 'Email', '6-digit code']);
});

test('an unreachable server gives an inline error, and the retry continues', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.setOnline(false);

  await submitSignInForm(phone);
  await expect(phone.getText("Can't reach Lanyard")).toBeVisible();
  await phone.setOnline(true);
  await phone.press('Try again');

  await expect(phone.getText('Check your email')).toBeVisible();
});
