import {AppState, NativeModules, Platform} from 'react-native';

import {createAppSwitcher} from '../../src/native/appSwitcher';

test.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
])('in the state %s, isAppActive is %s', (state, expected) => {
  AppState.currentState = state;

  expect(createAppSwitcher().isAppActive()).toBe(expected);
});

test('Android hides the preview through the native module', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  NativeModules.AppSwitcher = {setPreviewHidden: jest.fn()};

  createAppSwitcher().setPreviewHidden(true);

  expect(NativeModules.AppSwitcher.setPreviewHidden).toHaveBeenCalledWith(true);
});
