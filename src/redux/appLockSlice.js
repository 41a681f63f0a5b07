import {createServiceThunk} from './createServiceThunk';
import {createSnapshotSlice} from './mirrorSlices';

export const appLockSlice = createSnapshotSlice({
  name: 'appLock',
  initialState: {isLocked: false, isCovered: false, shouldPrompt: false},
  getSnapshot: ({appLock}) => appLock.getState(),
  subscribe: ({appLock}, listener) => appLock.subscribe(listener),
});

export const selectAppLock = appLockSlice.selectSnapshot;
export const selectIsLocked = state => selectAppLock(state).isLocked;
export const selectIsCovered = state => selectAppLock(state).isCovered;

export const unlockApp = createServiceThunk(({appLock}) => appLock.unlock());
export const setAppLockEnabled = createServiceThunk(({appLock}, isEnabled) =>
  appLock.setEnabled(isEnabled),
);
