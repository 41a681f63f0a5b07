import {fireEventAsync, screen, userEvent} from '@testing-library/react-native';

import {setUpViews} from '../../support/renderView';
import {AppError} from '../../../src/AppError';
import CodeScreen from '../../../src/views/onboarding/CodeScreen';
import SignInScreen from '../../../src/views/onboarding/SignInScreen';
import {pressButton} from '../../support/pressButton';

const TIMEOUT_ERROR = new AppError('timeout', 'timeout of 15000ms exceeded');
const LOGIN = {
  displayName: 'Sam Rivera',
  email: 'sam@example.com',
  challengeId: 'challenge',
};

const context = setUpViews();

test('the return key does not request a second code during a request', async () => {
  const requestCode = jest
    .spyOn(context.phone.client, 'requestCode')
    .mockReturnValue(new Promise(() => {}));
  await context.renderScreen(SignInScreen);
  await userEvent.paste(screen.getByLabelText('Email'), LOGIN.email);
  await userEvent.press(screen.getByRole('button', {name: 'Send code'}));
  await screen.findByRole('button', {name: 'Send code', busy: true});

  await fireEventAsync(screen.getByLabelText('Email'), 'submitEditing');

  expect(requestCode).toHaveBeenCalledTimes(1);
});

test('an unexpected error of the code request is reported', async () => {
  const {client, platform} = context.phone;
  const error = new TypeError('challengeId is undefined');
  jest.spyOn(client, 'requestCode').mockRejectedValue(error);
  jest.spyOn(platform, 'reportError').mockImplementation();
  await context.renderScreen(SignInScreen);
  await userEvent.paste(screen.getByLabelText('Email'), LOGIN.email);

  await pressButton('Send code');

  expect(platform.reportError).toHaveBeenCalledWith(error);
});

describe('when the code request times out', () => {
  beforeEach(async () => {
    jest
      .spyOn(context.phone.client, 'requestCode')
      .mockRejectedValueOnce(TIMEOUT_ERROR)
      .mockResolvedValue(LOGIN.challengeId);
    await context.renderScreen(SignInScreen);
    await userEvent.paste(screen.getByLabelText('Email'), LOGIN.email);
    await pressButton('Send code');
  });

  test('the error shows inline', async () => {
    expect(await screen.findByText(/took too long/)).toBeOnTheScreen();
  });

  test('Try again continues with what was typed', async () => {
    await pressButton('Try again');

    expect(context.navigations).toMatchObject([{name: 'Code', params: LOGIN}]);
  });
});

describe('when the key registration times out', () => {
  const submitCode = async ({requiresErase}) => {
    const {client} = context.phone;
    jest
      .spyOn(client, 'verifyCode')
      .mockResolvedValue({verification: {}, requiresErase});
    jest.spyOn(client, 'eraseStore').mockResolvedValue();
    jest.spyOn(client, 'signIn').mockRejectedValue(TIMEOUT_ERROR);
    await context.renderScreen(CodeScreen, LOGIN);
    await userEvent.paste(screen.getByLabelText('6-digit code'), '012 345');
  };

  test('Try again does not use the single-use code twice', async () => {
    await submitCode({requiresErase: false});

    await pressButton('Try again');

    expect(context.phone.client.signIn).toHaveBeenCalledTimes(2);
    expect(context.phone.client.verifyCode).toHaveBeenCalledTimes(1);
  });

  test('after an erase, the error shows outside the screen that the erase unmounts', async () => {
    await submitCode({requiresErase: true});

    await pressButton('Erase');

    expect(await screen.findByText(/took too long/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Try again'})).toBeNull();
  });
});
