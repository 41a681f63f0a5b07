import {screen} from '@testing-library/react-native';
import {Text} from 'react-native';

import {setUpViews} from '../../support/renderView';
import LockGate from '../../../src/views/security/LockGate';

const context = setUpViews();

const launchLocked = async () => {
  await context.phone.client.updateSettings({appLock: true});
  await context.phone.restart();
  await context.renderView(
    <LockGate>
      <Text>Private</Text>
    </LockGate>,
  );
};

test('a locked app prompts by itself, and shows its content after success', async () => {
  await launchLocked();

  expect(await screen.findByText('Private')).toBeOnTheScreen();
  expect(context.phone.platform.keychain.promptTitles).toEqual([
    'Unlock Lanyard',
  ]);
});

test('a failed prompt is explained, and the content stays hidden', async () => {
  jest
    .spyOn(context.phone.platform.keychain, 'authenticateUser')
    .mockRejectedValue(new Error('too many attempts'));

  await launchLocked();

  expect(
    await screen.findByText(/couldn't confirm it's you/),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Private')).toBeNull();
});
