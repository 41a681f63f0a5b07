import InCallManager from 'react-native-incall-manager';

import {createCallAudio} from '../../src/native/callAudio';

jest.mock('react-native-incall-manager');

test.each([
  ['voice', 'the default route, which prefers a headset', null],
  ['video', 'the earpiece', false],
])('turning the speaker off in a %s call selects %s', (media, _, flag) => {
  const callAudio = createCallAudio({setRequired: jest.fn()});
  callAudio.startSession(media);

  callAudio.setSpeakerOn(false);

  expect(InCallManager.setForceSpeakerphoneOn).toHaveBeenLastCalledWith(flag);
});

test('a session requires the foreground service until it stops', () => {
  const setRequired = jest.fn();
  const callAudio = createCallAudio({setRequired});

  callAudio.startSession('voice');
  callAudio.stopSession({isBusy: false});

  expect(setRequired.mock.calls).toEqual([
    ['call', true],
    ['call', false],
  ]);
});
