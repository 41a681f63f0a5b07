import {AppState, NativeModules, Platform} from 'react-native';

/**
 * @typedef {object} AppSwitcher
 * @property {() => boolean} isAppActive False in the app switcher, in the
 *   background, and under a system prompt on iOS.
 * @property {(listener: () => void) => () => void} subscribe
 * @property {(isHidden: boolean) => void} setPreviewHidden Android captures its
 *   preview before JavaScript can draw a cover, so the window must opt out.
 */

/** @returns {AppSwitcher} */
export const createAppSwitcher = () => ({
  isAppActive: () => AppState.currentState === 'active',
  subscribe: listener => {
    const subscription = AppState.addEventListener('change', () => listener());
    return () => subscription.remove();
  },
  setPreviewHidden: isHidden => {
    if (Platform.OS === 'android') {
      NativeModules.AppSwitcher.setPreviewHidden(isHidden);
    }
  },
});
