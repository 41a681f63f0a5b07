import {screen, userEvent, waitFor} from '@testing-library/react-native';

import {setUpViews} from '../../support/renderView';
import AppearanceScreen from '../../../src/views/settings/AppearanceScreen';

const context = setUpViews();

beforeEach(() => context.renderScreen(AppearanceScreen));

const getPreviewText = () => screen.getByText('How do your chats look now?');

test('choosing Dark changes the text colour of the preview', async () => {
  await userEvent.press(screen.getByRole('radio', {name: 'Dark'}));

  await waitFor(() => expect(getPreviewText()).toHaveStyle({color: '#F4ECE8'}));
});

test('choosing an accent changes the header of the preview', async () => {
  await userEvent.press(screen.getByRole('radio', {name: 'Forest'}));

  await waitFor(() =>
    expect(screen.getByLabelText('Preview of a chat')).toHaveStyle({
      backgroundColor: '#23704F',
    }),
  );
});

test('Larger text raises the font size of the preview', async () => {
  await userEvent.press(screen.getByRole('button', {name: 'Larger text'}));

  await waitFor(() => expect(getPreviewText()).toHaveStyle({fontSize: 18}));
});
