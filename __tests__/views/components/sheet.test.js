import {setUpViews} from '../../support/renderView';

import {act} from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import Sheet from '../../../src/views/components/Sheet';

const context = setUpViews();

test.each([
  ['a long drag closes the sheet', {translationY: 120, velocityY: 0}, 1],
  ['a fast drag closes the sheet', {translationY: 30, velocityY: 1200}, 1],
  [
    'a short, slow drag leaves the sheet open',
    {translationY: 30, velocityY: 0},
    0,
  ],
])('%s', async (_, event, expectedCallCount) => {
  const onClose = jest.fn();
  await context.renderView(
    <Sheet isVisible title="Options" onClose={onClose} />,
  );

  await act(async () =>
    fireGestureHandler(getByGestureTestId('drag-to-close'), [event]),
  );

  expect(onClose).toHaveBeenCalledTimes(expectedCallCount);
});
