import axios from 'axios';
import WebSocket from 'ws';

import {version} from '../../package.json';
import {createFakeAppState} from '../fakes/appState';
import {createFakeAppSwitcher} from '../fakes/appSwitcher';
import {createFakeCallAudio} from '../fakes/callAudio';
import {createFakeClock} from '../fakes/clock';
import {createFakeFileTransfer} from '../fakes/fileTransfer';
import {createFakeKeychain} from '../fakes/keychain';
import {createFakeKeyguard} from '../fakes/keyguard';
import {createMemoryKeyValueStore} from '../fakes/keyValueStore';
import {createFakeLan} from '../fakes/lan';
import {createFakeLinking} from '../fakes/linking';
import {createFakeMediaCapture} from '../fakes/mediaCapture';
import {createFakeNetwork} from '../fakes/network';
import {createFakeNotifications} from '../fakes/notifications';
import {createFakePermissions} from '../fakes/permissions';
import {createFakePushGateway} from '../fakes/pushGateway';
import {createFakeTextStream} from '../fakes/textStream';
import {createNodeAudio} from './audio';
import {createNodeFileSystem} from './fileSystem';
import {createNodeMediaProcessor} from './mediaProcessor';
import {loadSodium} from './sodium';
import {createNodeWebrtc} from './webrtc';

const sendHttpRequest = axios.getAdapter('http');

/**
 * A phone in Node. `connection` replaces real HTTP and WebSockets, and
 * `overrides` replaces whole capabilities.
 */
export const createNodePlatform = async ({
  serverUrl,
  connection,
  clock = createFakeClock(),
  ...overrides
}) => {
  const appState = createFakeAppState();
  const permissions = createFakePermissions({
    appState,
    initialStatuses: {localNetwork: 'granted'},
  });
  const network = createFakeNetwork({
    createWebSocket: url => new WebSocket(url),
    httpAdapter: config => sendHttpRequest({...config, proxy: false}),
    ...connection,
  });
  const fileSystem = await createNodeFileSystem();
  return {
    appState,
    appSwitcher: createFakeAppSwitcher(appState),
    callAudio: createFakeCallAudio(),
    audio: createNodeAudio({clock, fileSystem}),
    clock,
    config: {serverUrl, appVersion: version},
    fileSystem,
    fileTransfer: createFakeFileTransfer({fileSystem, network}),
    keychain: createFakeKeychain(createMemoryKeyValueStore()),
    keyguard: createFakeKeyguard(),
    keyValueStore: createMemoryKeyValueStore(),
    ...createFakeLan({network, permissions}),
    linking: createFakeLinking(),
    mediaCapture: createFakeMediaCapture(),
    mediaProcessor: createNodeMediaProcessor(fileSystem),
    network,
    notifications: createFakeNotifications(),
    permissions,
    pushGateway: createFakePushGateway(),
    reportError: console.error,
    sodium: await loadSodium(),
    textStream: createFakeTextStream(network),
    webrtc: createNodeWebrtc({network}),
    ...overrides,
  };
};
