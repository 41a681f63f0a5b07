import {Linking} from 'react-native';

/**
 * @typedef {object} LinkingCapability
 * @property {() => Promise<?string>} getInitialUrl The link that launched the app.
 * @property {(listener: (url: string) => void) => () => void} subscribe
 * @property {(url: string) => Promise<void>} openUrl
 */

/** @returns {LinkingCapability} */
export const createLinking = () => ({
  getInitialUrl: () => Linking.getInitialURL(),
  subscribe: listener => {
    const subscription = Linking.addEventListener('url', ({url}) =>
      listener(url),
    );
    return () => subscription.remove();
  },
  openUrl: url => Linking.openURL(url),
});
