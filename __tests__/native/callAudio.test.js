import {Platform} from 'react-native';
import InCallManager from 'react-native-incall-manager';
import {request} from 'react-native-permissions';

import {createCallAudio} from '../../src/native/callAudio';

jest.mock('react-native-incall-manager');
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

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

test.each([
  ['android', '_DTMF_'],
  ['ios', '_BUNDLE_'],
])('the ringback source on %s is %s', (os, expectedSource) => {
  Platform.OS = os;

  createCallAudio().startRingback();

  expect(InCallManager.startRingback).toHaveBeenLastCalledWith(expectedSource);
});

test.each([
  ['android', 31, ['android.permission.BLUETOOTH_CONNECT']],
  ['android', 30, []],
  ['ios', '26.0', []],
])('two calls on %s %s request %j', async (os, version, expectedNames) => {
  Platform.OS = os;
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  request.mockClear();
  const callAudio = createCallAudio();

  await callAudio.requestHeadsetAccess();
  await callAudio.requestHeadsetAccess();

  expect(request.mock.calls.flat()).toEqual(expectedNames);
});
