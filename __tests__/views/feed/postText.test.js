import {setUpViews} from '../../support/renderView';

import {screen} from '@testing-library/react-native';

import PostText from '../../../src/views/feed/PostText';
import {pressButton} from '../../support/pressButton';

const LONG_TEXT = `${'ridge '.repeat(100)}summit`;

const context = setUpViews();

beforeEach(() => context.renderView(<PostText text={LONG_TEXT} />));

test('the excerpt of a long post ends with a whole word', () => {
  expect(screen.getByText(/ ridge…$/)).toBeOnTheScreen();
});

test('Show more shows the whole text', async () => {
  await pressButton('Show more');

  expect(screen.getByText(LONG_TEXT)).toBeOnTheScreen();
});
