import {screen} from '@testing-library/react-native';

import {setUpViews} from '../../support/renderView';
import * as callsModule from '../../../src/redux/callsSlice';
import MediaView from '../../../src/views/media/MediaView';

const context = setUpViews();

test('a video does not play during a call', async () => {
  jest.spyOn(callsModule, 'selectIsCallActive').mockReturnValue(true);

  await context.renderView(<MediaView kind="video" uri="file:///clip.mp4" />);

  expect(screen.getByText("You're on a call")).toBeOnTheScreen();
});
