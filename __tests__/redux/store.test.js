import {waitUntil} from '../../dev/waitUntil';
import {selectAccount} from '../../src/redux/accountSlice';
import {selectChats} from '../../src/redux/conversationsSlice';
import {selectSettings, updateSettings} from '../../src/redux/settingsSlice';
import {connectStore, createStore} from '../../src/redux/store';
import {watchMessage} from '../../src/redux/watchMessage';
import {DEFAULT_SETTINGS} from '../../src/storage/settingsRepository';
import {setUpOfflinePhone} from '../support/offlinePhone';

const context = setUpOfflinePhone();
let phone, store;

beforeEach(() => {
  phone = context.phone;
  store = createStore(phone.client);
  connectStore(store, phone.client);
});

const expireSession = () => {
  phone.services.onAuthenticationError('unauthorized');
  return waitUntil(
    () => selectAccount(store.getState()).status === 'signedOut',
  );
};

test('a sign-out removes the chats from the state', async () => {
  await phone.receiveText(await phone.addContact('Maya'), 'hi');

  await expireSession();

  expect(selectChats(store.getState())).toEqual([]);
});

test('a sign-out keeps the settings', async () => {
  await store.dispatch(updateSettings({diagnostics: true}));

  await expireSession();

  expect(selectSettings(store.getState()).diagnostics).toBe(true);
});

test('a setting can change while signed out', async () => {
  await expireSession();

  await store.dispatch(updateSettings({diagnostics: true}));

  expect(selectSettings(store.getState()).diagnostics).toBe(true);
});

test('a wipe restores the default settings', async () => {
  await store.dispatch(updateSettings({diagnostics: true}));

  await phone.client.eraseStore();

  expect(selectSettings(store.getState())).toEqual(DEFAULT_SETTINGS);
});

test('watchMessage discards a result that loads after unsubscribing', async () => {
  const conversationId = await phone.addContact('Maya');
  const {id: messageId} = await phone.receiveText(conversationId, 'hi');
  const startWatching = listener =>
    store.dispatch(watchMessage({conversationId, messageId}, listener));
  const listener = jest.fn();

  const unsubscribe = startWatching(listener);
  unsubscribe();
  // Transactions run in order, so this load ends after the first.
  await new Promise(startWatching);

  expect(listener).not.toHaveBeenCalled();
});
