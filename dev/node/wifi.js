import {createEmitter} from '../../src/async/emitter';
import {formatAddress} from '../../src/transport/lan/address';
import {createSocketPair} from './tcp';

/**
 * @typedef {object} Station One device's access to a fake Wi-Fi.
 * @property {string} host
 * @property {Function} listen As in the `tcp` capability.
 * @property {Function} connect As in the `tcp` capability.
 * @property {Function} advertise As in the `lanDiscovery` capability.
 * @property {Function} browse As in the `lanDiscovery` capability.
 */

const FIRST_PORT = 49152;

/**
 * A Wi-Fi network whose peer list is fixed by the stations that joined it. Its
 * addresses are only lookup keys: every connection is real TCP on loopback.
 */
export const createFakeWifi = () => {
  const listeners = new Map();
  const records = new Set();
  const browsers = new Set();
  const filteredHosts = new Set();
  const traffic = createEmitter();
  let isIsolating = false;
  let stationCount = 0;
  let nextPort = FIRST_PORT;

  const notifyBrowser = (browser, notify) =>
    setImmediate(() => {
      if (browsers.has(browser) && !filteredHosts.has(browser.host)) {
        notify(browser);
      }
    });

  const notifyBrowsers = notify =>
    browsers.forEach(browser => notifyBrowser(browser, notify));

  const routeSocket = (socket, localHost, remoteHost) => ({
    ...socket,
    remoteHost,
    write: async bytes => {
      if (!isIsolating) {
        traffic.emit({fromHost: localHost, toHost: remoteHost, bytes});
        await socket.write(bytes);
      }
    },
    onClose: listener => socket.onClose(() => !isIsolating && listener()),
  });

  /** @returns {Station} */
  const createStation = (host = `192.0.2.${(stationCount += 1)}`) => ({
    host,

    listen: async ({port: requestedPort, onConnection}) => {
      const port = requestedPort || (nextPort += 1);
      const address = formatAddress({host, port});
      if (listeners.has(address)) {
        throw new Error(`${address} is in use`);
      }
      listeners.set(address, onConnection);
      return {port, close: () => listeners.delete(address)};
    },

    connect: async target => {
      const address = formatAddress(target);
      const [dialed, accepted] = await createSocketPair();
      if (isIsolating || !listeners.has(address)) {
        dialed.close();
        accepted.close();
        throw new Error(`${address} is unreachable`);
      }
      listeners.get(address)(routeSocket(accepted, target.host, host));
      return routeSocket(dialed, host, target.host);
    },

    advertise: ({name, port, txt}) => {
      const record = {name, hosts: [host], port, txt};
      records.add(record);
      notifyBrowsers(({onFound}) => onFound(record));
      return () => {
        records.delete(record);
        notifyBrowsers(({onLost}) => onLost(name));
      };
    },

    browse: ({onFound, onLost}) => {
      const browser = {host, onFound, onLost};
      browsers.add(browser);
      records.forEach(record => notifyBrowser(browser, () => onFound(record)));
      return () => browsers.delete(browser);
    },
  });

  return {
    createStation,
    listRecords: () => [...records],
    listListenerAddresses: () => [...listeners.keys()],
    /** Calls the listener with `{fromHost, toHost, bytes}` for every TCP write. */
    onTraffic: traffic.subscribe,
    /** While true, records still spread, but every TCP packet is dropped. */
    setIsolating: value => {
      isIsolating = value;
    },
    /** From now on, `host` receives no record. */
    filterMulticast: host => filteredHosts.add(host),
  };
};
