import {isActiveContact} from '../storage/contactRepository';
import {selectSelfId} from './accountSlice';
import {selectContact} from './contactsSlice';
import {createServiceThunk} from './createServiceThunk';
import {createSnapshotSlice} from './mirrorSlices';

export const profilePhotosSlice = createSnapshotSlice({
  name: 'profilePhotos',
  initialState: {},
  getSnapshot: ({profilePhotos}) => profilePhotos.getUris(),
  subscribe: ({profilePhotos}, listener) => profilePhotos.subscribe(listener),
});

/** A non-contact's photo stays hidden until their request is accepted. */
export const selectProfilePhotoUri = (state, id) =>
  id === selectSelfId(state) || isActiveContact(selectContact(state, id))
    ? state.profilePhotos[id]
    : null;

export const loadProfilePhoto = createServiceThunk(
  ({scope, profilePhotos}, id) => scope.runTask(() => profilePhotos.load(id)),
);
export const setProfilePhoto = createServiceThunk(({profilePhotos}, image) =>
  profilePhotos.set(image),
);
export const removeProfilePhoto = createServiceThunk(({profilePhotos}) =>
  profilePhotos.remove(),
);
