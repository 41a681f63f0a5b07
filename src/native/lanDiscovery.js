import {
  AppState,
  NativeEventEmitter,
  NativeModules,
  PermissionsAndroid,
  Platform,
} from 'react-native';

/**
 * @typedef {object} LanPeer A resolved `_lanyard._tcp` service; it may be our own.
 * @property {string} name
 * @property {string[]} hosts IP addresses. A link-local IPv6 address ends in `%scope`.
 * @property {number} port
 * @property {Object<string, string>} txt
 *
 * @typedef {object} BrowseListeners
 * @property {(peer: LanPeer) => void} onFound Fires again when the peer's addresses change.
 * @property {(name: string) => void} onLost
 * @property {(status: 'granted'|'denied') => void} onPermission
 * @property {(error: Error) => void} onError
 *
 * @typedef {object} LanDiscovery One record and one browser at a time; each call returns its stop function.
 * @property {() => Promise<boolean>} isPromptRequired Always true on iOS, which has no status query.
 * @property {() => Promise<void>} requestPermission iOS prompts at the first `browse` instead.
 * @property {(record: {name, port, txt, onError}) => () => void} advertise
 * @property {(listeners: BrowseListeners) => () => void} browse
 */

export const DENIAL_DELAY_MS = 1000;
const ANDROID_PERMISSION = 'android.permission.ACCESS_LOCAL_NETWORK';

/** @returns {LanDiscovery} */
export const createLanDiscovery = () => {
  const {LanDiscovery} = NativeModules;
  const emitter = new NativeEventEmitter(LanDiscovery);

  const subscribeToEvents = listeners => {
    const subscriptions = Object.entries(listeners).map(([name, listener]) =>
      emitter.addListener(name, listener),
    );
    return () => subscriptions.forEach(subscription => subscription.remove());
  };

  return {
    isPromptRequired: () => LanDiscovery.isPromptRequired(),

    requestPermission: async () => {
      if (
        Platform.OS === 'android' &&
        (await LanDiscovery.isPromptRequired())
      ) {
        await PermissionsAndroid.request(ANDROID_PERMISSION);
      }
    },

    advertise: ({name, port, txt, onError}) => {
      const unsubscribe = subscribeToEvents({
        lanAdvertisingFailed: ({code}) =>
          onError(new Error(`mDNS advertising failed with code ${code}`)),
      });
      LanDiscovery.startAdvertising(name, port, txt);
      return () => {
        LanDiscovery.stopAdvertising();
        unsubscribe();
      };
    },

    browse: ({onFound, onLost, onPermission, onError}) => {
      let denialTimer = null;
      const unsubscribe = subscribeToEvents({
        lanPeerFound: onFound,
        lanPeerLost: ({name}) => onLost(name),
        lanAccessGranted: () => {
          clearTimeout(denialTimer);
          onPermission('granted');
        },
        // iOS also reports a denial just before its prompt, which makes the app inactive.
        lanAccessDenied: () => {
          clearTimeout(denialTimer);
          denialTimer = setTimeout(
            () => AppState.currentState === 'active' && onPermission('denied'),
            DENIAL_DELAY_MS,
          );
        },
        lanBrowsingFailed: ({code}) =>
          onError(new Error(`mDNS browsing failed with code ${code}`)),
      });
      LanDiscovery.startBrowsing();
      return () => {
        clearTimeout(denialTimer);
        LanDiscovery.stopBrowsing();
        unsubscribe();
      };
    },
  };
};
