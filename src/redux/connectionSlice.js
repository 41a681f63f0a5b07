import {createServiceThunk} from './createServiceThunk';
import {createSnapshotSlice} from './mirrorSlices';

export const connectionSlice = createSnapshotSlice({
  name: 'connection',
  initialState: {
    isOnline: true,
    isRelayConnected: false,
    linkedRoutes: {},
    directStates: {},
  },
  getSnapshot: ({platform, relay, links, router, direct}) => ({
    isOnline: platform.network.getState().isOnline,
    isRelayConnected: relay.isConnected(),
    linkedRoutes: Object.fromEntries(
      links
        .list()
        .map(({contactId}) => [contactId, router.getRoute(contactId)]),
    ),
    directStates: direct.getStates(),
  }),
  subscribe: ({platform, router, direct}, listener) => {
    const cleanups = [platform.network, router, direct].map(source =>
      source.subscribe(listener),
    );
    return () => cleanups.forEach(runCleanup => runCleanup());
  },
});

export const selectConnection = connectionSlice.selectSnapshot;

export const selectIsRelayConnected = state =>
  state.connection.isRelayConnected;

/** The route that a message to the contact would take now. */
export const selectLiveRoute = ({connection}, contactId) =>
  connection.linkedRoutes[contactId] ??
  (connection.isRelayConnected ? 'relay' : 'queued');

/** Skips the backoff of one recipient, or of all for null. */
export const trySendingNow = createServiceThunk(({dispatcher}, recipientId) =>
  dispatcher.tryNow(recipientId),
);

export const tryDirectNow = createServiceThunk(({direct}, contactId) =>
  direct.tryNow(contactId),
);
