// Slices that mirror a source in storage or a service. Each has a `connect`
// function, which the store calls with the signed-in services and `dispatch`.
import {createEntityAdapter, createSlice} from '@reduxjs/toolkit';

/** Mirrors the collection that `getCollection(services)` returns. */
export const createCollectionSlice = ({name, getCollection}) => {
  const adapter = createEntityAdapter();
  const {reducer, actions} = createSlice({
    name,
    initialState: adapter.getInitialState(),
    reducers: {
      recordsChanged: (state, {payload}) => {
        adapter.setMany(state, payload.records);
        adapter.removeMany(state, payload.removedIds);
      },
    },
  });
  return {
    name,
    reducer,
    ...adapter.getSelectors(state => state[name]),
    connect: (services, dispatch) => {
      const collection = getCollection(services);
      dispatch(
        actions.recordsChanged({records: collection.list(), removedIds: []}),
      );
      services.scope.addCleanup(
        collection.subscribe(changes =>
          dispatch(actions.recordsChanged(changes)),
        ),
      );
    },
  };
};

/** Mirrors `getSnapshot(services)`, which is read again at each call of `subscribe`'s listener. */
export const createSnapshotSlice = ({
  name,
  initialState,
  getSnapshot,
  subscribe,
}) => {
  const {reducer, actions} = createSlice({
    name,
    initialState,
    reducers: {snapshotChanged: (state, {payload}) => payload},
  });
  return {
    name,
    reducer,
    selectSnapshot: state => state[name],
    connect: (services, dispatch) => {
      const dispatchSnapshot = () =>
        !services.scope.isClosed() &&
        dispatch(actions.snapshotChanged(getSnapshot(services)));
      dispatchSnapshot();
      services.scope.addCleanup(subscribe(services, dispatchSnapshot));
    },
  };
};
