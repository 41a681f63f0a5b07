import {getVersion} from 'react-native-device-info';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {createAppState} from './appState';
import {createAppSwitcher} from './appSwitcher';
import {createAudio} from './audio';
import {createCallAudio} from './callAudio';
import CallVideo from './CallVideo';
import {createClipboard} from './clipboard';
import {createClock} from './clock';
import {createFileExport} from './fileExport';
import {createFileSystem} from './fileSystem';
import {createFileTransfer} from './fileTransfer';
import {createForegroundService} from './foregroundService';
import {createKeychain} from './keychain';
import {createKeyguard} from './keyguard';
import {createKeyValueStore} from './keyValueStore';
import {createLanDiscovery} from './lanDiscovery';
import {createLinking} from './linking';
import {createMediaCapture} from './mediaCapture';
import {createMediaPicker} from './mediaPicker';
import {createMediaProcessor} from './mediaProcessor';
import {createNetwork} from './network';
import {createNotifications} from './notifications';
import {createPermissions} from './permissions';
import {createPushGateway} from './pushGateway';
import QrScanner from './QrScanner';
import {createShare} from './share';
import {createSodium} from './sodium';
import {createTcp} from './tcp';
import {createTextStream} from './textStream';
import VideoPlayer from './VideoPlayer';
import {createWebrtc} from './webrtc';

/** The phone's capabilities. Each is documented in its own file, and holds no product logic. */
export const createNativePlatform = serverUrl => {
  const foregroundService = createForegroundService();
  const sodium = createSodium();
  return {
    appState: createAppState(),
    appSwitcher: createAppSwitcher(),
    audio: createAudio(),
    callAudio: createCallAudio(foregroundService),
    clipboard: createClipboard(),
    clock: createClock(),
    config: {serverUrl, appVersion: getVersion()},
    fileExport: createFileExport(),
    fileSystem: createFileSystem(sodium),
    fileTransfer: createFileTransfer(),
    keychain: createKeychain(),
    keyguard: createKeyguard(),
    keyValueStore: createKeyValueStore(),
    lanDiscovery: createLanDiscovery(),
    linking: createLinking(),
    mediaCapture: createMediaCapture(),
    mediaPicker: createMediaPicker(),
    mediaProcessor: createMediaProcessor(),
    network: createNetwork(serverUrl),
    notifications: createNotifications(),
    permissions: createPermissions(),
    pushGateway: createPushGateway(foregroundService),
    // Errors reach the phone's own log only; nothing is uploaded.
    reportError: error => console.error(error),
    share: createShare(),
    sodium,
    tcp: createTcp(sodium),
    textStream: createTextStream(),
    views: {
      CallVideo,
      QrScanner,
      SafeAreaProvider,
      VideoPlayer,
    },
    webrtc: createWebrtc(),
  };
};
