import {screen, userEvent, waitFor} from '@testing-library/react-native';
import {ErrorBoundary} from 'react-error-boundary';
import {StatusBar, Text} from 'react-native';

import {setUpViews} from '../../support/renderView';
import CrashScreen from '../../../src/views/startup/CrashScreen';
import UnreadableStoreScreen from '../../../src/views/startup/UnreadableStoreScreen';
import {pressButton} from '../../support/pressButton';

const context = setUpViews(() => ({reportError: () => {}}));

const expectClientState = expected =>
  waitFor(() => {
    const {status, signOutReason} = context.phone.client.getState();
    expect({status, signOutReason}).toEqual(expected);
  });

describe('an unreadable store', () => {
  beforeEach(async () => {
    jest
      .spyOn(context.phone.platform.keychain, 'getSecret')
      .mockRejectedValueOnce(new Error('keychain is locked'));
    await context.phone.restart();
    await context.renderScreen(UnreadableStoreScreen);
  });

  test('opens at Try again', async () => {
    await pressButton('Try again');

    await expectClientState({status: 'signedIn', signOutReason: null});
  });

  test('is erased only after a confirmation', async () => {
    await userEvent.press(screen.getByLabelText('Erase and start again'));
    await expectClientState({status: 'unreadable', signOutReason: null});

    await pressButton('Erase');

    await expectClientState({status: 'signedOut', signOutReason: 'erased'});
  });
});

test('a failed wipe does not claim that nothing was deleted', async () => {
  jest
    .spyOn(context.phone.platform.fileSystem, 'clearAll')
    .mockRejectedValueOnce(new Error('directory is busy'));
  await context.phone.client.eraseStore();

  await context.renderScreen(UnreadableStoreScreen);

  expect(screen.getByText("Couldn't finish erasing")).toBeOnTheScreen();
});

test('after a render error, Reopen Lanyard renders the screens again', async () => {
  const Content = jest.fn(() => {
    throw new Error('render failed');
  });
  // React logs each error that a boundary catches.
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  await context.renderView(
    <ErrorBoundary FallbackComponent={CrashScreen}>
      <Content />
    </ErrorBoundary>,
  );
  consoleError.mockRestore();
  Content.mockReturnValue(<Text>Chats</Text>);

  await pressButton('Reopen Lanyard');

  expect(screen.getByText('Chats')).toBeOnTheScreen();
});

test('the status bar is dark on the light crash screen', async () => {
  await context.renderView(<CrashScreen />);

  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe(
    'dark-content',
  );
});
