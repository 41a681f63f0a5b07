import {getVersion} from 'react-native-device-info';
import * as sodium from 'react-native-libsodium';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {createAppState} from './appState';
import {createAppSwitcher} from './appSwitcher';
import {createAudio} from './audio';
import {createClipboard} from './clipboard';
import {createClock} from './clock';
import {createFileExport} from './fileExport';
import {createFileSystem} from './fileSystem';
import {createFileTransfer} from './fileTransfer';
import {createKeychain} from './keychain';
import {createKeyValueStore} from './keyValueStore';
import {createLinking} from './linking';
import {createMediaPicker} from './mediaPicker';
import {createMediaProcessor} from './mediaProcessor';
import {createNetwork} from './network';
import {createNotifications} from './notifications';
import {createPermissions} from './permissions';
import QrScanner from './QrScanner';
import {createShare} from './share';
import VideoPlayer from './VideoPlayer';
import {createWebrtc} from './webrtc';

/** The phone's capabilities. Each is documented in its own file, and holds no product logic. */
export const createNativePlatform = serverUrl => ({
  appState: createAppState(),
  appSwitcher: createAppSwitcher(),
  audio: createAudio(),
  clipboard: createClipboard(),
  clock: createClock(),
  config: {serverUrl, appVersion: getVersion()},
  fileExport: createFileExport(),
  fileSystem: createFileSystem(sodium),
  fileTransfer: createFileTransfer(),
  keychain: createKeychain(),
  keyValueStore: createKeyValueStore(),
  linking: createLinking(),
  mediaPicker: createMediaPicker(),
  mediaProcessor: createMediaProcessor(),
  network: createNetwork(serverUrl),
  notifications: createNotifications(),
  permissions: createPermissions(),
  // Errors reach the phone's own log only; nothing is uploaded.
  reportError: error => console.error(error),
  share: createShare(),
  sodium,
  views: {
    QrScanner,
    SafeAreaProvider,
    VideoPlayer,
  },
  webrtc: createWebrtc(),
});
