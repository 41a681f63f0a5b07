import axios from 'axios';

import {version} from '../../package.json';
import {createFakeAppState} from '../fakes/appState';
import {createFakeAppSwitcher} from '../fakes/appSwitcher';
import {createFakeCallAudio} from '../fakes/callAudio';
import {createFakeClock} from '../fakes/clock';
import {createFakeFileTransfer} from '../fakes/fileTransfer';
import {createFakeKeychain} from '../fakes/keychain';
import {createFakeKeyguard} from '../fakes/keyguard';
import {createFakeLinking} from '../fakes/linking';
import {createFakeNetwork} from '../fakes/network';
import {createFakeNotifications} from '../fakes/notifications';
import {createFakePermissions} from '../fakes/permissions';
import {createFakePushGateway} from '../fakes/pushGateway';
import {createFakeTextStream} from '../fakes/textStream';
import {createFakeWebrtc} from '../fakes/webrtc';
import {createBrowserAudio} from './audio';
import {createAudiblePeerConnection, createBrowserCallMedia} from './callMedia';
import {createFakeCamera} from './camera';
import FakeSafeAreaProvider from './FakeSafeAreaProvider';
import {createBrowserFileExport} from './fileExport';
import {createBrowserFileSystem} from './fileSystem';
import {createIndexedDbStore} from './keyValueStore';
import {createBrowserLan} from './lan';
import {createBrowserMediaPicker} from './mediaPicker';
import {createBrowserMediaProcessor} from './mediaProcessor';
import {createBrowserShare} from './share';
import {createFakeSodium} from './sodium';
import VideoPlayer from './VideoPlayer';
import {createBrowserWebSocket} from './webSocket';

/** A phone in a browser tab. Each `phoneId` has its own storage. */
export const createBrowserPlatform = async ({
  phoneId,
  serverUrl,
  isDirectEnabled,
}) => {
  const appState = createFakeAppState();
  const permissions = createFakePermissions({
    appState,
    initialStatuses: {localNetwork: 'granted'},
    onOpenSettings: () => window.dispatchEvent(new Event('opensettings')),
  });
  const network = createFakeNetwork({
    createWebSocket: createBrowserWebSocket,
    httpAdapter: axios.getAdapter('xhr'),
  });
  const fileSystem = await createBrowserFileSystem(phoneId);
  const {mediaCapture, CallVideo} = createBrowserCallMedia();
  const camera = createFakeCamera();
  return {
    appState,
    appSwitcher: createFakeAppSwitcher(appState),
    audio: createBrowserAudio(fileSystem),
    callAudio: createFakeCallAudio(),
    camera,
    clipboard: {
      getText: () => navigator.clipboard.readText(),
      setText: text => navigator.clipboard.writeText(text),
    },
    clock: createFakeClock(),
    config: {serverUrl, appVersion: version},
    fileExport: createBrowserFileExport(fileSystem),
    fileSystem,
    fileTransfer: createFakeFileTransfer({fileSystem, network}),
    keychain: createFakeKeychain(createIndexedDbStore(`${phoneId}-keychain`)),
    keyguard: createFakeKeyguard(),
    keyValueStore: createIndexedDbStore(`${phoneId}-store`),
    ...createBrowserLan({phoneId, network, permissions}),
    linking: createFakeLinking(),
    mediaCapture,
    mediaPicker: createBrowserMediaPicker(fileSystem),
    mediaProcessor: createBrowserMediaProcessor(fileSystem),
    network,
    notifications: createFakeNotifications(),
    permissions,
    pushGateway: createFakePushGateway(),
    reportError: console.error,
    share: createBrowserShare(),
    sodium: await createFakeSodium(window.libsodium),
    textStream: createFakeTextStream(network),
    views: {
      CallVideo,
      QrScanner: camera.QrScanner,
      SafeAreaProvider: FakeSafeAreaProvider,
      VideoPlayer,
    },
    webrtc: createFakeWebrtc({
      network,
      isDirectEnabled,
      createPeerConnection: createAudiblePeerConnection,
    }),
  };
};
