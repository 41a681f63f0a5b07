import {setUpViews} from '../../support/renderView';

import {fireEventAsync, screen} from '@testing-library/react-native';

import FeedQueryProvider from '../../../src/views/feed/FeedQueryProvider';
import {getErrorText} from '../../../src/views/format/errorText';
import ProfileScreen from '../../../src/views/profile/ProfileScreen';
import ContactDetailScreen from '../../../src/views/security/ContactDetailScreen';
import {pressButton} from '../../support/pressButton';

jest.mock('react-native/Libraries/Lists/FlatList', () =>
  require('../../support/StaticFlatList'),
);

const context = setUpViews();

const ProfileWithQueries = props => (
  <FeedQueryProvider>
    <ProfileScreen {...props} />
  </FeedQueryProvider>
);

/** Resolves with the member's id. `changes` override the fields of an accepted contact. */
const renderProfile = async changes => {
  const identityId = await context.phone.addContact('Maya Okafor', changes);
  await context.renderScreen(ProfileWithQueries, {identityId});
  await screen.findByText("You're offline");
  return identityId;
};

test('Contact Detail links to the profile', async () => {
  const contactId = await context.phone.addContact('Maya Okafor');
  await context.renderScreen(ContactDetailScreen, {contactId});

  await pressButton('Profile and posts');

  expect(context.navigations).toMatchObject([
    {name: 'Profile', params: {identityId: contactId}},
  ]);
});

test('Message opens the conversation', async () => {
  const conversationId = await renderProfile();

  await pressButton('Message');

  expect(context.navigations[0].routes.at(-1)).toEqual({
    name: 'Conversation',
    params: {conversationId},
  });
});

test('Accept request works offline', async () => {
  await renderProfile({relation: 'request'});

  await pressButton('Accept request');

  expect(await screen.findByText('In your contacts')).toBeOnTheScreen();
});

test('Add Contact adds a non-contact after a directory lookup', async () => {
  const refreshPins = jest
    .spyOn(context.phone.services.pins, 'refresh')
    .mockResolvedValue();
  const identityId = await renderProfile({relation: 'none'});

  await pressButton('Add Contact');

  expect(await screen.findByText('In your contacts')).toBeOnTheScreen();
  expect(refreshPins).toHaveBeenCalledWith([identityId]);
});

test('Add Contact reports a failed directory lookup', async () => {
  await renderProfile({relation: 'none'});

  await pressButton('Add Contact');

  expect(
    await screen.findByText(getErrorText({code: 'offline'})),
  ).toBeOnTheScreen();
  expect(screen.getByText('Not in your contacts')).toBeOnTheScreen();
});

test('a failed rename keeps the typed name and shows the error', async () => {
  await context.renderScreen(ProfileWithQueries, {
    identityId: context.phone.id,
  });
  await screen.findByText("You're offline");
  await pressButton('Edit name');
  await fireEventAsync.changeText(
    screen.getByDisplayValue('Sam Rivera'),
    'Sam',
  );

  await pressButton('Save');

  expect(
    await screen.findByText(getErrorText({code: 'offline'})),
  ).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Sam')).toBeOnTheScreen();
});
