import {createEmitter} from '../../src/async/emitter';

const PERMISSION_NAME = 'localNetwork';
const DEFAULT_PORT = 49152;

/** The station of a phone that reaches no other device. */
const ISOLATED_STATION = {
  host: '198.51.100.1',
  listen: async ({port}) => ({port: port || DEFAULT_PORT, close: () => {}}),
  connect: async ({host}) => {
    throw new Error(`${host} is unreachable`);
  },
  advertise: () => () => {},
  browse: () => () => {},
};

/**
 * The `lanDiscovery` and `tcp` capabilities behind the Wi-Fi switch and the
 * `localNetwork` permission. The phone sees no peer until `wifi.join(station)`.
 */
export const createFakeLan = ({network, permissions}) => {
  const disconnected = createEmitter();
  let joinedStation = ISOLATED_STATION;

  // As on iOS, the first use of the network is what shows the system prompt.
  const isGranted = async () =>
    (await permissions.request(PERMISSION_NAME)) === 'granted';

  const getStation = async () =>
    (await isGranted()) && network.getState().hasWifi
      ? joinedStation
      : ISOLATED_STATION;

  const trackSocket = socket => {
    socket.onClose(disconnected.subscribe(socket.close));
    return socket;
  };

  /** `start` resolves with a stop function. The result stops it, even before it has started. */
  const startOperation = start => {
    const started = start();
    return () => started.then(stop => stop());
  };

  const joinStation = station => {
    disconnected.emit();
    joinedStation = station;
    network.setState({hasWifi: true, networkId: `wifi/${station.host}`});
  };

  network.subscribe(({hasWifi}) => !hasWifi && disconnected.emit());

  return {
    lanDiscovery: {
      isPromptRequired: async () =>
        (await permissions.check(PERMISSION_NAME)) === 'undetermined',
      requestPermission: async () => {
        await permissions.request(PERMISSION_NAME);
      },
      advertise: record =>
        startOperation(async () => (await getStation()).advertise(record)),
      browse: listeners =>
        startOperation(async () => {
          listeners.onPermission((await isGranted()) ? 'granted' : 'denied');
          return (await getStation()).browse(listeners);
        }),
    },

    tcp: {
      listen: async ({port, onConnection}) =>
        (await getStation()).listen({
          port,
          onConnection: socket => onConnection(trackSocket(socket)),
        }),
      connect: async target =>
        trackSocket(await (await getStation()).connect(target)),
    },

    wifi: {
      getHost: () => joinedStation.host,
      /** @param {import('../node/wifi').Station} station */
      join: joinStation,
      /** Moves to a network without peers. */
      leave: () => joinStation(ISOLATED_STATION),
    },
  };
};
