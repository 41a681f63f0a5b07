import {act, fireEvent, screen} from '@testing-library/react-native';

/**
 * Presses the button once it is enabled, and awaits its handler's promise inside `act`.
 * A handler that awaits a confirmation needs `userEvent.press` instead.
 */
export const pressButton = async name => {
  const button = await screen.findByRole('button', {name, disabled: false});
  await act(async () => fireEvent.press(button));
};
