// The effect of each setting is tested with its service.
import {screen, userEvent} from '@testing-library/react-native';

import {setUpViews} from '../../support/renderView';
import {DEFAULT_SETTINGS} from '../../../src/storage/settingsRepository';
import NotificationSettingsScreen from '../../../src/views/notifications/NotificationSettingsScreen';
import AppLockScreen from '../../../src/views/security/AppLockScreen';
import SettingsScreen from '../../../src/views/settings/SettingsScreen';

const context = setUpViews();

test.each([
  [/^Key-change warnings/, 'keyWarnings', SettingsScreen],
  [/^Erase when I sign in elsewhere/, 'wipeOnReactivation', SettingsScreen],
  [/^LAN mode/, 'lanMode', SettingsScreen],
  [/^Hide my IP address/, 'hideIpAddress', SettingsScreen],
  [/^Route diagnostics/, 'diagnostics', SettingsScreen],
  [/^Read receipts/, 'readReceipts', SettingsScreen],
  [/^Typing indicators/, 'typingIndicators', SettingsScreen],
  [/^Show notifications/, 'notify', NotificationSettingsScreen],
  [/^Show previews/, 'notificationPreviews', NotificationSettingsScreen],
  [/^Stay connected/, 'backgroundConnection', NotificationSettingsScreen],
  [/^Lock Lanyard/, 'appLock', AppLockScreen],
])('the switch %s inverts only %s', async (name, settingName, component) => {
  const expectedValue = !DEFAULT_SETTINGS[settingName];
  await context.renderScreen(component);

  await userEvent.press(screen.getByRole('switch', {name}));

  await screen.findByRole('switch', {name, checked: expectedValue});
  expect(context.phone.services.storage.settings.get()).toEqual({
    ...DEFAULT_SETTINGS,
    [settingName]: expectedValue,
  });
});
