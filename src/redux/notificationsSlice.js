import {createServiceThunk} from './createServiceThunk';
import {createSnapshotSlice} from './mirrorSlices';

export const notificationTargetSlice = createSnapshotSlice({
  name: 'notificationTarget',
  initialState: null,
  getSnapshot: ({notifications}) => notifications.getPendingTarget(),
  subscribe: ({notifications}, listener) => notifications.subscribe(listener),
});

export const selectNotificationTarget = notificationTargetSlice.selectSnapshot;

export const clearNotificationTarget = createServiceThunk(({notifications}) =>
  notifications.clearPendingTarget(),
);
