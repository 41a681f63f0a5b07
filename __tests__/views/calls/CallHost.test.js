import {setUpViews} from '../../support/renderView';

import {act, screen, within} from '@testing-library/react-native';
import {Platform} from 'react-native';

import {createFakeMediaWebrtc} from '../../../dev/fakes/mediaPeerConnection';
import CallHost from '../../../src/views/calls/CallHost';
import CallWindow from '../../../src/views/calls/CallWindow';
import {useFeedback} from '../../../src/views/hooks/useFeedback';
import {receiveInvitation} from '../../support/incomingSignals';

const context = setUpViews(() => ({webrtc: createFakeMediaWebrtc()}));
const onRender = jest.fn();

const CoveredScreen = () => {
  onRender(useFeedback());
  return null;
};

const showToast = text => act(() => onRender.mock.lastCall[0].showToast(text));

test.each(['ios', 'android'])(
  "on %s, a covered screen's toast appears in the window of the call",
  async operatingSystem => {
    jest.replaceProperty(Platform, 'OS', operatingSystem);
    await receiveInvitation(context.phone);
    await context.renderView(
      <CallHost>
        <CoveredScreen />
      </CallHost>,
    );

    showToast('Saved');

    expect(within(screen.UNSAFE_getByType(CallWindow)).getByText('Saved')).toBe(
      screen.getByText('Saved'),
    );
  },
);
