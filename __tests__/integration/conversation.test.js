import {sendSample} from '../../dev/media/samples';
import {waitUntil} from '../../dev/waitUntil';
import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../../src/durations';
import {
  createTextFile,
  listPhoneFiles,
  readAttachment,
} from '../support/attachments';
import {createGroupOfThree} from '../support/groups';
import {
  listTexts,
  waitForEmptyOutboxes,
  waitForMessage,
} from '../support/phones';
import {setUpPhones} from '../support/setUpPhones';
import {readStoreContents} from '../support/storeContents';

const context = setUpPhones();

const createDirectChat = async () => {
  const {alice, bob} = await context.createContacts();
  return {alice, bob, aliceChatId: bob.id, bobChatId: alice.id};
};

const createGroupChat = async () => {
  const {alice, bob, groupId} = await createGroupOfThree(context);
  return {alice, bob, aliceChatId: groupId, bobChatId: groupId};
};

const waitForTyping = phone => waitUntil(() => phone.services.typing.list()[0]);

describe.each([
  ['a direct chat', createDirectChat],
  ['a group', createGroupChat],
])('in %s', (_, createChat) => {
  test('a reaction reaches the author', async () => {
    const {alice, bob, aliceChatId, bobChatId} = await createChat();
    const {id} = await alice.services.messaging.sendText(aliceChatId, 'hi');
    await waitForMessage(bob, bobChatId, {id});

    await bob.services.reactions.toggleReaction(bobChatId, id, '❤️');
    await waitForEmptyOutboxes(bob);

    const {reactions} = await waitForMessage(alice, aliceChatId, {id});
    expect(reactions).toEqual({[bob.id]: '❤️'});
  });

  test('a disappearing message and its quote are removed from both phones', async () => {
    const {alice, bob, aliceChatId, bobChatId} = await createChat();
    await alice.services.disappearing.setTimer(aliceChatId, 60);
    const {id} = await alice.services.messaging.sendText(
      aliceChatId,
      'door code',
    );
    await waitForMessage(bob, bobChatId, {id});
    await bob.services.readReceipts.markAsRead(bobChatId);
    await bob.services.disappearing.setTimer(bobChatId, null);
    await bob.services.messaging.sendText(bobChatId, 'thanks', {replyToId: id});
    const reply = await waitForMessage(alice, aliceChatId, {body: 'thanks'});
    expect(reply.quote.body).toBe('door code');

    for (const [phone, chatId] of [
      [alice, aliceChatId],
      [bob, bobChatId],
    ]) {
      phone.platform.clock.advance(MINUTE_MS);
      await waitUntil(
        async () => (await listTexts(phone, chatId)).length === 1,
      );

      expect(await readStoreContents(phone)).not.toContain('door code');
    }
  });

  test('typing shows on the other phone', async () => {
    const {alice, bob, aliceChatId, bobChatId} = await createChat();

    alice.services.typing.reportKeystroke(aliceChatId);

    expect(await waitForTyping(bob)).toEqual({
      conversationId: bobChatId,
      memberId: alice.id,
    });
  });
});

test('a disappearing file is removed from both phones, with its decrypted copy', async () => {
  const {alice, bob} = await context.createContacts();
  await alice.services.disappearing.setTimer(bob.id, 3600);
  const sample = createTextFile('Door code.txt', '4821');
  const message = await sendSample(alice.services, bob.id, sample);
  await readAttachment(alice, message);
  await readAttachment(bob, message);
  await bob.services.readReceipts.markAsRead(alice.id);
  await waitForEmptyOutboxes(alice, bob);

  for (const phone of [alice, bob]) {
    expect(await listPhoneFiles(phone)).toHaveLength(2);
    const removeFile = jest.spyOn(phone.services.files, 'remove');

    phone.platform.clock.advance(HOUR_MS);
    await waitUntil(() => removeFile.mock.results.length > 0);
    await removeFile.mock.results[0].value;

    expect(await listPhoneFiles(phone)).toEqual([]);
    expect(await readStoreContents(phone)).not.toContain('Door code');
  }
});

test('a message ends the typing indicator', async () => {
  const {alice, bob} = await context.createContacts();
  alice.services.typing.reportKeystroke(bob.id);
  await waitForTyping(bob);

  await alice.services.messaging.sendText(bob.id, 'hi');
  await waitForMessage(bob, alice.id, {body: 'hi'});

  expect(bob.services.typing.list()).toEqual([]);
});

test('the typing indicator times out when its sender disconnects', async () => {
  const {alice, bob} = await context.createContacts();
  alice.services.typing.reportKeystroke(bob.id);
  await waitForTyping(bob);

  await alice.stop();
  bob.platform.clock.advance(15 * SECOND_MS);

  expect(bob.services.typing.list()).toEqual([]);
});

test('with typing indicators off, no signal is sent', async () => {
  const {alice, bob} = await context.createContacts();
  await alice.client.updateSettings({typingIndicators: false});
  const sendSignal = jest.spyOn(alice.services.signals, 'send');

  alice.services.typing.reportKeystroke(bob.id);

  expect(sendSignal).not.toHaveBeenCalled();
});

test('with read receipts off, a read message stays delivered for its sender', async () => {
  const {alice, bob} = await context.createContacts();
  await bob.client.updateSettings({readReceipts: false});
  const {id} = await alice.services.messaging.sendText(bob.id, 'hi');
  await waitForMessage(bob, alice.id, {id});

  await bob.services.readReceipts.markAsRead(alice.id);
  await waitForEmptyOutboxes(alice, bob);

  expect((await waitForMessage(alice, bob.id, {id})).status).toBe('delivered');
});
