import {createSnapshotSlice} from './mirrorSlices';

export const diagnosticsSlice = createSnapshotSlice({
  name: 'diagnostics',
  initialState: [],
  getSnapshot: ({diagnostics}) => diagnostics.list(),
  subscribe: ({diagnostics}, listener) => diagnostics.subscribe(listener),
});

export const selectRouteLog = diagnosticsSlice.selectSnapshot;
