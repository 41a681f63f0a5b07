import {AppState} from 'react-native';

/**
 * @typedef {object} AppStateCapability
 * @property {() => boolean} isForeground Stays true under a system prompt on iOS.
 * @property {(listener: (isForeground: boolean) => void) => () => void} subscribe
 */

const checkIsForeground = () => AppState.currentState !== 'background';

/** @returns {AppStateCapability} */
export const createAppState = () => ({
  isForeground: checkIsForeground,
  subscribe: listener => {
    const subscription = AppState.addEventListener(
      'change',
      state => state !== 'inactive' && listener(state === 'active'),
    );
    return () => subscription.remove();
  },
});
