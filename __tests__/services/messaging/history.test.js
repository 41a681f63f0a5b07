import {setUpOfflinePhone} from '../../support/offlinePhone';
import {createNumberedMessages, seedMessages} from '../../support/seedMessages';

const context = setUpOfflinePhone();
let services, mayaId, ids;

beforeEach(async () => {
  const {phone} = context;
  services = phone.services;
  mayaId = await phone.addContact('Maya');
  ids = await seedMessages(
    phone,
    mayaId,
    createNumberedMessages(
      400,
      number => number > 100 && {status: 'delivered'},
    ),
  );
});

const getUnreadCount = () => services.storage.conversations.get(mayaId).unread;

test('a chat opens around its first unread message', async () => {
  expect(await services.history.loadInitial(mayaId)).toMatchObject({
    unreadDivider: {messageId: ids[100], count: 300},
    hasOlder: true,
    hasNewer: true,
  });
});

test('a full page that ends with the newest message has no newer page', async () => {
  const {page, hasNewer} = await services.history.loadNewer(mayaId, ids[349]);

  expect(page).toHaveLength(50);
  expect(hasNewer).toBe(false);
});

test('reading through a message leaves the later ones unread', async () => {
  await services.readReceipts.markAsRead(mayaId, {throughId: ids[389]});

  expect(getUnreadCount()).toBe(10);
});

test('marking the chat as read covers every batch', async () => {
  await services.readReceipts.markAsRead(mayaId);

  expect(getUnreadCount()).toBe(0);
});
