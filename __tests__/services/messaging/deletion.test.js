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

test("deleting a message discards its page's search filter", async () => {
  const {phone} = context;
  const mayaId = await phone.addContact('Maya');
  const [id] = await seedMessages(phone, mayaId, createNumberedMessages(2));

  await phone.services.messaging.deleteForMe(mayaId, id);

  const filters = (await readStoreContents(phone)).match(/"filter":[^,]+/g);
  expect(new Set(filters)).toEqual(new Set(['"filter":null']));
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
