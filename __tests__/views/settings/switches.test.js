// The effect of each setting is tested with its service.
import {screen, userEvent} from '@testing-library/react-native';

import {setUpViews} from '../../support/renderView';
import {DEFAULT_SETTINGS} from '../../../src/storage/settingsRepository';
import NotificationSettingsScreen from '../../../src/views/notifications/NotificationSettingsScreen';
import AppLockScreen from '../../../src/views/security/AppLockScreen';
import SettingsScreen from '../../../src/views/settings/SettingsScreen';

const context = setUpViews();

const SWITCHES = [
  [/^Key-change warnings/, 'keyWarnings', true, SettingsScreen],
  [
    /^Erase when I sign in elsewhere/,
    'wipeOnReactivation',
    false,
    SettingsScreen,
  ],
  [/^LAN mode/, 'lanMode', true, SettingsScreen],
  [/^Hide my IP address/, 'hideIpAddress', false, SettingsScreen],
  [/^Route diagnostics/, 'diagnostics', false, SettingsScreen],
  [/^Read receipts/, 'readReceipts', true, SettingsScreen],
  [/^Typing indicators/, 'typingIndicators', true, SettingsScreen],
  [/^Show notifications/, 'notify', true, NotificationSettingsScreen],
  [/^Show previews/, 'notificationPreviews', true, NotificationSettingsScreen],
  [/^Stay connected/, 'backgroundConnection', true, NotificationSettingsScreen],
  [/^Lock Lanyard/, 'appLock', false, AppLockScreen],
];

test.each(SWITCHES)(
  'the switch %s inverts only %s, whose default is %s',
  async (name, settingName, defaultValue, component) => {
    const expectedValue = !defaultValue;
    await context.renderScreen(component);

    await userEvent.press(
      screen.getByRole('switch', {name, checked: defaultValue}),
    );

    await screen.findByRole('switch', {name, checked: expectedValue});
    expect(context.phone.services.storage.settings.get()).toEqual({
      ...DEFAULT_SETTINGS,
      [settingName]: expectedValue,
    });
  },
);

test('choosing a lock timeout stores appLockTimeoutSeconds', async () => {
  const name = 'After 5 minutes';
  await context.phone.client.updateSettings({appLock: true});
  await context.renderScreen(AppLockScreen);

  await userEvent.press(screen.getByRole('radio', {name}));

  await screen.findByRole('radio', {name, checked: true});
  expect(context.phone.services.storage.settings.get()).toMatchObject({
    appLockTimeoutSeconds: 300,
  });
});
