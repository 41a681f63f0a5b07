import {setUpOfflinePhone} from '../../support/offlinePhone';
import {createNumberedMessages, seedMessages} from '../../support/seedMessages';
import {readStoreContents} from '../../support/storeContents';

const context = setUpOfflinePhone();

test('a deleted unsent message leaves its text in no record', async () => {
  const {phone} = context;
  const mayaId = await phone.addContact('Maya');
  const {id} = await phone.services.messaging.sendText(mayaId, 'door code');
  await phone.services.drafts.setReplyTarget(mayaId, id);
  expect(await readStoreContents(phone)).toContain('door code');

  await phone.services.messaging.deleteForMe(mayaId, id);

  expect(await readStoreContents(phone)).not.toContain('door code');
});

test("a deleted message's words leave the search index", async () => {
  const {phone} = context;
  const mayaId = await phone.addContact('Maya');
  const [id] = await seedMessages(
    phone,
    mayaId,
    createNumberedMessages(40, number => number === 1 && {body: 'ZEPPELIN'}),
  );
  expect(await readStoreContents(phone)).toContain('zeppelin');

  await phone.services.messaging.deleteForMe(mayaId, id);

  expect(await readStoreContents(phone)).not.toContain('zeppelin');
});

test('a deleted chat leaves no record', async () => {
  const {phone} = context;
  // LAN mode would store its listening port meanwhile.
  await phone.client.updateSettings({lanMode: false});
  const mayaId = await phone.addContact('Maya');
  const initialContents = await readStoreContents(phone);
  await seedMessages(
    phone,
    mayaId,
    createNumberedMessages(300, () => ({expiresAt: Date.now() + 1e9})),
  );
  await phone.services.drafts.saveText(mayaId, 'unsent');

  await phone.services.conversations.remove(mayaId);

  expect(await readStoreContents(phone)).toBe(initialContents);
});
