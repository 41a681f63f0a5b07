import {waitUntil} from '../../dev/waitUntil';
import {
  jumpToMessage,
  loadInitialMessages,
  loadNewerMessages,
  loadOlderMessages,
  selectMessageWindow,
  windowClosed,
  windowOpened,
  windowUpdated,
} from '../../src/redux/messagesSlice';
import {connectStore, createStore} from '../../src/redux/store';
import {setUpOfflinePhone} from '../support/offlinePhone';
import {createNumberedMessages, seedMessages} from '../support/seedMessages';

const context = setUpOfflinePhone();
let phone, store, mayaId, ids;

beforeEach(async () => {
  phone = context.phone;
  mayaId = await phone.addContact('Maya');
  ids = await seedMessages(phone, mayaId, createNumberedMessages(300));
  store = createStore(phone.client);
  connectStore(store, phone.client);
  store.dispatch(windowOpened(mayaId));
  await store.dispatch(loadInitialMessages(mayaId));
});

const getWindow = () => selectMessageWindow(store.getState(), mayaId);
const getWindowIds = () => getWindow().messages.map(({id}) => id);

const loadOlderPages = async pageCount => {
  for (let index = 0; index < pageCount; index += 1) {
    await store.dispatch(loadOlderMessages(mayaId));
  }
};

test('older pages push the newest messages out of the window', async () => {
  await loadOlderPages(4);

  expect(getWindowIds()).toEqual(ids.slice(50, 250));
});

test('a newer page pushes the oldest messages out of the window', async () => {
  await loadOlderPages(5);

  await store.dispatch(loadNewerMessages(mayaId));

  expect(getWindowIds()).toEqual(ids.slice(50, 250));
});

test('a page that is requested twice at once is added once', async () => {
  await Promise.all([loadOlderPages(1), loadOlderPages(1)]);

  expect(getWindowIds()).toEqual(ids.slice(200));
});

test('at the bottom, a new message slides a full window', async () => {
  await loadOlderPages(3);

  const {id} = await phone.receiveText(mayaId, 'new');

  expect(getWindowIds()).toEqual([...ids.slice(101), id]);
});

test('while scrolled up, a new message leaves a full window unchanged', async () => {
  await loadOlderPages(3);
  store.dispatch(windowUpdated(mayaId, {isAtBottom: false}));

  await phone.receiveText(mayaId, 'new');

  expect(getWindowIds()).toEqual(ids.slice(100));
});

test('sending returns from an old message to the newest', async () => {
  await store.dispatch(jumpToMessage(mayaId, ids[0]));

  const {id} = await phone.services.messaging.sendText(mayaId, 'new');
  await waitUntil(() => !getWindow().hasNewer);

  expect(getWindowIds().at(-1)).toBe(id);
});

test('the window stays open while a second screen shows it', () => {
  store.dispatch(windowOpened(mayaId));

  store.dispatch(windowClosed(mayaId));

  expect(getWindowIds()).toEqual(ids.slice(250));
});

test('a page that loads after the chat closed is discarded', async () => {
  const loading = loadOlderPages(1);

  store.dispatch(windowClosed(mayaId));
  await loading;

  expect(store.getState().messages).toEqual({});
});
