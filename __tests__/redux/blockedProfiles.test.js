import {selectContact} from '../../src/redux/contactsSlice';
import {selectProfilePhotoUri} from '../../src/redux/profilePhotosSlice';
import {connectStore, createStore} from '../../src/redux/store';
import {setUpOfflinePhone} from '../support/offlinePhone';

const JPEG = '/9j/AAAA';

const context = setUpOfflinePhone();
let phone, store, mayaId;

beforeEach(async () => {
  phone = context.phone;
  mayaId = await phone.addContact('Maya', {blocked: true});
  store = createStore(phone.client);
  connectStore(store, phone.client);
});

const receiveProfile = async ({isContactRequest = false} = {}) => {
  await phone.receivePayload(mayaId, {
    type: 'profile',
    body: {displayName: 'Maya Berg', isContactRequest},
  });
  await phone.receivePayload(mayaId, {
    type: 'profilePhoto',
    body: {jpeg: JPEG},
  });
};

const getVisibleProfile = () => ({
  name: selectContact(store.getState(), mayaId).displayName,
  photoUri: selectProfilePhotoUri(store.getState(), mayaId),
});

test("a blocked contact's new name and photo are hidden", async () => {
  await receiveProfile();

  expect(getVisibleProfile()).toEqual({name: 'Maya', photoUri: null});
});

test.each(['unblock', 'acceptRequest'])(
  '%s shows the name and photo that arrived during the block',
  async method => {
    await receiveProfile();

    await phone.services.contacts[method](mayaId);

    expect(getVisibleProfile()).toEqual({
      name: 'Maya Berg',
      photoUri: `data:image/jpeg;base64,${JPEG}`,
    });
  },
);

test("a blocked peer's contact request is ignored", async () => {
  await phone.services.contacts.remove(mayaId);

  await receiveProfile({isContactRequest: true});

  expect(selectContact(store.getState(), mayaId).relation).toBe('none');
});
