import {screen, userEvent} from '@testing-library/react-native';

import {setUpViews} from '../../support/renderView';
import ContactDetailScreen from '../../../src/views/security/ContactDetailScreen';
import SafetyNumberScreen from '../../../src/views/security/SafetyNumberScreen';
import {pressButton} from '../../support/pressButton';

const context = setUpViews();

const renderForContact = async (component, changes) =>
  context.renderScreen(component, {
    contactId: await context.phone.addContact('Maya Okafor', changes),
  });

const saveNickname = async text => {
  await pressButton(/^Nickname/);
  await userEvent.paste(screen.getByPlaceholderText('Maya Okafor'), text);
  await pressButton('Save');
};

test.each([
  [{relation: 'accepted'}, 'Voice call'],
  [{relation: 'request'}, 'Accept request'],
  [{relation: 'none'}, 'Add Contact'],
  [{blocked: true}, 'Unblock'],
  [{keyChangePending: true}, 'Verify'],
])('a contact with %j offers %s', async (changes, name) => {
  await renderForContact(ContactDetailScreen, changes);

  expect(screen.getByRole('button', {name})).toBeOnTheScreen();
});

test('with warnings off, a key change says that messages are not held', async () => {
  await context.phone.client.updateSettings({keyWarnings: false});

  await renderForContact(ContactDetailScreen, {keyChangePending: true});

  expect(screen.getByText(/already go to the new key/)).toBeOnTheScreen();
});

test.each([
  ['  Climbing   Maya ', 'Climbing Maya'],
  [' ', 'Maya Okafor'],
])('the nickname %j shows as %j', async (text, name) => {
  await renderForContact(ContactDetailScreen, {nickname: 'May'});

  await saveNickname(text);

  expect(await screen.findByRole('heading', {name})).toBeOnTheScreen();
});

test('a nickname over the limit shows the limit', async () => {
  await renderForContact(ContactDetailScreen);

  await saveNickname('x'.repeat(41));

  expect(
    await screen.findByText('Use 40 characters or fewer.'),
  ).toBeOnTheScreen();
});

test('Mark as verified shows the contact as verified', async () => {
  await renderForContact(SafetyNumberScreen);

  await pressButton('Mark as verified');

  expect(await screen.findByText('Verified')).toBeOnTheScreen();
});
