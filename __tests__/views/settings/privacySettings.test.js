import {screen, userEvent} from '@testing-library/react-native';

import {setUpViews} from '../../support/renderView';
import PrivacySettings from '../../../src/views/settings/PrivacySettings';

const context = setUpViews();

test.each([
  [/^Read receipts/, 'readReceipts'],
  [/^Typing indicators/, 'typingIndicators'],
])('the switch %s turns off %s', async (name, settingName) => {
  await context.renderView(<PrivacySettings />);

  await userEvent.press(screen.getByRole('switch', {name}));

  await screen.findByRole('switch', {name, checked: false});
  expect(context.phone.services.storage.settings.get()[settingName]).toBe(
    false,
  );
});
