import {setUpViews} from '../../support/renderView';

import {fireEvent, screen, within} from '@testing-library/react-native';
import {useState} from 'react';

import Button from '../../../src/views/components/Button';
import Sheet from '../../../src/views/components/Sheet';
import {useFeedback} from '../../../src/views/hooks/useFeedback';

const context = setUpViews();

const SheetWithToast = () => {
  const {showToast} = useFeedback();
  const [isVisible, setIsVisible] = useState(true);
  return (
    <Sheet
      isVisible={isVisible}
      title="Options"
      onClose={() => setIsVisible(false)}>
      <Button label="Copy" onPress={() => showToast('Copied')} />
    </Sheet>
  );
};

beforeEach(() => context.renderView(<SheetWithToast />));

test('a toast appears in the window of an open sheet', () => {
  fireEvent.press(screen.getByLabelText('Copy'));

  expect(within(screen.UNSAFE_getByType(Sheet)).getByText('Copied')).toBe(
    screen.getByText('Copied'),
  );
});

test('a toast stays visible after its sheet closes', () => {
  fireEvent.press(screen.getByLabelText('Copy'));

  fireEvent.press(screen.getByLabelText('Close'));

  expect(screen.getByText('Copied')).toBeOnTheScreen();
});
