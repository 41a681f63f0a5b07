import {DEFAULT_SETTINGS} from '../storage/settingsRepository';
import {createSnapshotSlice} from './mirrorSlices';

export const settingsSlice = createSnapshotSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  getSnapshot: ({storage}) => storage.settings.get(),
  subscribe: ({storage}, listener) => storage.settings.subscribe(listener),
});

export const selectSettings = settingsSlice.selectSnapshot;

export const updateSettings = changes => (dispatch, getState, client) =>
  client.updateSettings(changes);
