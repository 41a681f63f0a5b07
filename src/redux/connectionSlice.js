import {createServiceThunk} from './createServiceThunk';
import {createSnapshotSlice} from './mirrorSlices';

export const connectionSlice = createSnapshotSlice({
  name: 'connection',
  initialState: {isRelayConnected: false, linkedRoutes: {}},
  getSnapshot: ({relay, links, router}) => ({
    isRelayConnected: relay.isConnected(),
    linkedRoutes: Object.fromEntries(
      links
        .list()
        .map(({contactId}) => [contactId, router.getRoute(contactId)]),
    ),
  }),
  subscribe: ({router}, listener) => router.subscribe(listener),
});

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
