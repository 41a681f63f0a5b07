import {setUpViews} from '../../support/renderView';

import {screen, userEvent} from '@testing-library/react-native';

import BlockedContactsScreen from '../../../src/views/security/BlockedContactsScreen';

jest.mock('react-native/Libraries/Lists/FlatList', () =>
  require('../../support/StaticFlatList'),
);

const context = setUpViews();

test('unblocking the last contact shows the empty state', async () => {
  await context.phone.addContact('Jonas Berg', {blocked: true});
  await context.renderScreen(BlockedContactsScreen);

  await userEvent.press(screen.getByLabelText('Unblock Jonas Berg'));
  await userEvent.press(await screen.findByLabelText('Unblock'));

  expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
});
