import axios from 'axios';
import WebSocket from 'ws';

import {version} from '../../package.json';
import {createFakeAppState} from '../fakes/appState';
import {createFakeAppSwitcher} from '../fakes/appSwitcher';
import {createFakeClock} from '../fakes/clock';
import {createFakeKeychain} from '../fakes/keychain';
import {createMemoryKeyValueStore} from '../fakes/keyValueStore';
import {createFakeLan} from '../fakes/lan';
import {createFakeLinking} from '../fakes/linking';
import {createFakeNetwork} from '../fakes/network';
import {createFakeNotifications} from '../fakes/notifications';
import {createFakePermissions} from '../fakes/permissions';
import {createNodeFileSystem} from './fileSystem';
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
  return {
    appState,
    appSwitcher: createFakeAppSwitcher(appState),
    clock: createFakeClock(),
    config: {serverUrl, appVersion: version},
    fileSystem: await createNodeFileSystem(),
    keychain: createFakeKeychain(createMemoryKeyValueStore()),
    keyValueStore: createMemoryKeyValueStore(),
    ...createFakeLan({network, permissions}),
    linking: createFakeLinking(),
    network,
    notifications: createFakeNotifications(),
    permissions,
    reportError: console.error,
    sodium: await loadSodium(),
    webrtc: createNodeWebrtc({network}),
    ...overrides,
  };
};
