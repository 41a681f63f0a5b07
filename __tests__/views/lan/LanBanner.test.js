import {setUpViews} from '../../support/renderView';

import {act, screen} from '@testing-library/react-native';

import {selectSettings} from '../../../src/redux/settingsSlice';
import {SEARCH_DURATION_MS} from '../../../src/services/lan/lanService';
import LanBanner from '../../../src/views/lan/LanBanner';
import {pressButton} from '../../support/pressButton';
import {joinWifi, waitForLanStatus} from '../../support/wifi';

const context = setUpViews();

const renderOnWifi = async (permission, expectedStatus) => {
  const {phone} = context;
  phone.platform.permissions.setStatus('localNetwork', permission);
  await phone.addContact('Maya');
  await joinWifi(phone);
  await waitForLanStatus(phone, expectedStatus);
  await context.renderView(<LanBanner />);
};

const finishSearch = () =>
  act(async () => context.phone.platform.clock.advance(SEARCH_DURATION_MS));

test('shows nothing before the first contact', async () => {
  await joinWifi(context.phone);
  await context.renderView(<LanBanner />);

  await finishSearch();

  expect(screen.queryByText(/network/)).toBeNull();
});

test('prompts for Wi-Fi when there is no network at all', async () => {
  await context.phone.addContact('Maya');

  await context.renderView(<LanBanner />);

  expect(screen.getByText(/Join a Wi-Fi network/)).toBeOnTheScreen();
});

test('a denial links to system settings', async () => {
  const openSettings = jest.spyOn(
    context.phone.platform.permissions,
    'openSettings',
  );
  await renderOnWifi('denied', 'permissionDenied');

  await pressButton('Open settings');

  expect(openSettings).toHaveBeenCalled();
});

test('an undetermined permission leads to the explanation, not to the prompt', async () => {
  await renderOnWifi('undetermined', 'permissionUndetermined');

  await pressButton('Set up');

  expect(context.navigations).toMatchObject([{name: 'Lan'}]);
});

test('a search without result leads to the help', async () => {
  await renderOnWifi('granted', 'searching');
  await finishSearch();

  await pressButton('Help');

  expect(context.navigations).toMatchObject([{name: 'Lan'}]);
});

test('offers to turn LAN mode on while the relay is unreachable', async () => {
  await context.phone.client.updateSettings({lanMode: false});
  await renderOnWifi('granted', 'disabled');

  await pressButton('Turn on');

  expect(selectSettings(context.store.getState()).lanMode).toBe(true);
});
